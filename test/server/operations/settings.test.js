import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { parseEnv } from "node:util";
import { parseSettings, SETTING_NAMES } from "../../../server/settings.js";

const EXAMPLE_FILE = readFileSync(
  new URL("../../../.env.example", import.meta.url),
  "utf8",
);

const parseSetting = (name, value) =>
  parseSettings({ [name]: value }, [name])[name];

test("one error names every missing setting", () => {
  assert.throws(
    () => parseSettings({}),
    /DATA_DIR is not set\s+SERVER_SECRET is not set\s+SMTP_URL is not set\s+MAIL_FROM is not set$/,
  );
});

test("an unset or empty HOST is loopback", () => {
  assert.equal(parseSetting("HOST", undefined), "127.0.0.1");
  assert.equal(parseSetting("HOST", ""), "127.0.0.1");
});

for (const [name, value] of [
  ["PORT", "80a"],
  ["PORT", "65536"],
  ["SERVER_SECRET", "x".repeat(31)],
  ["SMTP_URL", "mail.example.com:587"],
  ["SMTP_URL", "https://user:hunter2@mail.example.com"],
  ["MAIL_FROM", "LabPalam"],
  ["SMS_GATEWAY_URL", "https://sms.example.com/send?key=hunter2&to={to}"],
  ["TRUST_PROXY", "true"],
  ["TRUST_PROXY", "10.0.0.0/99"],
]) {
  test(`${name}=${value} is refused by name, without quoting the value`, () => {
    assert.throws(
      () => parseSetting(name, value),
      ({ message }) =>
        message.includes(`${name} must`) && !message.includes(value),
    );
  });
}

test("TRUST_PROXY is a hop count or a list of subnets", () => {
  assert.equal(parseSetting("TRUST_PROXY", "1"), 1);
  assert.equal(
    parseSetting("TRUST_PROXY", "loopback, 10.0.0.0/8"),
    "loopback, 10.0.0.0/8",
  );
});

test(".env.example lists each setting once", () => {
  const listedNames = Array.from(
    EXAMPLE_FILE.matchAll(/^#?([A-Z_]+)=/gm),
    ([, name]) => name,
  );
  assert.deepEqual(listedNames.toSorted(), SETTING_NAMES.toSorted());
});

test(".env.example holds no usable secret", () => {
  assert.throws(
    () => parseSettings(parseEnv(EXAMPLE_FILE)),
    /SERVER_SECRET is not set/,
  );
});
