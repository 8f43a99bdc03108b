import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import ChoiceChip from "./ChoiceChip.js";
import FieldFrame from "./FieldFrame.js";

// With a basis of 1 / (columns + 1), the gaps leave no room for one more chip in a row.
const getChipStyle = (columns) =>
  columns && { flexBasis: `${100 / (columns + 1)}%` };

/** Chips wrap by the length of their labels, or form a grid when `columns` is given. */
const ChoiceGroup = ({
  label,
  hideLabel,
  columns,
  options,
  value,
  onChange,
  error,
}) => (
  <FieldFrame label={hideLabel ? null : label} error={error}>
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {options.map((option) => (
        <ChoiceChip
          key={option.value}
          label={option.label}
          icon={option.icon}
          tone={option.tone}
          selected={option.value === value}
          style={getChipStyle(columns)}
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
