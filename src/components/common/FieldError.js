import { View } from "react-native";
import IconRow from "./IconRow.js";

const FieldError = ({ message }) => {
  if (!message) return null;

  return (
    <View role="alert" aria-live="polite">
      <IconRow icon="alert-circle-outline" tone="red">
        {message}
      </IconRow>
    </View>
  );
};

export default FieldError;
