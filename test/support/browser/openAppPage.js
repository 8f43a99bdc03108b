import { loadDevRoads } from "../../../dev/roads/index.js";
import { CONTROLS_KEY, TOKEN_KEY } from "../../../dev/standIns/storageKeys.js";

const ACTION_TIMEOUT_MS = 20_000;
const NAVIGATION_TIMEOUT_MS = 180_000;
// Chromium logs every refused or failed request, and tests cause both on purpose.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

let devRoadsPromise;

/** Test servers have no dev routes, so the map's background is served from here. */
const serveBasemap = async (route) => {
  devRoadsPromise ??= loadDevRoads();
  await route.fulfill({ json: (await devRoadsPromise).basemap });
};

/** Runs in the page before each load. A restart keeps whatever the app has stored since. */
const seedSessionStorage = (entries) => {
  if (globalThis.sessionStorage.length === 0)
    Object.assign(globalThis.sessionStorage, entries);
};

/** Loads the app in a phone-size page. Console errors and uncaught errors collect in `errors`. */
export const openAppPage = async (browser, appUrl, options) => {
  const {
    server,
    token,
    controls,
    language = "en",
    colorScheme = "light",
    viewport = { width: 390, height: 844 },
    fakeClock = true,
  } = options;
  const context = await browser.newContext({
    viewport,
    colorScheme,
    locale: `${language}-LK`,
    // Far from Colombo, so that a time shown in the phone's own zone fails its test.
    timezoneId: "America/Los_Angeles",
    permissions: ["camera"],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  if (fakeClock) await context.clock.install({ time: server.clock.now() });
  // Metro's sockets are left unconnected, so that saving a file cannot reload a page under test.
  if (process.env.APP_URL)
    await context.routeWebSocket(/\/(hot|message)\b/, () => {});
  await context.route("**/dev/basemap", serveBasemap);
  await context.addInitScript(seedSessionStorage, {
    [CONTROLS_KEY]: JSON.stringify({ state: controls }),
    ...(token && { [TOKEN_KEY]: token }),
  });

  const page = await context.newPage();
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.stack || error.message));
  page.on("console", (message) => {
    if (message.type() === "error" && !NETWORK_LOG_PATTERN.test(message.text()))
      errors.push(message.text());
  });
  page.on("response", (response) => {
    if (
      response.request().resourceType() === "script" &&
      response.status() >= 400
    ) {
      errors.push(
        `The bundle did not build. The reason is at ${response.url()}`,
      );
    }
  });
  await page.goto(`${appUrl}/?api=${server.url}`);
  if (errors.length > 0)
    throw new Error(`The app failed to launch: ${errors.join("\n")}`);
  return { page, errors };
};
