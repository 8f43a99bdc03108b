import assert from "node:assert/strict";
import { test } from "node:test";
import { createCodeFilter } from "../../src/utils/codeFilter.js";

/** Each of `frames` lists the codes in one camera frame. Frames are one second apart. */
const listReads = (t, frames) => {
  t.mock.timers.enable({ apis: ["Date"] });
  const isNewRead = createCodeFilter();
  return frames.flatMap((codes) => {
    t.mock.timers.tick(1000);
    return codes.filter(isNewRead);
  });
};

test("a code held in view is read once", (t) => {
  assert.deepEqual(listReads(t, Array(30).fill(["A"])), ["A"]);
});

test("two codes held in view together are read once each", (t) => {
  assert.deepEqual(listReads(t, Array(30).fill(["A", "B"])), ["A", "B"]);
});

test("a code is read again after it has left the view", (t) => {
  assert.deepEqual(listReads(t, [["A"], [], [], ["A"]]), ["A", "A"]);
});
