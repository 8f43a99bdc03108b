import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { getNotificationAppearance } from "../../constant/appearance.js";
import { useAccount } from "../../hooks/session/useAccount.js";
import { updatePreferences } from "../../services/accountService.js";
import ErrorNotice from "../common/ErrorNotice.js";
import SwitchRow from "../common/SwitchRow.js";

const NotificationSwitch = ({ kind }) => {
  const { t } = useTranslation("notifications");
  const { notificationSettings } = useAccount();
  const update = useMutation({
    mutationFn: (isEnabled) =>
      updatePreferences({ notificationSettings: { [kind]: isEnabled } }),
    // Each reply holds every switch, so the requests run one at a time.
    scope: { id: "notificationSettings" },
  });

  return (
    <>
      <SwitchRow
        icon={getNotificationAppearance(kind).icon}
        label={t(`settings.kinds.${kind}`)}
        value={update.isPending ? update.variables : notificationSettings[kind]}
        onChange={(isEnabled) => update.mutate(isEnabled)}
      />
      <ErrorNotice
        error={update.error}
        onRetry={() => update.mutate(update.variables)}
      />
    </>
  );
};

export default NotificationSwitch;
