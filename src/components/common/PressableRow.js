import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { RADIUS, SPACING, TOUCH_TARGET } from "../../constant/theme.js";

/** A row of touch-target height. Without `onPress` it is plain content. */
const PressableRow = ({ onPress, children, ...pressableProps }) => {
  const row = <View style={styles.row}>{children}</View>;
  if (!onPress) return row;

  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={onPress}
      style={styles.ripple}
      {...pressableProps}
    >
      {row}
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  // The ripple extends past the content, which stays aligned with its siblings.
  ripple: {
    marginHorizontal: -SPACING.small,
    paddingHorizontal: SPACING.small,
    borderRadius: RADIUS.control,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH_TARGET,
    gap: SPACING.medium,
    paddingVertical: 2,
  },
});

export default PressableRow;
