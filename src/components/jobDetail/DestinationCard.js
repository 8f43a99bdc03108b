import { isExpectedLate, isTrackedStatus } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { useLiveOrder } from "../../hooks/orders/useLiveOrder.js";
import { showToast } from "../../stores/toastStore.js";
import { formatTime } from "../../utils/formatDate.js";
import { createStop } from "../../utils/runStops.js";
import Button from "../common/Button.js";
import Card from "../common/Card.js";
import IconRow from "../common/IconRow.js";
import Notice from "../common/Notice.js";
import StopHeading from "../rider/StopHeading.js";

const createMapsUrl = ({ lat, lng }) =>
  Platform.OS === "ios"
    ? `maps://?daddr=${lat},${lng}`
    : `geo:${lat},${lng}?q=${lat},${lng}`;

const DestinationCard = ({ job, step }) => {
  const { t } = useTranslation("rider");
  const liveJob = useLiveOrder(job);
  const stop = createStop(liveJob, step);
  const deadline = { time: formatTime(job.deadlineAt) };
  const isLate = isExpectedLate(liveJob);

  const openMapsApp = () =>
    Linking.openURL(createMapsUrl(stop.destination)).catch(() =>
      showToast({
        tone: "red",
        icon: "map-outline",
        title: t("job.noMapsApp"),
      }),
    );

  return (
    <Card>
      <StopHeading stop={stop} />
      {step === "pickup" && Boolean(job.pickupNote) && (
        <Notice
          tone="grey"
          icon="chatbox-outline"
          title={t("orders:fields.pickupNote")}
          message={job.pickupNote}
        />
      )}
      {isTrackedStatus(job.status) && (
        <IconRow
          icon={isLate ? "warning-outline" : "time-outline"}
          tone={isLate ? "amber" : undefined}
        >
          {isLate
            ? t("job.expectedLate", deadline)
            : t("job.deadline", deadline)}
        </IconRow>
      )}
      <Button
        variant="outlined"
        icon="navigate-outline"
        label={t("job.openMaps")}
        onPress={openMapsApp}
      />
    </Card>
  );
};

export default DestinationCard;
