import { openPhone } from "../phone.js";
import { startScenario } from "../testServer.js";

/** Starts a scenario and opens its center's app, with the socket connected. */
export const openCenterApp = async (testContext, phoneOptions) => {
  const scenario = await startScenario(testContext);
  const phone = await openPhone(testContext, {
    server: scenario.server,
    token: scenario.center.token,
    ...phoneOptions,
  });
  await phone.waitForSocket();
  return { ...scenario, phone, page: phone.page };
};
