import { expect } from "@playwright/test";

import { button, field, test } from "./support";

test("Escape closes a sheet, then asks about the editor's changes, then closes it", async ({
  page,
}) => {
  await page.goto("/task/new");
  await field(page, "Title").fill("Call Mum");
  await button(page, /^Due date/).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toBeHidden();

  await field(page, "Title").press("Escape");
  await expect(page.getByRole("dialog", { name: "Discard changes?" })).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(field(page, "Title")).toHaveValue("Call Mum");

  await field(page, "Title").fill("");
  await page.keyboard.press("Escape");
  await expect(page).toHaveURL("/");
});

test("the Escape that cancels a composition leaves the editor open", async ({ page }) => {
  await page.goto("/task/new");
  await field(page, "Title").dispatchEvent("keydown", { key: "Escape", isComposing: true });
  await field(page, "Title").dispatchEvent("keyup", { key: "Escape" });
  await field(page, "Title").fill("東京");
  await expect(page).toHaveURL("/task/new");
});
