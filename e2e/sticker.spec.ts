import { expect } from "@playwright/test";

import { button, expectAccessible, field, stored, test } from "./support";

test("a line and a sticker take two taps", async ({ page }) => {
  await page.goto("/");
  await field(page, "One line").pressSequentially("Rainy but calm");
  const places = () =>
    Promise.all(["Rain", "Calm", "Save"].map((name) => button(page, name).boundingBox()));
  const before = await places();
  await button(page, "Rain").click();
  await expect(button(page, "Choose sticker, Rain sticker")).toBeVisible();
  expect(await places()).toEqual(before);
  await button(page, "Save").click();
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  expect((await stored(page)).entries["2027-01"]).toMatchObject([
    { summary: "Rainy but calm", stickerId: "rain" },
  ]);
});

test("the picker finds a sticker by word, marks it, peels it off and undoes that", async ({
  page,
}) => {
  await page.goto("/");
  await button(page, "Choose sticker").click();
  await expectAccessible(page);
  await field(page, "Search stickers").fill("zzzq");
  await expect(page.getByText("No sticker for that word")).toBeVisible();
  await field(page, "Search stickers").fill("ramen");
  await button(page, "Noodles").click();

  await button(page, "Choose sticker, Noodles sticker").click();
  await expect(
    page.getByRole("dialog").getByRole("button", { pressed: true }).first(),
  ).toHaveAccessibleName("Noodles");
  await button(page, "No sticker").click();
  await expect(page.getByText("Nothing yet today")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Undo").click();
  await expect(button(page, "Choose sticker, Noodles sticker")).toBeVisible();
});
