import { getField, openTab, pressButton } from "./browser/pageActions.js";
import { openPhone } from "./phone.js";

/** Opens the app signed in as `center`, with shortcuts for the center's screens. */
export const openCenterHome = async (
  testContext,
  { server, center },
  options,
) => {
  const phone = await openPhone(testContext, {
    server,
    token: center.token,
    ...options,
  });
  const { page } = phone;
  await phone.waitForSocket();

  const getButton = (name) => page.getByRole("button", { name, exact: true });
  const getOrderCard = ({ number }) =>
    page.getByRole("button", {
      name: new RegExp(`^Order #${number}.* samples? · `),
    });

  return {
    ...phone,
    getButton,
    getOrderCard,
    getField: (name) => getField(page, name),
    getSampleLine: (number) =>
      page.getByRole("group", { name: `Sample ${number}`, exact: true }),
    /** Matches only the front screen: React Navigation keeps the others in the DOM, hidden. */
    getText: (text) =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(':not([aria-hidden="true"] *)'))
        .first(),
    pressButton: (name) => pressButton(page, name),
    openTab: (name) => openTab(page, name),
    openOrder: (order) => getOrderCard(order).click(),
    listOrderNumbers: async () => {
      const titles = await page
        .getByRole("button")
        .getByText(/^Order #\d+$/)
        .allTextContents();
      return titles.map((title) => Number(title.replace("Order #", "")));
    },
  };
};

export const openCenterTab = async (
  testContext,
  scenario,
  tabName,
  options,
) => {
  const app = await openCenterHome(testContext, scenario, options);
  await app.openTab(tabName);
  return app;
};

export const openOrderForm = async (testContext, scenario) => {
  const app = await openCenterHome(testContext, scenario);
  await app.pressButton("New order");
  await app.page.getByRole("button", { name: "Destination hospital" }).click();
  await app.page
    .getByRole("radio", { name: scenario.server.hospital.name })
    .click();
  await app.page.getByRole("dialog").waitFor({ state: "detached" });
  return app;
};

export const openOrderDetail = async (
  testContext,
  scenario,
  order,
  options,
) => {
  const app = await openCenterTab(testContext, scenario, "History", options);
  await app.openOrder(order);
  await app.getText("Custody log").waitFor();
  return app;
};

/** Presses the order form's button and resolves to the center's orders once Order Detail is open. */
export const submitOrderForm = async (
  app,
  center,
  buttonName = "Request pickup",
) => {
  await app.pressButton(buttonName);
  await app.getText("Custody log").waitFor();
  return (await center.get("/orders")).items;
};
