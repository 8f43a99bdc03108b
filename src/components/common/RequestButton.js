import { useTranslation } from "react-i18next";
import Button from "./Button.js";
import ErrorNotice from "./ErrorNotice.js";

/** Shows the state of `request`, `{isPending, error}`, and reads Retry after a retryable error. */
const RequestButton = ({
  request: { isPending, error },
  label,
  ...buttonProps
}) => {
  const { t } = useTranslation("common");

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={error?.isRetryable ? t("retry") : label}
        loading={isPending}
        {...buttonProps}
      />
    </>
  );
};

export default RequestButton;
