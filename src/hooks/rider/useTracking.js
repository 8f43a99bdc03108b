import { useEffect } from "react";
import { startTracking, stopTracking } from "../../services/dutyService.js";
import { useIsAppActive } from "../common/useIsAppActive.js";
import { useAccount } from "../session/useAccount.js";

/** Runs location updates exactly while the account is on duty, which resumes them after a restart. */
export const useTracking = () => {
  const { onDuty } = useAccount().rider;
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!onDuty) stopTracking();
    else if (isAppActive) startTracking();
  }, [onDuty, isAppActive]);
};
