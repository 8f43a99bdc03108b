import { StyleSheet, View } from "react-native";
import { STATUS_APPEARANCE } from "../../constant/appearance.js";
import { SPACING } from "../../constant/theme.js";
import { formatDateTime } from "../../utils/formatDate.js";
import {
  formatEntryDetails,
  formatEntryKind,
} from "../../utils/formatLedgerEntry.js";
import AppText from "../common/AppText.js";
import IconCircle from "../common/IconCircle.js";

// Entries that record a status change have the status as their kind.
const ENTRY_APPEARANCE = {
  ...STATUS_APPEARANCE,
  created: { tone: "blue", icon: "qr-code-outline" },
  handover_confirmed: { tone: "green", icon: "people-outline" },
  scan_refused: { tone: "amber", icon: "scan-outline" },
  bag_delivered: { tone: "green", icon: "business-outline" },
  bag_returned: { tone: "green", icon: "return-down-back-outline" },
  bag_lost: { tone: "red", icon: "help-outline" },
  lab_received: { tone: "blue", icon: "clipboard-outline" },
};

const LedgerEntryRow = ({ entry }) => {
  const details = formatEntryDetails(entry);

  return (
    <View accessible role="listitem" style={styles.entry}>
      <IconCircle size={36} {...ENTRY_APPEARANCE[entry.kind]} />
      <View style={styles.text}>
        <AppText variant="secondary" bold>
          {formatEntryKind(entry)}
        </AppText>
        {Boolean(details) && <AppText variant="secondary">{details}</AppText>}
        <AppText
          variant="caption"
          muted
        >{`${formatDateTime(entry.at)} · ${entry.actorName}`}</AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: SPACING.medium },
  text: { flex: 1 },
});

export default LedgerEntryRow;
