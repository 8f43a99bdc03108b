import { useMutation } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { SPACING } from "../../constant/theme.js";
import Button from "../common/Button.js";
import ErrorNotice from "../common/ErrorNotice.js";

/** The foot of a card. `onPrint` and `onShare` return promises, and a rejection is shown here. */
const DocumentActions = ({ printLabel, shareLabel, onPrint, onShare }) => {
  const printing = useMutation({ mutationFn: onPrint });
  const sharing = useMutation({ mutationFn: onShare });

  return (
    <>
      <ErrorNotice error={printing.error ?? sharing.error} />
      <Divider />
      <View style={styles.actions}>
        <Button
          variant="text"
          icon="print-outline"
          label={printLabel}
          loading={printing.isPending}
          onPress={() => printing.mutate()}
          style={styles.action}
        />
        <Button
          variant="text"
          icon="share-outline"
          label={shareLabel}
          loading={sharing.isPending}
          onPress={() => sharing.mutate()}
          style={styles.action}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -SPACING.medium,
    marginTop: -SPACING.small,
    marginBottom: -SPACING.medium,
  },
  action: { flexGrow: 1 },
});

export default DocumentActions;
