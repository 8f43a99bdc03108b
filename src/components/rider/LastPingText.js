import { PING_INTERVAL_MS, isFixStale } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import { useServerNow } from "../../hooks/useServerNow.js";
import { useTrackingStore } from "../../stores/trackingStore.js";
import { formatTime } from "../../utils/formatDate.js";
import AppText from "../common/AppText.js";

const LastPingText = () => {
  const { t } = useTranslation("rider");
  const lastSentAt = useTrackingStore((state) => state.lastSentAt);
  const now = useServerNow(PING_INTERVAL_MS);

  if (lastSentAt === null)
    return (
      <AppText variant="secondary" muted>
        {t("duty.positionNotSent")}
      </AppText>
    );
  const time = formatTime(lastSentAt);
  if (isFixStale(lastSentAt, now))
    return (
      <AppText variant="secondary" tone="amber">
        {t("duty.positionStale", { time })}
      </AppText>
    );
  return (
    <AppText variant="secondary" muted>
      {t("duty.positionSent", { time })}
    </AppText>
  );
};

export default LastPingText;
