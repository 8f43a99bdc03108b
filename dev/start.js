// `npm run dev`: the real server with demo data, and the app in a browser.
import { styleText } from "node:util";
import { loadDevRoads } from "./roads/index.js";
import { TEST_LOGINS } from "./server/demo/demoUsers.js";
import { startDevServer } from "./server/startDevServer.js";
import { buildBundle, startMetro } from "./startMetro.js";
import { readStartOptions, USAGE } from "./startOptions.js";

const exitWithUsage = (error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exit(1);
};

const printSignInCode = ({ to, code }) => {
  if (code) console.log(`Sign-in code for ${to}: ${code}`);
};

const formatLogins = (logins) =>
  logins
    .map(
      ({ label, login, description }) =>
        `    ${login.padEnd(26)}${label.padEnd(16)}${description}`,
    )
    .join("\n");

const formatBanner = (appUrl, serverUrl) => `
  ${styleText("bold", "LabPalam is ready.")} Open ${styleText("cyan", appUrl)}

  Test logins for the app (one click each in the panel beside it):
${formatLogins(TEST_LOGINS.app)}

  Test logins for the hospital portal, ${styleText("cyan", `${serverUrl}/portal`)}
${formatLogins(TEST_LOGINS.portal)}

  Sign-in codes appear here and in the panel. Ctrl-C stops everything and discards the data.
`;

const { port, appPort, extractPath } = await readStartOptions(
  process.argv.slice(2),
).catch(exitWithUsage);
console.log(
  "Starting LabPalam. The first build of the app takes about a minute.",
);
const roads = await loadDevRoads(extractPath).catch(exitWithUsage);
const server = await startDevServer({
  port,
  roads,
  onMessage: printSignInCode,
});

const metro = startMetro(appPort, server.url);
metro.on("exit", (exitCode) => process.exit(exitCode ?? 1));
process.on("exit", () => metro.kill());
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
  process.on(signal, () => process.exit());

const appUrl = `http://localhost:${appPort}`;
await buildBundle(appUrl);
console.log(formatBanner(appUrl, server.url));
