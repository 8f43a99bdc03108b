import { useState } from "react";
import { useTranslation } from "react-i18next";
import { signOut } from "../../services/signInService.js";
import Button from "../common/Button.js";
import ConfirmDialog from "../common/ConfirmDialog.js";

const SignOutButton = ({ warning }) => {
  const { t } = useTranslation("profile");
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <Button
        variant="outlined"
        icon="log-out-outline"
        label={t("signOut.action")}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        visible={isDialogVisible}
        destructive={Boolean(warning)}
        title={t("signOut.title")}
        message={warning ?? t("signOut.message")}
        confirmLabel={t("signOut.action")}
        onConfirm={signOut}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
};

export default SignOutButton;
