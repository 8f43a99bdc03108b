import { useTranslation } from "react-i18next";
import { useBatchScan } from "../../hooks/useBatchScan.js";
import { showToast } from "../../stores/toastStore.js";
import Notice from "../common/Notice.js";
import CodeScanner from "../scanner/CodeScanner.js";

const BARCODE_TYPES = ["qr"];
const POSITION_REFUSAL_CODES = ["too_far", "position_required"];

const BatchScanner = ({ job, step }) => {
  const { t } = useTranslation("rider");
  const { submitCode, retryScan, isPending, refusal, isSaveFailed } =
    useBatchScan({
      job,
      step,
      onSaved: () =>
        showToast({ title: t(`scan.saved.${step}`, { number: job.number }) }),
    });
  const retryAction = {
    label: t("common:retry"),
    icon: "refresh-outline",
    onPress: retryScan,
  };

  return (
    <CodeScanner
      barcodeTypes={BARCODE_TYPES}
      hint={t("scan.hint", { number: job.number })}
      inputLabel={t("scan.inputLabel")}
      inputHint={t("scan.inputHint")}
      keepsTypedCode
      onCode={submitCode}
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
        <Notice
          role="alert"
          aria-live="assertive"
          tone="red"
          title={t(`errors:${refusal.code}`, refusal.details)}
          action={POSITION_REFUSAL_CODES.includes(refusal.code) && retryAction}
        />
      )}
      {isSaveFailed && (
        <Notice
          role="alert"
          aria-live="assertive"
          tone="red"
          title={t("scan.saveFailed")}
          action={retryAction}
        />
      )}
    </CodeScanner>
  );
};

export default BatchScanner;
