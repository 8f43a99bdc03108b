import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import {
  PRIORITY_APPEARANCE,
  TEMPERATURE_APPEARANCE,
} from "../../constant/orderAppearance.js";
import { RADIUS, SPACING } from "../../constant/theme.js";
import AppText from "../common/AppText.js";
import Icon from "../common/Icon.js";

/** The flags of a job or an offer, large enough to read at arm's length. */
const JobFlags = ({ job: { priority, tempSensitive } }) => {
  const { t } = useTranslation("orders");
  const { tones } = useTheme();
  const flags = [];
  if (priority !== "routine")
    flags.push({
      label: t(`priorities.${priority}`),
      ...PRIORITY_APPEARANCE[priority],
    });
  if (tempSensitive)
    flags.push({ label: t("tempSensitive"), ...TEMPERATURE_APPEARANCE });
  if (flags.length === 0) return null;

  return (
    <View style={styles.flags}>
      {flags.map(({ label, icon, tone }) => (
        <View
          key={icon}
          style={[styles.flag, { backgroundColor: tones[tone].tint }]}
        >
          <Icon name={icon} tone={tone} />
          <AppText bold tone={tone} style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  flags: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
  flag: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.tiny,
    padding: SPACING.small,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});

export default JobFlags;
