import { useController } from "react-hook-form";
import { translateFieldError } from "../../utils/formErrors.js";
import TextField from "./TextField.js";

const FormTextField = ({ control, name, ...fieldProps }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={translateFieldError(fieldState.error)}
      {...fieldProps}
    />
  );
};

export default FormTextField;
