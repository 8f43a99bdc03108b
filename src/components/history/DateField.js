import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple, useTheme } from "react-native-paper";
import { RADIUS, SPACING, TOUCH_TARGET } from "../../constant/theme.js";
import { device } from "../../device/index.js";
import { useToday } from "../../hooks/common/useToday.js";
import { formatDate } from "../../utils/formatDate.js";
import AppText from "../common/AppText.js";

/** Every date is YYYY-MM-DD or null. A null `maximumDate` means today. */
const DateField = ({ label, value, minimumDate, maximumDate, onChange }) => {
  const { t, i18n } = useTranslation("history");
  const { colors } = useTheme();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const latestDate = maximumDate ?? today;

  const confirmDate = (date) => {
    setIsPickerOpen(false);
    onChange(date);
  };

  return (
    <>
      <TouchableRipple
        borderless
        role="button"
        onPress={() => setIsPickerOpen(true)}
        style={[styles.field, { borderColor: colors.outline }]}
      >
        <View>
          <AppText variant="caption" muted>
            {label}
          </AppText>
          <AppText variant="secondary" bold={Boolean(value)}>
            {value ? formatDate(value) : t("dates.any")}
          </AppText>
        </View>
      </TouchableRipple>
      <device.DatePicker
        open={isPickerOpen}
        date={value ?? latestDate}
        minimumDate={minimumDate ?? undefined}
        maximumDate={latestDate}
        title={label}
        confirmText={t("common:done")}
        cancelText={t("common:cancel")}
        locale={i18n.language}
        onConfirm={confirmDate}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.tiny,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});

export default DateField;
