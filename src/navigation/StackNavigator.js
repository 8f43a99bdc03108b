import { createStackNavigator } from "@react-navigation/stack";

const Stack = createStackNavigator();

// Each screen draws its own ScreenFrame, and scrolls only inside a card of bounded height.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// Each order gets its own screen, so opening another order never inherits this one's dialogs.
const getRouteId = ({ params }) => params?.orderId;

/** `screens` maps route names to components. Its first entry is the initial route. */
const StackNavigator = ({ screens }) => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    {Object.entries(screens).map(([name, component]) => (
      <Stack.Screen
        key={name}
        name={name}
        component={component}
        getId={getRouteId}
      />
    ))}
  </Stack.Navigator>
);

export default StackNavigator;
