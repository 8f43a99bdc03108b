import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { verifyCustody } from "../../../server/admin/custody/verifyCustody.js";
import { checkProperty } from "../../support/checkProperty.js";
import { startScenario } from "../../support/testServer.js";
import { createRider } from "../../support/testUsers.js";
import { COMMANDS } from "./commands.js";
import { assertInvariants } from "./invariants.js";

const commandNames = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { weight }]) => ({
    arbitrary: fc.constant(name),
    weight,
  })),
);
const commandSequences = fc.array(fc.tuple(commandNames, fc.nat(999)), {
  maxLength: 150,
  size: "max",
});

// The run must reach these states, or the invariants would hold vacuously.
const EXPECTED_STATES = [
  "delivered/null",
  "failed/unaccounted",
  "cancelled/unaccounted",
  "failed/delivered",
];

test("the dispatch and custody invariants hold under any interleaving of commands", async (t) => {
  const reachedStates = new Set();
  const property = fc.asyncProperty(commandSequences, async (commands) => {
    const { server, center, rider } = await startScenario(t);
    const riders = [
      rider,
      await createRider(server),
      await createRider(server),
    ];
    const model = {
      server,
      center,
      riders,
      orders: [],
      jobs: [],
      seenOffers: [],
      scans: [],
      statusByOrderId: new Map(),
    };
    const selectStates = server.database.prepare(
      "SELECT status, bagStatus FROM orders",
    );
    for (const [commandName, choice] of commands) {
      await COMMANDS[commandName].run(model, choice);
      assertInvariants(model);
      for (const { status, bagStatus } of selectStates.all())
        reachedStates.add(`${status}/${bagStatus}`);
    }
    verifyCustody(server.services, (finding) =>
      assert.fail(JSON.stringify(finding)),
    );
  });
  await checkProperty(property, { numRuns: 25 });
  assert.deepEqual(
    EXPECTED_STATES.filter((state) => !reachedStates.has(state)),
    [],
  );
});
