import { StyleSheet } from "react-native";
import { Text, useTheme } from "react-native-paper";

/** `variant` is a key of `variants` below. `color` overrides `tone`, which overrides `muted`. */
const AppText = ({
  variant = "body",
  bold,
  muted,
  centered,
  tone,
  color,
  style,
  ...textProps
}) => {
  const { colors, tones } = useTheme();
  const defaultColor = muted ? colors.onSurfaceVariant : colors.onSurface;

  return (
    <Text
      style={[
        variants[variant],
        { color: color ?? tones[tone]?.text ?? defaultColor },
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

// Sinhala and Tamil marks clip at line heights under about 1.45.
const variants = StyleSheet.create({
  display: { fontSize: 28, lineHeight: 40, fontWeight: "700" },
  title: { fontSize: 20, lineHeight: 29, fontWeight: "700" },
  section: { fontSize: 18, lineHeight: 26, fontWeight: "700" },
  body: { fontSize: 16, lineHeight: 24 },
  secondary: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 18 },
});

const styles = StyleSheet.create({
  bold: { fontWeight: "700" },
  centered: { textAlign: "center" },
});

export default AppText;
