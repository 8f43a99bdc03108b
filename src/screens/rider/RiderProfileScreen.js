import { useTranslation } from "react-i18next";
import { useOpenWorkWarning } from "../../hooks/rider/useOpenWorkWarning.js";
import ProfileScreen from "../profile/ProfileScreen.js";

const RiderProfileScreen = () => {
  const { t } = useTranslation("rider");
  const openWork = useOpenWorkWarning();

  return (
    <ProfileScreen
      signOutWarning={openWork && t("openWork.signOut", { openWork })}
      deleteWarning={openWork}
    />
  );
};

export default RiderProfileScreen;
