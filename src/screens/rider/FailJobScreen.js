import { zodResolver } from "@hookform/resolvers/zod";
import { failureSchema, isTrackedStatus } from "@labpalam/rules";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../components/common/Button.js";
import Card from "../../components/common/Card.js";
import ChoiceGroup from "../../components/common/ChoiceGroup.js";
import DiscardChangesDialog from "../../components/common/DiscardChangesDialog.js";
import ErrorNotice from "../../components/common/ErrorNotice.js";
import FormTextField from "../../components/common/FormTextField.js";
import Notice from "../../components/common/Notice.js";
import QueryBoundary from "../../components/common/QueryBoundary.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import { useFormSubmit } from "../../hooks/common/useFormSubmit.js";
import { useGoBackWhen } from "../../hooks/common/useGoBackWhen.js";
import { useJob } from "../../hooks/rider/useJob.js";
import { useAccount } from "../../hooks/session/useAccount.js";
import { recordFailure } from "../../services/scanService.js";

const COMMON_REASONS = [
  "breakdown",
  "accident",
  "roadBlocked",
  "centerClosed",
  "notReady",
  "damaged",
];

const FailJobScreen = ({ route }) => {
  const { t } = useTranslation("rider");
  const { orderId } = route.params;
  const userId = useAccount().id;
  const jobQuery = useJob(orderId);
  const form = useForm({
    resolver: zodResolver(failureSchema),
    defaultValues: { reason: "" },
  });
  const reason = useWatch({ control: form.control, name: "reason" });
  const { submit, isPending, error } = useFormSubmit({
    form,
    mutationFn: (values) => recordFailure(userId, jobQuery.data, values.reason),
  });
  const reasonOptions = COMMON_REASONS.map((key) =>
    t(`failure.reasons.${key}`),
  ).map((label) => ({ label, value: label }));
  const hasJobEnded =
    jobQuery.data !== undefined && !isTrackedStatus(jobQuery.data.status);

  useGoBackWhen(hasJobEnded);

  return (
    <ScreenFrame
      title={t("failure.action")}
      footer={
        jobQuery.data && (
          <Button
            tone="red"
            label={t("failure.confirm")}
            loading={isPending}
            onPress={submit}
          />
        )
      }
    >
      <QueryBoundary query={jobQuery}>
        {(job) => (
          <>
            <Notice
              tone="amber"
              title={t("failure.warning", { number: job.number })}
              message={
                job.status === "picked_up" ? t("failure.bagWarning") : null
              }
            />
            <ErrorNotice error={error} />
            <Card>
              <FormTextField
                control={form.control}
                name="reason"
                label={t("failure.reason")}
              />
              <ChoiceGroup
                label={t("failure.commonReasons")}
                options={reasonOptions}
                value={reason}
                onChange={(value) =>
                  form.setValue("reason", value, { shouldValidate: true })
                }
              />
            </Card>
          </>
        )}
      </QueryBoundary>
      <DiscardChangesDialog hasChanges={reason !== "" && !hasJobEnded} />
    </ScreenFrame>
  );
};

export default FailJobScreen;
