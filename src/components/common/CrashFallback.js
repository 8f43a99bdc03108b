import { useTranslation } from "react-i18next";
import EmptyState from "./EmptyState.js";

const CrashFallback = ({ resetErrorBoundary }) => {
  const { t } = useTranslation("common");

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={t("crash.title")}
      message={t("crash.message")}
      action={{ label: t("crash.reopen"), onPress: () => resetErrorBoundary() }}
    />
  );
};

export default CrashFallback;
