import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LANGUAGE_OPTIONS } from "../../constant/languages.js";
import { saveLanguage } from "../../services/languageService.js";
import OptionDialog from "../common/OptionDialog.js";
import PickerRow from "../common/PickerRow.js";

const LanguageRow = () => {
  const { t, i18n } = useTranslation("common");
  const [isOpen, setIsOpen] = useState(false);
  const activeOption = LANGUAGE_OPTIONS.find(
    ({ value }) => value === i18n.language,
  );

  return (
    <>
      <PickerRow
        icon="language-outline"
        label={t("language")}
        value={activeOption.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionDialog
        visible={isOpen}
        title={t("language")}
        options={LANGUAGE_OPTIONS}
        value={i18n.language}
        onChange={saveLanguage}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
};

export default LanguageRow;
