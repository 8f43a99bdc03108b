import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSecondsLeft } from "../../hooks/common/useSecondsLeft.js";
import Button from "../common/Button.js";

/** Leads from another screen to the offer on Home. */
const OfferShortcut = ({ offer }) => {
  const { t } = useTranslation("rider");
  const navigation = useNavigation();
  const seconds = useSecondsLeft(offer.expiresAt);

  return (
    <Button
      tone="green"
      icon="notifications-outline"
      label={t("offer.shortcut", { seconds })}
      onPress={() =>
        navigation.dispatch(StackActions.popTo("Tabs", { screen: "Home" }))
      }
    />
  );
};

export default OfferShortcut;
