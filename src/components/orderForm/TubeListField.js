import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../constant/theme.js";
import { translateFieldError } from "../../utils/formErrors.js";
import AppText from "../common/AppText.js";
import FieldFrame from "../common/FieldFrame.js";
import Icon from "../common/Icon.js";
import IconButton from "../common/IconButton.js";

const TubeListField = ({ control, name }) => {
  const { t } = useTranslation("orders");
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const barcodes = field.value;
  if (barcodes.length === 0) return null;

  const removeTube = (removedBarcode) =>
    field.onChange(barcodes.filter((barcode) => barcode !== removedBarcode));

  return (
    <FieldFrame
      label={t("tubes.title")}
      error={translateFieldError(fieldState.error)}
    >
      <View style={[styles.list, { backgroundColor: colors.background }]}>
        {barcodes.map((barcode) => (
          <View key={barcode} style={styles.row}>
            <Icon name="barcode-outline" />
            <AppText variant="secondary" style={styles.barcode}>
              {barcode}
            </AppText>
            <IconButton
              icon="close-outline"
              label={t("tubes.remove", { barcode })}
              onPress={() => removeTube(barcode)}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  list: { paddingLeft: SPACING.medium, borderRadius: RADIUS.control },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  barcode: { flex: 1 },
});

export default TubeListField;
