import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { device } from "../../device/index.js";
import { requestPinFix } from "../../services/locationFix.js";
import Button from "../common/Button.js";
import Notice from "../common/Notice.js";

const MyPositionButton = ({ onPosition }) => {
  const { t } = useTranslation("registration");
  const lookup = useMutation({
    mutationFn: requestPinFix,
    onSuccess: ({ fix }) => fix && onPosition(fix),
  });
  const { permission, fix } = lookup.data ?? {};
  const settingsAction = {
    label: t("common:openSettings"),
    onPress: () => device.openSettings(),
  };

  return (
    <>
      <Button
        variant="outlined"
        icon="locate-outline"
        label={t("pin.useMyPosition")}
        loading={lookup.isPending}
        onPress={() => lookup.mutate()}
      />
      {permission && !fix && (
        <Notice
          role="alert"
          tone="amber"
          message={
            permission.granted
              ? t("pin.positionUnavailable")
              : t("pin.permissionDenied")
          }
          action={
            !permission.granted && !permission.canAskAgain && settingsAction
          }
        />
      )}
    </>
  );
};

export default MyPositionButton;
