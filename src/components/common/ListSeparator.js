import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";

/**
 * Spaces a FlatList's items. Never use `gap` for that: a scroll offset inside a gap matches no
 * cell, and the list then mounts every item from the first.
 */
const ListSeparator = () => <View style={styles.separator} />;

const styles = StyleSheet.create({
  separator: { height: SPACING.medium },
});

export default ListSeparator;
