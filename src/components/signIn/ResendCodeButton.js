import { SECOND_MS } from "@labpalam/rules";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useServerNow } from "../../hooks/useServerNow.js";
import { getServerNow } from "../../services/serverClock.js";
import { requestSignInCode } from "../../services/signInService.js";
import { showToast } from "../../stores/toastStore.js";
import AppText from "../common/AppText.js";
import Button from "../common/Button.js";
import ErrorNotice from "../common/ErrorNotice.js";

const RESEND_DELAY_SECONDS = 60;

const ResendCodeButton = ({ login }) => {
  const { t } = useTranslation("signIn");
  const [sentAt, setSentAt] = useState(getServerNow);
  const elapsedSeconds = Math.max(
    0,
    Math.round((useServerNow() - sentAt) / SECOND_MS),
  );
  const resend = useMutation({
    mutationFn: () => requestSignInCode({ login }),
    onSuccess: () => {
      setSentAt(getServerNow());
      showToast({ title: t("code.resent") });
    },
  });

  if (elapsedSeconds < RESEND_DELAY_SECONDS) {
    return (
      <AppText variant="secondary" muted>
        {t("code.resendIn", { seconds: RESEND_DELAY_SECONDS - elapsedSeconds })}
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
