import { focusManager } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";
import { installDevice } from "../../../src/device/index.js";
import { useDeviceState } from "../../../src/hooks/session/useDeviceState.js";

test("an app that was closed and reopened in the same process is in the foreground", () => {
  installDevice({ network: { subscribe: () => () => {} } });
  const { unmount } = renderHook(useDeviceState);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState("background");
  unmount();

  AppState.currentState = "active";
  renderHook(useDeviceState);

  expect(focusManager.isFocused()).toBe(true);
});
