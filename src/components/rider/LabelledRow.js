import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import AppText from "../common/AppText.js";
import IconCircle from "../common/IconCircle.js";

const LabelledRow = ({
  icon,
  tone,
  label,
  value,
  valueLineLimit,
  detail,
  style,
  children,
}) => (
  <View style={[styles.row, style]}>
    <IconCircle icon={icon} tone={tone} />
    <View style={styles.text}>
      <AppText variant="secondary" muted>
        {label}
      </AppText>
      <AppText bold numberOfLines={valueLineLimit}>
        {value}
      </AppText>
      {Boolean(detail) && <AppText variant="secondary">{detail}</AppText>}
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.medium },
  text: { flex: 1 },
});

export default LabelledRow;
