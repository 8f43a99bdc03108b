import { render, screen } from "@testing-library/react-native";
import { ThemeProvider } from "react-native-paper";
import SwitchRow from "../../../src/components/common/SwitchRow.js";
import { LIGHT_THEME } from "../../../src/constant/theme.js";

test("the native switch gets the label that screen readers announce", () => {
  render(
    <ThemeProvider theme={LIGHT_THEME}>
      <SwitchRow label="Temperature-sensitive" value={false} />
    </ThemeProvider>,
  );

  expect(screen.getByLabelText("Temperature-sensitive")).toHaveProp(
    "accessibilityLabel",
    "Temperature-sensitive",
  );
});
