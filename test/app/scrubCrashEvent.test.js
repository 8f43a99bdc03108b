import assert from "node:assert/strict";
import { test } from "node:test";
import { scrubCrashEvent } from "../../src/device/scrubCrashEvent.js";

const PRIVATE_VALUES = [
  "Test Rider",
  "+94771234567",
  "nimal@example.lk",
  "6.9147",
  "7K3M9XQ2ZP4A",
  "HIV viral load",
  "Bearer secret-token",
];
const PRIVATE_TEXT = PRIVATE_VALUES.join(" ");
const FRAME = {
  filename: "app:///index.android.bundle",
  function: "submitOrder",
  lineno: 1,
  colno: 4821,
};

const EVENT = {
  event_id: "0f6c2e",
  release: "lk.labpalam.app@1.0.0+1",
  message: PRIVATE_TEXT,
  logentry: { message: PRIVATE_TEXT },
  transaction: PRIVATE_TEXT,
  server_name: PRIVATE_TEXT,
  fingerprint: [PRIVATE_TEXT],
  user: { username: PRIVATE_TEXT },
  request: {
    url: PRIVATE_TEXT,
    headers: { Authorization: PRIVATE_TEXT },
    data: PRIVATE_TEXT,
  },
  tags: { order: PRIVATE_TEXT },
  extra: { __serialized__: { lines: [{ handling: PRIVATE_TEXT }] } },
  breadcrumbs: [
    { category: "xhr", data: { url: PRIVATE_TEXT } },
    { category: "console", message: PRIVATE_TEXT },
  ],
  contexts: {
    os: { name: "Android", version: "14" },
    device: { model: "SM-A055F", name: PRIVATE_TEXT },
    state: { draft: PRIVATE_TEXT },
  },
  exception: {
    values: [
      {
        type: "TypeError",
        value: PRIVATE_TEXT,
        mechanism: {
          type: "onerror",
          handled: false,
          data: { argument: PRIVATE_TEXT },
        },
        stacktrace: { frames: [{ ...FRAME, vars: { order: PRIVATE_TEXT } }] },
      },
    ],
  },
  field_from_a_later_release: PRIVATE_TEXT,
};

test("a scrubbed event holds no personal data or sample details", () => {
  const serializedEvent = JSON.stringify(scrubCrashEvent(EVENT));
  assert.deepEqual(
    PRIVATE_VALUES.filter((value) => serializedEvent.includes(value)),
    [],
  );
});

test("a scrubbed event keeps the stack trace, the release and the kind of phone", () => {
  assert.deepEqual(scrubCrashEvent(EVENT), {
    event_id: EVENT.event_id,
    release: EVENT.release,
    contexts: {
      os: { name: "Android", version: "14" },
      device: { model: "SM-A055F" },
    },
    exception: {
      values: [
        {
          type: "TypeError",
          mechanism: { type: "onerror", handled: false },
          stacktrace: { frames: [FRAME] },
        },
      ],
    },
  });
});

test("an event with only a message loses it", () => {
  assert.doesNotMatch(
    JSON.stringify(scrubCrashEvent({ message: PRIVATE_TEXT })),
    /Test Rider/,
  );
});
