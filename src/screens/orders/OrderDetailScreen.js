import { isLiveStatus } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import QueryBoundary from "../../components/common/QueryBoundary.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import OrderDetailCards from "../../components/orderDetail/OrderDetailCards.js";
import RepeatOrderButton from "../../components/orders/RepeatOrderButton.js";
import { useOrder } from "../../hooks/orders/useOrder.js";
import { findListedOrder } from "../../services/orderCache.js";

const OrderDetailScreen = ({ route }) => {
  const { t } = useTranslation("orders");
  const { orderId } = route.params;
  const orderQuery = useOrder(orderId);
  const { error, refetch } = orderQuery;
  // A list's row shows the status and the QR code at once, and with no signal.
  const order = orderQuery.data ?? findListedOrder(orderId);

  return (
    <ScreenFrame
      title={
        order ? t("orderNumber", { number: order.number }) : t("detail.title")
      }
      footer={
        order &&
        !isLiveStatus(order.status) && (
          <RepeatOrderButton order={order} variant="outlined" />
        )
      }
      onRefresh={refetch}
    >
      <QueryBoundary query={{ data: order, error, refetch }}>
        {() => <OrderDetailCards order={order} orderQuery={orderQuery} />}
      </QueryBoundary>
    </ScreenFrame>
  );
};

export default OrderDetailScreen;
