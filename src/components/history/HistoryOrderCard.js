import { memo } from "react";
import { useTranslation } from "react-i18next";
import IconRow from "../common/IconRow.js";
import OrderCard from "../orders/OrderCard.js";

const HistoryOrderCard = ({ order }) => {
  const { t } = useTranslation("orders");

  return (
    <OrderCard order={order}>
      {order.slaMet === false && (
        <IconRow icon="alarm-outline" tone="amber">
          {t("progress.late")}
        </IconRow>
      )}
      {order.unaccounted && (
        <IconRow icon="alert-circle-outline" tone="red">
          {t("alerts.unaccountedTitle")}
        </IconRow>
      )}
      {order.rejectedCount > 0 && (
        <IconRow icon="close-circle-outline" tone="red">
          {t("alerts.rejectedTitle", { count: order.rejectedCount })}
        </IconRow>
      )}
    </OrderCard>
  );
};

export default memo(HistoryOrderCard);
