import { StyleSheet, View } from "react-native";
import { TextInput, useTheme } from "react-native-paper";
import { SPACING } from "../../constant/theme.js";
import FieldFrame from "./FieldFrame.js";
import Icon from "./Icon.js";

/** The label stands above the input because Paper's floating label cannot wrap. */
const TextField = ({
  label,
  hideLabel,
  icon,
  hint,
  error,
  style,
  ...inputProps
}) => {
  const { colors } = useTheme();

  return (
    <FieldFrame
      label={hideLabel ? null : label}
      hint={hint}
      error={error}
      style={style}
    >
      <View>
        <TextInput
          dense
          mode="outlined"
          aria-label={label}
          error={Boolean(error)}
          // iOS moves a multiline input above the keyboard only if the input itself cannot scroll.
          scrollEnabled={false}
          style={{ backgroundColor: colors.surface }}
          contentStyle={icon && styles.afterIcon}
          {...inputProps}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  afterIcon: { marginLeft: SPACING.huge },
  icon: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: SPACING.medium,
    justifyContent: "center",
    pointerEvents: "none",
  },
});

export default TextField;
