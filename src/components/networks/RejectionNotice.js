import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Notice from "../common/Notice.js";

const RejectionNotice = ({ network }) => {
  const { t } = useTranslation("networks");
  const navigation = useNavigation();

  if (network.status !== "rejected") return null;
  if (network.coversCenter)
    return <Notice message={t("rejection.nowCovered")} />;

  return (
    <Notice
      tone="red"
      title={t("rejection.reason")}
      message={t("rejection.advice")}
      action={{
        label: t("rejection.updateAddress"),
        onPress: () => navigation.navigate("EditCenter"),
      }}
    />
  );
};

export default RejectionNotice;
