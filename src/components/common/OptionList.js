import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import OptionRow from "./OptionRow.js";

const OptionList = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.list}>
    {options.map((option) => (
      <OptionRow
        key={option.value}
        label={option.label}
        detail={option.detail}
        icon={option.icon}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: SPACING.medium },
});

export default OptionList;
