import { LIMITS } from "@labpalam/rules";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../constant/theme.js";
import { translateFieldError } from "../../utils/formErrors.js";
import AppText from "../common/AppText.js";
import FieldFrame from "../common/FieldFrame.js";

/** One invisible input lies over the boxes, so paste, autofill and screen readers see one field. */
const CodeField = ({ control, onEdit, onComplete }) => {
  const { t } = useTranslation("signIn");
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "code" });

  const changeCode = (text) => {
    const code = text.replace(/\D/g, "").slice(0, LIMITS.signInCodeLength);
    onChange(code);
    onEdit();
    if (code !== value && code.length === LIMITS.signInCodeLength) onComplete();
  };

  const renderBox = (_, index) => {
    const isNext = index === value.length;
    const borderColor = isNext ? colors.primary : colors.outline;
    return (
      <View
        key={index}
        style={[
          styles.box,
          isNext && styles.nextBox,
          { borderColor: fieldState.error ? colors.error : borderColor },
        ]}
      >
        <AppText variant="title">{value[index]}</AppText>
      </View>
    );
  };

  return (
    <FieldFrame error={translateFieldError(fieldState.error)}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: LIMITS.signInCodeLength }, renderBox)}
        </View>
        <TextInput
          ref={ref}
          aria-label={t("code.label")}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={changeCode}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: SPACING.small },
  box: {
    flex: 1,
    minHeight: 54,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  nextBox: { borderWidth: 2 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: "transparent" },
});

export default CodeField;
