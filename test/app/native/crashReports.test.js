import * as Sentry from "@sentry/react-native";
import {
  crashReports,
  startCrashReports,
} from "../../../src/device/crashReports.js";

const mockSendEnvelope = jest.fn(async () => ({}));

// The real SDK, with a transport: createTransport that records each envelope and sends nothing.
jest.mock("@sentry/react-native", () => {
  const sdk = jest.requireActual("@sentry/react-native");
  const createTransport = () => ({
    send: mockSendEnvelope,
    flush: async () => true,
  });
  return {
    ...sdk,
    init: (options) =>
      sdk.init({ ...options, transport: createTransport, enableNative: false }),
  };
});

test("Sentry stays off with no DSN", () => {
  startCrashReports("");
  expect(Sentry.getClient()).toBeUndefined();
});

test("a captured error is sent with its stack trace and no personal data", async () => {
  startCrashReports("https://key@sentry.invalid/1");
  Sentry.setUser({ email: "nimal@example.lk" });
  Sentry.setExtra("draft", { handling: "HIV viral load" });
  Sentry.addBreadcrumb({
    category: "xhr",
    data: { url: "/api/orders?q=7K3M9XQ2ZP4A" },
  });

  crashReports.captureError(new RangeError("No rider for +94771234567"));
  await Sentry.flush();

  expect(mockSendEnvelope).toHaveBeenCalledTimes(1);
  const envelope = JSON.stringify(mockSendEnvelope.mock.lastCall);
  expect(envelope).toMatch(/"type":"RangeError".*"lineno":\d+/);
  expect(envelope).not.toMatch(/nimal|HIV|7K3M9XQ2ZP4A|94771234567/);
});
