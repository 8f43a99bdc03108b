import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import ChoiceChip from "./ChoiceChip.js";
import FieldFrame from "./FieldFrame.js";

const ChoiceGroup = ({ label, hideLabel, options, value, onChange, error }) => (
  <FieldFrame label={hideLabel ? null : label} error={error}>
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {options.map((option) => (
        <ChoiceChip
          key={option.value}
          label={option.label}
          icon={option.icon}
          tone={option.tone}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  </FieldFrame>
);

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
});

export default ChoiceGroup;
