import { useTranslation } from "react-i18next";
import { device } from "../../device/index.js";
import ConfirmDialog from "../common/ConfirmDialog.js";
import IconRow from "../common/IconRow.js";

/** `duty` is the result of useDuty. */
const DutyDialogs = ({ duty }) => {
  const { t } = useTranslation("rider");

  const openSettings = () => {
    duty.closeDialog();
    device.openSettings();
  };

  return (
    <>
      <ConfirmDialog
        visible={duty.dialog === "disclosure"}
        title={t("disclosure.title")}
        message={t("disclosure.message")}
        confirmLabel={t("disclosure.confirm")}
        cancelLabel={t("disclosure.cancel")}
        onConfirm={duty.acceptDisclosure}
        onDismiss={duty.closeDialog}
      >
        <IconRow icon="navigate-outline">{t("disclosure.purpose")}</IconRow>
        <IconRow icon="eye-outline">{t("disclosure.audience")}</IconRow>
        <IconRow icon="moon-outline">{t("disclosure.limits")}</IconRow>
      </ConfirmDialog>
      <ConfirmDialog
        visible={duty.dialog === "denied"}
        title={t("duty.deniedTitle")}
        message={t("duty.deniedMessage")}
        confirmLabel={t("common:openSettings")}
        onConfirm={openSettings}
        onDismiss={duty.closeDialog}
      />
      <ConfirmDialog
        visible={duty.dialog === "openWork"}
        title={t("duty.goOffTitle")}
        message={t("openWork.offDuty", { openWork: duty.openWorkWarning })}
        confirmLabel={t("duty.goOff")}
        cancelLabel={t("duty.stayOn")}
        onConfirm={duty.confirmOffDuty}
        onDismiss={duty.closeDialog}
      />
    </>
  );
};

export default DutyDialogs;
