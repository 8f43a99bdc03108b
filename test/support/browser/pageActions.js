// `scope` is a page or a locator. Names and texts match exactly unless they are regular expressions.

export const pressButton = (scope, name) =>
  scope.getByRole("button", { name, exact: true }).click();

export const openTab = (page, name) =>
  page.getByRole("tab", { name, exact: true }).click();

export const getField = (scope, name) =>
  scope.getByRole("textbox", { name, exact: true });

export const fillFields = async (scope, valuesByLabel) => {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(scope, label).fill(value);
};

export const getVisibleText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

export const waitForText = (scope, text) =>
  getVisibleText(scope, text).first().waitFor();

export const waitForNoText = (scope, text) =>
  getVisibleText(scope, text).first().waitFor({ state: "detached" });
