import { LIMITS } from "@labpalam/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useDebouncedCallback } from "use-debounce";
import { SPACING } from "../../constant/theme.js";
import IconButton from "../common/IconButton.js";
import TextField from "../common/TextField.js";
import DateField from "./DateField.js";

const SEARCH_DEBOUNCE_MS = 300;

/** Calls `onChange` with the filters that changed. Typing re-renders this bar and not the list. */
const HistorySearchBar = ({ from, to, onChange }) => {
  const { t } = useTranslation("history");
  const { colors } = useTheme();
  const [isDateRangeVisible, setIsDateRangeVisible] = useState(false);
  const searchOrders = useDebouncedCallback(
    (text) => onChange({ q: text.trim() || null }),
    SEARCH_DEBOUNCE_MS,
  );

  const toggleDateRange = () => {
    onChange({ from: null, to: null });
    setIsDateRangeVisible(!isDateRangeVisible);
  };

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface }]}>
      <View style={styles.searchRow}>
        <TextField
          hideLabel
          label={t("search")}
          placeholder={t("searchPlaceholder")}
          icon="search-outline"
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={LIMITS.maxSearchLength}
          onChangeText={searchOrders}
          style={styles.search}
        />
        <IconButton
          icon={isDateRangeVisible ? "close-outline" : "calendar-outline"}
          label={isDateRangeVisible ? t("dates.clear") : t("dates.filter")}
          color={colors.primary}
          onPress={toggleDateRange}
        />
      </View>
      {isDateRangeVisible && (
        <View style={styles.dateRow}>
          <DateField
            label={t("dates.from")}
            value={from}
            maximumDate={to}
            onChange={(date) => onChange({ from: date })}
          />
          <DateField
            label={t("dates.to")}
            value={to}
            minimumDate={from}
            onChange={(date) => onChange({ to: date })}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.medium,
  },
  searchRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.tiny,
    marginRight: -SPACING.small,
  },
  search: { flex: 1 },
  dateRow: { flexDirection: "row", gap: SPACING.small },
});

export default HistorySearchBar;
