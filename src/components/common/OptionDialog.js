import { useTranslation } from "react-i18next";
import Button from "./Button.js";
import DialogFrame from "./DialogFrame.js";
import OptionList from "./OptionList.js";

/** Choosing an option calls `onChange` and then `onDismiss`. */
const OptionDialog = ({
  visible,
  title,
  options,
  value,
  onChange,
  onDismiss,
}) => {
  const { t } = useTranslation("common");

  const selectOption = (selectedValue) => {
    onChange(selectedValue);
    onDismiss();
  };

  return (
    <DialogFrame
      visible={visible}
      title={title}
      onDismiss={onDismiss}
      actions={
        <Button
          variant="text"
          label={t("cancel")}
          onPress={() => onDismiss()}
        />
      }
    >
      <OptionList
        label={title}
        options={options}
        value={value}
        onChange={selectOption}
      />
    </DialogFrame>
  );
};

export default OptionDialog;
