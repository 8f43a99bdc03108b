import { SAMPLE_TYPES } from "@labpalam/rules";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import ChoiceGroup from "../common/ChoiceGroup.js";
import FormTextField from "../common/FormTextField.js";

/** `path` names the line in `form`, such as "lines.0". */
const SampleTypeField = ({ form, path }) => {
  const { t } = useTranslation("orders");
  const { field } = useController({
    control: form.control,
    name: `${path}.type`,
  });
  const labelName = `${path}.otherLabel`;
  const options = SAMPLE_TYPES.map((type) => ({
    value: type,
    label: t(`sampleTypes.${type}`),
  }));

  const selectType = (type) => {
    // A hidden label must not be sent, or fail validation where the user cannot see it.
    if (type !== "other") {
      form.setValue(labelName, "");
      form.clearErrors(labelName);
    }
    field.onChange(type);
  };

  return (
    <>
      <ChoiceGroup
        hideLabel
        columns={3}
        label={t("form.sampleType")}
        options={options}
        value={field.value}
        onChange={selectType}
      />
      {field.value === "other" && (
        <FormTextField
          control={form.control}
          name={labelName}
          label={t("form.otherLabel")}
        />
      )}
    </>
  );
};

export default SampleTypeField;
