import { useJobSync } from "../hooks/rider/useJobSync.js";
import { useOfferSync } from "../hooks/rider/useOfferSync.js";
import { useTracking } from "../hooks/rider/useTracking.js";
import NotificationsScreen from "../screens/notifications/NotificationsScreen.js";
import EditRiderScreen from "../screens/profile/EditRiderScreen.js";
import FailJobScreen from "../screens/rider/FailJobScreen.js";
import JobDetailScreen from "../screens/rider/JobDetailScreen.js";
import ScannerScreen from "../screens/rider/ScannerScreen.js";
import RiderTabNavigator from "./RiderTabNavigator.js";
import StackNavigator from "./StackNavigator.js";

const SCREENS = {
  Tabs: RiderTabNavigator,
  OrderDetail: JobDetailScreen,
  Scanner: ScannerScreen,
  FailJob: FailJobScreen,
  Notifications: NotificationsScreen,
  EditRider: EditRiderScreen,
};

const RiderNavigator = () => {
  useTracking();
  useOfferSync();
  useJobSync();

  return <StackNavigator screens={SCREENS} />;
};

export default RiderNavigator;
