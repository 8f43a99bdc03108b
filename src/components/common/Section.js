import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import AppText from "./AppText.js";

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <AppText variant="section" role="heading" aria-level={2}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: SPACING.medium, marginTop: SPACING.tiny },
});

export default Section;
