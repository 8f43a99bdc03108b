import { OFFER_DURATION_MS, SECOND_MS } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../constant/theme.js";
import { useSecondsLeft } from "../../hooks/common/useSecondsLeft.js";
import AppText from "../common/AppText.js";

const WARNING_SECONDS = 15;

const OfferCountdown = ({ expiresAt }) => {
  const { t } = useTranslation("rider");
  const { tones } = useTheme();
  const seconds = useSecondsLeft(expiresAt);
  const tone = seconds <= WARNING_SECONDS ? "red" : "blue";
  const percentLeft = (100 * seconds * SECOND_MS) / OFFER_DURATION_MS;

  return (
    <View>
      <View style={styles.heading}>
        <AppText
          variant="title"
          role="heading"
          aria-level={2}
          style={styles.title}
        >
          {t("offer.title")}
        </AppText>
        <AppText
          variant="display"
          tone={tone}
          role="timer"
          aria-label={t("offer.secondsLeft", { count: seconds })}
          style={styles.seconds}
        >
          {t("offer.seconds", { seconds })}
        </AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: tones[tone].tint }]}>
        <View
          style={[
            styles.bar,
            { width: `${percentLeft}%`, backgroundColor: tones[tone].text },
          ]}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.small,
    marginTop: -SPACING.tiny,
    marginBottom: SPACING.tiny,
  },
  title: { flex: 1 },
  seconds: { fontVariant: ["tabular-nums"] },
  bar: { height: 6, maxWidth: "100%", borderRadius: RADIUS.round },
});

export default OfferCountdown;
