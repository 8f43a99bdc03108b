import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import "../../../index.js";
import { device } from "../../../src/device/index.js";
import { apiClient } from "../../../src/services/apiClient.js";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
}));

test("the production entry renders the sign-in screen", async () => {
  const signInMethods = { email: true, phone: true };
  apiClient.defaults.adapter = async (config) => ({
    config,
    status: 200,
    data: signInMethods,
  });
  const [App] = registerRootComponent.mock.lastCall;
  render(<App />);
  expect(
    await screen.findByRole("button", { name: "Send code" }),
  ).toBeOnTheScreen();
});

test("a build with no Maps key installs no map", () => {
  expect(device.MapView).toBeNull();
});
