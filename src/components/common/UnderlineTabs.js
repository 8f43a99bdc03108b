import { StyleSheet, View } from "react-native";
import { Divider, TouchableRipple, useTheme } from "react-native-paper";
import { SPACING, TOUCH_TARGET } from "../../constant/theme.js";
import AppText from "./AppText.js";
import HorizontalScroller from "./HorizontalScroller.js";

/** Fills the width, and scrolls sideways when the labels need more. */
const UnderlineTabs = ({ options, value, onChange }) => {
  const { colors } = useTheme();

  return (
    <View style={{ backgroundColor: colors.surface }}>
      <HorizontalScroller>
        <View role="tablist" style={styles.tabs}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <TouchableRipple
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                style={[
                  styles.tab,
                  { borderColor: isSelected ? colors.primary : colors.surface },
                ]}
              >
                <AppText
                  variant="secondary"
                  bold
                  centered
                  color={isSelected ? colors.primary : colors.onSurfaceVariant}
                >
                  {option.label}
                </AppText>
              </TouchableRipple>
            );
          })}
        </View>
      </HorizontalScroller>
      <Divider />
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, flexDirection: "row" },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: SPACING.large,
    borderBottomWidth: 3,
  },
});

export default UnderlineTabs;
