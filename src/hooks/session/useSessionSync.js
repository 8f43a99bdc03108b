import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { updatePreferences } from "../../services/accountService.js";
import { registerDeviceToken } from "../../services/notificationService.js";
import { startRealtimeSync } from "../../services/realtimeSync.js";
import { useSessionStore } from "../../stores/sessionStore.js";

// A query with these options is sent again after each reconnect until it has succeeded once.
const UNTIL_SUCCESS = {
  gcTime: 0,
  enabled: (query) => query.state.data === undefined,
};

// The server writes e-mail and SMS alerts in the account's language.
const uploadLanguage = async (language) => {
  if (useSessionStore.getState().account.language !== language)
    await updatePreferences({ language });
  return language;
};

/** Holds the socket open, and tells the server this phone's device token and language. */
export const useSessionSync = () => {
  const token = useSessionStore((session) => session.token);
  const { language } = useTranslation().i18n;

  useEffect(() => startRealtimeSync(token), [token]);
  useQuery({
    queryKey: ["deviceToken"],
    queryFn: registerDeviceToken,
    ...UNTIL_SUCCESS,
  });
  useQuery({
    queryKey: ["language", language],
    queryFn: () => uploadLanguage(language),
    ...UNTIL_SUCCESS,
  });
};
