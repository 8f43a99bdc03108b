import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";

const StatGrid = ({ children }) => <View style={styles.grid}>{children}</View>;

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.medium },
});

export default StatGrid;
