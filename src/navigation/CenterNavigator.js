import { useEffect } from "react";
import NetworkDetailScreen from "../screens/networks/NetworkDetailScreen.js";
import NotificationSettingsScreen from "../screens/notifications/NotificationSettingsScreen.js";
import NotificationsScreen from "../screens/notifications/NotificationsScreen.js";
import NewOrderScreen from "../screens/orders/NewOrderScreen.js";
import OrderDetailScreen from "../screens/orders/OrderDetailScreen.js";
import TubeScannerScreen from "../screens/orders/TubeScannerScreen.js";
import EditCenterScreen from "../screens/profile/EditCenterScreen.js";
import { restoreDraft } from "../stores/draftStore.js";
import CenterTabNavigator from "./CenterTabNavigator.js";
import StackNavigator from "./StackNavigator.js";

const SCREENS = {
  Tabs: CenterTabNavigator,
  NewOrder: NewOrderScreen,
  TubeScanner: TubeScannerScreen,
  OrderDetail: OrderDetailScreen,
  NetworkDetail: NetworkDetailScreen,
  Notifications: NotificationsScreen,
  NotificationSettings: NotificationSettingsScreen,
  EditCenter: EditCenterScreen,
};

const CenterNavigator = () => {
  useEffect(() => {
    restoreDraft();
  }, []);

  return <StackNavigator screens={SCREENS} />;
};

export default CenterNavigator;
