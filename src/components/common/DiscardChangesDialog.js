import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmDialog from "./ConfirmDialog.js";

/** Asks before the screen is closed while `hasChanges` is true. */
const DiscardChangesDialog = ({ hasChanges }) => {
  const { t } = useTranslation("common");
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  const discardChanges = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      destructive
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      onConfirm={discardChanges}
      onDismiss={() => setBlockedAction(null)}
    />
  );
};

export default DiscardChangesDialog;
