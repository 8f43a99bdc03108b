import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACING } from "../../constant/theme.js";
import { hideToast, useToastStore } from "../../stores/toastStore.js";
import IconButton from "./IconButton.js";
import IconCircle from "./IconCircle.js";
import PressableRow from "./PressableRow.js";
import RowLabel from "./RowLabel.js";

const TOAST_DURATION_MS = 5000;
// Clears the header, so the back button and the bell stay within reach.
const TOP_OFFSET = 76;

const ToastHost = () => {
  const { t } = useTranslation("common");
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.title);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  const openToast = () => {
    hideToast();
    toast.onPress();
  };

  return (
    <View
      role="status"
      style={[
        styles.toast,
        {
          top: insets.top + TOP_OFFSET,
          backgroundColor: colors.inverseSurface,
          boxShadow: shadows.floating,
        },
      ]}
    >
      <View style={styles.content}>
        <PressableRow onPress={toast.onPress && openToast}>
          <IconCircle icon={toast.icon} tone={toast.tone} />
          <RowLabel
            bold
            label={toast.title}
            detail={toast.message}
            color={colors.inverseOnSurface}
          />
        </PressableRow>
      </View>
      <IconButton
        icon="close"
        label={t("dismiss")}
        color={colors.inverseOnSurface}
        onPress={hideToast}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: SPACING.small,
    right: SPACING.small,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.small,
    paddingVertical: SPACING.small,
    paddingLeft: SPACING.medium,
    borderRadius: RADIUS.card,
  },
  content: { flex: 1 },
});

export default ToastHost;
