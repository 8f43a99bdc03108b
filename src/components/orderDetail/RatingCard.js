import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOrderMutation } from "../../hooks/orders/useOrderMutation.js";
import { rateOrder } from "../../services/orderService.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import RequestButton from "../common/RequestButton.js";
import StarPicker from "./StarPicker.js";

/** A rating is final, so a tap on a star only selects it. */
const RatingCard = ({ order }) => {
  const { t } = useTranslation("orders");
  const [selectedRating, setSelectedRating] = useState(0);
  const rating = useOrderMutation(() => rateOrder(order.id, selectedRating));
  const isRated = order.rating !== null;
  const title = isRated
    ? t("rating.rated", { rating: order.rating })
    : t("rating.title");

  return (
    <Card>
      <AppText bold centered aria-live="polite">
        {title}
      </AppText>
      <StarPicker
        label={title}
        value={order.rating ?? selectedRating}
        disabled={isRated || rating.isPending}
        onChange={setSelectedRating}
      />
      {!isRated && selectedRating > 0 && (
        <RequestButton
          label={t("rating.submit")}
          request={rating}
          onPress={() => rating.mutate()}
        />
      )}
    </Card>
  );
};

export default RatingCard;
