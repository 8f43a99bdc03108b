import { zodResolver } from "@hookform/resolvers/zod";
import { emailSchema, signInCodeRequestSchema } from "@labpalam/rules";
import { useQuery } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../components/common/Button.js";
import ErrorNotice from "../../components/common/ErrorNotice.js";
import FormTextField from "../../components/common/FormTextField.js";
import Notice from "../../components/common/Notice.js";
import LanguageSwitch from "../../components/signIn/LanguageSwitch.js";
import SignInFrame from "../../components/signIn/SignInFrame.js";
import { useFormSubmit } from "../../hooks/common/useFormSubmit.js";
import {
  getSignInMethods,
  requestSignInCode,
} from "../../services/signInService.js";
import { useSessionStore } from "../../stores/sessionStore.js";

const emailCodeRequestSchema = signInCodeRequestSchema.extend({
  login: emailSchema,
});

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation("signIn");
  const endReason = useSessionStore((session) => session.endReason);
  const methodsQuery = useQuery({
    queryKey: ["signInMethods"],
    queryFn: getSignInMethods,
  });
  const isEmailOnly = methodsQuery.data?.phone === false;

  const form = useForm({
    resolver: zodResolver(
      isEmailOnly ? emailCodeRequestSchema : signInCodeRequestSchema,
    ),
    defaultValues: { login: "" },
  });
  const { submit, isPending, error } = useFormSubmit({
    form,
    mutationFn: requestSignInCode,
    onSuccess: (_, { login }) => navigation.navigate("SignInCode", { login }),
  });

  return (
    <SignInFrame
      topBar={<LanguageSwitch />}
      title={t("title")}
      footer={
        <Button label={t("sendCode")} loading={isPending} onPress={submit} />
      }
    >
      {endReason === "expired" && (
        <Notice tone="amber" message={t("sessionExpired")} />
      )}
      {endReason === "deleted" && (
        <Notice tone="green" message={t("accountDeleted")} />
      )}
      <FormTextField
        control={form.control}
        name="login"
        label={isEmailOnly ? t("emailLabel") : t("loginLabel")}
        hint={t("loginHint")}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} onRetry={submit} />
    </SignInFrame>
  );
};

export default SignInScreen;
