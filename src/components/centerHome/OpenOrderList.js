import { PRIORITIES } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import { useToday } from "../../hooks/common/useToday.js";
import ListSeparator from "../common/ListSeparator.js";
import PullToRefresh from "../common/PullToRefresh.js";
import Section from "../common/Section.js";
import NoActivePickups from "./NoActivePickups.js";
import OpenOrderCard from "./OpenOrderCard.js";
import UsualOrders from "./UsualOrders.js";

const renderOrder = ({ item }) => <OpenOrderCard order={item} />;

/** Highest priority first, then newest first. */
const compareOrders = (first, second) =>
  PRIORITIES.indexOf(second.priority) - PRIORITIES.indexOf(first.priority) ||
  second.number - first.number;

/** Unaccounted bags are pinned above the live orders. */
const OpenOrderList = ({ orders, recentOrders, onRefresh }) => {
  const { t } = useTranslation("orders");
  const today = useToday();
  const unaccountedOrders = orders.filter((order) => order.unaccounted);
  const liveOrders = orders
    .filter((order) => !order.unaccounted)
    .sort(compareOrders);

  const header = (
    <View style={styles.header}>
      {unaccountedOrders.length > 0 && (
        <Section title={t("home.unaccounted")}>
          {unaccountedOrders.map((order) => (
            <OpenOrderCard key={order.id} order={order} />
          ))}
        </Section>
      )}
      {liveOrders.length > 0 ? (
        <Section title={t("home.active", { total: liveOrders.length })} />
      ) : (
        <NoActivePickups />
      )}
    </View>
  );

  // The key redraws the memoized cards at midnight, when "Today" becomes "Yesterday".
  return (
    <FlatList
      key={today}
      data={liveOrders}
      renderItem={renderOrder}
      ItemSeparatorComponent={ListSeparator}
      initialNumToRender={4}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={
        liveOrders.length > 0 && styles.headerAboveItems
      }
      ListFooterComponent={<UsualOrders recentOrders={recentOrders} />}
      ListFooterComponentStyle={styles.footer}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.medium },
  headerAboveItems: { marginBottom: SPACING.medium },
  footer: { marginTop: SPACING.medium },
  content: { padding: SPACING.large },
});

export default OpenOrderList;
