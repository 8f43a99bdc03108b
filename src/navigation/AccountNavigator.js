import { useQuery } from "@tanstack/react-query";
import QueryBoundary from "../components/common/QueryBoundary.js";
import CenterRegistrationScreen from "../screens/registration/CenterRegistrationScreen.js";
import RiderRegistrationScreen from "../screens/registration/RiderRegistrationScreen.js";
import RoleChoiceScreen from "../screens/registration/RoleChoiceScreen.js";
import { ACCOUNT_KEY, refreshAccount } from "../services/accountService.js";
import { useSessionStore } from "../stores/sessionStore.js";
import RoleNavigator from "./RoleNavigator.js";
import StackNavigator from "./StackNavigator.js";

const REGISTRATION_SCREENS = {
  RoleChoice: RoleChoiceScreen,
  CenterRegistration: CenterRegistrationScreen,
  RiderRegistration: RiderRegistrationScreen,
};

/** Keeps the signed-in account fresh, and shows registration until it has a role. */
const AccountNavigator = () => {
  const accountQuery = useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: refreshAccount,
  });
  const hasAccount = useSessionStore((session) => session.account !== null);
  const role = useSessionStore((session) => session.account?.role);

  if (!hasAccount)
    return <QueryBoundary query={accountQuery}>{() => null}</QueryBoundary>;
  return role ? (
    <RoleNavigator accountRole={role} />
  ) : (
    <StackNavigator screens={REGISTRATION_SCREENS} />
  );
};

export default AccountNavigator;
