import { StyleSheet, View } from "react-native";
import AppText from "./AppText.js";
import FieldError from "./FieldError.js";

/** The label above a form control, and its error or hint below. */
const FieldFrame = ({ label, hint, error, style, children }) => (
  <View style={[styles.field, style]}>
    {Boolean(label) && (
      <AppText variant="secondary" bold>
        {label}
      </AppText>
    )}
    {children}
    {Boolean(hint) && !error && (
      <AppText variant="caption" muted>
        {hint}
      </AppText>
    )}
    <FieldError message={error} />
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 6 },
});

export default FieldFrame;
