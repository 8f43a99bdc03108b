import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { STEP_APPEARANCE } from "../../constant/appearance.js";
import Card from "../common/Card.js";
import ContactRow from "../orders/ContactRow.js";
import OrderMap from "../orders/OrderMap.js";
import LabelledRow from "../rider/LabelledRow.js";

const JobRouteCard = ({ job }) => {
  const { t } = useTranslation("rider");
  const { center, hospital } = job;

  return (
    <Card>
      <OrderMap order={job} />
      <LabelledRow
        {...STEP_APPEARANCE.pickup}
        label={t("orders:fields.from")}
        value={center.name}
        detail={center.address}
      />
      <LabelledRow
        {...STEP_APPEARANCE.delivery}
        label={t("orders:fields.to")}
        value={hospital.name}
        detail={hospital.address}
      />
      {Boolean(center.contactPhone) && (
        <>
          <Divider />
          <ContactRow
            name={center.contactName}
            detail={t("job.centerContact")}
            phone={center.contactPhone}
          />
        </>
      )}
    </Card>
  );
};

export default JobRouteCard;
