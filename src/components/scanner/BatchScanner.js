import { useTranslation } from "react-i18next";
import { useBatchScan } from "../../hooks/rider/useBatchScan.js";
import { formatRefusal } from "../../utils/formatRefusal.js";
import Notice from "../common/Notice.js";
import CodeScanner from "./CodeScanner.js";
import ScanErrorCard from "./ScanErrorCard.js";

const BARCODE_TYPES = ["qr"];
const POSITION_REFUSAL_CODES = ["too_far", "position_required"];

const BatchScanner = ({ job, step }) => {
  const { t } = useTranslation("rider");
  const { handleCode, retryScan, isPending, refusal, isSaveFailed } =
    useBatchScan(job, step);

  return (
    <CodeScanner
      barcodeTypes={BARCODE_TYPES}
      hint={t("scan.hint", { number: job.number })}
      inputLabel={t("scan.inputLabel")}
      inputHint={t("scan.inputHint")}
      keepsTypedCode
      onCode={handleCode}
    >
      {isPending && (
        <Notice
          role="status"
          aria-live="polite"
          icon="locate-outline"
          message={t("scan.locating")}
        />
      )}
      {refusal && (
        <ScanErrorCard
          message={formatRefusal(refusal)}
          onRetry={POSITION_REFUSAL_CODES.includes(refusal.code) && retryScan}
        />
      )}
      {isSaveFailed && (
        <ScanErrorCard message={t("scan.saveFailed")} onRetry={retryScan} />
      )}
    </CodeScanner>
  );
};

export default BatchScanner;
