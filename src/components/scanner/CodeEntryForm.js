import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../common/Button.js";
import TextField from "../common/TextField.js";

/** `children` sit directly under the field, where the keyboard does not cover them. */
const CodeEntryForm = ({
  label,
  hint,
  autoFocus,
  keepsCode,
  onSubmit,
  children,
}) => {
  const { t } = useTranslation("scanner");
  const [text, setText] = useState("");
  const code = text.trim();

  const submitCode = () => {
    if (code === "") return;
    onSubmit(code);
    if (!keepsCode) setText("");
  };

  return (
    <>
      <TextField
        label={label}
        hint={hint}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCode}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
      />
      {children}
      <Button
        label={t("submitCode")}
        disabled={code === ""}
        onPress={submitCode}
      />
    </>
  );
};

export default CodeEntryForm;
