import { useController } from "react-hook-form";
import { translateFieldError } from "../../utils/formErrors.js";
import ChoiceGroup from "./ChoiceGroup.js";

const FormChoiceGroup = ({ control, name, ...groupProps }) => {
  const { field, fieldState } = useController({ control, name });

  return (
    <ChoiceGroup
      value={field.value}
      onChange={field.onChange}
      error={translateFieldError(fieldState.error)}
      {...groupProps}
    />
  );
};

export default FormChoiceGroup;
