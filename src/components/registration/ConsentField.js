import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { translateFieldError } from "../../utils/formErrors.js";
import Card from "../common/Card.js";
import FieldError from "../common/FieldError.js";
import Icon from "../common/Icon.js";
import PressableRow from "../common/PressableRow.js";
import RowLabel from "../common/RowLabel.js";

const ConsentField = ({ control }) => {
  const { t } = useTranslation("registration");
  const { field, fieldState } = useController({
    control,
    name: "locationConsent",
  });

  return (
    <Card>
      <PressableRow
        role="checkbox"
        aria-checked={field.value}
        onPress={() => field.onChange(!field.value)}
      >
        <Icon
          name={field.value ? "checkbox" : "square-outline"}
          size={26}
          tone={field.value ? "blue" : undefined}
        />
        <RowLabel
          bold
          label={t("consent.label")}
          detail={t("consent.detail")}
        />
      </PressableRow>
      <FieldError message={translateFieldError(fieldState.error)} />
    </Card>
  );
};

export default ConsentField;
