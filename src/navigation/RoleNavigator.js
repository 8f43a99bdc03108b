import { useNotificationToasts } from "../hooks/notifications/useNotificationToasts.js";
import { useSessionSync } from "../hooks/session/useSessionSync.js";
import CenterNavigator from "./CenterNavigator.js";
import RiderNavigator from "./RiderNavigator.js";

// Constant elements, so that React skips the navigators when the hooks below re-render this.
const NAVIGATORS = { center: <CenterNavigator />, rider: <RiderNavigator /> };

const RoleNavigator = ({ accountRole }) => {
  useSessionSync();
  useNotificationToasts();

  return NAVIGATORS[accountRole];
};

export default RoleNavigator;
