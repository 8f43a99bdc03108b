import { prepareZXingModule } from "barcode-detector";
import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm";
import {
  createPermissionMethods,
  PERMISSIONS_BY_STATUS,
} from "./permissions.js";
import { useStandInStore } from "./standInStore.js";

// expo-camera decodes with barcode-detector, which by default loads its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

const { getPermission, requestPermission } =
  createPermissionMethods("cameraPermission");
const codeListeners = new Set();

export const useCameraPermission = () => {
  const status = useStandInStore((state) => state.cameraPermission);
  return [PERMISSIONS_BY_STATUS[status], requestPermission, getPermission];
};

export const subscribeToCodes = (listener) => {
  codeListeners.add(listener);
  useStandInStore.setState({ cameraActive: true });
  return () => {
    codeListeners.delete(listener);
    useStandInStore.setState({ cameraActive: codeListeners.size > 0 });
  };
};

/** Reports `code` to the active camera view `frameCount` times in one tick. */
export const showCode = (code, frameCount = 1) => {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    for (const listener of codeListeners) listener(code);
  }
};
