import { expect } from "@playwright/test";

import { button, expectAccessible, openTab, test } from "./support";

test("in a browser the calendar says that it needs the phone app", async ({ page }) => {
  await page.goto("/");
  await openTab(page, "Calendar");
  await expect(page.getByText("The system calendar needs the phone app")).toBeVisible();
  await expect(button(page, "New event")).toHaveCount(0);
  await expectAccessible(page);

  await page.goto("/event/new");
  await expect(page.getByText("The app has no access to the system calendar")).toBeVisible();
  await expectAccessible(page);
});
