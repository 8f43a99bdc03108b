import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { STEP_APPEARANCE } from "../../constant/appearance.js";
import { SPACING } from "../../constant/theme.js";
import { formatTime } from "../../utils/formatDate.js";
import AppText from "../common/AppText.js";
import Pill from "../common/Pill.js";
import OrderFlags from "../orders/OrderFlags.js";

const StopHeading = ({ stop: { job, step, destination, expectedAt } }) => {
  const { t } = useTranslation("rider");

  return (
    <>
      <View style={styles.topRow}>
        <Pill label={t(`run.steps.${step}`)} {...STEP_APPEARANCE[step]} />
        {expectedAt !== null && (
          <AppText variant="secondary" muted>
            {t("run.expectedAt", { time: formatTime(expectedAt) })}
          </AppText>
        )}
      </View>
      <OrderFlags large order={job} />
      <View>
        <AppText variant="title">{destination.name}</AppText>
        {Boolean(destination.address) && (
          <AppText muted>{destination.address}</AppText>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  topRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.small,
  },
});

export default StopHeading;
