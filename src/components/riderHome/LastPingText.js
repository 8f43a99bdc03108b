import { isFixStale } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import { useClockSelector } from "../../hooks/common/useClockSelector.js";
import { useTrackingStore } from "../../stores/trackingStore.js";
import { formatTime } from "../../utils/formatDate.js";
import AppText from "../common/AppText.js";

const LastPingText = () => {
  const { t } = useTranslation("rider");
  const lastSentAt = useTrackingStore((state) => state.lastSentAt);
  const isStale = useClockSelector((now) => isFixStale(lastSentAt, now));

  if (lastSentAt === null)
    return (
      <AppText variant="secondary" muted>
        {t("duty.positionNotSent")}
      </AppText>
    );
  const time = formatTime(lastSentAt);
  if (isStale)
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
