import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormSubmit } from "../../hooks/common/useFormSubmit.js";
import { showToast } from "../../stores/toastStore.js";
import ConfirmDialog from "../common/ConfirmDialog.js";
import FormFrame from "../common/FormFrame.js";

/**
 * Saves `form` with `saveValues(values)`. When `getWarning(values)` resolves to `{title, message}`,
 * nothing is saved until the user confirms it.
 */
const ProfileEditFrame = ({
  form,
  getWarning,
  saveValues,
  trailingFields,
  children,
}) => {
  const { t } = useTranslation("profile");
  const [step, setStep] = useState("editing");
  const [unconfirmedEdit, setUnconfirmedEdit] = useState({});

  const saveEdit = async (values) => {
    await saveValues(values);
    setStep("saved");
    showToast({ title: t("edit.saved") });
  };
  const confirmedSave = useMutation({ mutationFn: saveEdit });

  const reviewEdit = async (values) => {
    const warning = await getWarning(values);
    if (!warning) return saveEdit(values);
    confirmedSave.reset();
    setUnconfirmedEdit({ values, warning });
    setStep("confirming");
  };
  const submission = useFormSubmit({ form, mutationFn: reviewEdit });

  return (
    <FormFrame
      title={t("edit.title")}
      control={form.control}
      submission={submission}
      isSaved={step === "saved"}
      trailingFields={trailingFields}
    >
      {children}
      <ConfirmDialog
        {...unconfirmedEdit.warning}
        visible={step === "confirming"}
        destructive
        confirmLabel={t("edit.saveAnyway")}
        cancelLabel={t("common:discard.cancel")}
        loading={confirmedSave.isPending}
        error={confirmedSave.error}
        onConfirm={() => confirmedSave.mutate(unconfirmedEdit.values)}
        onDismiss={() => setStep("editing")}
      />
    </FormFrame>
  );
};

export default ProfileEditFrame;
