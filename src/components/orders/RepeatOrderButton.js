import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { clearDraft, getDraft } from "../../stores/draftStore.js";
import { createDraft } from "../../utils/orderDraft.js";
import Button from "../common/Button.js";
import ConfirmDialog from "../common/ConfirmDialog.js";

const RepeatOrderButton = ({ order, variant }) => {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const repeatOrder = () => {
    setIsDialogVisible(false);
    // A notification can open this order above the form or the scanner of the replaced draft.
    navigation.dispatch(StackActions.popTo("Tabs"));
    clearDraft();
    navigation.navigate("NewOrder", { draft: createDraft(order) });
  };

  return (
    <>
      <Button
        variant={variant}
        icon="repeat-outline"
        label={t("repeat.action")}
        onPress={() => (getDraft() ? setIsDialogVisible(true) : repeatOrder())}
      />
      <ConfirmDialog
        visible={isDialogVisible}
        destructive
        title={t("repeat.replaceTitle")}
        message={t("repeat.replaceMessage")}
        confirmLabel={t("repeat.replaceConfirm")}
        onConfirm={repeatOrder}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
};

export default RepeatOrderButton;
