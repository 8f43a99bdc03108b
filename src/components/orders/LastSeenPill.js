import { useTranslation } from "react-i18next";
import { useStaleFixTime } from "../../hooks/orders/useStaleFixTime.js";
import { formatTime } from "../../utils/formatDate.js";
import Pill from "../common/Pill.js";

const LastSeenPill = ({ order }) => {
  const { t } = useTranslation("orders");
  const staleFixAt = useStaleFixTime(order);
  if (staleFixAt === null) return null;

  return (
    <Pill
      icon="cloud-offline-outline"
      label={t("map.lastSeen", { time: formatTime(staleFixAt) })}
    />
  );
};

export default LastSeenPill;
