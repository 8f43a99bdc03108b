import { useTranslation } from "react-i18next";
import Card from "../common/Card.js";
import IconCircle from "../common/IconCircle.js";
import PressableRow from "../common/PressableRow.js";
import RowLabel from "../common/RowLabel.js";

/** Smaller than an EmptyState, so that the usual orders below it stay on the first screen. */
const NoActivePickups = () => {
  const { t } = useTranslation("orders");

  return (
    <Card>
      <PressableRow>
        <IconCircle icon="checkmark-done-outline" tone="green" size={48} />
        <RowLabel
          bold
          label={t("home.noActive")}
          detail={t("home.emptyHint")}
        />
      </PressableRow>
    </Card>
  );
};

export default NoActivePickups;
