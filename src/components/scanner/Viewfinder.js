import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FIXED_COLORS, RADIUS, SPACING } from "../../constant/theme.js";
import { device } from "../../device/index.js";
import { useIsAppActive } from "../../hooks/common/useIsAppActive.js";
import { createCodeFilter } from "../../utils/codeFilter.js";
import AppText from "../common/AppText.js";
import IconButton from "../common/IconButton.js";

const FRAME_SIZE = 260;

const Viewfinder = ({ barcodeTypes, hint, hasPermission, onCode, onError }) => {
  const { t } = useTranslation("scanner");
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isNewRead] = useState(createCodeFilter);
  const { CameraView } = device.camera;

  const handleFrameCode = (code) => {
    if (isNewRead(code)) onCode(code);
  };

  return (
    <View style={styles.viewfinder}>
      {hasPermission && (
        <CameraView
          active={isFocused && isAppActive}
          barcodeTypes={barcodeTypes}
          torch={isTorchOn}
          onCode={handleFrameCode}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.overlay}>
        <View style={styles.frame} />
        <View style={styles.controls}>
          <AppText color={FIXED_COLORS.onScanner} style={styles.hint}>
            {hint}
          </AppText>
          <View style={[styles.torch, isTorchOn && styles.torchOn]}>
            <IconButton
              icon={isTorchOn ? "flashlight" : "flashlight-outline"}
              label={isTorchOn ? t("torchOff") : t("torchOn")}
              color={
                isTorchOn
                  ? FIXED_COLORS.scannerBackground
                  : FIXED_COLORS.onScanner
              }
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: "hidden",
    backgroundColor: FIXED_COLORS.scannerBackground,
  },
  overlay: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.medium,
    padding: SPACING.large,
  },
  // The shadow's spread darkens everything outside the rounded frame.
  frame: {
    flexShrink: 1,
    height: FRAME_SIZE,
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: 20,
    borderColor: FIXED_COLORS.scannerFrame,
    boxShadow: `0 0 0 700px ${FIXED_COLORS.scannerOverlay}`,
  },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
    width: FRAME_SIZE,
  },
  hint: { flex: 1 },
  torch: {
    borderWidth: 1,
    borderRadius: RADIUS.round,
    borderColor: FIXED_COLORS.onScanner,
  },
  torchOn: { backgroundColor: FIXED_COLORS.onScanner },
});

export default Viewfinder;
