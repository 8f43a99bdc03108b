import { useTranslation } from "react-i18next";
import { VERIFICATION_APPEARANCE } from "../../constant/appearance.js";
import { formatDate } from "../../utils/formatDate.js";
import { formatPhone } from "../../utils/formatPhone.js";
import IconRow from "../common/IconRow.js";
import Pill from "../common/Pill.js";
import IdentityCard from "./IdentityCard.js";

const RiderIdentityCard = ({ rider, onEdit }) => {
  const { t } = useTranslation("profile");

  return (
    <IdentityCard
      name={rider.name}
      detail={t(`common:vehicles.${rider.vehicle}`)}
      onEdit={onEdit}
    >
      <Pill
        label={t(`verification.${rider.verificationStatus}`)}
        {...VERIFICATION_APPEARANCE[rider.verificationStatus]}
      />
      <IconRow icon="business-outline">{rider.networkName}</IconRow>
      <IconRow icon="card-outline">{rider.plate}</IconRow>
      <IconRow icon="call-outline">{formatPhone(rider.phone)}</IconRow>
      {rider.trainedOn !== null && (
        <IconRow icon="school-outline">
          {t("trainedOn", { date: formatDate(rider.trainedOn) })}
        </IconRow>
      )}
    </IdentityCard>
  );
};

export default RiderIdentityCard;
