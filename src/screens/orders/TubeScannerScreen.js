import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/common/Button.js";
import Notice from "../../components/common/Notice.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import CodeScanner from "../../components/scanner/CodeScanner.js";
import { device } from "../../device/index.js";
import { useOpenOrders } from "../../hooks/orders/useOpenOrders.js";
import { getDraft, saveDraft, useDraftStore } from "../../stores/draftStore.js";
import { addTube } from "../../utils/tubeBarcodes.js";

const TUBE_BARCODE_TYPES = [
  "code128",
  "code39",
  "codabar",
  "itf14",
  "datamatrix",
];

/** Adds each tube to line `route.params.lineIndex` of the stored draft. */
const TubeScannerScreen = ({ navigation, route }) => {
  const { t } = useTranslation("orders");
  const { lineIndex } = route.params;
  const { data: openOrders = [] } = useOpenOrders();
  const tubeCount = useDraftStore(
    (state) => state.draft?.lines[lineIndex]?.barcodes.length ?? 0,
  );
  const [notice, setNotice] = useState(null);

  const handleCode = (code) => {
    const { draft, barcode, refusal } = addTube(code, {
      draft: getDraft(),
      lineIndex,
      openOrders,
    });
    if (refusal) {
      setNotice({ tone: "red", title: refusal });
      device.alerts.playHaptic("error");
      return;
    }
    saveDraft(draft);
    setNotice({ tone: "green", title: t("tubes.added", { barcode }) });
    device.alerts.playHaptic("success");
  };

  return (
    <ScreenFrame
      title={t("tubes.scan")}
      scroll={false}
      footer={
        <Button
          label={t("tubes.done", { count: tubeCount })}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <CodeScanner
        barcodeTypes={TUBE_BARCODE_TYPES}
        hint={t("tubes.hint")}
        inputLabel={t("tubes.inputLabel")}
        onCode={handleCode}
      >
        {notice && <Notice role="alert" aria-live="polite" {...notice} />}
      </CodeScanner>
    </ScreenFrame>
  );
};

export default TubeScannerScreen;
