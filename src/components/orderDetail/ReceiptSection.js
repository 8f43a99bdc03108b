import { useTranslation } from "react-i18next";
import { formatRecentTime } from "../../utils/formatDate.js";
import { findReceiptLine } from "../../utils/formatReceipt.js";
import Card from "../common/Card.js";
import IconCircle from "../common/IconCircle.js";
import PressableRow from "../common/PressableRow.js";
import RowLabel from "../common/RowLabel.js";
import Section from "../common/Section.js";
import ReceiptLineRow from "./ReceiptLineRow.js";

const ReceiptSection = ({ order: { receipt, lines } }) => {
  const { t } = useTranslation("orders");

  return (
    <Section title={t("receipt.title")}>
      <Card>
        <PressableRow>
          <IconCircle icon="clipboard-outline" />
          <RowLabel
            label={t("receipt.receivedBy", { name: receipt.receivedBy })}
            detail={formatRecentTime(receipt.at)}
          />
        </PressableRow>
        {lines.map((line) => (
          <ReceiptLineRow
            key={line.id}
            line={line}
            receiptLine={findReceiptLine(receipt, line)}
          />
        ))}
      </Card>
    </Section>
  );
};

export default ReceiptSection;
