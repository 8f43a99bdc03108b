import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { SPACING } from "../../constant/theme.js";

const Spinner = () => {
  const { t } = useTranslation("common");
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      accessibilityLabel={t("loading")}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.huge },
});

export default Spinner;
