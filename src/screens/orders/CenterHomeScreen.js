import { useTranslation } from "react-i18next";
import FirstOrderPrompt from "../../components/centerHome/FirstOrderPrompt.js";
import OpenOrderList from "../../components/centerHome/OpenOrderList.js";
import Button from "../../components/common/Button.js";
import HomeHeader from "../../components/common/HomeHeader.js";
import IconRow from "../../components/common/IconRow.js";
import QueryBoundary from "../../components/common/QueryBoundary.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import Spinner from "../../components/common/Spinner.js";
import { useNetworks } from "../../hooks/networks/useNetworks.js";
import { useHasDraft } from "../../hooks/orders/useHasDraft.js";
import { useOpenOrders } from "../../hooks/orders/useOpenOrders.js";
import { useRecentOrders } from "../../hooks/orders/useRecentOrders.js";
import { useAccount } from "../../hooks/session/useAccount.js";

const CenterHomeScreen = ({ navigation }) => {
  const { t } = useTranslation("orders");
  const { center } = useAccount();
  const openOrdersQuery = useOpenOrders();
  const recentOrdersQuery = useRecentOrders();
  // Loaded here also so that New order opens with its hospitals ready.
  const networksQuery = useNetworks();
  const hasDraft = useHasDraft();

  const renderOrders = (orders) => {
    if (orders.length === 0 && !recentOrdersQuery.isFetched) return <Spinner />;
    if (orders.length === 0 && recentOrdersQuery.data?.length === 0)
      return <FirstOrderPrompt networks={networksQuery.data} />;
    return (
      <OpenOrderList
        orders={orders}
        recentOrders={recentOrdersQuery.data ?? []}
        onRefresh={openOrdersQuery.refetch}
      />
    );
  };

  const footer = (
    <>
      {hasDraft && (
        <IconRow icon="create-outline" tone="amber">
          {t("home.unsentDraft")}
        </IconRow>
      )}
      <Button
        icon="add"
        label={t("home.newOrder")}
        onPress={() => navigation.navigate("NewOrder")}
      />
    </>
  );

  return (
    <ScreenFrame
      header={<HomeHeader name={center.name} />}
      footer={footer}
      scroll={false}
    >
      <QueryBoundary query={openOrdersQuery}>{renderOrders}</QueryBoundary>
    </ScreenFrame>
  );
};

export default CenterHomeScreen;
