import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../stores/toastStore.js";
import { useFormSubmit } from "./useFormSubmit.js";

/**
 * Saves `form` with `saveValues(values)`. When `getWarning(values)` resolves to a text, nothing is
 * saved until the user confirms it in the ConfirmDialog that is given `dialogProps`.
 */
export function useProfileEdit({ form, getWarning, saveValues }) {
  const { t } = useTranslation("profile");
  const [isSaved, setIsSaved] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [unconfirmedEdit, setUnconfirmedEdit] = useState({});

  const saveEdit = async (values) => {
    await saveValues(values);
    setIsConfirming(false);
    setIsSaved(true);
    showToast({ title: t("edit.saved") });
  };

  const confirmedSave = useMutation({ mutationFn: saveEdit });

  const submission = useFormSubmit({
    form,
    mutationFn: async (values) => {
      const warning = await getWarning(values);
      if (!warning) return saveEdit(values);
      confirmedSave.reset();
      setUnconfirmedEdit({ values, warning });
      setIsConfirming(true);
    },
  });

  const dialogProps = {
    visible: isConfirming,
    destructive: true,
    message: unconfirmedEdit.warning,
    confirmLabel: t("edit.saveAnyway"),
    cancelLabel: t("common:discard.cancel"),
    loading: confirmedSave.isPending,
    error: confirmedSave.error,
    onConfirm: () => confirmedSave.mutate(unconfirmedEdit.values),
    onDismiss: () => setIsConfirming(false),
  };

  return { submission, isSaved, dialogProps };
}
