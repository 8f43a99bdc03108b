import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import { useCameraPermission } from "../../hooks/common/useCameraPermission.js";
import Button from "../common/Button.js";
import Notice from "../common/Notice.js";
import CameraDeniedNotice from "./CameraDeniedNotice.js";
import CodeEntryForm from "./CodeEntryForm.js";
import Viewfinder from "./Viewfinder.js";

/**
 * Reads codes from the camera or the keyboard and calls `onCode(code, {typed})` once per read.
 * `children` are the caller's messages about the last read. Fills a non-scrolling ScreenFrame.
 */
const CodeScanner = ({
  barcodeTypes,
  hint,
  inputLabel,
  inputHint,
  keepsTypedCode,
  onCode,
  children,
}) => {
  const { t } = useTranslation("scanner");
  const [permission, requestPermission] = useCameraPermission();
  const [mode, setMode] = useState("camera");
  const isDenied = permission?.status === "denied";

  if (mode === "camera" && !isDenied) {
    return (
      <>
        <Viewfinder
          barcodeTypes={barcodeTypes}
          hint={hint}
          hasPermission={permission?.granted === true}
          onCode={(code) => onCode(code, { typed: false })}
          onError={() => setMode("cameraFailed")}
        />
        <View style={styles.panel}>
          {children}
          <Button
            variant="outlined"
            icon="keypad-outline"
            label={t("typeCode")}
            onPress={() => setMode("keyboard")}
          />
        </View>
      </>
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.panel}
    >
      <CodeEntryForm
        label={inputLabel}
        hint={inputHint}
        autoFocus={mode === "keyboard"}
        keepsCode={keepsTypedCode}
        onSubmit={(code) => onCode(code, { typed: true })}
      >
        {children}
      </CodeEntryForm>
      {mode === "cameraFailed" && (
        <Notice tone="amber" message={t("cameraFailed")} />
      )}
      {isDenied ? (
        <CameraDeniedNotice
          canAskAgain={permission.canAskAgain}
          onAskAgain={requestPermission}
        />
      ) : (
        <Button
          variant="text"
          icon="camera-outline"
          label={t("useCamera")}
          onPress={() => setMode("camera")}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  panel: { gap: SPACING.medium, padding: SPACING.large },
});

export default CodeScanner;
