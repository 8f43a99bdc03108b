import { OPTIONAL_NOTIFICATION_KINDS } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import Card from "../../components/common/Card.js";
import Notice from "../../components/common/Notice.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import Section from "../../components/common/Section.js";
import NotificationSwitch from "../../components/notifications/NotificationSwitch.js";
import { useAccount } from "../../hooks/session/useAccount.js";
import { formatLogin } from "../../utils/formatPhone.js";

const NotificationSettingsScreen = () => {
  const { t } = useTranslation("notifications");
  const account = useAccount();

  return (
    <ScreenFrame title={t("settings.title")}>
      <Section title={t("settings.optionalSection")}>
        <Card>
          {OPTIONAL_NOTIFICATION_KINDS.map((kind) => (
            <NotificationSwitch key={kind} kind={kind} />
          ))}
        </Card>
      </Section>
      <Notice
        icon="lock-closed-outline"
        title={t("settings.alwaysOnTitle")}
        message={t("settings.alwaysOnMessage", { login: formatLogin(account) })}
      />
    </ScreenFrame>
  );
};

export default NotificationSettingsScreen;
