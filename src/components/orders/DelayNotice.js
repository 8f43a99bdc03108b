import { isExpectedLate, isTrackedStatus } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import { useLiveOrder } from "../../hooks/orders/useLiveOrder.js";
import { formatTime } from "../../utils/formatDate.js";
import Notice from "../common/Notice.js";

/** Warns that `order` has found no rider, or is expected after its SLA deadline. */
const DelayNotice = ({ order }) => {
  const { t } = useTranslation("orders");
  const liveOrder = useLiveOrder(order);

  if (order.status === "requested" && order.noRiderAlertAt) {
    return (
      <Notice
        tone="amber"
        title={t("alerts.noRiderTitle")}
        message={t("alerts.noRiderMessage")}
      />
    );
  }
  if (!isTrackedStatus(order.status) || !isExpectedLate(liveOrder)) return null;

  return (
    <Notice
      tone="amber"
      title={t("alerts.lateTitle")}
      message={t("alerts.lateMessage", {
        expectedTime: formatTime(liveOrder.expectedDeliveryAt),
        deadlineTime: formatTime(order.deadlineAt),
      })}
    />
  );
};

export default DelayNotice;
