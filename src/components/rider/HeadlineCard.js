import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import IconCircle from "../common/IconCircle.js";

const HeadlineCard = ({ icon, tone, title, message, children }) => (
  <Card>
    <View style={styles.summary}>
      <IconCircle icon={icon} tone={tone} size={64} />
      <AppText variant="title" role="heading" aria-level={2} centered>
        {title}
      </AppText>
      <AppText muted centered>
        {message}
      </AppText>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  summary: {
    alignItems: "center",
    gap: SPACING.small,
    paddingVertical: SPACING.tiny,
  },
});

export default HeadlineCard;
