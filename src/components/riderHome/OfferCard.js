import { useTranslation } from "react-i18next";
import { STEP_APPEARANCE } from "../../constant/appearance.js";
import { formatDistance } from "../../utils/formatNumber.js";
import { formatSampleSummary } from "../../utils/formatSamples.js";
import Card from "../common/Card.js";
import OrderFlags from "../orders/OrderFlags.js";
import LabelledRow from "../rider/LabelledRow.js";
import OfferCountdown from "./OfferCountdown.js";

const OfferCard = ({ offer }) => {
  const { t } = useTranslation("rider");

  return (
    <Card role="group" aria-label={t("offer.title")}>
      <OfferCountdown expiresAt={offer.expiresAt} />
      <OrderFlags large order={offer} />
      <LabelledRow
        {...STEP_APPEARANCE.pickup}
        label={t("offer.pickup", {
          distance: formatDistance(offer.pickupMeters),
        })}
        value={offer.centerName}
      />
      <LabelledRow
        {...STEP_APPEARANCE.delivery}
        label={t("offer.delivery", {
          distance: formatDistance(offer.tripMeters),
        })}
        value={offer.hospitalName}
      />
      <LabelledRow
        icon="flask-outline"
        tone="grey"
        label={t("orders:sampleCount", { count: offer.sampleCount })}
        value={formatSampleSummary(offer.lines)}
        valueLineLimit={3}
      />
    </Card>
  );
};

export default OfferCard;
