import { canTransition, isLiveStatus } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import { isAwaitingPickup } from "../../utils/orderProgress.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import QueryBoundary from "../common/QueryBoundary.js";
import Section from "../common/Section.js";
import RepeatOrderButton from "../orders/RepeatOrderButton.js";
import SampleLineList from "../orders/SampleLineList.js";
import BatchCard from "./BatchCard.js";
import CancelOrderButton from "./CancelOrderButton.js";
import CustodySection from "./CustodySection.js";
import OrderAlerts from "./OrderAlerts.js";
import RatingCard from "./RatingCard.js";
import ReceiptSection from "./ReceiptSection.js";
import RiderCard from "./RiderCard.js";
import StatusCard from "./StatusCard.js";
import TripSection from "./TripSection.js";

/**
 * The QR code is near the top until the rider has scanned it, and last afterwards. `order` has no
 * custody log until `orderQuery` has data.
 */
const OrderDetailCards = ({ order, orderQuery }) => {
  const { t } = useTranslation("orders");

  return (
    <>
      <StatusCard order={order} />
      <OrderAlerts order={order} />
      {order.receipt && <ReceiptSection order={order} />}
      {order.status === "delivered" && <RatingCard order={order} />}
      {order.rider && <RiderCard order={order} />}
      {isAwaitingPickup(order) && <BatchCard order={order} />}
      <TripSection order={order} />
      <Section title={t("fields.samples")}>
        <Card>
          <SampleLineList lines={order.lines} />
        </Card>
      </Section>
      <QueryBoundary query={orderQuery}>
        {() => <CustodySection order={order} />}
      </QueryBoundary>
      {!isAwaitingPickup(order) && <BatchCard order={order} />}
      {isLiveStatus(order.status) && (
        <RepeatOrderButton order={order} variant="outlined" />
      )}
      {canTransition(order.status, "cancelled") && (
        <CancelOrderButton order={order} />
      )}
      {order.status === "picked_up" && (
        <AppText variant="secondary" muted centered>
          {t("cancel.unavailable")}
        </AppText>
      )}
    </>
  );
};

export default OrderDetailCards;
