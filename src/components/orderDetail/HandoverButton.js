import { useTranslation } from "react-i18next";
import { useOrderMutation } from "../../hooks/orders/useOrderMutation.js";
import { confirmHandover } from "../../services/orderService.js";
import { formatTime } from "../../utils/formatDate.js";
import FieldFrame from "../common/FieldFrame.js";
import IconRow from "../common/IconRow.js";
import RequestButton from "../common/RequestButton.js";

const HandoverButton = ({ order }) => {
  const { t } = useTranslation("orders");
  const handover = useOrderMutation(() => confirmHandover(order.id));

  if (order.handoverAt) {
    return (
      <IconRow icon="checkmark-circle-outline" tone="green">
        {t("rider.handoverConfirmed", { time: formatTime(order.handoverAt) })}
      </IconRow>
    );
  }

  return (
    <FieldFrame
      hint={order.status === "assigned" ? t("rider.handoverHint") : undefined}
    >
      <RequestButton
        variant="outlined"
        label={t("rider.confirmHandover")}
        request={handover}
        onPress={() => handover.mutate()}
      />
    </FieldFrame>
  );
};

export default HandoverButton;
