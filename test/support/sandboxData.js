import pino from "pino";
import { systemClock } from "../../server/clock.js";
import { createDirectoryServices } from "../../server/createServices.js";
import { openDatabase } from "../../server/db/connection.js";
import { HOSPITAL_POINT, TEST_NETWORKS } from "./testData.js";
import { createCenter, createRider } from "./testUsers.js";

/** Calls `action(services)` on a second connection to the sandbox's database, then closes it. */
export const runWithSandboxServices = async (sandbox, action) => {
  const database = openDatabase(sandbox.databasePath);
  try {
    return await action(
      createDirectoryServices({ database, clock: systemClock, logger: pino() }),
    );
  } finally {
    database.close();
  }
};

export const ADD_NETWORK_ARGUMENTS = [
  "network",
  "add",
  "Network A",
  "--sla-routine",
  "120",
  "--sla-urgent",
  "45",
];

export const getImportArguments = (kind, filePath) => [
  kind,
  "import",
  filePath,
  "--network",
  "Network A",
];

/** Creates Network A, with one hospital and one service area, through the operator's commands. */
export const setUpNetwork = async (sandbox) => {
  const hospitalsPath = sandbox.writeFile(
    "hospitals.csv",
    `name,lat,lng\nHarbour General Hospital,${HOSPITAL_POINT.lat},${HOSPITAL_POINT.lng}\n`,
  );
  const areasPath = sandbox.writeFile(
    "areas.geojson",
    JSON.stringify(TEST_NETWORKS[0].serviceArea),
  );
  await sandbox.assertAdminSucceeds(ADD_NETWORK_ARGUMENTS);
  await Promise.all([
    sandbox.assertAdminSucceeds(getImportArguments("hospitals", hospitalsPath)),
    sandbox.assertAdminSucceeds(getImportArguments("areas", areasPath)),
  ]);
};

/** Starts a server process with `teamCount` teams, each an approved `center` and a `rider`. */
export const startServerWithTeams = async (
  sandbox,
  { teamCount = 1, riderOptions } = {},
) => {
  const server = await sandbox.startServer();
  await setUpNetwork(sandbox);
  const teams = await runWithSandboxServices(sandbox, (services) => {
    const [networkA] = services.networks.listNetworks();
    // The members of a test server that the helpers of testUsers.js read.
    const testServer = {
      url: server.url,
      services,
      clock: { getIsoTime: () => new Date().toISOString() },
      networkA,
      hospital: services.networks.listHospitals(networkA.id)[0],
    };
    const createTeam = async () => ({
      center: await createCenter(testServer),
      rider: await createRider(testServer, riderOptions),
    });
    return Promise.all(Array.from({ length: teamCount }, createTeam));
  });
  return { server, teams };
};
