import { useTranslation } from "react-i18next";
import AppText from "../../components/common/AppText.js";
import Button from "../../components/common/Button.js";
import Notice from "../../components/common/Notice.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import Section from "../../components/common/Section.js";
import RoleCard from "../../components/registration/RoleCard.js";
import { useAccount } from "../../hooks/session/useAccount.js";
import { signOut } from "../../services/signInService.js";
import { formatLogin } from "../../utils/formatPhone.js";

const RoleChoiceScreen = ({ navigation }) => {
  const { t } = useTranslation("registration");
  const account = useAccount();

  return (
    <ScreenFrame
      title={t("role.title")}
      footer={
        <>
          <AppText variant="secondary" muted centered>
            {t("role.signedInAs", { login: formatLogin(account) })}
          </AppText>
          <Button
            variant="outlined"
            label={t("profile:signOut.action")}
            onPress={signOut}
          />
        </>
      }
    >
      <Section title={t("role.question")}>
        <RoleCard
          icon="flask-outline"
          tone="blue"
          title={t("role.center")}
          detail={t("role.centerDetail")}
          onPress={() => navigation.navigate("CenterRegistration")}
        />
        <RoleCard
          icon="bicycle-outline"
          tone="purple"
          title={t("role.rider")}
          detail={t("role.riderDetail")}
          onPress={() => navigation.navigate("RiderRegistration")}
        />
      </Section>
      <Notice tone="green" message={t("role.free")} />
    </ScreenFrame>
  );
};

export default RoleChoiceScreen;
