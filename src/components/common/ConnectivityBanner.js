import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { SPACING } from "../../constant/theme.js";
import { useConnectivityStore } from "../../stores/connectivityStore.js";
import { useSessionStore } from "../../stores/sessionStore.js";
import IconRow from "./IconRow.js";

const ConnectivityBanner = () => {
  const { t } = useTranslation("common");
  const { tones } = useTheme();
  const status = useConnectivityStore((state) => state.status);
  const isRider = useSessionStore((state) => state.account?.role === "rider");
  if (status === "online") return null;

  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones.amber.tint }]}
    >
      <IconRow icon="cloud-offline-outline" tone="amber">
        {isRider ? t("connectivity.rider") : t(`connectivity.${status}`)}
      </IconRow>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.small },
});

export default ConnectivityBanner;
