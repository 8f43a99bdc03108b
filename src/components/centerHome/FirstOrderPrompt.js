import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import EmptyState from "../common/EmptyState.js";

/** `networks` is undefined until it has loaded. */
const FirstOrderPrompt = ({ networks }) => {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const needsNetwork = networks?.every(
    (network) => network.status !== "approved",
  );

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="flask-outline"
        title={t("home.firstOrder")}
        message={needsNetwork ? t("noNetwork.message") : t("home.emptyHint")}
        action={
          needsNetwork && {
            label: t("noNetwork.action"),
            onPress: () => navigation.navigate("Networks"),
          }
        }
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

export default FirstOrderPrompt;
