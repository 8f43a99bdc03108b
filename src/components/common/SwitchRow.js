import { Pressable, StyleSheet } from "react-native";
import { Switch } from "react-native-paper";
import { SPACING, TOUCH_TARGET } from "../../constant/theme.js";
import Icon from "./Icon.js";
import PressableRow from "./PressableRow.js";
import RowLabel from "./RowLabel.js";

const SwitchRow = ({ label, icon, value, onChange }) => (
  <PressableRow>
    {/* The label enlarges the touch target. Screen readers and keyboards use the switch itself. */}
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      style={styles.label}
    >
      {icon && <Icon name={icon} size={22} tone="blue" />}
      <RowLabel label={label} />
    </Pressable>
    {/* On a phone, Switch and ActivityIndicator ignore aria-label. */}
    <Switch accessibilityLabel={label} value={value} onValueChange={onChange} />
  </PressableRow>
);

const styles = StyleSheet.create({
  label: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH_TARGET,
    gap: SPACING.medium,
  },
});

export default SwitchRow;
