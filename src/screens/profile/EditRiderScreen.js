import { zodResolver } from "@hookform/resolvers/zod";
import { riderSchema } from "@labpalam/rules";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import ConfirmDialog from "../../components/common/ConfirmDialog.js";
import FormFrame from "../../components/common/FormFrame.js";
import RiderFields from "../../components/registration/RiderFields.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useProfileEdit } from "../../hooks/useProfileEdit.js";
import { updateRider } from "../../services/accountService.js";
import { formatPhone } from "../../utils/formatPhone.js";

const EditRiderScreen = () => {
  const { t } = useTranslation("profile");
  const { rider } = useAccount();
  const form = useForm({
    resolver: zodResolver(riderSchema),
    defaultValues: { ...rider, phone: formatPhone(rider.phone) },
  });

  const getWarning = ({ name, networkId }) => {
    const losesVerification =
      rider.verified && (name !== rider.name || networkId !== rider.networkId);
    return losesVerification ? t("edit.verificationMessage") : null;
  };

  const { submission, isSaved, dialogProps } = useProfileEdit({
    form,
    getWarning,
    saveValues: updateRider,
  });

  return (
    <FormFrame
      title={t("edit.title")}
      control={form.control}
      submission={submission}
      isSaved={isSaved}
      trailingFields={["networkId"]}
    >
      <RiderFields control={form.control} />
      <ConfirmDialog title={t("edit.verificationTitle")} {...dialogProps} />
    </FormFrame>
  );
};

export default EditRiderScreen;
