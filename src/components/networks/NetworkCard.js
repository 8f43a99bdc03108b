import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { canRequestPartnership } from "../../services/networkService.js";
import Card from "../common/Card.js";
import PickerRow from "../common/PickerRow.js";
import JoinButton from "./JoinButton.js";
import NetworkSummary from "./NetworkSummary.js";
import RejectionNotice from "./RejectionNotice.js";

const NetworkCard = ({ network }) => {
  const { t } = useTranslation("networks");
  const navigation = useNavigation();

  return (
    <Card role="group" aria-label={network.name}>
      <NetworkSummary network={network} />
      <PickerRow
        icon="map-outline"
        label={t("coverage.open")}
        value={
          network.coversCenter
            ? t("coverage.covered")
            : t("coverage.notCovered")
        }
        onPress={() =>
          navigation.navigate("NetworkDetail", { networkId: network.id })
        }
      />
      <RejectionNotice network={network} />
      {canRequestPartnership(network) && <JoinButton network={network} />}
    </Card>
  );
};

export default NetworkCard;
