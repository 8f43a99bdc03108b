import { useTranslation } from "react-i18next";
import Notice from "../common/Notice.js";
import DelayNotice from "../orders/DelayNotice.js";
import BagReturnButton from "./BagReturnButton.js";

const OrderAlerts = ({ order }) => {
  const { t } = useTranslation("orders");

  return (
    <>
      <DelayNotice order={order} />
      {Boolean(order.failureReason) && (
        <Notice
          tone="grey"
          icon="chatbox-outline"
          title={t("alerts.failureTitle")}
          message={order.failureReason}
        />
      )}
      {order.unaccounted && (
        <Notice
          tone="red"
          title={t("alerts.unaccountedTitle")}
          message={t("alerts.unaccountedMessage")}
        >
          <BagReturnButton order={order} />
        </Notice>
      )}
      {order.bagOutcome && (
        <Notice
          tone={order.bagOutcome === "lost" ? "red" : "green"}
          title={t(`bagOutcomes.${order.bagOutcome}`)}
        />
      )}
      {order.rejectedCount > 0 && (
        <Notice
          tone="red"
          title={t("alerts.rejectedTitle", { count: order.rejectedCount })}
          message={t("alerts.rejectedMessage")}
        />
      )}
    </>
  );
};

export default OrderAlerts;
