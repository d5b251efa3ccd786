import { expect, test } from "bun:test";

import { findSticker, isSticker, SHEETS } from "./catalogue";

// Diaries and backups hold these ids. Add to this list, and never remove from it.
const EVER_SHIPPED = `
  angry anxious art autumn baby baking bath beach bike birthday blossom book breakfast calm
  camping car cat chat child christmas cleaning cloud coffee cold computer cooking craft
  deadline dentist doctor dog drinks excited exercise faith family film friends games gift
  grateful grief haircut halloween happy heat hike home hopeful hospital idea ill laundry lonely
  love medicine meh money moon moving music noodles party period photo pizza plane plant proud
  rain rainbow remembrance repair restaurant run sad salad shopping sleep snow sport storm study
  sun sweets swim tea theatre tired train walk wedding wind work writing yoga
`
  .trim()
  .split(/\s+/);

const IDS = SHEETS.flatMap((sheet) => sheet.stickers.map((sticker) => sticker.id));

test("every id that was ever shipped is still in the catalogue", () => {
  expect(EVER_SHIPPED.filter((id) => !findSticker(id))).toEqual([]);
});

test("every sticker is on one sheet and is recorded as shipped", () => {
  expect([...IDS].sort()).toEqual([...EVER_SHIPPED].sort());
});

test("a sticker points to its drawing and its name", () => {
  expect(findSticker("rain")).toEqual({
    id: "rain",
    emojiOrAsset: "assets/stickers/rain.svg",
    labelKey: "stickerNames.rain",
  });
});

test.each(["unicorn", "", "constructor", "__proto__", "emoji:a"])("%p is not a sticker", (id) => {
  expect(findSticker(id)).toBeUndefined();
  expect(isSticker(id)).toBe(false);
});

test("a drawing and an emoji are both stickers", () => {
  expect([isSticker("rain"), isSticker("emoji:🦔")]).toEqual([true, true]);
});
