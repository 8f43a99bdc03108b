import { useNavigation } from "@react-navigation/native";
import { useMarkNotificationsRead } from "./useMarkNotificationsRead.js";

/** Returns a function that marks a notification as read and opens its order. */
export const useOpenNotification = () => {
  const navigation = useNavigation();
  const markRead = useMarkNotificationsRead();

  return ({ id, orderId, readAt }) => {
    if (readAt === null) markRead.mutate([id]);
    navigation.navigate("OrderDetail", { orderId }, { pop: true });
  };
};
