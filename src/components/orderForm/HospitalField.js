import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { translateFieldError } from "../../utils/formErrors.js";
import DialogFrame from "../common/DialogFrame.js";
import FieldFrame from "../common/FieldFrame.js";
import PickerRow from "../common/PickerRow.js";
import HospitalOptions from "./HospitalOptions.js";

const HospitalField = ({ form, hospitals }) => {
  const { t } = useTranslation("orders");
  const { field, fieldState } = useController({
    control: form.control,
    name: "hospitalId",
  });
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const selectHospital = (hospitalId) => {
    form.setValue(
      "hospitalName",
      hospitals.find((hospital) => hospital.id === hospitalId).name,
    );
    field.onChange(hospitalId);
    setIsDialogVisible(false);
  };

  return (
    <FieldFrame error={translateFieldError(fieldState.error)}>
      <PickerRow
        icon="business-outline"
        label={t("form.hospital")}
        value={form.getValues("hospitalName")}
        placeholder={t("form.chooseHospital")}
        onPress={() => setIsDialogVisible(true)}
      />
      <DialogFrame
        visible={isDialogVisible}
        title={t("form.chooseHospital")}
        onDismiss={() => setIsDialogVisible(false)}
      >
        <HospitalOptions
          hospitals={hospitals}
          value={field.value}
          onChange={selectHospital}
        />
      </DialogFrame>
    </FieldFrame>
  );
};

export default HospitalField;
