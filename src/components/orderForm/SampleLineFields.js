import { LIMITS } from "@labpalam/rules";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { createDraftLine } from "../../utils/orderDraft.js";
import AppText from "../common/AppText.js";
import Button from "../common/Button.js";
import SampleLineCard from "./SampleLineCard.js";

const SampleLineFields = ({ form }) => {
  const { t } = useTranslation("orders");
  const {
    fields: lines,
    append,
    remove,
  } = useFieldArray({ control: form.control, name: "lines" });

  // Focus would open the keyboard over the type chips, which the user needs first.
  const addLine = () => append(createDraftLine(), { shouldFocus: false });

  return (
    <>
      {lines.map((line, lineIndex) => (
        <SampleLineCard
          key={line.id}
          form={form}
          lineIndex={lineIndex}
          onRemove={lines.length > 1 ? remove : null}
        />
      ))}
      {lines.length < LIMITS.maxLines ? (
        <Button
          variant="outlined"
          icon="add"
          label={t("form.addLine")}
          onPress={addLine}
        />
      ) : (
        <AppText variant="secondary" muted centered>
          {t("form.lineLimit", LIMITS)}
        </AppText>
      )}
    </>
  );
};

export default SampleLineFields;
