import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import pino from "pino";
import { verifyCustody } from "../../../server/admin/custody/verifyCustody.js";
import { createServices } from "../../../server/createServices.js";
import { openDatabase } from "../../../server/db/connection.js";
import { createTestClock } from "../../support/testClock.js";
import { TEST_SECRET } from "../../support/testData.js";

// Each file was written by that release, and holds the same four orders of center@example.com.
const RELEASES_DIRECTORY = new URL("./releases/", import.meta.url);

/** better-sqlite3 opens a Buffer as an in-memory copy, so the file is never migrated. */
const openRelease = (fileName) =>
  createServices({
    database: openDatabase(readFileSync(new URL(fileName, RELEASES_DIRECTORY))),
    clock: createTestClock(),
    secret: TEST_SECRET,
    logger: pino({ level: "error" }),
    roadMap: null,
  });

for (const fileName of readdirSync(RELEASES_DIRECTORY)) {
  test(`the orders in ${fileName} are listed whole`, () => {
    const { accounts, sessions, history } = openRelease(fileName);
    const user = sessions.authenticateToken(
      accounts.signIn({ login: "center@example.com", language: "en" }),
    );
    const { items } = history.listOrders(user, { limit: 20 });
    assert.deepEqual(
      items.map((order) => [
        order.status,
        order.sampleCount,
        order.rejectedCount,
        order.unaccounted,
      ]),
      [
        ["requested", 2, 0, false],
        ["picked_up", 2, 0, false],
        ["failed", 2, 0, true],
        ["delivered", 3, 1, false],
      ],
    );
  });

  test(`the ledgers in ${fileName} verify`, () => {
    const totals = verifyCustody(openRelease(fileName), (finding) =>
      assert.fail(JSON.stringify(finding)),
    );
    assert.equal(totals.batchCount, 4);
  });
}
