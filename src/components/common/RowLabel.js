import { StyleSheet, View } from "react-native";
import AppText from "./AppText.js";

const RowLabel = ({ label, detail, bold, tone, color }) => (
  <View style={styles.text}>
    <AppText bold={bold} tone={tone} color={color}>
      {label}
    </AppText>
    {Boolean(detail) && (
      <AppText variant="secondary" muted color={color}>
        {detail}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  text: { flex: 1 },
});

export default RowLabel;
