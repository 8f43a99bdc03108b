import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { VERIFICATION_APPEARANCE } from "../../constant/appearance.js";
import { useVerificationPolling } from "../../hooks/rider/useVerificationPolling.js";
import Button from "../common/Button.js";
import Notice from "../common/Notice.js";
import HeadlineCard from "../rider/HeadlineCard.js";

const VerificationCard = ({
  rider: { verificationStatus: status, verificationReason, networkName },
}) => {
  const { t } = useTranslation("rider");
  const navigation = useNavigation();
  useVerificationPolling();

  return (
    <HeadlineCard
      {...VERIFICATION_APPEARANCE[status]}
      title={t(`verification.title.${status}`)}
      message={t(`verification.message.${status}`, { network: networkName })}
    >
      {Boolean(verificationReason) && (
        <Notice
          tone="grey"
          title={t("failure.reason")}
          message={verificationReason}
        />
      )}
      {status === "refused" && (
        <Button
          variant="outlined"
          label={t("verification.editDetails")}
          onPress={() => navigation.navigate("EditRider")}
        />
      )}
    </HeadlineCard>
  );
};

export default VerificationCard;
