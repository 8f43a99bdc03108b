import { formatBatchCode } from "@labpalam/rules";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { FIXED_COLORS, RADIUS } from "../../constant/theme.js";
import { printLabel, shareQrImage } from "../../services/documentService.js";
import { isAwaitingPickup } from "../../utils/orderProgress.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import DocumentActions from "./DocumentActions.js";

const QR_SIZE = 256;
// A batch code makes a symbol of 21 modules, and the QR standard asks for a margin of 4. The
// margin is part of the SVG, so the shared image still decodes on a dark background.
const QUIET_ZONE = (QR_SIZE * 4) / 21;

const BatchCard = ({ order }) => {
  const { t } = useTranslation("orders");
  const svgRef = useRef(null);
  const displayCode = formatBatchCode(order.batch.code);

  const shareQr = async () => {
    const pngBase64 = await new Promise((resolve) =>
      svgRef.current.toDataURL(resolve),
    );
    await shareQrImage(order, pngBase64);
  };

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t("batch.qrLabel", { code: displayCode })}
        style={styles.qr}
      >
        <QRCode
          value={order.batch.code}
          size={QR_SIZE}
          quietZone={QUIET_ZONE}
          color={FIXED_COLORS.qrInk}
          backgroundColor={FIXED_COLORS.qrPaper}
          getRef={svgRef}
        />
      </View>
      <View>
        <AppText variant="caption" muted centered>
          {t("batch.code")}
        </AppText>
        <AppText variant="title" centered selectable style={styles.code}>
          {displayCode}
        </AppText>
      </View>
      {isAwaitingPickup(order) && (
        <AppText variant="secondary" muted centered>
          {t("batch.hint")}
        </AppText>
      )}
      <DocumentActions
        printLabel={t("batch.print")}
        shareLabel={t("batch.share")}
        onPrint={() => printLabel(order)}
        onShare={shareQr}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  qr: { alignSelf: "center", overflow: "hidden", borderRadius: RADIUS.card },
  code: { letterSpacing: 2 },
});

export default BatchCard;
