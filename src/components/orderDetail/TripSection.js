import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { formatRecentTime } from "../../utils/formatDate.js";
import { formatSite } from "../../utils/formatSite.js";
import Card from "../common/Card.js";
import PickerRow from "../common/PickerRow.js";
import Section from "../common/Section.js";
import ValueRow from "../common/ValueRow.js";
import OrderMap from "../orders/OrderMap.js";
import StatusTimeline from "../orders/StatusTimeline.js";

const TripSection = ({ order }) => {
  const { t } = useTranslation("orders");

  return (
    <Section title={t("detail.trip")}>
      <Card>
        <StatusTimeline order={order} />
        <ValueRow
          label={t("fields.deadline")}
          value={formatRecentTime(order.deadlineAt)}
        />
        <Divider />
        <PickerRow
          icon="location-outline"
          label={t("fields.from")}
          value={formatSite(order.center)}
        />
        <PickerRow
          icon="business-outline"
          label={t("fields.to")}
          value={formatSite(order.hospital)}
        />
        {Boolean(order.pickupNote) && (
          <PickerRow
            icon="chatbox-outline"
            label={t("fields.pickupNote")}
            value={order.pickupNote}
          />
        )}
        {/* Once a rider is assigned, RiderCard shows the map instead. */}
        {order.status === "requested" && <OrderMap order={order} />}
      </Card>
    </Section>
  );
};

export default TripSection;
