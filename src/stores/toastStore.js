import { create } from "zustand";
import { addSignOutListener } from "./sessionStore.js";

export const useToastStore = create(() => ({ toast: null }));

/** Replaces the current toast. The defaults suit a confirmation. */
export const showToast = ({
  title,
  message,
  icon = "checkmark",
  tone = "green",
  onPress,
}) => {
  useToastStore.setState({ toast: { title, message, icon, tone, onPress } });
};

export const hideToast = () => {
  useToastStore.setState({ toast: null });
};

addSignOutListener(hideToast);
