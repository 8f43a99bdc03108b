import { openPhone } from "../phone.js";
import { CENTER_POINT } from "../testData.js";
import { createAssignedOrder } from "../testOrders.js";
import { startScenario } from "../testServer.js";
import { waitForText } from "./pageActions.js";
import { scanBag } from "./riderActions.js";

/** Opens the app as `rider`, at the center, with the socket connected. */
export const openRiderApp = async (
  testContext,
  { server, rider },
  phoneOptions,
) => {
  const phone = await openPhone(testContext, {
    server,
    token: rider.token,
    position: CENTER_POINT,
    ...phoneOptions,
  });
  await phone.waitForSocket();
  return { phone, page: phone.page };
};

/** Starts a scenario whose rider holds one `order`, and opens their Home. */
export const startWithJob = async (
  testContext,
  { createOrder = createAssignedOrder, draft, ...phoneOptions } = {},
) => {
  const scenario = await startScenario(testContext);
  const order = await createOrder(scenario, draft);
  const app = await openRiderApp(testContext, scenario, phoneOptions);
  await waitForText(app.page, "Next stop");
  return { ...scenario, ...app, order };
};

/** As startWithJob, with the phone offline and the pickup scan in its queue. */
export const startWithQueuedPickup = async (testContext) => {
  const scenario = await startWithJob(testContext);
  await scenario.phone.setControls({ offline: true });
  await scanBag(scenario.phone, scenario.order, "pickup");
  return scenario;
};
