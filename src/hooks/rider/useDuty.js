import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { device } from "../../device/index.js";
import { setDuty } from "../../services/dutyService.js";
import { useOpenWorkWarning } from "./useOpenWorkWarning.js";

/** The steps of going on and off duty. `dialog` is null, "disclosure", "denied" or "openWork". */
export const useDuty = () => {
  const [dialog, setDialog] = useState(null);
  const openWorkWarning = useOpenWorkWarning();
  const { mutate, isPending, error } = useMutation({ mutationFn: setDuty });

  const closeDialog = () => setDialog(null);

  const startDuty = async () => {
    if (await device.location.enableServices()) mutate(true);
    else setDialog("denied");
  };

  const requestOnDuty = async () => {
    const { granted, canAskAgain } = await device.location.getPermission();
    if (granted) await startDuty();
    else setDialog(canAskAgain ? "disclosure" : "denied");
  };

  const acceptDisclosure = async () => {
    closeDialog();
    const { granted } = await device.location.requestPermission();
    if (granted) await startDuty();
    else setDialog("denied");
  };

  const requestOffDuty = () =>
    openWorkWarning ? setDialog("openWork") : mutate(false);

  const confirmOffDuty = () => {
    closeDialog();
    mutate(false);
  };

  return {
    dialog,
    openWorkWarning,
    isPending,
    error,
    requestOnDuty,
    acceptDisclosure,
    requestOffDuty,
    confirmOffDuty,
    closeDialog,
  };
};
