import { useTranslation } from "react-i18next";
import AppText from "../../components/common/AppText.js";
import QueryBoundary from "../../components/common/QueryBoundary.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import NetworkCard from "../../components/networks/NetworkCard.js";
import NoNetworksState from "../../components/networks/NoNetworksState.js";
import { useNetworks } from "../../hooks/networks/useNetworks.js";

const NetworksScreen = () => {
  const { t } = useTranslation("networks");
  const networksQuery = useNetworks();

  const renderNetworks = (networks) => {
    if (networks.length === 0)
      return <NoNetworksState onRefresh={networksQuery.refetch} />;
    const coveringFirst = [...networks].sort(
      (first, second) =>
        Number(second.coversCenter) - Number(first.coversCenter),
    );
    return (
      <>
        <AppText variant="secondary" muted>
          {t("introduction")}
        </AppText>
        {coveringFirst.map((network) => (
          <NetworkCard key={network.id} network={network} />
        ))}
      </>
    );
  };

  return (
    <ScreenFrame title={t("title")} onRefresh={networksQuery.refetch}>
      <QueryBoundary query={networksQuery}>{renderNetworks}</QueryBoundary>
    </ScreenFrame>
  );
};

export default NetworksScreen;
