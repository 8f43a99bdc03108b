import { zodResolver } from "@hookform/resolvers/zod";
import { riderSchema } from "@labpalam/rules";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormFrame from "../../components/common/FormFrame.js";
import RiderFields from "../../components/registration/RiderFields.js";
import { useFormSubmit } from "../../hooks/common/useFormSubmit.js";
import { useAccount } from "../../hooks/session/useAccount.js";
import { registerRider } from "../../services/accountService.js";
import { formatPhone } from "../../utils/formatPhone.js";

const RiderRegistrationScreen = () => {
  const { t } = useTranslation("registration");
  const account = useAccount();

  const form = useForm({
    resolver: zodResolver(riderSchema),
    defaultValues: {
      name: "",
      phone: formatPhone(account.phone ?? ""),
      vehicle: "motorbike",
      plate: "",
      networkId: "",
    },
  });
  const submission = useFormSubmit({ form, mutationFn: registerRider });

  return (
    <FormFrame
      title={t("rider.title")}
      control={form.control}
      submission={submission}
      trailingFields={["networkId"]}
    >
      <RiderFields control={form.control} />
    </FormFrame>
  );
};

export default RiderRegistrationScreen;
