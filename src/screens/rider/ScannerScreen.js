import { getNextScanStep } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import QueryBoundary from "../../components/common/QueryBoundary.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import BatchScanner from "../../components/scanner/BatchScanner.js";
import { useGoBackWhen } from "../../hooks/common/useGoBackWhen.js";
import { useJob } from "../../hooks/rider/useJob.js";

/** The step is a route parameter, so one visit can never both pick up and deliver. */
const ScannerScreen = ({ route }) => {
  const { t } = useTranslation("rider");
  const { orderId, step } = route.params;
  const jobQuery = useJob(orderId);
  const isStepOver =
    jobQuery.data !== undefined && getNextScanStep(jobQuery.data) !== step;

  // A saved scan ends the step, and so does a cancellation.
  useGoBackWhen(isStepOver);

  return (
    <ScreenFrame title={t(`scan.action.${step}`)} scroll={false}>
      <QueryBoundary query={jobQuery}>
        {(job) => <BatchScanner job={job} step={step} />}
      </QueryBoundary>
    </ScreenFrame>
  );
};

export default ScannerScreen;
