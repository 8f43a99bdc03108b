import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { deleteAccount } from "../../services/accountService.js";
import Button from "../common/Button.js";
import ConfirmDialog from "../common/ConfirmDialog.js";
import Notice from "../common/Notice.js";

const DeleteAccountButton = ({ warning }) => {
  const { t } = useTranslation("profile");
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const deletion = useMutation({ mutationFn: deleteAccount });

  const openDialog = () => {
    deletion.reset();
    setIsDialogVisible(true);
  };

  return (
    <>
      <Button
        variant="text"
        tone="red"
        label={t("deletion.action")}
        onPress={openDialog}
      />
      <ConfirmDialog
        visible={isDialogVisible}
        destructive
        title={t("deletion.title")}
        message={t("deletion.message")}
        confirmLabel={t("deletion.action")}
        loading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onDismiss={() => setIsDialogVisible(false)}
      >
        {Boolean(warning) && <Notice tone="amber" message={warning} />}
      </ConfirmDialog>
    </>
  );
};

export default DeleteAccountButton;
