import { randomUUID } from "node:crypto";
import { SECOND_MS } from "@labpalam/rules";
import { toIsoTime } from "../../server/clock.js";
import { createApiClient } from "./apiClient.js";
import { samplePolyline } from "./samplePolyline.js";
import { signInWithCode } from "./signInWithCode.js";
import { verifyRider } from "./verifyRider.js";

export const STEP_INTERVAL_MS = 2.5 * SECOND_MS;
// Under a minute a leg, which the server's travel time model discards as implausible.
const STEPS_PER_LEG = 22;

/** About 1.5 km north-east of `center`, which in Colombo is inland. */
export const getStartPosition = (center) => ({
  lat: center.lat + 0.006,
  lng: center.lng + 0.012,
});

/** Registers a verified rider in a network, and returns that rider's actions on the public API. */
export const registerSimulatedRider = async (
  server,
  { login, name, networkId },
) => {
  const { services, clock, waitForDuration } = server;
  const client = createApiClient(
    server.url,
    await signInWithCode(server, login),
  );
  const rider = await client.post("/rider", {
    name,
    networkId,
    phone: "+94770000000",
    vehicle: "motorbike",
    plate: "DEMO-0000",
  });
  verifyRider(services, rider.id);

  const setDuty = (onDuty) => client.put("/rider/duty", { onDuty });
  const acceptOffer = (offer) => client.post(`/offers/${offer.id}/accept`);

  const sendPing = (position) => {
    const now = toIsoTime(clock.now());
    return client.post("/rider/pings", {
      sentAt: now,
      fixes: [{ ...position, at: now }],
    });
  };

  /** Drives to the job's next stop. Resolves to false if the job is closed on the way. */
  const driveRoute = async (job) => {
    for (const position of samplePolyline(job.routePolyline, STEPS_PER_LEG)) {
      await waitForDuration(STEP_INTERVAL_MS);
      const { jobIds } = await sendPing(position);
      if (!jobIds.includes(job.id)) return false;
    }
    return true;
  };

  const scanBatch = (job, step) => {
    const { lat, lng } = step === "pickup" ? job.center : job.hospital;
    const now = toIsoTime(clock.now());
    // The API never gives a rider the code. This lookup stands in for reading the bag's label.
    const code = services.orders.findOrder(job.id).batchCode;
    return client.post(`/orders/${job.id}/scans`, {
      requestId: randomUUID(),
      step,
      code,
      at: now,
      sentAt: now,
      lat,
      lng,
    });
  };

  return { setDuty, acceptOffer, sendPing, driveRoute, scanBatch };
};
