import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS } from "../../constant/theme.js";
import Icon from "./Icon.js";

const IconCircle = ({ icon, tone = "blue", size = 40 }) => {
  const { tones } = useTheme();

  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
});

export default IconCircle;
