import { useStandInStore } from "./standInStore.js";

export const PERMISSIONS_BY_STATUS = {
  undetermined: { status: "undetermined", granted: false, canAskAgain: true },
  granted: { status: "granted", granted: true, canAskAgain: true },
  denied: { status: "denied", granted: false, canAskAgain: false },
};

/** Returns `getPermission` and `requestPermission` for the status held in `controlName`. */
export const createPermissionMethods = (controlName) => {
  const getPermission = async () =>
    PERMISSIONS_BY_STATUS[useStandInStore.getState()[controlName]];

  const requestPermission = async () => {
    const state = useStandInStore.getState();
    if (state[controlName] === "undetermined") {
      useStandInStore.setState({ [controlName]: state.promptAnswer });
    }
    return getPermission();
  };

  return { getPermission, requestPermission };
};
