import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatSampleSummary } from "../../utils/formatSamples.js";
import { rankUsualOrders } from "../../utils/usualOrders.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import Section from "../common/Section.js";
import OrderFlags from "../orders/OrderFlags.js";
import RepeatOrderButton from "../orders/RepeatOrderButton.js";

const MAX_USUAL_ORDERS = 2;

const UsualOrders = ({ recentOrders }) => {
  const { t } = useTranslation("orders");
  if (recentOrders.length === 0) return null;

  return (
    <Section title={t("home.usual")}>
      {rankUsualOrders(recentOrders)
        .slice(0, MAX_USUAL_ORDERS)
        .map((order) => (
          <Card key={order.id}>
            <View>
              <AppText bold>{order.hospital.name}</AppText>
              <AppText variant="secondary" muted numberOfLines={3}>
                {formatSampleSummary(order.lines)}
              </AppText>
            </View>
            <OrderFlags order={order} />
            <RepeatOrderButton order={order} variant="outlined" />
          </Card>
        ))}
    </Section>
  );
};

export default UsualOrders;
