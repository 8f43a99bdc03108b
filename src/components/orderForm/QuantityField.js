import { LIMITS } from "@labpalam/rules";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { SPACING } from "../../constant/theme.js";
import { translateFieldError } from "../../utils/formErrors.js";
import { parseQuantity } from "../../utils/orderDraft.js";
import AppText from "../common/AppText.js";
import FieldFrame from "../common/FieldFrame.js";
import IconButton from "../common/IconButton.js";
import TextField from "../common/TextField.js";

const clampQuantity = (quantity) =>
  Math.min(Math.max(quantity, 1), LIMITS.maxQuantity);

const QuantityField = ({ control, name }) => {
  const { t } = useTranslation("orders");
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const quantity = Number.isInteger(value) ? value : 0;

  return (
    <FieldFrame
      error={translateFieldError(fieldState.error)}
      style={styles.field}
    >
      <View style={styles.row}>
        <AppText style={styles.label}>{t("fields.quantity")}</AppText>
        <IconButton
          icon="remove-circle-outline"
          label={t("form.decreaseQuantity")}
          color={colors.primary}
          disabled={quantity <= 1}
          onPress={() => onChange(clampQuantity(quantity - 1))}
        />
        <TextField
          ref={ref}
          hideLabel
          label={t("fields.quantity")}
          inputMode="numeric"
          maxLength={4}
          selectTextOnFocus
          value={String(value)}
          onChangeText={(text) => onChange(parseQuantity(text))}
          onBlur={onBlur}
          outlineColor={fieldState.error && colors.error}
          activeOutlineColor={fieldState.error && colors.error}
          style={styles.input}
          contentStyle={styles.inputText}
        />
        <IconButton
          icon="add-circle-outline"
          label={t("form.increaseQuantity")}
          color={colors.primary}
          disabled={quantity >= LIMITS.maxQuantity}
          onPress={() => onChange(clampQuantity(quantity + 1))}
        />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  field: { marginTop: SPACING.tiny },
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -SPACING.small,
  },
  label: { flex: 1 },
  input: { width: 64 },
  inputText: {
    width: "100%",
    paddingHorizontal: 0,
    fontWeight: "700",
    textAlign: "center",
  },
});

export default QuantityField;
