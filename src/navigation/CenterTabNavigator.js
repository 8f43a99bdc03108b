import { useTranslation } from "react-i18next";
import HistoryScreen from "../screens/history/HistoryScreen.js";
import NetworksScreen from "../screens/networks/NetworksScreen.js";
import CenterHomeScreen from "../screens/orders/CenterHomeScreen.js";
import ProfileScreen from "../screens/profile/ProfileScreen.js";
import ReportsScreen from "../screens/reports/ReportsScreen.js";
import TabNavigator from "./TabNavigator.js";

const CenterTabNavigator = () => {
  const { t } = useTranslation("orders");

  return (
    <TabNavigator
      tabs={[
        {
          name: "Home",
          component: CenterHomeScreen,
          label: t("tabs.home"),
          icon: "home",
        },
        {
          name: "Networks",
          component: NetworksScreen,
          label: t("tabs.networks"),
          icon: "business",
        },
        {
          name: "History",
          component: HistoryScreen,
          label: t("tabs.history"),
          icon: "time",
        },
        {
          name: "Reports",
          component: ReportsScreen,
          label: t("tabs.reports"),
          icon: "bar-chart",
        },
        {
          name: "Profile",
          component: ProfileScreen,
          label: t("tabs.profile"),
          icon: "person",
        },
      ]}
    />
  );
};

export default CenterTabNavigator;
