import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOrderMutation } from "../../hooks/orders/useOrderMutation.js";
import { cancelOrder } from "../../services/orderService.js";
import Button from "../common/Button.js";
import ConfirmDialog from "../common/ConfirmDialog.js";

const CancelOrderButton = ({ order }) => {
  const { t } = useTranslation("orders");
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const cancellation = useOrderMutation(() => cancelOrder(order.id));

  const openDialog = () => {
    cancellation.reset();
    setIsDialogVisible(true);
  };

  return (
    <>
      <Button
        variant="outlined"
        tone="red"
        icon="close-circle-outline"
        label={t("cancel.action")}
        onPress={openDialog}
      />
      <ConfirmDialog
        visible={isDialogVisible}
        destructive
        title={t("cancel.title", { number: order.number })}
        message={t("cancel.message")}
        confirmLabel={t("cancel.confirm")}
        cancelLabel={t("cancel.keep")}
        loading={cancellation.isPending}
        error={cancellation.error}
        onConfirm={cancellation.mutate}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
};

export default CancelOrderButton;
