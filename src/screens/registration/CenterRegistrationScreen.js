import { zodResolver } from "@hookform/resolvers/zod";
import { centerSchema } from "@labpalam/rules";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormFrame from "../../components/common/FormFrame.js";
import CenterFields from "../../components/registration/CenterFields.js";
import ConsentField from "../../components/registration/ConsentField.js";
import { useFormSubmit } from "../../hooks/common/useFormSubmit.js";
import { useAccount } from "../../hooks/session/useAccount.js";
import { registerCenter } from "../../services/accountService.js";
import { formatPhone } from "../../utils/formatPhone.js";

const CenterRegistrationScreen = () => {
  const { t } = useTranslation("registration");
  const account = useAccount();

  const form = useForm({
    resolver: zodResolver(centerSchema),
    defaultValues: {
      name: "",
      kind: "collection_center",
      contactName: "",
      contactPhone: formatPhone(account.phone ?? ""),
      address: "",
      lat: null,
      lng: null,
      locationConsent: false,
    },
  });
  const submission = useFormSubmit({ form, mutationFn: registerCenter });

  return (
    <FormFrame
      title={t("center.title")}
      control={form.control}
      submission={submission}
      trailingFields={["lat", "lng", "locationConsent"]}
    >
      <CenterFields control={form.control} />
      <ConsentField control={form.control} />
    </FormFrame>
  );
};

export default CenterRegistrationScreen;
