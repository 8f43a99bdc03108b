import { isTrackedStatus } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import { useLiveOrder } from "../../hooks/orders/useLiveOrder.js";
import { formatDuration } from "../../utils/formatNumber.js";
import AppText from "../common/AppText.js";
import IconRow from "../common/IconRow.js";

const ArrivalEstimate = ({ order }) => {
  const { t } = useTranslation("orders");
  const { status, etaMinutes } = useLiveOrder(order);
  if (!isTrackedStatus(status) || etaMinutes === null) return null;

  // The rider has not arrived until the scan, so the estimate never reads "0 min".
  const duration = formatDuration(Math.max(etaMinutes, 1));
  return (
    <IconRow icon="navigate-outline" tone="blue">
      <AppText variant="secondary" bold tone="blue">
        {status === "assigned"
          ? t("progress.toCenter", { duration })
          : t("progress.toHospital", { duration })}
      </AppText>
    </IconRow>
  );
};

export default ArrivalEstimate;
