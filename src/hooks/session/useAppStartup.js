import {
  hide as hideSplashScreen,
  preventAutoHideAsync,
} from "expo-splash-screen";
import { useEffect, useState } from "react";
import { restoreLanguage } from "../../services/languageService.js";
import { restoreSession } from "../../stores/sessionStore.js";

preventAutoHideAsync();

/** Returns true once the first screen can be drawn. The splash screen stays until then. */
export const useAppStartup = () => {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    Promise.allSettled([restoreSession(), restoreLanguage()]).then(() =>
      setIsReady(true),
    );
  }, []);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
};
