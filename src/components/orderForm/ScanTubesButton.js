import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { getDraft, saveDraft } from "../../stores/draftStore.js";
import Button from "../common/Button.js";

/** The scanner screen edits the stored draft, whose line is copied back when the form regains focus. */
const ScanTubesButton = ({ form, lineIndex }) => {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();

  const copyScannedLine = () => {
    const { barcodes, quantity } = getDraft().lines[lineIndex];
    form.setValue(`lines.${lineIndex}.barcodes`, barcodes);
    form.setValue(`lines.${lineIndex}.quantity`, quantity, {
      shouldValidate: true,
    });
  };

  const openScanner = () => {
    saveDraft(form.getValues());
    const unsubscribe = navigation.addListener("focus", () => {
      unsubscribe();
      copyScannedLine();
    });
    navigation.navigate("TubeScanner", { lineIndex });
  };

  return (
    <Button
      variant="text"
      icon="barcode-outline"
      label={t("tubes.scan")}
      onPress={openScanner}
    />
  );
};

export default ScanTubesButton;
