import { zodResolver } from "@hookform/resolvers/zod";
import { signInSchema } from "@labpalam/rules";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";
import AppText from "../../components/common/AppText.js";
import Button from "../../components/common/Button.js";
import ErrorNotice from "../../components/common/ErrorNotice.js";
import IconButton from "../../components/common/IconButton.js";
import CodeField from "../../components/signIn/CodeField.js";
import ResendCodeButton from "../../components/signIn/ResendCodeButton.js";
import SignInFrame from "../../components/signIn/SignInFrame.js";
import { useFormSubmit } from "../../hooks/common/useFormSubmit.js";
import { signIn } from "../../services/signInService.js";
import { formatPhone } from "../../utils/formatPhone.js";

const SignInCodeScreen = ({ navigation, route }) => {
  const { t } = useTranslation("signIn");
  const { colors } = useTheme();
  const { login } = route.params;

  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { login, code: "" },
    reValidateMode: "onSubmit",
  });
  const { submit, isPending, error } = useFormSubmit({
    form,
    mutationFn: signIn,
    onError: (signInError) => {
      if (signInError.code === "wrong_code") form.setValue("code", "");
    },
  });

  return (
    <SignInFrame
      topBar={
        <IconButton
          icon="chevron-back"
          label={t("common:back")}
          color={colors.onHeader}
          onPress={() => navigation.goBack()}
        />
      }
      title={t("code.title")}
      footer={
        <Button label={t("code.verify")} loading={isPending} onPress={submit} />
      }
    >
      <AppText variant="secondary" muted>
        {t("code.sentTo", { login: formatPhone(login) })}
      </AppText>
      <CodeField
        control={form.control}
        onEdit={() => form.clearErrors()}
        onComplete={submit}
      />
      <ErrorNotice error={error} onRetry={submit} />
      <ResendCodeButton login={login} />
    </SignInFrame>
  );
};

export default SignInCodeScreen;
