import { PRIORITIES } from "@labpalam/rules";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { PRIORITY_APPEARANCE } from "../../constant/appearance.js";
import { useOrderForm } from "../../hooks/orders/useOrderForm.js";
import { createDraft } from "../../utils/orderDraft.js";
import Card from "../common/Card.js";
import FormChoiceGroup from "../common/FormChoiceGroup.js";
import FormTextField from "../common/FormTextField.js";
import ScreenFrame from "../common/ScreenFrame.js";
import DiscardDraftButton from "./DiscardDraftButton.js";
import HospitalField from "./HospitalField.js";
import OrderFormFooter from "./OrderFormFooter.js";
import SampleLineFields from "./SampleLineFields.js";

/** Starts from `draft`, or with none from one Blood line to `defaultHospital`. */
const OrderForm = ({ draft, hospitals, defaultHospital }) => {
  const { t } = useTranslation("orders");
  const scrollRef = useRef(null);
  const [initialDraft] = useState(
    () => draft ?? createDraft({ hospital: defaultHospital }),
  );

  // An invalid text input scrolls into view by taking focus, which the hospital row cannot.
  const revealHospitalError = (errors) => {
    if (errors.hospitalId) scrollRef.current.scrollTo({ y: 0 });
  };

  const { form, submit, isPending, error } = useOrderForm({
    initialDraft,
    onInvalid: revealHospitalError,
  });

  const priorityOptions = PRIORITIES.map((priority) => ({
    value: priority,
    label: t(`priorities.${priority}`),
    ...PRIORITY_APPEARANCE[priority],
  }));

  return (
    <ScreenFrame
      title={t("form.title")}
      headerAction={<DiscardDraftButton disabled={isPending} />}
      footer={
        <OrderFormFooter
          control={form.control}
          isPending={isPending}
          error={error}
          onSubmit={submit}
        />
      }
      scrollRef={scrollRef}
    >
      <Card>
        <HospitalField form={form} hospitals={hospitals} />
        <FormChoiceGroup
          control={form.control}
          name="priority"
          label={t("fields.priority")}
          options={priorityOptions}
        />
      </Card>
      <SampleLineFields form={form} />
      <Card>
        <FormTextField
          control={form.control}
          name="pickupNote"
          label={t("form.pickupNote")}
          hint={t("form.pickupNoteHint")}
          multiline
        />
      </Card>
    </ScreenFrame>
  );
};

export default OrderForm;
