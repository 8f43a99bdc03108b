import { StyleSheet } from "react-native";
import AppText from "./AppText.js";
import Card from "./Card.js";
import IconCircle from "./IconCircle.js";

const StatTile = ({ icon, label, value, detail, tone }) => (
  <Card
    accessible
    role="group"
    aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(", ")}
    style={styles.tile}
  >
    <IconCircle icon={icon} tone={tone} size={36} />
    <AppText variant="display">{value}</AppText>
    <AppText variant="secondary">{label}</AppText>
    {Boolean(detail) && (
      <AppText variant="caption" muted>
        {detail}
      </AppText>
    )}
  </Card>
);

const styles = StyleSheet.create({
  tile: { flexBasis: "40%", flexGrow: 1, gap: 2 },
});

export default StatTile;
