import { expect, type Locator, type Page } from "@playwright/test";

type Way = { back?: boolean; within?: number };

/** Tabs to a control, and fails if it is too far away or out of view once it has the focus. */
export async function reach(target: Locator, { back = false, within = 45 }: Way = {}) {
  await target.waitFor();
  for (let presses = 0; presses < within && !(await hasFocus(target)); presses++) {
    await target.page().keyboard.press(back ? "Shift+Tab" : "Tab");
  }
  await expect(target, `reached within ${within} presses`).toBeFocused({ timeout: 1000 });
  await expect(target).toBeInViewport();
}

export async function activate(
  target: Locator,
  { key = "Enter", ...way }: Way & { key?: string } = {},
) {
  await reach(target, way);
  await target.page().keyboard.press(key);
}

export async function typeInto(target: Locator, text: string, way?: Way) {
  await reach(target, way);
  await target.page().keyboard.type(text);
}

/** Opens a sheet or a dialog, and shows that Escape closes it and hands the focus back. */
export async function peek(opener: Locator, way?: Way) {
  const page = opener.page();
  await activate(opener, way);
  await expect(focused(page.getByRole("dialog"))).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(opener).toBeFocused();
}

export function focused(within: Page | Locator) {
  return within.locator(":focus");
}

function hasFocus(target: Locator) {
  return target.evaluate((element) => element === document.activeElement);
}
