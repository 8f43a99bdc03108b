import { memo } from "react";
import { useTranslation } from "react-i18next";
import IconRow from "../common/IconRow.js";
import Notice from "../common/Notice.js";
import ArrivalEstimate from "../orders/ArrivalEstimate.js";
import DelayNotice from "../orders/DelayNotice.js";
import LastSeenPill from "../orders/LastSeenPill.js";
import OrderCard from "../orders/OrderCard.js";

const OpenOrderCard = ({ order }) => {
  const { t } = useTranslation("orders");
  const notice = order.unaccounted ? (
    <Notice
      tone="red"
      title={t("alerts.unaccountedTitle")}
      message={t("home.unaccountedHint")}
    />
  ) : (
    <DelayNotice order={order} />
  );

  return (
    <OrderCard order={order} footer={notice}>
      {order.status === "requested" && (
        <IconRow icon="search-outline">{t("progress.requested")}</IconRow>
      )}
      <ArrivalEstimate order={order} />
      <LastSeenPill order={order} />
    </OrderCard>
  );
};

export default memo(OpenOrderCard);
