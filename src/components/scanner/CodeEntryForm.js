import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import Button from "../common/Button.js";
import TextField from "../common/TextField.js";

// Codes are Latin letters and digits, and the usual keyboard may be Sinhala or Tamil.
const LATIN_KEYBOARD = Platform.select({
  ios: "ascii-capable",
  android: "visible-password",
});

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
        keyboardType={LATIN_KEYBOARD}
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
