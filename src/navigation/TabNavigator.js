import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import TabBar from "./TabBar.js";

const Tabs = createBottomTabNavigator();

/** Each of `tabs` is `{name, component, label, icon}`, where `icon` has no "-outline" suffix. */
const TabNavigator = ({ tabs }) => (
  <Tabs.Navigator
    screenOptions={{ headerShown: false }}
    tabBar={({ state, navigation, insets }) => (
      <TabBar
        tabs={tabs}
        activeIndex={state.index}
        bottomInset={insets.bottom}
        onSelect={(name) => navigation.navigate(name)}
      />
    )}
  >
    {tabs.map(({ name, component }) => (
      <Tabs.Screen key={name} name={name} component={component} />
    ))}
  </Tabs.Navigator>
);

export default TabNavigator;
