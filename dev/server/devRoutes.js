import express from "express";
import { setSessionCookie } from "../../server/portal/http/session.js";
import { TEST_LOGINS } from "./demo/demoUsers.js";
import { createDeliveryScript, createOfferScript } from "./eventScripts.js";
import { listPanelOrders } from "./panelOrders.js";
import { signInWithCode } from "./signInWithCode.js";
import { verifyRider } from "./verifyRider.js";

const MAX_LISTED_MESSAGES = 30;

/** The panel's endpoints. They need no token, so the dev server listens only on loopback. */
export const createDevRoutes = (server, { basemap, messages, simulator }) => {
  const { services } = server;
  const router = express.Router();

  router.get("/basemap", (_request, response) => response.json(basemap));

  router.get("/state", (_request, response) =>
    response.json({
      logins: TEST_LOGINS,
      messages: messages.slice(-MAX_LISTED_MESSAGES).reverse(),
      orders: listPanelOrders(services),
      pendingRiders: services.riders
        .listRiders()
        .filter((rider) => rider.verificationStatus === "pending")
        .map(({ id, name }) => ({ id, name })),
      demoRiders: simulator.runs,
    }),
  );

  router.get("/event-scripts/rider", (_request, response) => {
    const [{ id }] = listPanelOrders(services);
    response.json(createOfferScript(services, services.orders.findOrder(id)));
  });

  router.get("/event-scripts/center/:id", (request, response) => {
    const order = listPanelOrders(services).find(
      ({ centerId, status }) =>
        centerId === request.params.id && status === "delivered",
    );
    if (!order) throw new Error("This center has no delivery to replay yet.");
    response.json(
      createDeliveryScript(services, services.orders.findOrder(order.id)),
    );
  });

  // A login gets only five codes in ten minutes, so a tab that switches users reuses its tokens.
  router.post("/sign-in", express.json(), async (request, response) => {
    const { login, previousToken } = request.body;
    const isReusable =
      previousToken && services.sessions.authenticateToken(previousToken);
    response.json({
      token: isReusable ? previousToken : await signInWithCode(server, login),
    });
  });

  router.get("/portal/:email", (request, response) => {
    const { staff } = services;
    const token = staff.createSession(
      staff.findMember(request.params.email).id,
    );
    setSessionCookie(request, response, token).redirect("/portal");
  });

  router.post("/riders/:id/verify", (request, response) => {
    verifyRider(services, request.params.id);
    response.json({});
  });

  router.post("/demo-riders", (_request, response) => {
    simulator.sendRider();
    response.json({});
  });

  router.use((error, _request, response, _next) =>
    response.status(500).json({ error: { message: error.message } }),
  );
  return router;
};
