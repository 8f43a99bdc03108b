import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Notice from "../common/Notice.js";

const UnaccountedBagCard = ({ job }) => {
  const { t } = useTranslation("rider");
  const navigation = useNavigation();

  return (
    <Notice
      tone="red"
      icon="warning-outline"
      title={t("unaccounted.title")}
      message={t("unaccounted.message")}
      action={{
        label: t("unaccounted.open", { number: job.number }),
        onPress: () => navigation.navigate("OrderDetail", { orderId: job.id }),
      }}
    />
  );
};

export default UnaccountedBagCard;
