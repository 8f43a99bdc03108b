import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import AppText from "../../components/common/AppText.js";
import Card from "../../components/common/Card.js";
import PickerRow from "../../components/common/PickerRow.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import CenterIdentityCard from "../../components/profile/CenterIdentityCard.js";
import DeleteAccountButton from "../../components/profile/DeleteAccountButton.js";
import LanguageRow from "../../components/profile/LanguageRow.js";
import RiderIdentityCard from "../../components/profile/RiderIdentityCard.js";
import SignOutButton from "../../components/profile/SignOutButton.js";
import { SPACING } from "../../constant/theme.js";
import { device } from "../../device/index.js";
import { useAccount } from "../../hooks/session/useAccount.js";
import { formatLogin } from "../../utils/formatPhone.js";

/** `signOutWarning` and `deleteWarning` are optional texts for the two confirmations. */
const ProfileScreen = ({ signOutWarning, deleteWarning }) => {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const account = useAccount();
  const switchValues = Object.values(account.notificationSettings);

  return (
    <ScreenFrame title={t("title")}>
      {account.center && (
        <CenterIdentityCard
          center={account.center}
          onEdit={() => navigation.navigate("EditCenter")}
        />
      )}
      {account.rider && (
        <RiderIdentityCard
          rider={account.rider}
          onEdit={() => navigation.navigate("EditRider")}
        />
      )}
      <Card style={styles.settings}>
        {account.center && (
          <>
            <PickerRow
              icon="notifications-outline"
              label={t("notifications:settings.title")}
              value={t("enabledNotifications", {
                enabledCount: switchValues.filter(Boolean).length,
                totalCount: switchValues.length,
              })}
              onPress={() => navigation.navigate("NotificationSettings")}
            />
            <Divider />
          </>
        )}
        <LanguageRow />
        <Divider />
        <PickerRow
          icon="key-outline"
          label={t("login")}
          value={formatLogin(account)}
        />
      </Card>
      <SignOutButton warning={signOutWarning} />
      <DeleteAccountButton warning={deleteWarning} />
      <AppText variant="caption" muted centered>
        {t("version", { version: device.config.appVersion })}
      </AppText>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  settings: { gap: SPACING.small, paddingVertical: SPACING.small },
});

export default ProfileScreen;
