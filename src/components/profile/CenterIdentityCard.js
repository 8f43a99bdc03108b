import { useTranslation } from "react-i18next";
import { formatPhone } from "../../utils/formatPhone.js";
import IconRow from "../common/IconRow.js";
import IdentityCard from "./IdentityCard.js";

const CenterIdentityCard = ({ center, onEdit }) => {
  const { t } = useTranslation("registration");

  return (
    <IdentityCard
      name={center.name}
      detail={t(`center.kinds.${center.kind}`)}
      onEdit={onEdit}
    >
      <IconRow icon="person-outline">{center.contactName}</IconRow>
      <IconRow icon="call-outline">{formatPhone(center.contactPhone)}</IconRow>
      <IconRow icon="location-outline">{center.address}</IconRow>
    </IdentityCard>
  );
};

export default CenterIdentityCard;
