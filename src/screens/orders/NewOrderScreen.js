import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import Spinner from "../../components/common/Spinner.js";
import OrderForm from "../../components/orderForm/OrderForm.js";
import { useNetworks } from "../../hooks/networks/useNetworks.js";
import { useRecentOrders } from "../../hooks/orders/useRecentOrders.js";
import { useAccount } from "../../hooks/session/useAccount.js";
import { getDraft } from "../../stores/draftStore.js";
import {
  findDefaultHospital,
  listApprovedHospitals,
} from "../../utils/approvedHospitals.js";

/** `route.params.draft` prefills the form when an order is repeated. */
const NewOrderScreen = ({ navigation, route }) => {
  const { t } = useTranslation("orders");
  const { center } = useAccount();
  const networksQuery = useNetworks();
  const lastOrder = useRecentOrders().data?.[0];
  const [draft] = useState(() => route.params?.draft ?? getDraft());
  const hospitals = listApprovedHospitals(networksQuery.data ?? [], center);

  // A draft names its hospital, so it opens without waiting for a slow or absent connection.
  if (!draft && !networksQuery.isFetched) {
    return (
      <ScreenFrame title={t("form.title")}>
        <Spinner />
      </ScreenFrame>
    );
  }

  if (networksQuery.data && hospitals.length === 0) {
    return (
      <ScreenFrame title={t("form.title")}>
        <EmptyState
          icon="business-outline"
          title={t("noNetwork.title")}
          message={t("noNetwork.message")}
          action={{
            label: t("noNetwork.action"),
            onPress: () => navigation.popTo("Tabs", { screen: "Networks" }),
          }}
        />
      </ScreenFrame>
    );
  }

  return (
    <OrderForm
      draft={draft}
      hospitals={hospitals}
      defaultHospital={findDefaultHospital(hospitals, lastOrder)}
    />
  );
};

export default NewOrderScreen;
