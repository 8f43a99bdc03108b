import { useTranslation } from "react-i18next";
import { useAlertNavigation } from "../hooks/rider/useAlertNavigation.js";
import RiderHomeScreen from "../screens/rider/RiderHomeScreen.js";
import RiderProfileScreen from "../screens/rider/RiderProfileScreen.js";
import RiderStatsScreen from "../screens/rider/RiderStatsScreen.js";
import TabNavigator from "./TabNavigator.js";

const RiderTabNavigator = () => {
  const { t } = useTranslation("rider");
  useAlertNavigation();

  return (
    <TabNavigator
      tabs={[
        {
          name: "Home",
          component: RiderHomeScreen,
          label: t("orders:tabs.home"),
          icon: "home",
        },
        {
          name: "Stats",
          component: RiderStatsScreen,
          label: t("stats.tab"),
          icon: "stats-chart",
        },
        {
          name: "Profile",
          component: RiderProfileScreen,
          label: t("orders:tabs.profile"),
          icon: "person",
        },
      ]}
    />
  );
};

export default RiderTabNavigator;
