import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import BarcodeCameraView from "../../src/device/BarcodeCameraView.js";
import { showCode, subscribeToCodes } from "./camera.js";
import { useStandInStore } from "./standInStore.js";

/** @param {import("../../src/device/index.js").CameraViewProps} props */
const StandInCameraView = ({ onCode, torch = false, ...cameraProps }) => {
  const { active, style } = cameraProps;
  const webcamEnabled = useStandInStore((state) => state.webcamEnabled);
  const handleCode = useEffectEvent(onCode);

  useEffect(() => {
    if (active) return subscribeToCodes((code) => handleCode(code));
  }, [active]);

  useEffect(() => {
    useStandInStore.setState({ torchOn: active && torch });
    return () => useStandInStore.setState({ torchOn: false });
  }, [active, torch]);

  // expo-camera's web build keeps the first callback it is given, so it gets one that never changes.
  if (webcamEnabled)
    return <BarcodeCameraView {...cameraProps} onCode={showCode} />;
  return <View style={[styles.preview, style]} />;
};

export default StandInCameraView;

const styles = StyleSheet.create({
  preview: { backgroundImage: "radial-gradient(circle, #56616d, #1c2229)" },
});
