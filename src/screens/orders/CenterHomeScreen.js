import { useTranslation } from "react-i18next";
import OpenOrderList from "../../components/centerHome/OpenOrderList.js";
import Button from "../../components/common/Button.js";
import HomeHeader from "../../components/common/HomeHeader.js";
import IconRow from "../../components/common/IconRow.js";
import QueryBoundary from "../../components/common/QueryBoundary.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useHasDraft } from "../../hooks/useHasDraft.js";
import { useOpenOrders } from "../../hooks/useOpenOrders.js";

const CenterHomeScreen = ({ navigation }) => {
  const { t } = useTranslation("orders");
  const { center } = useAccount();
  const openOrders = useOpenOrders();
  const hasDraft = useHasDraft();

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
      <QueryBoundary query={openOrders}>
        {(orders) => (
          <OpenOrderList orders={orders} onRefresh={openOrders.refetch} />
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
};

export default CenterHomeScreen;
