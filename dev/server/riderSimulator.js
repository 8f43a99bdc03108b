import { MINUTE_MS } from "@labpalam/rules";
import { listPanelOrders } from "./panelOrders.js";
import {
  getStartPosition,
  registerSimulatedRider,
  STEP_INTERVAL_MS,
} from "./simulatedRider.js";

const POLL_TIMEOUT_MS = 5 * MINUTE_MS;

/** Runs demo riders, each for one order. `runs` holds their progress, for the panel. */
export const createRiderSimulator = (server) => {
  const { services, clock, waitForDuration } = server;
  const runs = [];

  const pollUntilFound = async (findValue, description) => {
    const timeoutAt = clock.now() + POLL_TIMEOUT_MS;
    while (clock.now() < timeoutAt) {
      const value = await findValue();
      if (value) return value;
      await waitForDuration(STEP_INTERVAL_MS);
    }
    throw new Error(`Timed out waiting for ${description}`);
  };

  /** A claim keeps two runs from starting in the same network for one order. */
  const claimWaitingOrder = (run) => {
    const order = listPanelOrders(services).findLast(
      ({ id, status }) =>
        status === "requested" &&
        !runs.some(({ isActive, orderId }) => isActive && orderId === id),
    );
    run.orderId = order?.id;
    return order;
  };

  /** Resolves to false if the job is closed before its delivery. */
  const completeJob = async (run, rider, job) => {
    run.status = `Driving to ${job.center.name}`;
    if (!(await rider.driveRoute(job))) return false;
    const pickedUpJob = await rider.scanBatch(job, "pickup");
    run.status = `Driving to ${job.hospital.name}`;
    if (!(await rider.driveRoute(pickedUpJob))) return false;
    await rider.scanBatch(job, "delivery");
    return true;
  };

  const executeRun = async (run) => {
    const { networkId, center } = await pollUntilFound(
      () => claimWaitingOrder(run),
      "an order",
    );
    const rider = await registerSimulatedRider(server, { ...run, networkId });
    await rider.setDuty(true);
    try {
      run.status = "On duty, waiting for the offer";
      const findOffer = async () =>
        (await rider.sendPing(getStartPosition(center))).offer;
      const job = await rider.acceptOffer(
        await pollUntilFound(findOffer, "an offer"),
      );
      // The dispatcher can offer a more urgent order than the claimed one.
      run.orderId = job.id;
      const isDelivered = await completeJob(run, rider, job);
      run.status = isDelivered
        ? `Delivered order #${job.number}`
        : `Stopped: order #${job.number} was closed`;
    } finally {
      await rider.setDuty(false);
    }
  };

  /** Resolves to the run once it has ended. A failure becomes its `status`. */
  const sendRider = async () => {
    const runNumber = runs.length + 1;
    const run = {
      name: `Demo Rider ${runNumber}`,
      login: `demo-rider-${runNumber}@example.com`,
      status: "Waiting for you to place an order",
      isActive: true,
    };
    runs.push(run);
    try {
      await executeRun(run);
    } catch (error) {
      run.status = error.message;
    }
    run.isActive = false;
    return run;
  };

  return { runs, sendRider };
};
