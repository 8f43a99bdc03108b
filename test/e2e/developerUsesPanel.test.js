import { test } from "node:test";
import { openPhone } from "../support/phone.js";
import { CENTER_POINT } from "../support/testData.js";
import { startTestDevServer } from "../support/testDevServer.js";

const pressButton = (scope, name) =>
  scope.getByRole("button", { name }).first().click();

test("the dev panel takes an order from the center to the hospital in one tab", async (t) => {
  const server = await startTestDevServer(t);
  const { page } = await openPhone(t, {
    server,
    position: CENTER_POINT,
    viewport: { width: 1280, height: 800 },
  });
  const panel = page.getByRole("complementary", { name: "Dev panel" });
  const app = page.getByTitle("LabPalam").contentFrame();

  await pressButton(panel, /^Center/);
  await pressButton(app, "Repeat this order");
  await pressButton(app, "Request pickup");
  await panel.getByRole("combobox").filter({ hasText: "requested" }).waitFor();

  await pressButton(panel, /^Rider/);
  await pressButton(app, "Go on duty");
  await pressButton(app, "Accept");
  await pressButton(app, "Open next stop");
  await pressButton(app, "Scan at pickup");
  await pressButton(panel, "Show QR to scanner");
  await pressButton(app, "Scan at hospital");
  await pressButton(panel, "Jump to hospital");
  await pressButton(panel, "Show QR to scanner");

  await panel.getByText(/reached Blue Lotus General Hospital/).waitFor();
});

test("a phone-size window shows the sign-in code above the app", async (t) => {
  const server = await startTestDevServer(t);
  const { page } = await openPhone(t, { server, position: CENTER_POINT });

  await page.getByRole("textbox").fill("center@example.com");
  await pressButton(page, "Send code");
  const code = await page
    .getByText(/^\d{6}$/)
    .filter({ visible: true })
    .innerText();
  await page.getByRole("textbox", { name: /code/i }).fill(code);

  await page.getByRole("heading", { name: "Colombo Demo Center" }).waitFor();
});
