import { fireEvent, render, screen } from "@testing-library/react-native";
import NativeDatePicker from "../../../src/device/NativeDatePicker.js";

jest.mock("react-native-date-picker", () => "DatePicker");

test("the picker opens on the calendar date in the phone's time zone", () => {
  render(<NativeDatePicker open date="2027-02-01" />);
  expect(screen.root.props.date).toEqual(new Date(2027, 1, 1));
});

test("a confirmed date is reported as a calendar date", () => {
  const onConfirm = jest.fn();
  render(<NativeDatePicker open date="2027-02-01" onConfirm={onConfirm} />);

  fireEvent(screen.root, "confirm", new Date(2027, 0, 31, 23, 59));

  expect(onConfirm).toHaveBeenCalledWith("2027-01-31");
});
