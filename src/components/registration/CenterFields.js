import { CENTER_KINDS } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import Card from "../common/Card.js";
import FormChoiceGroup from "../common/FormChoiceGroup.js";
import FormTextField from "../common/FormTextField.js";
import Section from "../common/Section.js";
import PinField from "./PinField.js";

const KIND_ICONS = {
  collection_center: "medkit-outline",
  lab: "flask-outline",
};

const CenterFields = ({ control }) => {
  const { t } = useTranslation("registration");
  const kindOptions = CENTER_KINDS.map((kind) => ({
    value: kind,
    label: t(`center.kinds.${kind}`),
    icon: KIND_ICONS[kind],
  }));

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t("center.name")}
          autoCapitalize="words"
        />
        <FormChoiceGroup
          control={control}
          name="kind"
          label={t("center.kind")}
          options={kindOptions}
        />
      </Card>
      <Section title={t("center.contactSection")}>
        <Card>
          <FormTextField
            control={control}
            name="contactName"
            label={t("center.contactName")}
            autoCapitalize="words"
            autoComplete="name"
          />
          <FormTextField
            control={control}
            name="contactPhone"
            label={t("center.contactPhone")}
            hint={t("center.contactPhoneHint")}
            inputMode="tel"
            autoComplete="tel"
          />
        </Card>
      </Section>
      <Section title={t("center.locationSection")}>
        <Card>
          <FormTextField
            control={control}
            name="address"
            label={t("center.address")}
            multiline
            autoCapitalize="words"
            autoComplete="street-address"
          />
          <PinField control={control} />
        </Card>
      </Section>
    </>
  );
};

export default CenterFields;
