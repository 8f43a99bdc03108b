import { CameraView } from "expo-camera";

/**
 * expo-camera's own `active` prop is iOS-only. Unmounting releases the camera on both platforms.
 *
 * @param {import("./index.js").CameraViewProps} props
 */
const BarcodeCameraView = ({
  barcodeTypes,
  active,
  torch = false,
  onCode,
  onError,
  style,
}) =>
  active ? (
    <CameraView
      style={style}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes }}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={onError}
    />
  ) : null;

export default BarcodeCameraView;
