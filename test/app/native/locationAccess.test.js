import * as Location from "expo-location";
import { location } from "../../../src/device/location.js";

jest.mock("expo-location");

test.each([
  [{ android: { accuracy: "fine" } }, true],
  [{ android: { accuracy: "coarse" } }, false],
  [{ ios: { accuracy: "full" } }, true],
  [{ ios: { accuracy: "reduced" } }, false],
])("a permission with %j has granted: %s", async (details, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
    ...details,
  });

  expect((await location.getPermission()).granted).toBe(expected);
});

test("location services are enabled when the user accepts the prompt", async () => {
  Location.hasServicesEnabledAsync
    .mockResolvedValueOnce(false)
    .mockResolvedValueOnce(true);
  Location.enableNetworkProviderAsync.mockResolvedValue();

  expect(await location.enableServices()).toBe(true);
});

test("location services stay disabled when the user refuses the prompt", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.enableNetworkProviderAsync.mockRejectedValue(new Error("Refused"));

  expect(await location.enableServices()).toBe(false);
});
