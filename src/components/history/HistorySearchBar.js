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
  const [searchText, setSearchText] = useState("");
  const [isDateRangeVisible, setIsDateRangeVisible] = useState(false);
  const searchOrders = useDebouncedCallback(
    (text) => onChange({ q: text.trim() || null }),
    SEARCH_DEBOUNCE_MS,
  );

  const changeSearchText = (text) => {
    setSearchText(text);
    searchOrders(text);
  };

  const clearDateRange = () => {
    onChange({ from: null, to: null });
    setIsDateRangeVisible(false);
  };

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface }]}>
      <View style={styles.row}>
        <TextField
          hideLabel
          label={t("search")}
          placeholder={t("searchPlaceholder")}
          icon="search-outline"
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={LIMITS.maxSearchLength}
          value={searchText}
          onChangeText={changeSearchText}
          style={styles.search}
        />
        {searchText !== "" && (
          <IconButton
            icon="close-outline"
            label={t("clearSearch")}
            onPress={() => changeSearchText("")}
          />
        )}
        {!isDateRangeVisible && (
          <IconButton
            icon="calendar-outline"
            label={t("dates.filter")}
            color={colors.primary}
            onPress={() => setIsDateRangeVisible(true)}
          />
        )}
      </View>
      {isDateRangeVisible && (
        <View style={styles.row}>
          <View style={styles.dates}>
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
          <IconButton
            icon="close-outline"
            label={t("dates.clear")}
            onPress={clearDateRange}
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
  row: { flexDirection: "row", alignItems: "center" },
  search: { flex: 1 },
  dates: { flex: 1, flexDirection: "row", gap: SPACING.small },
});

export default HistorySearchBar;
