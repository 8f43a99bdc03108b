import { StyleSheet, View } from "react-native";
import { TouchableRipple, useTheme } from "react-native-paper";
import AppText from "../components/common/AppText.js";
import Icon from "../components/common/Icon.js";
import { SPACING, TOUCH_TARGET } from "../constant/theme.js";

/** The stock bar has a fixed height and equal widths, which clip Sinhala and Tamil labels. */
const TabBar = ({ tabs, activeIndex, bottomInset, onSelect }) => {
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: bottomInset,
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      {tabs.map(({ name, label, icon }, index) => {
        const isActive = index === activeIndex;
        const color = isActive ? colors.primary : colors.onSurfaceVariant;
        return (
          <TouchableRipple
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => onSelect(name)}
            style={[styles.tab, { backgroundColor: colors.surface }]}
          >
            <View style={styles.content}>
              <Icon
                name={isActive ? icon : `${icon}-outline`}
                size={24}
                color={color}
              />
              <AppText
                variant="caption"
                centered
                color={color}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </AppText>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 2,
    paddingTop: SPACING.small,
    paddingBottom: 6,
  },
  content: { alignItems: "center", minWidth: TOUCH_TARGET },
});

export default TabBar;
