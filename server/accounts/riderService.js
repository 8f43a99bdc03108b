import { randomUUID } from "node:crypto";
import { Refusal } from "../Refusal.js";
import { prepareRiderQueries } from "./riderQueries.js";

const PENDING_VERIFICATION = {
  verificationStatus: "pending",
  verificationReason: null,
  verificationBy: null,
  verificationAt: null,
  trainedOn: null,
  onDuty: 0,
};

const needsNewVerification = (
  rider,
  { name = rider.name, networkId = rider.networkId },
) => {
  if (networkId !== rider.networkId || rider.verificationStatus === "refused")
    return true;
  // Renaming must not hide a suspension from the network that imposed it.
  return name !== rider.name && rider.verificationStatus !== "suspended";
};

/** Functions return `riders` rows, with the rider's `login` and `networkName`. */
export const createRiderService = ({
  database,
  clock,
  runTransaction,
  events,
  accounts,
}) => {
  const queries = prepareRiderQueries(database);

  const findRider = (riderId) => queries.findById.get(riderId);
  const findRiderByLogin = (login) => queries.findByLogin.get(login);
  const listRiders = (networkId = null) => queries.list.all({ networkId });

  const assertNetworkExists = (networkId) => {
    if (!queries.hasNetwork.get(networkId))
      throw new Refusal("unknown_network", { field: "networkId" });
  };

  const registerRider = (userId, details) =>
    runTransaction(() => {
      const id = randomUUID();
      assertNetworkExists(details.networkId);
      accounts.assignRole(userId, "rider");
      queries.insert.run({ ...details, id, userId, now: clock.now() });
      return findRider(id);
    });

  /** Reads the rider and writes the result of `getChanges(rider)` in one transaction. */
  const changeRider = (riderId, getChanges) =>
    runTransaction(() => {
      const rider = findRider(riderId);
      if (!rider) throw new Refusal("not_found");
      queries.update.run({ ...rider, ...getChanges(rider) });
      events.emit("rider.changed", { riderId, userId: rider.userId });
      return findRider(riderId);
    });

  const updateRider = (riderId, changes) =>
    changeRider(riderId, (rider) => {
      assertNetworkExists(changes.networkId ?? rider.networkId);
      return needsNewVerification(rider, changes)
        ? { ...changes, ...PENDING_VERIFICATION }
        : changes;
    });

  const setDuty = (riderId, onDuty) =>
    changeRider(riderId, (rider) => {
      if (onDuty && !rider.verified) throw new Refusal("rider_not_verified");
      return { onDuty: Number(onDuty) };
    });

  /** `status` is "verified", "refused" or "suspended". `trainedOn` is YYYY-MM-DD. */
  const decideVerification = (
    riderId,
    { status, decidedBy, reason = null, trainedOn },
  ) =>
    changeRider(riderId, (rider) => {
      // A rider who still holds a job stays on duty, so that the center keeps seeing the bag.
      const keepsDuty =
        status === "verified" || queries.hasTrackedJob.get(riderId);
      return {
        verificationStatus: status,
        verificationReason: reason,
        verificationBy: decidedBy,
        verificationAt: clock.now(),
        trainedOn: trainedOn ?? rider.trainedOn,
        onDuty: keepsDuty ? rider.onDuty : 0,
      };
    });

  const recomputeRating = (riderId) => queries.recomputeRating.run(riderId);

  return {
    findRider,
    findRiderByLogin,
    listRiders,
    registerRider,
    updateRider,
    setDuty,
    decideVerification,
    recomputeRating,
  };
};
