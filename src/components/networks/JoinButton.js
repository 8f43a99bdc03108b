import { useTranslation } from "react-i18next";
import { useJoinNetwork } from "../../hooks/networks/useJoinNetwork.js";
import RequestButton from "../common/RequestButton.js";

const JoinButton = ({ network }) => {
  const { t } = useTranslation("networks");
  const join = useJoinNetwork(network.id);
  const label = network.status === "rejected" ? t("requestAgain") : t("join");

  return (
    <RequestButton
      variant={network.coversCenter ? "filled" : "outlined"}
      label={label}
      request={join}
      onPress={() => join.mutate()}
    />
  );
};

export default JoinButton;
