import { useRef } from "react";
import { Button, Dialog, Portal, useTheme } from "react-native-paper";

const INPUT_STYLE = {
  padding: 12,
  border: "1px solid",
  borderRadius: 8,
  font: "16px system-ui",
};

/** @param {import("../../src/device/index.js").DatePickerProps} props */
const StandInDatePicker = ({
  open,
  date,
  minimumDate,
  maximumDate,
  title,
  confirmText,
  cancelText,
  onConfirm,
  onCancel,
}) => {
  const { dark } = useTheme();
  const inputRef = useRef(null);

  const confirmDate = () => {
    if (inputRef.current.reportValidity()) onConfirm(inputRef.current.value);
  };

  if (!open) return null;
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel}>
        <Dialog.Title>{title}</Dialog.Title>
        <Dialog.Content>
          <input
            ref={inputRef}
            type="date"
            required
            aria-label={title}
            defaultValue={date}
            min={minimumDate}
            max={maximumDate}
            onKeyUp={({ key }) => key === "Enter" && confirmDate()}
            style={{ ...INPUT_STYLE, colorScheme: dark ? "dark" : "light" }}
          />
        </Dialog.Content>
        <Dialog.Actions>
          <Button onPress={onCancel}>{cancelText}</Button>
          <Button onPress={confirmDate}>{confirmText}</Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
};

export default StandInDatePicker;
