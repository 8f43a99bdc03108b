import { isTrackedStatus } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import { formatRating } from "../../utils/formatNumber.js";
import Card from "../common/Card.js";
import IconRow from "../common/IconRow.js";
import ContactRow from "../orders/ContactRow.js";
import OrderMap from "../orders/OrderMap.js";
import HandoverButton from "./HandoverButton.js";

const RiderCard = ({ order }) => {
  const { t } = useTranslation("orders");
  const { rider } = order;
  const isTracked = isTrackedStatus(order.status);

  return (
    <Card>
      {isTracked && <OrderMap order={order} />}
      <ContactRow
        name={rider.name}
        detail={`${rider.plate} · ${t(`common:vehicles.${rider.vehicle}`)}`}
        phone={rider.phone}
      />
      <IconRow icon="star-outline">
        {rider.ratingCount > 0
          ? t("rider.rating", {
              rating: formatRating(rider.ratingAvg),
              count: rider.ratingCount,
            })
          : t("rider.unrated")}
      </IconRow>
      {isTracked && <HandoverButton order={order} />}
    </Card>
  );
};

export default RiderCard;
