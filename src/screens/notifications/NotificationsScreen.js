import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";
import EmptyState from "../../components/common/EmptyState.js";
import ErrorNotice from "../../components/common/ErrorNotice.js";
import IconButton from "../../components/common/IconButton.js";
import PagedList from "../../components/common/PagedList.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import NotificationCard from "../../components/notifications/NotificationCard.js";
import { usePagedQuery } from "../../hooks/common/usePagedQuery.js";
import { useMarkNotificationsRead } from "../../hooks/notifications/useMarkNotificationsRead.js";
import { useOpenNotification } from "../../hooks/notifications/useOpenNotification.js";
import { useUnreadCount } from "../../hooks/notifications/useUnreadCount.js";
import {
  listNotifications,
  NOTIFICATION_KEYS,
} from "../../services/notificationService.js";

const NotificationsScreen = () => {
  const { t, i18n } = useTranslation("notifications");
  const { colors } = useTheme();
  // The server translates each notification, so the language is part of the key.
  const listQuery = usePagedQuery({
    queryKey: [...NOTIFICATION_KEYS.list, i18n.language],
    fetchPage: listNotifications,
  });
  const unreadCount = useUnreadCount();
  const markRead = useMarkNotificationsRead();
  const openNotification = useOpenNotification();

  return (
    <ScreenFrame
      title={t("title")}
      scroll={false}
      headerAction={
        unreadCount > 0 && (
          <IconButton
            icon="checkmark-done-outline"
            label={t("markAllRead")}
            color={colors.onHeader}
            disabled={markRead.isPending}
            onPress={() => markRead.mutate()}
          />
        )
      }
    >
      <PagedList
        query={listQuery}
        header={
          markRead.error && (
            <ErrorNotice error={markRead.error} onRetry={markRead.mutate} />
          )
        }
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t("empty.title")}
            message={t("empty.message")}
          />
        }
        renderItem={({ item }) => (
          <NotificationCard
            notification={item}
            onPress={() => openNotification(item)}
          />
        )}
      />
    </ScreenFrame>
  );
};

export default NotificationsScreen;
