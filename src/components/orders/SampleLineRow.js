import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  SAMPLE_TYPE_ICONS,
  TEMPERATURE_APPEARANCE,
} from "../../constant/appearance.js";
import { SPACING } from "../../constant/theme.js";
import { formatSampleName } from "../../utils/formatSamples.js";
import AppText from "../common/AppText.js";
import IconCircle from "../common/IconCircle.js";
import IconRow from "../common/IconRow.js";
import Pill from "../common/Pill.js";

const SampleLineRow = ({ line }) => {
  const { t } = useTranslation("orders");

  return (
    <View style={styles.row}>
      <IconCircle icon={SAMPLE_TYPE_ICONS[line.type]} size={32} />
      <View style={styles.details}>
        <View style={styles.row}>
          <AppText bold style={styles.name}>
            {formatSampleName(line)}
          </AppText>
          <AppText bold>{`× ${line.quantity}`}</AppText>
        </View>
        {line.tempSensitive && (
          <Pill label={t("tempSensitive")} {...TEMPERATURE_APPEARANCE} />
        )}
        {Boolean(line.handling) && (
          <IconRow icon="hand-left-outline">{line.handling}</IconRow>
        )}
        {line.barcodes?.length > 0 && (
          <IconRow icon="barcode-outline">{line.barcodes.join(", ")}</IconRow>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.medium },
  details: { flex: 1, gap: SPACING.tiny, paddingTop: SPACING.tiny },
  name: { flex: 1 },
});

export default SampleLineRow;
