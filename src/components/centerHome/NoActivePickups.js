import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useNetworks } from "../../hooks/useNetworks.js";
import { useRecentOrders } from "../../hooks/useRecentOrders.js";
import Card from "../common/Card.js";
import EmptyState from "../common/EmptyState.js";
import IconCircle from "../common/IconCircle.js";
import PressableRow from "../common/PressableRow.js";
import RowLabel from "../common/RowLabel.js";
import Spinner from "../common/Spinner.js";

const NoActivePickups = () => {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const recentOrders = useRecentOrders();
  const needsNetwork = useNetworks().data?.every(
    (network) => network.status !== "approved",
  );

  if (!recentOrders.isFetched) return <Spinner />;

  if (recentOrders.data?.length === 0) {
    return (
      <EmptyState
        icon="flask-outline"
        title={t("home.firstOrder")}
        message={needsNetwork ? t("noNetwork.message") : t("home.emptyHint")}
        action={
          needsNetwork && {
            label: t("noNetwork.action"),
            onPress: () => navigation.navigate("Networks"),
          }
        }
      />
    );
  }

  // Compact, so that the usual orders below it stay on the first screen.
  return (
    <Card>
      <PressableRow>
        <IconCircle icon="checkmark-done-outline" tone="green" size={48} />
        <RowLabel
          bold
          label={t("home.noActive")}
          detail={t("home.emptyHint")}
        />
      </PressableRow>
    </Card>
  );
};

export default NoActivePickups;
