import { expect } from "@playwright/test";

import { test } from "./support";

test("in a browser the lock says that it needs the phone app", async ({ page }) => {
  await page.goto("/settings");
  await expect(page.getByText("Lock the diary").locator("..")).toContainText("Needs the phone app");
  await expect(page.getByRole("checkbox", { name: /^Lock the diary/ })).toHaveCount(0);
});
