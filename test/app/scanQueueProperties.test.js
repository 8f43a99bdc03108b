import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";
import fc from "fast-check";
import {
  createScanQueue,
  RETRY_DELAY_MS,
} from "../../src/services/scanQueue.js";
import { createMemoryStorage } from "../support/appDevice.js";
import { checkProperty } from "../support/checkProperty.js";

const ORDER_IDS = ["A", "B", "C"];

// "advance" completes one pending storage call or request, chosen by the scheduler.
const commandArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant("add"),
      orderId: fc.constantFrom(...ORDER_IDS),
    }),
  },
  { weight: 14, arbitrary: fc.constant({ type: "advance" }) },
  {
    weight: 2,
    arbitrary: fc.constantFrom({ type: "replay" }, { type: "restart" }),
  },
);
const outcomeArbitrary = fc.constantFrom(
  "accepted",
  "refused",
  "requestLost",
  "replyLost",
);

/** Answers requests with `outcomes` in turn, then accepts. Repeats are recognised by request id. */
const createServerModel = (outcomes) => {
  const remainingOutcomes = [...outcomes];
  const receivedIds = new Set();
  const receiveEntry = async ({ requestId }) => {
    const outcome = remainingOutcomes.shift() ?? "accepted";
    if (outcome !== "requestLost") receivedIds.add(requestId);
    if (outcome !== "accepted")
      throw Object.assign(new Error(outcome), {
        status: outcome === "refused" ? 422 : null,
      });
  };
  return { receivedIds, receiveEntry };
};

/** One run of the app. Calls that are pending when it is killed never take effect. */
const startProcess = ({ scheduler, storage, server }) => {
  let isRunning = true;
  const deferCall =
    (callback) =>
    async (...parameters) => {
      await scheduler.schedule(Promise.resolve());
      return isRunning ? callback(...parameters) : new Promise(() => {});
    };
  const queue = createScanQueue({
    storage: {
      getItem: deferCall(storage.getItem),
      setItem: deferCall(storage.setItem),
    },
    storageKey: "queue",
    sendEntry: deferCall(server.receiveEntry),
    onRefusal: () => {},
  });
  queue.replayEntries();
  return {
    queue,
    killProcess() {
      isRunning = false;
    },
  };
};

/** Resolves to the entries that the queue confirmed as saved, in the order they were added. */
const runCommands = async (environment, commands) => {
  const { scheduler } = environment;
  const confirmedEntries = [];
  let app = startProcess(environment);
  for (const [requestId, { type, orderId }] of commands.entries()) {
    const entry = { requestId, orderId };
    if (type === "add")
      app.queue.addEntry(entry).then(() => confirmedEntries.push(entry));
    if (type === "advance" && scheduler.count() > 0)
      await scheduler.waitNext(1);
    if (type === "replay") app.queue.replayEntries();
    if (type === "restart") {
      app.killProcess();
      app = startProcess(environment);
    }
    await flushPromises();
  }
  await drainQueue(environment);
  return confirmedEntries.sort(
    (first, second) => first.requestId - second.requestId,
  );
};

/** Lets time pass until the queue is idle. Only its own retry timer starts further replays. */
const drainQueue = async ({ scheduler, timers }) => {
  do {
    await scheduler.waitIdle();
    await flushPromises();
    timers.tick(RETRY_DELAY_MS);
    await flushPromises();
  } while (scheduler.count() > 0);
};

test("each confirmed entry reaches the server in its job's order, through lost requests and restarts", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });

  await checkProperty(
    fc.asyncProperty(
      fc.scheduler(),
      fc.array(commandArbitrary, { maxLength: 80, size: "max" }),
      fc.array(outcomeArbitrary, { maxLength: 20, size: "max" }),
      async (scheduler, commands, outcomes) => {
        const server = createServerModel(outcomes);
        const confirmedEntries = await runCommands(
          {
            scheduler,
            server,
            storage: createMemoryStorage(),
            timers: t.mock.timers,
          },
          commands,
        );

        for (const orderId of ORDER_IDS) {
          const expectedIds = confirmedEntries
            .filter((entry) => entry.orderId === orderId)
            .map((entry) => entry.requestId);
          assert.deepEqual(
            [...server.receivedIds].filter((requestId) =>
              expectedIds.includes(requestId),
            ),
            expectedIds,
          );
        }
      },
    ),
  );
});
