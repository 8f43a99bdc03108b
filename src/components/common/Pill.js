import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { SPACING } from "../../constant/theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";

const Pill = ({ label, tone = "grey", icon, large }) => {
  const { tones } = useTheme();

  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={large ? 18 : 14} tone={tone} />}
      <AppText
        variant={large ? "body" : "caption"}
        bold
        tone={tone}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: SPACING.tiny,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderRadius: SPACING.large,
  },
  label: { flexShrink: 1 },
});

export default Pill;
