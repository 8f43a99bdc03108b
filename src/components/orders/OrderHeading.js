import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import AppText from "../common/AppText.js";
import StatusPill from "./StatusPill.js";

const OrderHeading = ({ order }) => {
  const { t } = useTranslation("orders");

  return (
    <View style={styles.heading}>
      <AppText bold>{t("orderNumber", { number: order.number })}</AppText>
      <StatusPill status={order.status} />
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.small,
  },
});

export default OrderHeading;
