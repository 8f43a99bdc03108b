import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import Card from "../../components/common/Card.js";
import QueryBoundary from "../../components/common/QueryBoundary.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import Section from "../../components/common/Section.js";
import CoverageCard from "../../components/networks/CoverageCard.js";
import HospitalList from "../../components/networks/HospitalList.js";
import JoinButton from "../../components/networks/JoinButton.js";
import NetworkSummary from "../../components/networks/NetworkSummary.js";
import RejectionNotice from "../../components/networks/RejectionNotice.js";
import {
  canRequestPartnership,
  getNetwork,
  NETWORK_KEYS,
} from "../../services/networkService.js";

const NetworkDetailScreen = ({ route }) => {
  const { t } = useTranslation("networks");
  const { networkId } = route.params;
  const networkQuery = useQuery({
    queryKey: NETWORK_KEYS.detail(networkId),
    queryFn: () => getNetwork(networkId),
  });
  const canJoin =
    networkQuery.data !== undefined && canRequestPartnership(networkQuery.data);

  return (
    <ScreenFrame
      title={t("detailTitle")}
      onRefresh={networkQuery.refetch}
      footer={canJoin && <JoinButton network={networkQuery.data} />}
    >
      <QueryBoundary query={networkQuery}>
        {(network) => (
          <>
            <Card>
              <NetworkSummary network={network} />
              <RejectionNotice network={network} />
            </Card>
            <Section title={t("coverage.title")}>
              <CoverageCard network={network} />
            </Section>
            <Section title={t("hospitals")}>
              <HospitalList hospitals={network.hospitals} />
            </Section>
          </>
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
};

export default NetworkDetailScreen;
