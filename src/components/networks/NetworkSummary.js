import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { SPACING } from "../../constant/theme.js";
import { formatDuration } from "../../utils/formatNumber.js";
import AppText from "../common/AppText.js";
import IconRow from "../common/IconRow.js";
import Pill from "../common/Pill.js";

const PARTNERSHIP_APPEARANCE = {
  not_joined: { tone: "grey", icon: "ellipse-outline" },
  pending: { tone: "amber", icon: "time-outline" },
  approved: { tone: "green", icon: "checkmark-circle-outline" },
  rejected: { tone: "red", icon: "close-circle-outline" },
};

const NetworkSummary = ({ network }) => {
  const { t } = useTranslation("networks");
  const status = network.status ?? "not_joined";

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <AppText bold style={styles.name}>
          {network.name}
        </AppText>
        <Pill
          label={t(`status.${status}`)}
          {...PARTNERSHIP_APPEARANCE[status]}
        />
      </View>
      <Divider style={styles.divider} />
      <IconRow icon="business-outline">
        {t("hospitalCount", { count: network.hospitals.length })}
      </IconRow>
      <IconRow icon="flash-outline">
        {t("urgentSla", { duration: formatDuration(network.slaMinutesUrgent) })}
      </IconRow>
      <IconRow icon="time-outline">
        {t("routineSla", {
          duration: formatDuration(network.slaMinutesRoutine),
        })}
      </IconRow>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: SPACING.small },
  heading: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
  name: { flexBasis: "55%", flexGrow: 1, flexShrink: 1 },
  divider: { marginVertical: SPACING.tiny },
});

export default NetworkSummary;
