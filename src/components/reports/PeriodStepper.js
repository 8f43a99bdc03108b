import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { SPACING } from "../../constant/theme.js";
import { formatPeriod, shiftPeriod } from "../../utils/reportPeriods.js";
import AppText from "../common/AppText.js";
import IconButton from "../common/IconButton.js";

const PeriodStepper = ({ period, date, today, onChange }) => {
  const { t } = useTranslation("reports");
  const { colors } = useTheme();
  const previousDate = shiftPeriod(period, date, -1);
  const nextDate = shiftPeriod(period, date, 1);

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t("previous")}
        color={colors.primary}
        onPress={() => onChange(previousDate)}
      />
      <AppText bold centered aria-live="polite" style={styles.label}>
        {formatPeriod(period, date)}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t("next")}
        color={colors.primary}
        disabled={nextDate > today}
        onPress={() => onChange(nextDate)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    margin: -SPACING.small,
  },
  label: { flex: 1 },
});

export default PeriodStepper;
