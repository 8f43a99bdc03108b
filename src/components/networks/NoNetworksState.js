import { useTranslation } from "react-i18next";
import EmptyState from "../common/EmptyState.js";

const NoNetworksState = ({ onRefresh }) => {
  const { t } = useTranslation("networks");

  return (
    <EmptyState
      icon="business-outline"
      title={t("empty.title")}
      message={t("empty.message")}
      action={{
        label: t("empty.refresh"),
        icon: "refresh-outline",
        onPress: () => onRefresh(),
      }}
    />
  );
};

export default NoNetworksState;
