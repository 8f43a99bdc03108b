import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useNetworks } from "../../hooks/networks/useNetworks.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import FieldError from "../common/FieldError.js";
import OptionList from "../common/OptionList.js";
import QueryBoundary from "../common/QueryBoundary.js";
import Section from "../common/Section.js";
import NoNetworksState from "../networks/NoNetworksState.js";

const NetworkField = ({ control }) => {
  const { t } = useTranslation("registration");
  const networksQuery = useNetworks();
  const { field, fieldState } = useController({ control, name: "networkId" });

  const renderOptions = (networks) => {
    if (networks.length === 0)
      return <NoNetworksState onRefresh={networksQuery.refetch} />;
    const options = networks.map(({ id, name, hospitals }) => ({
      value: id,
      label: name,
      detail: t("networks:hospitalCount", { count: hospitals.length }),
    }));
    return (
      <OptionList
        label={t("rider.network")}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    );
  };

  return (
    <Section title={t("rider.network")}>
      <Card>
        <AppText variant="secondary" muted>
          {t("rider.networkHint")}
        </AppText>
        <QueryBoundary query={networksQuery}>{renderOptions}</QueryBoundary>
        <FieldError message={fieldState.error && t("errors:unknown_network")} />
      </Card>
    </Section>
  );
};

export default NetworkField;
