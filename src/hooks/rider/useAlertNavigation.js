import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { device } from "../../device/index.js";

/** A tap on a local notification opens its job, or Home for an offer. */
export const useAlertNavigation = () => {
  const navigation = useNavigation();

  useEffect(
    () =>
      device.alerts.addTapListener(({ orderId }) => {
        navigation.dispatch(StackActions.popTo("Tabs", { screen: "Home" }));
        if (orderId) navigation.navigate("OrderDetail", { orderId });
      }),
    [navigation],
  );
};
