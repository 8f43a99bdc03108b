import { dateSchema, noteSchema, toColomboDate } from "@labpalam/rules";
import express from "express";
import { z } from "zod";
import { getSha256 } from "../../hashes.js";
import { Refusal } from "../../Refusal.js";
import { addDialogRoute } from "../http/dialogRoute.js";
import { renderLivePage } from "../http/renderView.js";
import { createUrlBuilder, listQuerySchema } from "../listQuery.js";
import { t } from "../translator.js";
import { createRosterService, VERIFICATION_STATUSES } from "./rosterService.js";

const STATUS_BY_DECISION = {
  verify: "verified",
  refuse: "refused",
  suspend: "suspended",
};
const DECISIONS_BY_STATUS = {
  pending: ["refuse", "verify"],
  verified: ["suspend"],
  suspended: ["verify"],
  refused: ["verify"],
};

const rosterQuerySchema = listQuerySchema.extend({
  status: z.enum(VERIFICATION_STATUSES).optional().catch(undefined),
});
const reasonSchema = z.object({ reason: noteSchema.min(1) });

/** Identifies what the coordinator saw, so that a decision never applies to details changed since. */
const hashDetails = ({ name, phone, vehicle, plate, verificationStatus }) =>
  getSha256(JSON.stringify([name, phone, vehicle, plate, verificationStatus]));

export const createRiderRouter = (services) => {
  const { clock, riders, runTransaction } = services;
  const { getRoster } = createRosterService(services);
  const router = express.Router();

  const trainingSchema = z.object({
    trainedOn: dateSchema.refine(
      (date) => date <= toColomboDate(clock.now()),
      "dateInFuture",
    ),
  });

  /** Another network's rider is refused exactly like a missing one. */
  const getOwnRider = ({ params, staffMember }) => {
    const rider = riders.findRider(params.riderId);
    if (rider?.networkId !== staffMember.networkId)
      throw new Refusal("not_found");
    return { ...rider, detailsHash: hashDetails(rider) };
  };

  const applyDecision = (decision, rider, { body, staffMember }) => {
    if (body.detailsHash !== rider.detailsHash)
      throw new Refusal("rider_changed", { field: "detailsHash" });
    const schema = decision === "verify" ? trainingSchema : reasonSchema;
    riders.decideVerification(rider.id, {
      ...schema.parse(body),
      status: STATUS_BY_DECISION[decision],
      decidedBy: staffMember.name,
    });
    return t(`riders.${decision}.done`, { name: rider.name });
  };

  router.get("/", (request, response) => {
    const query = rosterQuerySchema.parse(request.query);
    const roster = getRoster(request.staffMember.networkId, query);
    renderLivePage(response, "riders", {
      ...roster,
      query,
      decisionsByStatus: DECISIONS_BY_STATUS,
      getUrl: createUrlBuilder(request.baseUrl, {
        ...query,
        status: roster.status,
      }),
    });
  });

  for (const decision of Object.keys(STATUS_BY_DECISION)) {
    addDialogRoute(
      router.route(`/:riderId/${decision}`),
      {
        view: "riders/decision",
        getSubject: (request) => ({ rider: getOwnRider(request), decision }),
        submit: ({ rider }, request) => applyDecision(decision, rider, request),
      },
      runTransaction,
    );
  }

  return router;
};
