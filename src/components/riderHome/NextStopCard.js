import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import Card from "../common/Card.js";
import IconRow from "../common/IconRow.js";
import StopHeading from "../rider/StopHeading.js";

const NextStopCard = ({ stop }) => {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const { job } = stop;

  return (
    <Card
      onPress={() => navigation.navigate("OrderDetail", { orderId: job.id })}
    >
      <StopHeading stop={stop} />
      <Divider />
      <IconRow icon="flask-outline">{`${t("orderNumber", { number: job.number })} · ${t("sampleCount", { count: job.sampleCount })}`}</IconRow>
    </Card>
  );
};

export default NextStopCard;
