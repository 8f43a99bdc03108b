import assert from "node:assert/strict";
import cors from "cors";
import pino from "pino";
import { createRecordingSenders } from "../../dev/server/recordingSenders.js";
import { systemClock } from "../../server/clock.js";
import { createServer } from "../../server/createServer.js";
import { openDatabase } from "../../server/db/connection.js";
import { createTestClock } from "./testClock.js";
import { TEST_NETWORKS, TEST_SECRET } from "./testData.js";
import { createCenter, createRider } from "./testUsers.js";

const addNetwork = ({ networks }, { serviceArea, hospitals, ...details }) => {
  const network = networks.addNetwork(details);
  networks.saveHospitals(network.id, hospitals);
  networks.replaceServiceAreas(network.id, [serviceArea]);
  return { ...network, hospitals: networks.listHospitals(network.id) };
};

/**
 * Starts the real server on loopback with two networks, recording senders and a controlled clock.
 * It stops when `testContext` ends, and fails the test if `server.loggedErrors` is not empty then.
 * Other options override the dependencies of createServer.
 */
export const startTestServer = async (
  testContext,
  { startTime, databasePath = ":memory:", ...overrides } = {},
) => {
  const { sent, ...senders } = createRecordingSenders();
  const loggedErrors = [];
  const dependencies = {
    database: openDatabase(databasePath),
    clock: createTestClock(startTime),
    socketClock: systemClock,
    secret: TEST_SECRET,
    logger: pino(
      { level: "error" },
      { write: (line) => loggedErrors.push(line) },
    ),
    roadMap: null,
    middleware: [cors({ maxAge: 600 })],
    ...senders,
    ...overrides,
  };
  let instance = createServer(dependencies);
  const port = await instance.listen(0, "127.0.0.1");
  const [networkA, networkB] = TEST_NETWORKS.map((network) =>
    addNetwork(instance.services, network),
  );

  const server = {
    url: `http://127.0.0.1:${port}`,
    clock: dependencies.clock,
    database: dependencies.database,
    services: instance.services,
    routes: instance.routes,
    sent,
    loggedErrors,
    networkA,
    networkB,
    hospital: networkA.hospitals[0],

    async stop() {
      await instance?.close();
      instance = null;
    },

    /** Starts a new server on the same database and port, stopping the current one if it runs. */
    async restart() {
      await server.stop();
      instance = createServer(dependencies);
      server.services = instance.services;
      await instance.listen(port, "127.0.0.1");
    },
  };

  testContext.after(async () => {
    await server.stop();
    dependencies.database.close();
    assert.deepEqual(loggedErrors, []);
  });
  return server;
};

/** A test server with one approved center, and one verified rider on duty beside it. */
export const startScenario = async (testContext, serverOptions) => {
  const server = await startTestServer(testContext, serverOptions);
  return {
    server,
    center: await createCenter(server),
    rider: await createRider(server),
  };
};
