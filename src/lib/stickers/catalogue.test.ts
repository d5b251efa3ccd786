import { expect, test } from "bun:test";

import { findSticker, SHEETS } from "./catalogue";

// Diaries and backups hold these ids. Add to this list, and never remove from it.
const EVER_SHIPPED = `
  angry anxious art autumn baby baking bath beach bike birthday blossom book breakfast calm car
  cat chat cleaning cloud coffee cold computer cooking deadline dentist doctor dog drinks
  excited exercise family film friends games gift grateful grief happy heat hike home idea ill
  laundry love medicine meh money moon music noodles party pizza plane plant proud rain rainbow
  sad shopping sleep snow sport storm study sun tea tired train walk wind work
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

test.each(["unicorn", "", "constructor", "__proto__"])("%p is not a sticker", (id) => {
  expect(findSticker(id)).toBeUndefined();
});
