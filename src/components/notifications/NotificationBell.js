import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../constant/theme.js";
import { useUnreadCount } from "../../hooks/notifications/useUnreadCount.js";
import AppText from "../common/AppText.js";
import IconButton from "../common/IconButton.js";

const MAX_BADGE_COUNT = 99;

const NotificationBell = () => {
  const { t } = useTranslation("notifications");
  const { colors } = useTheme();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? t("bellUnread", { unreadCount }) : t("title")}
        color={colors.onSurface}
        onPress={() => navigation.navigate("Notifications")}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          style={[styles.badge, { backgroundColor: colors.error }]}
        >
          <AppText
            variant="caption"
            bold
            centered
            color={colors.onPrimary}
            maxFontSizeMultiplier={1.2}
          >
            {unreadCount > MAX_BADGE_COUNT
              ? `${MAX_BADGE_COUNT}+`
              : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: SPACING.tiny,
    right: SPACING.tiny,
    minWidth: 18,
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADIUS.round,
    pointerEvents: "none",
  },
});

export default NotificationBell;
