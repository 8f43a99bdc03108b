import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import Button from "../common/Button.js";
import Card from "../common/Card.js";
import InitialAvatar from "../common/InitialAvatar.js";
import PressableRow from "../common/PressableRow.js";
import RowLabel from "../common/RowLabel.js";

const IdentityCard = ({ name, detail, onEdit, children }) => {
  const { t } = useTranslation("profile");

  return (
    <Card>
      <PressableRow>
        <InitialAvatar name={name} size={56} />
        <RowLabel bold label={name} detail={detail} />
      </PressableRow>
      <Divider />
      {children}
      <Button
        variant="outlined"
        icon="create-outline"
        label={t("edit.title")}
        onPress={onEdit}
      />
    </Card>
  );
};

export default IdentityCard;
