import { VEHICLES } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import Card from "../common/Card.js";
import FormChoiceGroup from "../common/FormChoiceGroup.js";
import FormTextField from "../common/FormTextField.js";
import Section from "../common/Section.js";
import NetworkField from "./NetworkField.js";

const RiderFields = ({ control }) => {
  const { t } = useTranslation("registration");
  const vehicleOptions = VEHICLES.map((vehicle) => ({
    value: vehicle,
    label: t(`common:vehicles.${vehicle}`),
  }));

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t("rider.name")}
          hint={t("rider.nameHint")}
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormTextField
          control={control}
          name="phone"
          label={t("rider.phone")}
          hint={t("rider.phoneHint")}
          inputMode="tel"
          autoComplete="tel"
        />
      </Card>
      <Section title={t("rider.vehicleSection")}>
        <Card>
          <FormChoiceGroup
            control={control}
            name="vehicle"
            label={t("rider.vehicle")}
            hideLabel
            columns={2}
            options={vehicleOptions}
          />
          <FormTextField
            control={control}
            name="plate"
            label={t("rider.plate")}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Card>
      </Section>
      <NetworkField control={control} />
    </>
  );
};

export default RiderFields;
