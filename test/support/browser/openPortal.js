import assert from "node:assert/strict";
import { AxeBuilder } from "@axe-core/playwright";
import { launchChromium } from "../../../dev/launchChromium.js";
import { SESSION_COOKIE_NAME } from "../../../server/portal/http/session.js";

const POLL_INTERVAL_MS = 5000;
// Chromium and htmx log each refused or failed request, and tests cause both on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource|Failed to fetch/;

/** Opens a portal page that closes with the test, and fails the test on any console error or CSP violation. */
export const openPortal = async (testContext, { server, token, path }) => {
  const browser = await launchChromium();
  const errors = [];
  // The signal aborts when the test ends. An `after` hook is skipped if an earlier one throws.
  testContext.signal.addEventListener("abort", () => browser.close());
  const context = await browser.newContext({
    viewport: { width: 1280, height: 800 },
    timezoneId: "America/Los_Angeles",
  });
  await context.clock.install();
  if (token)
    await context.addCookies([
      {
        name: SESSION_COOKIE_NAME,
        value: token,
        domain: "127.0.0.1",
        path: "/portal",
      },
    ]);
  const page = await context.newPage();
  page.on("pageerror", (error) => errors.push(error.message));
  page.on("console", (message) => {
    if (
      ["error", "warning"].includes(message.type()) &&
      !NETWORK_LOG_PATTERN.test(message.text())
    )
      errors.push(message.text());
  });
  testContext.after(() => assert.deepEqual(errors, []));
  await page.goto(`${server.url}/portal${path}`);
  return page;
};

export const triggerPoll = (page) => page.clock.fastForward(POLL_INTERVAL_MS);

/** Types into whatever has focus and presses Enter, as a USB scanner does. */
export const scanCode = async (page, code) => {
  await page.keyboard.type(code);
  await page.keyboard.press("Enter");
};

/** Asserts that axe finds no violation of any impact, in the light and dark colour schemes. */
export const assertAccessible = async (page) => {
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .analyze();
    assert.deepEqual(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      [],
    );
  }
};
