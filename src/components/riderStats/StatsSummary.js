import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import { formatPercent, formatRating } from "../../utils/formatNumber.js";
import Card from "../common/Card.js";
import Section from "../common/Section.js";
import StatGrid from "../common/StatGrid.js";
import StatTile from "../common/StatTile.js";
import ValueRow from "../common/ValueRow.js";

/** The header of the list of recent jobs. */
const StatsSummary = ({ stats }) => {
  const { t } = useTranslation("rider");

  return (
    <View style={styles.summary}>
      <StatGrid>
        <StatTile
          icon="checkmark-done-outline"
          tone="green"
          label={t("stats.completed")}
          value={stats.completed}
        />
        <StatTile
          icon="star-outline"
          tone="amber"
          label={t("stats.averageRating")}
          value={formatRating(stats.ratingAvg)}
          detail={t("stats.ratingCount", { count: stats.ratingCount })}
        />
      </StatGrid>
      <Card>
        <ValueRow
          label={t("common:dates.today")}
          value={stats.completedToday}
        />
        <ValueRow label={t("stats.thisWeek")} value={stats.completedThisWeek} />
        <ValueRow
          label={t("stats.thisMonth")}
          value={stats.completedThisMonth}
        />
        <ValueRow
          label={t("stats.onTime")}
          value={formatPercent(stats.slaPercent)}
        />
      </Card>
      <Section title={t("stats.recentJobs")} />
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: SPACING.medium },
});

export default StatsSummary;
