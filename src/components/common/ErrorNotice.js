import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../services/apiError.js";
import Notice from "./Notice.js";

const ErrorNotice = ({ error, onRetry }) => {
  const { t } = useTranslation("common");
  if (!error) return null;

  const canRetry = onRetry && error.isRetryable;
  return (
    <Notice
      role="alert"
      aria-live="polite"
      tone="red"
      message={getErrorMessage(error)}
      action={
        canRetry && {
          label: t("retry"),
          icon: "refresh-outline",
          onPress: () => onRetry(),
        }
      }
    />
  );
};

export default ErrorNotice;
