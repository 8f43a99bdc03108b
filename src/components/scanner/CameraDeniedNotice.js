import { useTranslation } from "react-i18next";
import { device } from "../../device/index.js";
import Notice from "../common/Notice.js";

const CameraDeniedNotice = ({ canAskAgain, onAskAgain }) => {
  const { t } = useTranslation("scanner");
  const action = canAskAgain
    ? { label: t("allowCamera"), onPress: () => onAskAgain() }
    : {
        label: t("common:openSettings"),
        onPress: () => device.openSettings(),
      };

  return (
    <Notice
      icon="videocam-off-outline"
      message={t("cameraDenied")}
      action={action}
    />
  );
};

export default CameraDeniedNotice;
