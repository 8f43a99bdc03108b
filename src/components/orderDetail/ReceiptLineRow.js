import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { SPACING } from "../../constant/theme.js";
import {
  formatReceiptOutcome,
  formatReceivedCount,
} from "../../utils/formatReceipt.js";
import { formatSampleName } from "../../utils/formatSamples.js";
import AppText from "../common/AppText.js";
import Pill from "../common/Pill.js";

const OUTCOME_APPEARANCE = {
  accepted: { tone: "green", icon: "checkmark-circle-outline" },
  accepted_with_note: { tone: "amber", icon: "chatbox-outline" },
  rejected: { tone: "red", icon: "close-circle-outline" },
};

const ReceiptLineRow = ({ line, receiptLine }) => (
  <>
    <Divider />
    <View style={styles.line}>
      <View style={styles.heading}>
        <AppText bold style={styles.name}>
          {formatSampleName(line)}
        </AppText>
        <AppText variant="secondary" muted>
          {formatReceivedCount(receiptLine, line)}
        </AppText>
      </View>
      <Pill
        label={formatReceiptOutcome(receiptLine, line)}
        {...OUTCOME_APPEARANCE[receiptLine.outcome]}
      />
      {Boolean(receiptLine.note) && (
        <AppText variant="secondary">{receiptLine.note}</AppText>
      )}
    </View>
  </>
);

const styles = StyleSheet.create({
  line: { gap: SPACING.tiny },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.small,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});

export default ReceiptLineRow;
