import { zodResolver } from "@hookform/resolvers/zod";
import { orderSchema } from "@labpalam/rules";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { device } from "../device/index.js";
import { storeOrder } from "../services/orderCache.js";
import { createOrder } from "../services/orderService.js";
import { clearDraft, saveDraft } from "../stores/draftStore.js";
import { showToast } from "../stores/toastStore.js";
import { useFormSubmit } from "./useFormSubmit.js";

/** The order form. Every edit is saved as the draft, which is sent only by `submit`. */
export function useOrderForm({ initialDraft, onInvalid }) {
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
        callback: ({ values }) => saveDraft(values),
      }),
    [form],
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

  const handleCreated = async (order) => {
    storeOrder(order);
    showOrder(order.id);
    await clearDraft();
  };

  const handleError = (error) => {
    if (error.code !== "request_id_reused") return;
    // The edits made after the first, successful request stay as the draft of a separate order.
    form.setValue("requestId", device.createUuid());
    showToast({ tone: "amber", icon: "warning-outline", title: error.message });
    showOrder(error.details.orderId);
  };

  return {
    form,
    ...useFormSubmit({
      form,
      mutationFn: sendOrder,
      onSuccess: handleCreated,
      onError: handleError,
      onInvalid,
    }),
  };
}
