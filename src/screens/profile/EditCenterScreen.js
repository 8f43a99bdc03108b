import { zodResolver } from "@hookform/resolvers/zod";
import { centerUpdateSchema } from "@labpalam/rules";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import ProfileEditFrame from "../../components/profile/ProfileEditFrame.js";
import CenterFields from "../../components/registration/CenterFields.js";
import { useAccount } from "../../hooks/session/useAccount.js";
import { updateCenter } from "../../services/accountService.js";
import { listNetworks, NETWORK_KEYS } from "../../services/networkService.js";
import { queryClient } from "../../services/queryClient.js";
import { formatPhone } from "../../utils/formatPhone.js";

const saveCenter = async (values) => {
  await updateCenter(values);
  queryClient.invalidateQueries({ queryKey: NETWORK_KEYS.all });
};

const EditCenterScreen = () => {
  const { t } = useTranslation("profile");
  const { center } = useAccount();
  const form = useForm({
    resolver: zodResolver(centerUpdateSchema),
    defaultValues: {
      ...center,
      contactPhone: formatPhone(center.contactPhone),
    },
  });

  const getWarning = async ({ lat, lng }) => {
    if (lat === center.lat && lng === center.lng) return null;
    const networks = await listNetworks({ lat, lng });
    const lostNames = networks
      .filter(
        ({ status, coversCenter }) => status === "approved" && !coversCenter,
      )
      .map(({ name }) => name);
    if (lostNames.length === 0) return null;
    return {
      title: t("edit.approvalsTitle"),
      message: t("edit.approvalsMessage", { networks: lostNames.join(", ") }),
    };
  };

  return (
    <ProfileEditFrame
      form={form}
      getWarning={getWarning}
      saveValues={saveCenter}
      trailingFields={["lat", "lng"]}
    >
      <CenterFields control={form.control} />
    </ProfileEditFrame>
  );
};

export default EditCenterScreen;
