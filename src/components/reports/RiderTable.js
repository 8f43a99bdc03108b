import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { SPACING } from "../../constant/theme.js";
import {
  formatDuration,
  formatPercent,
  formatRating,
} from "../../utils/formatNumber.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";

const RiderTable = ({ riders }) => {
  const { t } = useTranslation("reports");
  const { colors } = useTheme();
  const columns = [
    {
      label: t("riders.sla"),
      flex: 3,
      formatValue: (rider) => formatPercent(rider.slaPercent),
    },
    {
      label: t("riders.pickup"),
      flex: 5,
      formatValue: (rider) => formatDuration(rider.averagePickupMinutes),
    },
    {
      label: t("riders.rating"),
      flex: 4,
      formatValue: (rider) => formatRating(rider.averageRating),
    },
  ];

  return (
    <Card role="table" aria-label={t("riders.title")}>
      <View role="row" style={styles.row}>
        <AppText
          role="columnheader"
          variant="caption"
          muted
          style={styles.name}
        >
          {t("riders.rider")}
        </AppText>
        {columns.map(({ label, flex }) => (
          <AppText
            key={label}
            role="columnheader"
            variant="caption"
            muted
            style={[styles.figure, { flex }]}
          >
            {label}
          </AppText>
        ))}
      </View>
      {riders.map((rider) => (
        <View
          key={rider.riderId}
          role="row"
          style={[
            styles.row,
            styles.riderRow,
            { borderColor: colors.outlineVariant },
          ]}
        >
          <View role="rowheader" style={styles.name}>
            <AppText variant="secondary" bold>
              {rider.name}
            </AppText>
            <AppText variant="caption" muted>
              {t("riders.counts", {
                delivered: rider.delivered,
                failed: rider.failed,
              })}
            </AppText>
          </View>
          {columns.map(({ label, flex, formatValue }) => (
            <AppText
              key={label}
              role="cell"
              variant="secondary"
              style={[styles.figure, { flex }]}
            >
              {formatValue(rider)}
            </AppText>
          ))}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.tiny },
  riderRow: {
    paddingTop: SPACING.medium,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  name: { flex: 9 },
  figure: { textAlign: "right" },
});

export default RiderTable;
