import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import IconRow from "../common/IconRow.js";
import ArrivalEstimate from "../orders/ArrivalEstimate.js";
import OrderFlags from "../orders/OrderFlags.js";
import StatusPill from "../orders/StatusPill.js";

const StatusCard = ({ order }) => {
  const { t } = useTranslation("orders");

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <StatusPill status={order.status} />
        <AppText variant="secondary" muted>
          {t("sampleCount", { count: order.sampleCount })}
        </AppText>
      </View>
      <AppText variant="title" aria-live="polite">
        {order.slaMet === false
          ? t("progress.late")
          : t(`progress.${order.status}`)}
      </AppText>
      <ArrivalEstimate order={order} />
      <IconRow icon="business-outline">{order.hospital.name}</IconRow>
      <OrderFlags order={order} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.small,
  },
});

export default StatusCard;
