import { QueryClientProvider } from "@tanstack/react-query";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import CrashFallback from "./src/components/common/CrashFallback.js";
import Icon from "./src/components/common/Icon.js";
import ToastHost from "./src/components/common/ToastHost.js";
import { DARK_THEME, LIGHT_THEME } from "./src/constant/theme.js";
import { device } from "./src/device/index.js";
import { useAppStartup } from "./src/hooks/session/useAppStartup.js";
import { useDeviceState } from "./src/hooks/session/useDeviceState.js";
import RootNavigator from "./src/navigation/RootNavigator.js";
import { i18n } from "./src/services/i18n.js";
import { queryClient } from "./src/services/queryClient.js";

const PAPER_SETTINGS = { icon: (iconProps) => <Icon {...iconProps} /> };

const App = () => {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  const isReady = useAppStartup();
  useDeviceState();

  if (!isReady) return null;

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: theme.colors.background }]}
    >
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
              <ErrorBoundary
                FallbackComponent={CrashFallback}
                onError={(error) => device.crashReports.captureError(error)}
              >
                <RootNavigator />
                <ToastHost />
              </ErrorBoundary>
            </PaperProvider>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
