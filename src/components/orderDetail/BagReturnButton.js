import { zodResolver } from "@hookform/resolvers/zod";
import { bagReturnSchema } from "@labpalam/rules";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormSubmit } from "../../hooks/common/useFormSubmit.js";
import { storeOrder } from "../../services/orderCache.js";
import { recordBagReturn } from "../../services/orderService.js";
import Button from "../common/Button.js";
import ConfirmDialog from "../common/ConfirmDialog.js";
import FormTextField from "../common/FormTextField.js";

const BagReturnButton = ({ order }) => {
  const { t } = useTranslation("orders");
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const form = useForm({
    resolver: zodResolver(bagReturnSchema),
    defaultValues: { note: "" },
  });
  const { submit, isPending, error } = useFormSubmit({
    form,
    mutationFn: ({ note }) => recordBagReturn(order.id, note),
    onSuccess: storeOrder,
  });

  return (
    <>
      <Button
        variant="outlined"
        tone="red"
        icon="return-down-back-outline"
        label={t("bagReturn.action")}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        visible={isDialogVisible}
        title={t("bagReturn.title", { number: order.number })}
        message={t("bagReturn.message")}
        confirmLabel={t("bagReturn.confirm")}
        loading={isPending}
        error={error}
        onConfirm={submit}
        onDismiss={() => setIsDialogVisible(false)}
      >
        <FormTextField
          control={form.control}
          name="note"
          label={t("bagReturn.note")}
        />
      </ConfirmDialog>
    </>
  );
};

export default BagReturnButton;
