import assert from "node:assert/strict";

export const assertRefusal = (response, status, code) =>
  assert.deepEqual(
    { status: response.status, code: response.body.error?.code },
    { status, code },
  );

export const assertFieldError = (response, path, messagePattern) => {
  assert.equal(response.status, 422);
  assert.deepEqual(Object.keys(response.body.error.fields), [path]);
  assert.match(response.body.error.fields[path], messagePattern);
};
