import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { shareReportCsv } from "../../services/reportService.js";
import Button from "../common/Button.js";
import ErrorNotice from "../common/ErrorNotice.js";

const ExportButton = ({ period, date }) => {
  const { t } = useTranslation("reports");
  const csvExport = useMutation({
    mutationFn: () => shareReportCsv(period, date),
  });

  return (
    <>
      <ErrorNotice error={csvExport.error} />
      <Button
        icon="share-outline"
        label={t("export")}
        loading={csvExport.isPending}
        onPress={() => csvExport.mutate()}
      />
    </>
  );
};

export default ExportButton;
