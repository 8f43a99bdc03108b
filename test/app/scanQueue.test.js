import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";
import { createApiError } from "../../src/services/apiError.js";
import {
  createScanQueue,
  RETRY_DELAY_MS,
} from "../../src/services/scanQueue.js";
import { createMemoryStorage } from "../support/appDevice.js";

const ORDER_CLOSED = { status: 422, code: "order_closed", details: {} };

const createEntry = (orderId, action, overrides) => ({
  requestId: `${orderId} ${action}`,
  orderId,
  action,
  ...overrides,
});

/** `respond(entry)` plays the server: it throws an error, or returns to accept the entry. */
const createFixture = ({
  respond = () => {},
  storage = createMemoryStorage(),
} = {}) => {
  const sentIds = [];
  const refusedIds = [];
  const queue = createScanQueue({
    storage,
    storageKey: "queue",
    sendEntry: async (entry) => {
      sentIds.push(entry.requestId);
      await respond(entry);
    },
    onRefusal: (entry) => refusedIds.push(entry.requestId),
  });
  const getEntries = () => queue.store.getState().entries;
  return { queue, storage, sentIds, refusedIds, getEntries };
};

const createStorageWithEntries = async (entries) => {
  const storage = createMemoryStorage();
  await storage.setItem("queue", JSON.stringify(entries));
  return storage;
};

beforeEach((t) => t.mock.timers.enable({ apis: ["setTimeout"] }));

test("an entry is in storage before the server answers", async () => {
  const { queue, storage } = createFixture({
    respond: () => new Promise(() => {}),
  });

  await queue.addEntry(createEntry("A", "pickup"));

  assert.deepEqual(JSON.parse(await storage.getItem("queue")), [
    createEntry("A", "pickup"),
  ]);
});

test("an entry that cannot be saved is rejected and never shown", async () => {
  const storage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error("Disk full")),
  };
  const { queue, getEntries } = createFixture({ storage });

  await assert.rejects(queue.addEntry(createEntry("A", "pickup")), /Disk full/);

  assert.deepEqual(getEntries(), []);
});

test("a failed storage read does not overwrite the saved entries", async (t) => {
  const { queue, storage } = createFixture({
    storage: await createStorageWithEntries([createEntry("A", "pickup")]),
  });
  t.mock.method(
    storage,
    "getItem",
    () => Promise.reject(new Error("Read failed")),
    { times: 1 },
  );

  await assert.rejects(
    queue.addEntry(createEntry("B", "pickup")),
    /Read failed/,
  );

  assert.deepEqual(await queue.loadEntries(), [createEntry("A", "pickup")]);
});

for (const status of [null, 401, 408, 429, 500, 503]) {
  test(`an entry is sent again by the timer after status ${status}`, async (t) => {
    const { queue, sentIds } = createFixture({
      respond: () => Promise.reject({ status }),
    });
    await queue.addEntry(createEntry("A", "pickup"));
    await flushPromises();

    t.mock.timers.tick(RETRY_DELAY_MS);
    await flushPromises();

    assert.deepEqual(sentIds, ["A pickup", "A pickup"]);
  });
}

test("a proxy's 404 page is not taken for a refusal", async () => {
  const { queue, getEntries } = createFixture({
    respond: () =>
      Promise.reject(
        createApiError({
          response: { status: 404, data: "<h1>Not Found</h1>" },
        }),
      ),
  });

  await queue.addEntry(createEntry("A", "pickup"));
  await flushPromises();

  assert.deepEqual(getEntries(), [createEntry("A", "pickup")]);
});

test("an unanswered entry holds back its own job and no other", async () => {
  const { queue, sentIds } = createFixture({
    storage: await createStorageWithEntries([
      createEntry("A", "pickup"),
      createEntry("A", "delivery"),
      createEntry("B", "pickup"),
    ]),
    respond: (entry) =>
      entry.orderId === "A" && Promise.reject({ status: 500 }),
  });

  await queue.replayEntries();

  assert.deepEqual(sentIds, ["A pickup", "B pickup"]);
});

test("a refused entry is kept with its reason, reported once and not sent again", async () => {
  const { queue, sentIds, refusedIds, getEntries } = createFixture({
    respond: () => Promise.reject(ORDER_CLOSED),
  });
  await queue.addEntry(createEntry("A", "pickup"));
  await flushPromises();

  await queue.replayEntries();

  assert.equal(getEntries()[0].refusal.code, "order_closed");
  assert.deepEqual(refusedIds, ["A pickup"]);
  assert.deepEqual(sentIds, ["A pickup"]);
});

test("a refused pickup does not hold back the delivery that accounts for the bag", async () => {
  const { queue, sentIds } = createFixture({
    storage: await createStorageWithEntries([
      createEntry("A", "pickup"),
      createEntry("A", "delivery"),
    ]),
    respond: (entry) =>
      entry.action === "pickup" && Promise.reject(ORDER_CLOSED),
  });

  await queue.replayEntries();

  assert.deepEqual(sentIds, ["A pickup", "A delivery"]);
});

test("the refusal of an audit-only entry is dropped silently", async () => {
  const { queue, refusedIds, getEntries } = createFixture({
    respond: () => Promise.reject(ORDER_CLOSED),
  });

  await queue.addEntry(createEntry("A", "pickup", { isAuditOnly: true }));
  await flushPromises();

  assert.deepEqual(getEntries(), []);
  assert.deepEqual(refusedIds, []);
});
