import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import AppText from "./AppText.js";
import Button from "./Button.js";
import IconCircle from "./IconCircle.js";

const EmptyState = ({ icon, title, message, action, tone }) => (
  <View style={styles.state}>
    <IconCircle icon={icon} tone={tone} size={80} />
    <AppText variant="section" centered style={styles.spaced}>
      {title}
    </AppText>
    {Boolean(message) && (
      <AppText variant="secondary" muted centered>
        {message}
      </AppText>
    )}
    {action && (
      <Button
        variant="outlined"
        style={[styles.spaced, styles.action]}
        {...action}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.small,
    padding: SPACING.huge,
  },
  spaced: { marginTop: SPACING.small },
  action: { minWidth: 160, paddingHorizontal: SPACING.large },
});

export default EmptyState;
