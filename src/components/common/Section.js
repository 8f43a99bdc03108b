import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import AppText from "./AppText.js";
import Button from "./Button.js";

const Section = ({ title, action, children }) => (
  <View style={styles.section}>
    <View style={styles.heading}>
      <AppText
        variant="section"
        role="heading"
        aria-level={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && <Button variant="text" {...action} />}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: SPACING.medium, marginTop: SPACING.tiny },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  title: { flexShrink: 1 },
});

export default Section;
