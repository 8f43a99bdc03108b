import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getTimelineSteps } from "../../utils/orderProgress.js";
import TimelineStep from "./TimelineStep.js";

/** Vertical, because four Sinhala or Tamil status words do not fit side by side on a small phone. */
const StatusTimeline = ({ order }) => {
  const { t } = useTranslation("orders");

  return (
    <View role="list" aria-label={t("timeline.label")}>
      {getTimelineSteps(order).map((step, index) => (
        <TimelineStep
          key={step.status}
          {...step}
          isFirst={index === 0}
          isCurrent={step.status === order.status}
        />
      ))}
    </View>
  );
};

export default StatusTimeline;
