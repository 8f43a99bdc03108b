import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { STATUS_APPEARANCE } from "../../constant/appearance.js";
import { RADIUS, SPACING } from "../../constant/theme.js";
import { formatRecentTime } from "../../utils/formatDate.js";
import AppText from "../common/AppText.js";
import Icon from "../common/Icon.js";

const CIRCLE_SIZE = 28;
const CONNECTOR_WIDTH = 2;

const TimelineStep = ({ status, at, isFirst, isCurrent }) => {
  const { t } = useTranslation("orders");
  const { colors, tones } = useTheme();
  const { icon, tone } = STATUS_APPEARANCE[status];
  const isReached = Boolean(at);
  const reachedColor = isCurrent ? tones[tone].text : colors.primary;
  const label = t(`status.${status}`);
  const timeText = isReached ? formatRecentTime(at) : t("timeline.pending");

  return (
    <View accessible role="listitem" aria-label={`${label}: ${timeText}`}>
      {!isFirst && (
        <View
          style={[
            styles.connector,
            {
              backgroundColor: isReached
                ? colors.primary
                : colors.outlineVariant,
            },
          ]}
        />
      )}
      <View style={styles.row}>
        <View
          style={[
            styles.circle,
            { backgroundColor: isReached ? reachedColor : tones.grey.tint },
          ]}
        >
          <Icon
            name={icon}
            size={16}
            color={isReached ? colors.onPrimary : tones.grey.text}
          />
        </View>
        <AppText
          variant="secondary"
          bold={isCurrent}
          muted={!isReached}
          style={styles.label}
        >
          {label}
        </AppText>
        {isReached && (
          <AppText variant="caption" muted>
            {timeText}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  connector: {
    width: CONNECTOR_WIDTH,
    height: SPACING.small,
    marginLeft: (CIRCLE_SIZE - CONNECTOR_WIDTH) / 2,
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
  label: { flex: 1 },
});

export default TimelineStep;
