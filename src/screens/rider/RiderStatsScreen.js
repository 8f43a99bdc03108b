import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import AppText from "../../components/common/AppText.js";
import Card from "../../components/common/Card.js";
import PagedList from "../../components/common/PagedList.js";
import QueryBoundary from "../../components/common/QueryBoundary.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import OfferShortcut from "../../components/rider/OfferShortcut.js";
import RecentJobCard from "../../components/riderStats/RecentJobCard.js";
import StatsSummary from "../../components/riderStats/StatsSummary.js";
import { usePagedQuery } from "../../hooks/common/usePagedQuery.js";
import { ORDER_KEYS } from "../../services/orderCache.js";
import { listOrders } from "../../services/orderService.js";
import { getRiderStats } from "../../services/riderService.js";
import { useOfferStore } from "../../stores/offerStore.js";

const PAGE_SIZE = 10;

const renderJob = ({ item }) => <RecentJobCard job={item} />;

const RiderStatsScreen = () => {
  const { t } = useTranslation("rider");
  const offer = useOfferStore((state) => state.offer);
  // A tab stays mounted. Fetching only while it is in front saves the rider's data.
  const isFocused = useIsFocused();
  const statsQuery = useQuery({
    queryKey: ["riderStats"],
    queryFn: getRiderStats,
    enabled: isFocused,
    staleTime: 0,
  });
  const jobsQuery = usePagedQuery({
    queryKey: ORDER_KEYS.history,
    fetchPage: (cursor) => listOrders({ cursor, limit: PAGE_SIZE }),
    enabled: isFocused,
  });
  const refetchAll = () =>
    Promise.all([statsQuery.refetch(), jobsQuery.refetch()]);

  return (
    <ScreenFrame
      title={t("stats.title")}
      scroll={false}
      footer={offer && <OfferShortcut offer={offer} />}
    >
      <QueryBoundary query={{ ...statsQuery, refetch: refetchAll }}>
        {(stats) => (
          <PagedList
            query={{ ...jobsQuery, refetch: refetchAll }}
            header={<StatsSummary stats={stats} />}
            renderItem={renderJob}
            empty={
              <Card>
                <AppText bold centered>
                  {t("stats.emptyTitle")}
                </AppText>
                <AppText variant="secondary" muted centered>
                  {t("stats.emptyMessage")}
                </AppText>
              </Card>
            }
          />
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
};

export default RiderStatsScreen;
