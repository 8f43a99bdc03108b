import { useTranslation } from "react-i18next";
import { STATUS_APPEARANCE } from "../../constant/appearance.js";
import Pill from "../common/Pill.js";

const StatusPill = ({ status }) => {
  const { t } = useTranslation("orders");

  return <Pill label={t(`status.${status}`)} {...STATUS_APPEARANCE[status]} />;
};

export default StatusPill;
