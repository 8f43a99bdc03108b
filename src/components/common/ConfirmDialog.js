import { useTranslation } from "react-i18next";
import AppText from "./AppText.js";
import Button from "./Button.js";
import DialogFrame from "./DialogFrame.js";
import ErrorNotice from "./ErrorNotice.js";

const ConfirmDialog = ({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  error,
  onConfirm,
  onDismiss,
  children,
}) => {
  const { t } = useTranslation("common");

  return (
    <DialogFrame
      visible={visible}
      title={title}
      onDismiss={loading ? undefined : onDismiss}
      actions={
        <>
          <Button
            label={error?.isRetryable ? t("retry") : confirmLabel}
            tone={destructive ? "red" : undefined}
            loading={loading}
            onPress={() => onConfirm()}
          />
          <Button
            variant="text"
            label={cancelLabel ?? t("cancel")}
            disabled={loading}
            onPress={() => onDismiss()}
          />
        </>
      }
    >
      {Boolean(message) && <AppText>{message}</AppText>}
      {children}
      <ErrorNotice error={error} />
    </DialogFrame>
  );
};

export default ConfirmDialog;
