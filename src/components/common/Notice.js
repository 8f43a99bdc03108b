import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../constant/theme.js";
import AppText from "./AppText.js";
import Button from "./Button.js";
import IconRow from "./IconRow.js";

const TONE_ICONS = {
  amber: "warning-outline",
  green: "checkmark-circle-outline",
  red: "alert-circle-outline",
};

const Notice = ({
  tone = "blue",
  icon,
  title,
  message,
  action,
  children,
  ...viewProps
}) => {
  const { tones } = useTheme();

  return (
    <View
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
      {...viewProps}
    >
      <IconRow
        icon={icon ?? TONE_ICONS[tone] ?? "information-circle-outline"}
        tone={tone}
      >
        {Boolean(title) && (
          <AppText variant="secondary" bold tone={tone}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="secondary" tone={tone}>
            {message}
          </AppText>
        )}
      </IconRow>
      {children}
      {action && <Button variant="outlined" tone={tone} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.small,
    padding: SPACING.medium,
    borderRadius: RADIUS.card,
  },
});

export default Notice;
