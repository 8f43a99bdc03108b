import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import { useOfferAnswer } from "../../hooks/rider/useOfferAnswer.js";
import Button from "../common/Button.js";
import ErrorNotice from "../common/ErrorNotice.js";

const OfferActions = ({ offerId }) => {
  const { t } = useTranslation("rider");
  const {
    mutate: sendAnswer,
    variables: lastAnswer,
    isPending,
    error,
  } = useOfferAnswer(offerId);

  const getButtonProps = (answer) => ({
    loading: isPending && answer === lastAnswer,
    disabled: isPending && answer !== lastAnswer,
    onPress: () => sendAnswer(answer),
  });

  return (
    <>
      <ErrorNotice error={error} onRetry={() => sendAnswer(lastAnswer)} />
      <View style={styles.row}>
        <Button
          variant="outlined"
          tone="grey"
          label={t("offer.decline")}
          style={styles.decline}
          {...getButtonProps("decline")}
        />
        <Button
          label={t("offer.accept")}
          style={styles.accept}
          {...getButtonProps("accept")}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.medium },
  decline: { flexGrow: 1 },
  accept: { flexGrow: 4, minHeight: 56 },
});

export default OfferActions;
