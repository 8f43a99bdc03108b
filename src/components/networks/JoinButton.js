import { useTranslation } from "react-i18next";
import { useJoinNetwork } from "../../hooks/useJoinNetwork.js";
import Button from "../common/Button.js";
import ErrorNotice from "../common/ErrorNotice.js";

const JoinButton = ({ network }) => {
  const { t } = useTranslation("networks");
  const join = useJoinNetwork(network.id);
  const label = network.status === "rejected" ? t("requestAgain") : t("join");

  return (
    <>
      <ErrorNotice error={join.error} />
      <Button
        variant={network.coversCenter ? "filled" : "outlined"}
        label={join.error?.isRetryable ? t("common:retry") : label}
        loading={join.isPending}
        onPress={() => join.mutate()}
      />
    </>
  );
};

export default JoinButton;
