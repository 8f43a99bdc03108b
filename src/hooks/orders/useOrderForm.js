import { zodResolver } from "@hookform/resolvers/zod";
import { orderSchema } from "@labpalam/rules";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { device } from "../../device/index.js";
import { storeOrder } from "../../services/orderCache.js";
import { createOrder } from "../../services/orderService.js";
import { clearDraft, getDraft, saveDraft } from "../../stores/draftStore.js";
import { showToast } from "../../stores/toastStore.js";
import { isAwaitingPickup } from "../../utils/orderProgress.js";
import { useFormSubmit } from "../common/useFormSubmit.js";

/** The order form. Every edit is saved as the draft, which is sent only by `submit`. */
export const useOrderForm = ({ initialDraft, onInvalid }) => {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(orderSchema),
    defaultValues: initialDraft,
  });

  // Unlike watch, subscribe does not re-render the whole form on each keystroke.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          // A keyboard can commit its last word while the screen closes, which must not restore a
          // draft that was just sent or discarded.
          if (navigation.isFocused()) saveDraft(values);
        },
      }),
    [form, navigation],
  );

  const sendOrder = async (values) => {
    // An unedited form has no draft yet, and a retry after a restart must reuse its requestId.
    await saveDraft(form.getValues());
    return createOrder(values);
  };

  const showOrder = (orderId) => {
    // The user may have left the form while the request was in flight.
    if (navigation.isFocused()) navigation.replace("OrderDetail", { orderId });
  };

  // An earlier request succeeded but its reply was lost. The values stay as a separate order's draft.
  const showEarlierOrder = (orderId) => {
    form.setValue("requestId", device.createUuid());
    showToast({
      tone: "amber",
      icon: "warning-outline",
      title: t("form.alreadySentTitle"),
      message: t("form.alreadySentMessage"),
    });
    showOrder(orderId);
  };

  const handleSuccess = (order, { requestId }) => {
    storeOrder(order);
    if (!isAwaitingPickup(order)) {
      showEarlierOrder(order.id);
      return;
    }
    if (getDraft()?.requestId === requestId) clearDraft();
    showOrder(order.id);
  };

  const handleError = (error) => {
    if (error.code === "request_id_reused")
      showEarlierOrder(error.details.orderId);
  };

  return {
    form,
    ...useFormSubmit({
      form,
      mutationFn: sendOrder,
      onSuccess: handleSuccess,
      onError: handleError,
      onInvalid,
    }),
  };
};
