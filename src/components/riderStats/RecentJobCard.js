import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { STEP_APPEARANCE } from "../../constant/appearance.js";
import { SPACING } from "../../constant/theme.js";
import { formatRecentTime } from "../../utils/formatDate.js";
import Card from "../common/Card.js";
import IconRow from "../common/IconRow.js";
import OrderHeading from "../orders/OrderHeading.js";

const RecentJobCard = ({ job }) => {
  const { t } = useTranslation("rider");
  const navigation = useNavigation();

  return (
    <Card
      onPress={() => navigation.navigate("OrderDetail", { orderId: job.id })}
    >
      <OrderHeading order={job} />
      <Divider />
      <View style={styles.rows}>
        <IconRow icon={STEP_APPEARANCE.pickup.icon}>{job.center.name}</IconRow>
        <IconRow icon={STEP_APPEARANCE.delivery.icon}>
          {job.hospital.name}
        </IconRow>
        <IconRow icon="time-outline">
          {formatRecentTime(job.deliveredAt ?? job.closedAt ?? job.assignedAt)}
        </IconRow>
        {job.rating !== null && (
          <IconRow icon="star" tone="amber">
            {t("job.rated", { rating: job.rating })}
          </IconRow>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  rows: { gap: SPACING.small },
});

export default RecentJobCard;
