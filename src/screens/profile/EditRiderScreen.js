import { zodResolver } from "@hookform/resolvers/zod";
import { riderSchema } from "@labpalam/rules";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import ProfileEditFrame from "../../components/profile/ProfileEditFrame.js";
import RiderFields from "../../components/registration/RiderFields.js";
import { useAccount } from "../../hooks/session/useAccount.js";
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
    if (!losesVerification) return null;
    return {
      title: t("edit.verificationTitle"),
      message: t("edit.verificationMessage"),
    };
  };

  return (
    <ProfileEditFrame
      form={form}
      getWarning={getWarning}
      saveValues={updateRider}
      trailingFields={["networkId"]}
    >
      <RiderFields control={form.control} />
    </ProfileEditFrame>
  );
};

export default EditRiderScreen;
