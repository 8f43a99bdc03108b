import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";

/** `children` is one string, or elements to stack beside the icon. */
const IconRow = ({ icon, tone, children }) => (
  <View style={styles.row}>
    <Icon name={icon} size={18} tone={tone} />
    <View style={styles.content}>
      {typeof children === "string" ? (
        <AppText variant="secondary" tone={tone}>
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.small },
  content: { flex: 1 },
});

export default IconRow;
