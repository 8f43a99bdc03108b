import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { SPACING } from "../../constant/theme.js";
import {
  printCustodyRecord,
  shareCustodyRecord,
} from "../../services/documentService.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import Section from "../common/Section.js";
import DocumentActions from "./DocumentActions.js";
import LedgerEntryRow from "./LedgerEntryRow.js";

const renderEntries = (label, entries) => (
  <View role="list" aria-label={label} style={styles.entries}>
    {entries.map((entry) => (
      <LedgerEntryRow key={entry.id} entry={entry} />
    ))}
  </View>
);

const CustodySection = ({ order }) => {
  const { t } = useTranslation("orders");

  return (
    <Section title={t("ledger.custody")}>
      <Card>
        {renderEntries(t("ledger.custody"), order.custody)}
        {order.activity.length > 0 && (
          <>
            <Divider />
            <AppText bold role="heading" aria-level={3}>
              {t("ledger.activity")}
            </AppText>
            {renderEntries(t("ledger.activity"), order.activity)}
          </>
        )}
        <DocumentActions
          printLabel={t("ledger.print")}
          shareLabel={t("ledger.share")}
          onPrint={() => printCustodyRecord(order)}
          onShare={() => shareCustodyRecord(order)}
        />
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  entries: { gap: SPACING.medium },
});

export default CustodySection;
