import { useTranslation } from "react-i18next";
import {
  formatDuration,
  formatPercent,
  formatRating,
} from "../../utils/formatNumber.js";
import StatGrid from "../common/StatGrid.js";
import StatTile from "../common/StatTile.js";

const ReportTiles = ({ report }) => {
  const { t } = useTranslation("reports");
  const { delivered, failed, cancelled, slaMetCount } = report;

  return (
    <StatGrid>
      <StatTile
        icon="shield-checkmark-outline"
        tone="green"
        label={t("tiles.sla")}
        value={formatPercent(report.slaPercent)}
        detail={
          delivered > 0 && t("tiles.slaDetail", { slaMetCount, delivered })
        }
      />
      {/* SLA compliance counts only deliveries, so the orders that it leaves out stand beside it. */}
      <StatTile
        icon="cube-outline"
        tone="blue"
        label={t("tiles.delivered")}
        value={delivered}
        detail={t("tiles.undelivered", { failed, cancelled })}
      />
      <StatTile
        icon="stopwatch-outline"
        tone="purple"
        label={t("tiles.pickupTime")}
        value={formatDuration(report.averagePickupMinutes)}
      />
      <StatTile
        icon="star-outline"
        tone="amber"
        label={t("tiles.rating")}
        value={formatRating(report.averageRating)}
      />
    </StatGrid>
  );
};

export default ReportTiles;
