import assert from "node:assert/strict";
import { test } from "node:test";
import { runFaults } from "../../support/faults/faultRun.js";

test("killing the server loses and doubles no acknowledged write, and open offers resume", async (t) => {
  const totals = await runFaults(t, 3);
  assert.equal(totals.resumedOfferCount, 3);
  assert.ok(totals.repeatedRequestCount > 0, "No kill interrupted a request");
});
