import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { SPACING } from "../../constant/theme.js";
import { formatRecentTime } from "../../utils/formatDate.js";
import Card from "../common/Card.js";
import IconRow from "../common/IconRow.js";
import OrderFlags from "./OrderFlags.js";
import OrderHeading from "./OrderHeading.js";

/** An order in a center's list. `children` are further rows, and `footer` follows the flags. */
const OrderCard = ({ order, footer, children }) => {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();

  return (
    <Card
      onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
    >
      <OrderHeading order={order} />
      <Divider />
      <View style={styles.rows}>
        <IconRow icon="business-outline">{order.hospital.name}</IconRow>
        <IconRow icon="flask-outline">
          {`${t("sampleCount", { count: order.sampleCount })} · ${formatRecentTime(order.createdAt)}`}
        </IconRow>
        {order.rider && (
          <IconRow icon="person-outline">{order.rider.name}</IconRow>
        )}
        {children}
      </View>
      <OrderFlags order={order} />
      {footer}
    </Card>
  );
};

const styles = StyleSheet.create({
  rows: { gap: SPACING.small },
});

export default OrderCard;
