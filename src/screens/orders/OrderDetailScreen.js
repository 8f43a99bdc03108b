import { isLiveStatus } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import QueryBoundary from "../../components/common/QueryBoundary.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import OrderDetailCards from "../../components/orderDetail/OrderDetailCards.js";
import RepeatOrderButton from "../../components/orders/RepeatOrderButton.js";
import { useOrder } from "../../hooks/orders/useOrder.js";

const OrderDetailScreen = ({ route }) => {
  const { t } = useTranslation("orders");
  const { orderId } = route.params;
  const orderQuery = useOrder(orderId);
  const order = orderQuery.data;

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
      onRefresh={orderQuery.refetch}
    >
      <QueryBoundary query={orderQuery}>
        {() => <OrderDetailCards order={order} />}
      </QueryBoundary>
    </ScreenFrame>
  );
};

export default OrderDetailScreen;
