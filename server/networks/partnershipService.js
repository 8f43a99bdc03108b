import { randomUUID } from "node:crypto";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { preparePartnershipQueries } from "./partnershipQueries.js";

const APPROVAL = { status: "approved", reason: null };
const REJECTION = { status: "rejected", reason: "Outside service area" };

export const createPartnershipService = ({
  database,
  clock,
  runTransaction,
  events,
}) => {
  const queries = preparePartnershipQueries(database);

  const findPartnership = (centerId, networkId) =>
    queries.find.get(centerId, networkId);

  /** A point on a polygon's edge is covered. */
  const isPointCovered = (networkId, { lat, lng }) =>
    queries.listCandidatePolygons
      .all({ networkId, lat, lng })
      .some((polygon) =>
        booleanPointInPolygon([lng, lat], JSON.parse(polygon)),
      );

  const saveDecision = ({ centerId, networkId, ownerUserId }, decision) => {
    queries.upsert.run({
      id: randomUUID(),
      centerId,
      networkId,
      ...decision,
      now: clock.now(),
    });
    events.emit("center.changed", { userId: ownerUserId });
  };

  const joinNetwork = (center, networkId) =>
    runTransaction(() => {
      const decision = isPointCovered(networkId, center) ? APPROVAL : REJECTION;
      saveDecision(
        { centerId: center.id, networkId, ownerUserId: center.ownerUserId },
        decision,
      );
      return decision;
    });

  /** Rejects the approvals of one center, or of one network, that are no longer covered. Returns their count. */
  const recheckApprovals = ({ centerId = null, networkId = null }) => {
    const uncoveredApprovals = queries.listApproved
      .all({ centerId, networkId })
      .filter((approval) => !isPointCovered(approval.networkId, approval));
    for (const approval of uncoveredApprovals)
      saveDecision(approval, REJECTION);
    return uncoveredApprovals.length;
  };

  return { findPartnership, isPointCovered, joinNetwork, recheckApprovals };
};
