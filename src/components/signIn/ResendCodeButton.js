import { MINUTE_MS } from "@labpalam/rules";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSecondsLeft } from "../../hooks/common/useSecondsLeft.js";
import { requestSignInCode } from "../../services/signInService.js";
import { showToast } from "../../stores/toastStore.js";
import AppText from "../common/AppText.js";
import Button from "../common/Button.js";
import ErrorNotice from "../common/ErrorNotice.js";

const getNextResendTime = () => Date.now() + MINUTE_MS;

const ResendCodeButton = ({ login }) => {
  const { t } = useTranslation("signIn");
  const [resendAt, setResendAt] = useState(getNextResendTime);
  const seconds = useSecondsLeft(resendAt);
  const resend = useMutation({
    mutationFn: () => requestSignInCode({ login }),
    onSuccess: () => {
      setResendAt(getNextResendTime());
      showToast({ title: t("code.resent") });
    },
  });

  if (seconds > 0) {
    return (
      <AppText variant="secondary" muted>
        {t("code.resendIn", { seconds })}
      </AppText>
    );
  }

  return (
    <>
      <Button
        variant="text"
        label={t("code.resend")}
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
      <ErrorNotice error={resend.error} />
    </>
  );
};

export default ResendCodeButton;
