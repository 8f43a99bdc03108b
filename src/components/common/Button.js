import { ActivityIndicator, StyleSheet, View } from "react-native";
import { TouchableRipple, useTheme } from "react-native-paper";
import { RADIUS, SPACING, TOUCH_TARGET } from "../../constant/theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";

/** Paper's Button truncates its label to one line, which cuts off Sinhala and Tamil. */
const Button = ({
  label,
  onPress,
  variant = "filled",
  tone,
  icon,
  loading,
  disabled,
  style,
  ...pressableProps
}) => {
  const { colors, tones } = useTheme();
  const isFilled = variant === "filled";
  const contentColor = isFilled ? colors.onPrimary : tones[tone ?? "blue"].text;

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        isFilled && { backgroundColor: tones[tone]?.text ?? colors.primary },
        variant === "outlined" && [
          styles.outlined,
          { borderColor: contentColor },
        ],
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <View style={styles.content}>
        {loading && <ActivityIndicator aria-hidden color={contentColor} />}
        {icon && !loading && <Icon name={icon} color={contentColor} />}
        <AppText bold centered color={contentColor} style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.control,
  },
  outlined: { borderWidth: 1 },
  disabled: { opacity: 0.45 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.small,
  },
  label: { flexShrink: 1 },
});

export default Button;
