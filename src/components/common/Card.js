import { StyleSheet, View } from "react-native";
import { TouchableRipple, useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../constant/theme.js";

const Card = ({ onPress, tone, style, children, ...viewProps }) => {
  const { colors, tones, shadows } = useTheme();
  const surfaceStyle = [
    styles.rounded,
    {
      backgroundColor: tones[tone]?.tint ?? colors.surface,
      boxShadow: shadows.card,
    },
  ];

  if (!onPress) {
    return (
      <View style={[surfaceStyle, styles.content, style]} {...viewProps}>
        {children}
      </View>
    );
  }

  // The ripple clips its overflow, so the shadow belongs to a wrapper.
  return (
    <View style={[surfaceStyle, style]}>
      <TouchableRipple
        borderless
        role="button"
        onPress={onPress}
        style={styles.rounded}
        {...viewProps}
      >
        <View style={styles.content}>{children}</View>
      </TouchableRipple>
    </View>
  );
};

const styles = StyleSheet.create({
  rounded: { borderRadius: RADIUS.card },
  content: { padding: SPACING.large, gap: SPACING.medium },
});

export default Card;
