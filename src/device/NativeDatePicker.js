import moment from "moment";
import DatePicker from "react-native-date-picker";

/**
 * Mounted only while open, because on Android each mounted picker removes the others' listeners.
 *
 * @param {import("./index.js").DatePickerProps} props
 */
const NativeDatePicker = ({
  open,
  date,
  minimumDate,
  maximumDate,
  onConfirm,
  ...pickerProps
}) =>
  open ? (
    <DatePicker
      {...pickerProps}
      modal
      open
      mode="date"
      date={moment(date).toDate()}
      minimumDate={minimumDate ? moment(minimumDate).toDate() : undefined}
      maximumDate={
        maximumDate ? moment(maximumDate).endOf("day").toDate() : undefined
      }
      // The Tamil locale of moment would write Tamil digits.
      onConfirm={(selectedDate) =>
        onConfirm(moment(selectedDate).locale("en").format("YYYY-MM-DD"))
      }
    />
  ) : null;

export default NativeDatePicker;
