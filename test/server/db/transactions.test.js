import assert from "node:assert/strict";
import { test } from "node:test";
import Database from "better-sqlite3";
import pino from "pino";
import { createGroupCommit } from "../../../server/db/groupCommit.js";
import { createTransactions } from "../../../server/db/transactions.js";

const createFixture = () => {
  const database = new Database(":memory:").exec(
    "CREATE TABLE items (name TEXT UNIQUE)",
  );
  const { runTransaction, events } = createTransactions({
    database,
    logger: pino({ enabled: false }),
  });
  const insertItem = (name) => {
    database.prepare("INSERT INTO items VALUES (?)").run(name);
    events.emit("item.inserted", name);
  };
  const recordEvents = () => {
    const names = [];
    events.on("item.inserted", (name) => names.push(name));
    return names;
  };
  const listItems = () =>
    database.prepare("SELECT name FROM items").pluck().all();
  return { runTransaction, events, insertItem, recordEvents, listItems };
};

test("a rollback discards the transaction's events", () => {
  const { runTransaction, insertItem, recordEvents } = createFixture();
  const names = recordEvents();
  assert.throws(
    () => runTransaction(() => ["duplicate", "duplicate"].forEach(insertItem)),
    /UNIQUE/,
  );
  runTransaction(() => insertItem("committed"));
  assert.deepEqual(names, ["committed"]);
});

test("a failing listener affects neither the caller nor later listeners", () => {
  const { runTransaction, events, insertItem, recordEvents } = createFixture();
  events.on("item.inserted", () => assert.fail("Simulated listener fault"));
  const names = recordEvents();
  runTransaction(() => insertItem("first"));
  assert.deepEqual(names, ["first"]);
});

test("events arrive in commit order when a listener commits", () => {
  const { runTransaction, events, insertItem, recordEvents } = createFixture();
  events.on(
    "item.inserted",
    (name) => name === "first" && runTransaction(() => insertItem("third")),
  );
  const names = recordEvents();
  runTransaction(() => ["first", "second"].forEach(insertItem));
  assert.deepEqual(names, ["first", "second", "third"]);
});

test("a group commit that fails acknowledges none of its work", async () => {
  const { runTransaction, insertItem, listItems } = createFixture();
  const runInGroupCommit = createGroupCommit(runTransaction);
  const results = await Promise.allSettled(
    ["duplicate", "duplicate"].map((name) =>
      runInGroupCommit(() => insertItem(name)),
    ),
  );
  assert.deepEqual(
    results.map(({ status }) => status),
    ["rejected", "rejected"],
  );
  assert.deepEqual(listItems(), []);
});
