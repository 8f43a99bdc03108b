import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";
import { MAX_SCAN_FIX_AGE_MS } from "@labpalam/rules";
import { installDevice } from "../../src/device/index.js";
import {
  FIX_TIMEOUT_MS,
  getActionPosition,
} from "../../src/services/locationFix.js";
import { createFix } from "../support/riderDevice.js";
import { CENTER_POINT, HOSPITAL_POINT } from "../support/testData.js";

const requestWithNoReply = () => new Promise(() => {});

const CASES = [
  {
    name: "a fresh fix wins over the last known one",
    getCurrentFix: async () => createFix(),
    lastFixAgeMs: 0,
    expected: CENTER_POINT,
  },
  {
    name: "a refused request falls back to the last known fix",
    getCurrentFix: () => Promise.reject(new Error("Location is off")),
    lastFixAgeMs: 0,
    expected: HOSPITAL_POINT,
  },
  {
    name: "a null-island fix falls back to the last known fix",
    getCurrentFix: async () => createFix({ lat: 0, lng: 0 }),
    lastFixAgeMs: 0,
    expected: HOSPITAL_POINT,
  },
  {
    name: "after the timeout, a fix aged exactly 10 minutes is used",
    getCurrentFix: requestWithNoReply,
    lastFixAgeMs: MAX_SCAN_FIX_AGE_MS,
    expected: HOSPITAL_POINT,
  },
  {
    name: "after the timeout, an older fix is not used",
    getCurrentFix: requestWithNoReply,
    lastFixAgeMs: MAX_SCAN_FIX_AGE_MS + 1,
    expected: {},
  },
];

for (const { name, getCurrentFix, lastFixAgeMs, expected } of CASES) {
  test(name, async (t) => {
    t.mock.timers.enable({ apis: ["setTimeout", "Date"] });
    const getLastKnownFix = async () => ({
      ...HOSPITAL_POINT,
      at: new Date(Date.now() - lastFixAgeMs).toISOString(),
    });
    installDevice({ location: { getCurrentFix, getLastKnownFix } });

    const positionRequest = getActionPosition();
    await flushPromises();
    t.mock.timers.tick(FIX_TIMEOUT_MS);

    assert.deepEqual(await positionRequest, expected);
  });
}
