import { randomUUID } from "node:crypto";
import { Refusal } from "../Refusal.js";
import { prepareRiderQueries } from "./riderQueries.js";

const PENDING_VERIFICATION = {
  verificationStatus: "pending",
  verificationReason: null,
  verificationBy: null,
  verificationAt: null,
  trainedOn: null,
};

const needsNewVerification = (rider, editedRider) =>
  editedRider.name !== rider.name ||
  editedRider.networkId !== rider.networkId ||
  rider.verificationStatus === "refused";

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

  const getRider = (riderId) => {
    const rider = findRider(riderId);
    if (!rider) throw new Refusal("not_found");
    return rider;
  };

  const saveRider = (rider) => {
    // An unverified rider stays on duty only while holding a job, so that the center keeps seeing the bag.
    const canBeOnDuty =
      rider.verificationStatus === "verified" ||
      queries.hasTrackedJob.get(rider.id);
    queries.update.run({ ...rider, onDuty: canBeOnDuty ? rider.onDuty : 0 });
    events.emit("rider.changed", { riderId: rider.id, userId: rider.userId });
    return findRider(rider.id);
  };

  /** No edit ends a suspension, not even leaving the network and returning to it. */
  const getInitialVerification = ({ id, networkId }) => {
    const lastVerification = queries.findLastVerification.get(id, networkId);
    return lastVerification?.verificationStatus === "suspended"
      ? lastVerification
      : PENDING_VERIFICATION;
  };

  const updateRider = (riderId, changes) =>
    runTransaction(() => {
      const rider = getRider(riderId);
      const editedRider = { ...rider, ...changes };
      assertNetworkExists(editedRider.networkId);
      const verification = needsNewVerification(rider, editedRider)
        ? getInitialVerification(editedRider)
        : {};
      return saveRider({ ...editedRider, ...verification });
    });

  const setDuty = (riderId, onDuty) =>
    runTransaction(() => {
      const rider = getRider(riderId);
      if (onDuty && !rider.verified) throw new Refusal("rider_not_verified");
      return saveRider({ ...rider, onDuty: Number(onDuty) });
    });

  /** `status` is "verified", "refused" or "suspended". `trainedOn` is YYYY-MM-DD. */
  const decideVerification = (
    riderId,
    { status, decidedBy, reason = null, trainedOn },
  ) =>
    runTransaction(() => {
      const rider = getRider(riderId);
      const savedRider = saveRider({
        ...rider,
        verificationStatus: status,
        verificationReason: reason,
        verificationBy: decidedBy,
        verificationAt: clock.now(),
        trainedOn: trainedOn ?? rider.trainedOn,
      });
      queries.archiveVerification.run(riderId);
      return savedRider;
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
