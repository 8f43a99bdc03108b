import { pressButton, waitForNoText, waitForText } from "./pageActions.js";

const SCAN_BUTTONS = { pickup: "Scan at pickup", delivery: "Scan at hospital" };
const SCAN_CONFIRMATIONS = {
  pickup: /Bag picked up at/,
  delivery: "Delivered to the hospital",
};

/** Starts on a screen that lists `order`. */
export const openScanner = async (page, order, step) => {
  await page
    .getByRole("button", { name: `#${order.number}` })
    .first()
    .click();
  await pressButton(page, SCAN_BUTTONS[step]);
};

/** Scans `order` at the location of `step`. Starts and ends on Home. */
export const scanBag = async (phone, order, step) => {
  await phone.moveTo(step === "pickup" ? order.center : order.hospital);
  await openScanner(phone.page, order, step);
  await phone.showCode(order.batch.code);
  await waitForText(phone.page, SCAN_CONFIRMATIONS[step]);
  await waitForNoText(phone.page, "Type the code");
  await pressButton(phone.page, "Back");
};
