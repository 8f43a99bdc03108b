import { noteSchema } from "@labpalam/rules";
import express from "express";
import { z } from "zod";
import { Refusal } from "../../Refusal.js";
import { addDialogRoute } from "../http/dialogRoute.js";
import { renderLivePage } from "../http/renderView.js";
import { createUrlBuilder, listQuerySchema } from "../listQuery.js";
import { t } from "../translator.js";
import { BOARD_SECTIONS, createBoardService } from "./boardService.js";
import { describeSituation } from "./describeSituation.js";

const boardQuerySchema = listQuerySchema.extend({
  section: z.enum(BOARD_SECTIONS).optional().catch(undefined),
});
const failureSchema = z.object({ reason: noteSchema.min(1) });
// "delivered" and "received" are absent: only a scan of the bag can record them.
const settlementSchema = z.object({
  outcome: z.enum(["returned", "lost"]),
  note: noteSchema.min(1),
});

export const createBoardRouter = (services) => {
  const { lifecycle, orders, runTransaction } = services;
  const { getBoard } = createBoardService(services);
  const router = express.Router();

  /** Another network's order is refused exactly like a missing one. */
  const getOwnOrder = ({ params, staffMember }) => {
    const order = orders.findOrder(params.orderId);
    if (order?.networkId !== staffMember.networkId)
      throw new Refusal("not_found");
    return order;
  };

  const failJob = (order, { body, staffMember }) => {
    if (order.riderId === null) throw new Refusal("no_rider_assigned");
    const { reason } = failureSchema.parse(body);
    lifecycle.failOrder(order, reason, { actor: staffMember });
    return t("board.fail.done", { number: order.number });
  };

  const settleBag = (order, { body, staffMember }) => {
    const { outcome, note } = settlementSchema.parse(body);
    lifecycle.settleBag(order, outcome, {
      actor: staffMember,
      details: { note },
    });
    return t("board.settle.done", { number: order.number });
  };

  router.get("/", (request, response) => {
    const query = boardQuerySchema.parse(request.query);
    renderLivePage(response, "board", {
      ...getBoard(request.staffMember.networkId, query),
      query,
      describeSituation,
      getUrl: createUrlBuilder(request.baseUrl, query),
    });
  });
  addDialogRoute(
    router.route("/orders/:orderId/fail"),
    { view: "board/fail", getSubject: getOwnOrder, submit: failJob },
    runTransaction,
  );
  addDialogRoute(
    router.route("/orders/:orderId/settle"),
    { view: "board/settle", getSubject: getOwnOrder, submit: settleBag },
    runTransaction,
  );

  return router;
};
