import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { shareReportCsv } from "../../services/reportService.js";
import RequestButton from "../common/RequestButton.js";

const ExportButton = ({ period, date }) => {
  const { t } = useTranslation("reports");
  const csvExport = useMutation({
    mutationFn: () => shareReportCsv(period, date),
  });

  return (
    <RequestButton
      icon="share-outline"
      label={t("export")}
      request={csvExport}
      onPress={() => csvExport.mutate()}
    />
  );
};

export default ExportButton;
