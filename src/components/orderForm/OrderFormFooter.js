import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../hooks/common/useIsOnline.js";
import Button from "../common/Button.js";
import ErrorNotice from "../common/ErrorNotice.js";
import FieldError from "../common/FieldError.js";
import IconRow from "../common/IconRow.js";

const OrderFormFooter = ({ control, isPending, error, onSubmit }) => {
  const { t } = useTranslation("orders");
  const isOnline = useIsOnline();
  const { errors } = useFormState({ control });
  const hasFieldErrors = Object.keys(errors).length > 0;

  // The button stays enabled offline: the phone's network state can be wrong, and a retry is safe.
  return (
    <>
      {hasFieldErrors && <FieldError message={t("errors:invalid_input")} />}
      {isOnline ? (
        <ErrorNotice error={error} />
      ) : (
        <IconRow icon="cloud-offline-outline" tone="amber">
          {t("form.offline")}
        </IconRow>
      )}
      <Button
        label={error?.isRetryable ? t("common:retry") : t("form.submit")}
        loading={isPending}
        onPress={onSubmit}
      />
    </>
  );
};

export default OrderFormFooter;
