import { StyleSheet, View } from "react-native";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import PressableRow from "./PressableRow.js";

const PickerRow = ({ icon, label, value, placeholder, onPress }) => (
  <PressableRow onPress={onPress}>
    <Icon name={icon} size={22} tone="blue" />
    <View style={styles.text}>
      <AppText variant="caption" muted>
        {label}
      </AppText>
      <AppText muted={!value}>{value || placeholder}</AppText>
    </View>
    {onPress && <Icon name="chevron-forward" />}
  </PressableRow>
);

const styles = StyleSheet.create({
  text: { flex: 1 },
});

export default PickerRow;
