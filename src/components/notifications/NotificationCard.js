import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getNotificationAppearance } from "../../constant/appearance.js";
import { SPACING } from "../../constant/theme.js";
import { formatRecentTime } from "../../utils/formatDate.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import IconCircle from "../common/IconCircle.js";
import Pill from "../common/Pill.js";

const NotificationCard = ({ notification, onPress }) => {
  const { t } = useTranslation("notifications");
  const isUnread = notification.readAt === null;

  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <IconCircle {...getNotificationAppearance(notification.kind)} />
        <View style={styles.text}>
          <AppText bold={isUnread}>{notification.title}</AppText>
          <AppText variant="secondary" muted={!isUnread}>
            {notification.body}
          </AppText>
          <View style={styles.footer}>
            <AppText variant="caption" muted>
              {formatRecentTime(notification.createdAt)}
            </AppText>
            {isUnread && <Pill tone="blue" label={t("unread")} />}
          </View>
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.medium },
  text: { flex: 1, gap: 2 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: 26,
  },
});

export default NotificationCard;
