import { createStackNavigator } from "@react-navigation/stack";

const Stack = createStackNavigator();

// Each screen draws its own ScreenFrame, and scrolls only inside a card of bounded height.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** `screens` maps route names to components. Its first entry is the initial route. */
const StackNavigator = ({ screens }) => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    {Object.entries(screens).map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);

export default StackNavigator;
