import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import AppText from "../common/AppText.js";
import Button from "../common/Button.js";
import Card from "../common/Card.js";
import Icon from "../common/Icon.js";

/** Larger than a Notice, because the rider reads it at arm's length. */
const ScanErrorCard = ({ message, onRetry }) => {
  const { t } = useTranslation("common");

  return (
    <Card tone="red" role="alert" aria-live="assertive" style={styles.card}>
      <View style={styles.row}>
        <Icon name="close-circle" tone="red" size={32} />
        <AppText bold tone="red" style={styles.message}>
          {message}
        </AppText>
      </View>
      {onRetry && (
        <Button
          tone="red"
          icon="refresh-outline"
          label={t("retry")}
          onPress={onRetry}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACING.medium },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  message: { flex: 1 },
});

export default ScanErrorCard;
