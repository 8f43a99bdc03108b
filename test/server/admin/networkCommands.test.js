import assert from "node:assert/strict";
import { test } from "node:test";
import {
  ADD_NETWORK_ARGUMENTS,
  getImportArguments,
  runWithSandboxServices,
  startServerWithTeams,
} from "../../support/sandboxData.js";
import { createSandbox } from "../../support/serverProcess.js";
import { TEST_NETWORKS } from "../../support/testData.js";

const createSandboxWithNetwork = async (t) => {
  const sandbox = createSandbox(t, {
    SERVER_SECRET: "",
    SMTP_URL: "",
    MAIL_FROM: "",
  });
  await sandbox.assertAdminSucceeds(ADD_NETWORK_ARGUMENTS);
  return sandbox;
};

const importHospitals = (sandbox, content) =>
  sandbox.runAdmin(
    getImportArguments(
      "hospitals",
      sandbox.writeFile("hospitals.csv", content),
    ),
  );

const listHospitals = (sandbox) =>
  runWithSandboxServices(sandbox, ({ networks }) =>
    networks.listHospitals(networks.listNetworks()[0].id),
  );

test("a network is added and listed with only DATA_DIR set", async (t) => {
  const sandbox = await createSandboxWithNetwork(t);
  assert.match(
    await sandbox.assertAdminSucceeds(["network", "list"]),
    /^Network A +120 +45 +0 +0$/m,
  );
});

test("a network's name cannot be used twice", async (t) => {
  const sandbox = await createSandboxWithNetwork(t);
  await sandbox.assertAdminRefuses(ADD_NETWORK_ARGUMENTS, /already exists/);
});

test("an SLA that is not whole minutes is refused", (t) =>
  createSandbox(t).assertAdminRefuses(
    ADD_NETWORK_ARGUMENTS.with(-1, "1h"),
    /--sla-urgent.*whole number of minutes/,
  ));

test("an import into an unknown network lists the known ones", async (t) => {
  const sandbox = await createSandboxWithNetwork(t);
  await sandbox.assertAdminRefuses(
    ["areas", "import", "areas.geojson", "--network", "Netwrok A"],
    /The networks are "Network A"/,
  );
});

test("a repeated import moves a hospital, and keeps its id, tier and address", async (t) => {
  const sandbox = await createSandboxWithNetwork(t);
  await importHospitals(
    sandbox,
    "name,lat,lng,tier,address\nGeneral,6.92,79.87,main,1 Hospital Road",
  );
  const [hospital] = await listHospitals(sandbox);
  const { stdout } = await importHospitals(
    sandbox,
    "\ufeffname,lat,lng\nGENERAL,6.93,79.87",
  );
  assert.match(stdout, /0 added, 1 updated/);
  assert.deepEqual(await listHospitals(sandbox), [{ ...hospital, lat: 6.93 }]);
});

test("one invalid row imports nothing", async (t) => {
  const sandbox = await createSandboxWithNetwork(t);
  const { exitCode, stderr } = await importHospitals(
    sandbox,
    "name,lat,lng\nGeneral,6.92,79.87\nEye,79.86,6.91",
  );
  assert.equal(exitCode, 1);
  assert.match(
    stderr,
    /hospitals\.csv\.\nRow 3: latitude and longitude look swapped/,
  );
  assert.deepEqual(await listHospitals(sandbox), []);
});

test("a file that is not UTF-8 is refused, not garbled", async (t) => {
  const sandbox = await createSandboxWithNetwork(t);
  const { stderr } = await importHospitals(
    sandbox,
    Buffer.from("name,lat,lng\nSanté,6.92,79.87", "latin1"),
  );
  assert.match(stderr, /not UTF-8/);
});

test("a hospital outside Sri Lanka gets a warning", async (t) => {
  const sandbox = await createSandboxWithNetwork(t);
  const { stderr } = await importHospitals(
    sandbox,
    "name,lat,lng\nGeneral,69.2,79.87",
  );
  assert.match(stderr, /warning: "General" is outside Sri Lanka/);
});

test("new areas take effect on a running server, and reject the centers that they leave out", async (t) => {
  const sandbox = createSandbox(t);
  const { teams } = await startServerWithTeams(sandbox);
  const areasPath = sandbox.writeFile(
    "kandy.geojson",
    JSON.stringify(TEST_NETWORKS[1].serviceArea),
  );
  assert.match(
    await sandbox.assertAdminSucceeds(getImportArguments("areas", areasPath)),
    /replacing 1\. 1 center lost approval/,
  );
  assert.equal(
    (await teams[0].center.get("/networks")).items[0].status,
    "rejected",
  );
});
