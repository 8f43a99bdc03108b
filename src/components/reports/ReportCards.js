import { useTranslation } from "react-i18next";
import Card from "../common/Card.js";
import Notice from "../common/Notice.js";
import Section from "../common/Section.js";
import ValueRow from "../common/ValueRow.js";
import DailyChart from "./DailyChart.js";
import ReportTiles from "./ReportTiles.js";
import RiderTable from "./RiderTable.js";

const ReportCards = ({ report }) => {
  const { t } = useTranslation("reports");

  return (
    <>
      {report.delivered === 0 && (
        <Notice
          icon="bar-chart-outline"
          title={t("empty.title")}
          message={t("empty.message")}
        />
      )}
      <ReportTiles report={report} />
      {report.delivered > 0 && (
        <>
          <DailyChart
            title={t("charts.deliveries")}
            days={report.days}
            field="delivered"
            tone="blue"
          />
          <DailyChart
            title={t("charts.pickupMinutes")}
            days={report.days}
            field="averagePickupMinutes"
            tone="purple"
          />
        </>
      )}
      {report.total > 0 && (
        <Section title={t("lab.title")}>
          <Card>
            <ValueRow label={t("lab.received")} value={report.received} />
            <ValueRow
              label={t("lab.rejected")}
              value={report.rejectedSamples}
              tone={report.rejectedSamples > 0 ? "red" : undefined}
            />
          </Card>
        </Section>
      )}
      {report.riders.length > 0 && (
        <Section title={t("riders.title")}>
          <RiderTable riders={report.riders} />
        </Section>
      )}
    </>
  );
};

export default ReportCards;
