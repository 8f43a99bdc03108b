import { ORDER_STATUSES } from "@labpalam/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState.js";
import PagedList from "../../components/common/PagedList.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import UnderlineTabs from "../../components/common/UnderlineTabs.js";
import HistoryOrderCard from "../../components/history/HistoryOrderCard.js";
import HistorySearchBar from "../../components/history/HistorySearchBar.js";
import { useToday } from "../../hooks/common/useToday.js";
import { useOrderHistory } from "../../hooks/orders/useOrderHistory.js";

const NO_FILTERS = { q: null, status: null, from: null, to: null };

const renderOrder = ({ item }) => <HistoryOrderCard order={item} />;

const HistoryScreen = () => {
  const { t } = useTranslation("history");
  const [filters, setFilters] = useState(NO_FILTERS);
  // The search bar holds its own text, and is remounted to clear it.
  const [searchBarKey, setSearchBarKey] = useState(0);
  const today = useToday();
  const historyQuery = useOrderHistory(filters);

  const updateFilters = (changes) =>
    setFilters((currentFilters) => ({ ...currentFilters, ...changes }));

  const clearFilters = () => {
    setFilters(NO_FILTERS);
    setSearchBarKey(searchBarKey + 1);
  };

  const statusOptions = [
    { value: null, label: t("allStatuses") },
    ...ORDER_STATUSES.map((status) => ({
      value: status,
      label: t(`orders:status.${status}`),
    })),
  ];

  const emptyState = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon="search-outline"
      title={t("noMatch.title")}
      message={t("noMatch.message")}
      action={{ label: t("noMatch.action"), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="time-outline"
      title={t("empty.title")}
      message={t("empty.message")}
    />
  );

  return (
    <ScreenFrame title={t("title")} scroll={false}>
      <HistorySearchBar
        key={searchBarKey}
        from={filters.from}
        to={filters.to}
        onChange={updateFilters}
      />
      <UnderlineTabs
        options={statusOptions}
        value={filters.status}
        onChange={(status) => updateFilters({ status })}
      />
      {/* The key scrolls to the top for new filters, and redraws "Today" at midnight. */}
      <PagedList
        key={JSON.stringify([filters, today])}
        query={historyQuery}
        renderItem={renderOrder}
        empty={emptyState}
      />
    </ScreenFrame>
  );
};

export default HistoryScreen;
