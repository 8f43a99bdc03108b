import { REPORT_PERIODS } from "@labpalam/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import QueryBoundary from "../../components/common/QueryBoundary.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import TitleBar from "../../components/common/TitleBar.js";
import UnderlineTabs from "../../components/common/UnderlineTabs.js";
import ExportButton from "../../components/reports/ExportButton.js";
import PeriodStepper from "../../components/reports/PeriodStepper.js";
import ReportCards from "../../components/reports/ReportCards.js";
import { useToday } from "../../hooks/common/useToday.js";
import { useReport } from "../../hooks/reports/useReport.js";
import { getPeriodStart } from "../../utils/reportPeriods.js";

const ReportsScreen = () => {
  const { t } = useTranslation("reports");
  const today = useToday();
  // A null `date` follows today.
  const [{ period, date }, setSelection] = useState({
    period: "week",
    date: null,
  });
  const startDate = getPeriodStart(period, date ?? today);
  const reportQuery = useReport(period, startDate);

  const header = (
    <>
      <TitleBar title={t("title")} />
      <UnderlineTabs
        options={REPORT_PERIODS.map((value) => ({
          value,
          label: t(`periods.${value}`),
        }))}
        value={period}
        onChange={(selectedPeriod) =>
          setSelection({ period: selectedPeriod, date: null })
        }
      />
    </>
  );

  return (
    <ScreenFrame
      header={header}
      footer={
        <ExportButton
          key={`${period}-${startDate}`}
          period={period}
          date={startDate}
        />
      }
      onRefresh={reportQuery.refetch}
    >
      <PeriodStepper
        period={period}
        date={startDate}
        today={today}
        onChange={(selectedDate) =>
          setSelection({ period, date: selectedDate })
        }
      />
      <QueryBoundary query={reportQuery}>
        {(report) => <ReportCards report={report} />}
      </QueryBoundary>
    </ScreenFrame>
  );
};

export default ReportsScreen;
