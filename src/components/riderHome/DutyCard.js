import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Switch, useTheme } from "react-native-paper";
import { SPACING, TOUCH_TARGET } from "../../constant/theme.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import ErrorNotice from "../common/ErrorNotice.js";
import IconCircle from "../common/IconCircle.js";
import LastPingText from "./LastPingText.js";
import TrackingNotices from "./TrackingNotices.js";

/** `duty` is the result of useDuty. */
const DutyCard = ({ isOnDuty, duty }) => {
  const { t } = useTranslation("rider");
  const { tones } = useTheme();
  const toggleDuty = isOnDuty ? duty.requestOffDuty : duty.requestOnDuty;

  const renderDetail = () => {
    if (isOnDuty && !duty.isPending) return <LastPingText />;
    return (
      <AppText variant="secondary" muted>
        {duty.isPending ? t("duty.saving") : t("duty.notSharing")}
      </AppText>
    );
  };

  return (
    <Card>
      <View style={styles.row}>
        {/* The label enlarges the touch target. Screen readers use the switch itself. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={duty.isPending}
          onPress={toggleDuty}
          style={[styles.row, styles.fill]}
        >
          <IconCircle
            icon={isOnDuty ? "radio-outline" : "moon-outline"}
            tone={isOnDuty ? "green" : "grey"}
            size={TOUCH_TARGET}
          />
          <View style={styles.fill}>
            <AppText variant="section" tone={isOnDuty ? "green" : undefined}>
              {isOnDuty ? t("duty.on") : t("duty.off")}
            </AppText>
            {renderDetail()}
          </View>
        </Pressable>
        <Switch
          accessibilityLabel={t("duty.on")}
          color={tones.green.text}
          value={isOnDuty}
          disabled={duty.isPending}
          onValueChange={toggleDuty}
        />
      </View>
      <ErrorNotice error={duty.error} onRetry={toggleDuty} />
      {isOnDuty && <TrackingNotices onAllowLocation={duty.requestOnDuty} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.medium },
  fill: { flex: 1 },
});

export default DutyCard;
