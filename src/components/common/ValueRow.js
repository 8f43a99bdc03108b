import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import AppText from "./AppText.js";

const ValueRow = ({ label, value, tone }) => (
  <View style={styles.row}>
    <AppText variant="secondary" muted style={styles.label}>
      {label}
    </AppText>
    <AppText variant="secondary" bold tone={tone} style={styles.value}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.large },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, textAlign: "right" },
});

export default ValueRow;
