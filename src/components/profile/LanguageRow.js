import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LANGUAGE_OPTIONS } from "../../constant/languages.js";
import { saveLanguage } from "../../services/languageService.js";
import DialogFrame from "../common/DialogFrame.js";
import OptionList from "../common/OptionList.js";
import PickerRow from "../common/PickerRow.js";

const LanguageRow = () => {
  const { t, i18n } = useTranslation("common");
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const activeOption = LANGUAGE_OPTIONS.find(
    ({ value }) => value === i18n.language,
  );

  const selectLanguage = (language) => {
    saveLanguage(language);
    setIsDialogVisible(false);
  };

  return (
    <>
      <PickerRow
        icon="language-outline"
        label={t("language")}
        value={activeOption.label}
        onPress={() => setIsDialogVisible(true)}
      />
      <DialogFrame
        visible={isDialogVisible}
        title={t("language")}
        onDismiss={() => setIsDialogVisible(false)}
      >
        <OptionList
          label={t("language")}
          options={LANGUAGE_OPTIONS}
          value={i18n.language}
          onChange={selectLanguage}
        />
      </DialogFrame>
    </>
  );
};

export default LanguageRow;
