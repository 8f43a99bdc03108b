import { StyleSheet, View } from "react-native";
import { TouchableRipple, useTheme } from "react-native-paper";
import { RADIUS, SPACING, TOUCH_TARGET } from "../../constant/theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";

const ChoiceChip = ({
  label,
  icon,
  tone = "blue",
  selected,
  onPress,
  style,
}) => {
  const { colors, tones } = useTheme();
  const contentTone = selected ? tone : undefined;
  const stateStyle = selected
    ? [
        styles.selected,
        { borderColor: tones[tone].text, backgroundColor: tones[tone].tint },
      ]
    : { borderColor: colors.outline, backgroundColor: colors.surface };

  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, stateStyle, style]}
    >
      <View style={styles.content}>
        {icon && <Icon name={icon} size={18} tone={contentTone} />}
        <AppText
          variant="secondary"
          bold
          centered
          tone={contentTone}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    padding: SPACING.small,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  // The thicker border marks the choice without colour; the padding keeps the chip's size.
  selected: { borderWidth: 2, padding: SPACING.small - 1 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.tiny,
  },
  label: { flexShrink: 1 },
});

export default ChoiceChip;
