import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";
import { useHasDraft } from "../../hooks/orders/useHasDraft.js";
import { clearDraft } from "../../stores/draftStore.js";
import ConfirmDialog from "../common/ConfirmDialog.js";
import IconButton from "../common/IconButton.js";

const DiscardDraftButton = ({ disabled }) => {
  const { t } = useTranslation("orders");
  const { colors } = useTheme();
  const navigation = useNavigation();
  const hasDraft = useHasDraft();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  if (!hasDraft) return null;

  const discardDraft = () => {
    navigation.goBack();
    clearDraft();
  };

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t("form.discard")}
        color={colors.onHeader}
        disabled={disabled}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        visible={isDialogVisible}
        destructive
        title={t("form.discardTitle")}
        message={t("form.discardMessage")}
        confirmLabel={t("common:discard.confirm")}
        cancelLabel={t("common:discard.cancel")}
        onConfirm={discardDraft}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
};

export default DiscardDraftButton;
