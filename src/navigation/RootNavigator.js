import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from "@react-navigation/native";
import { useTheme } from "react-native-paper";
import SignInCodeScreen from "../screens/signIn/SignInCodeScreen.js";
import SignInScreen from "../screens/signIn/SignInScreen.js";
import { useSessionStore } from "../stores/sessionStore.js";
import AccountNavigator from "./AccountNavigator.js";
import StackNavigator from "./StackNavigator.js";

const SIGN_IN_SCREENS = { SignIn: SignInScreen, SignInCode: SignInCodeScreen };

const RootNavigator = () => {
  const { dark, colors } = useTheme();
  const token = useSessionStore((session) => session.token);
  const baseTheme = dark ? DarkTheme : DefaultTheme;

  // The key discards the navigation state and every screen of the previous session.
  return (
    <NavigationContainer
      key={token}
      documentTitle={{ enabled: false }}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      {token ? (
        <AccountNavigator />
      ) : (
        <StackNavigator screens={SIGN_IN_SCREENS} />
      )}
    </NavigationContainer>
  );
};

export default RootNavigator;
