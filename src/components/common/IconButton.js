import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { RADIUS, TOUCH_TARGET } from "../../constant/theme.js";
import Icon from "./Icon.js";

const IconButton = ({ icon, label, onPress, color, disabled }) => (
  <TouchableRipple
    borderless
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    style={[styles.button, disabled && styles.disabled]}
  >
    <Icon name={icon} size={24} color={color} />
  </TouchableRipple>
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
  disabled: { opacity: 0.4 },
});

export default IconButton;
