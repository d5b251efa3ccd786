import { expect, test } from "bun:test";

import { entryOf } from "../../../scripts/samples/entries";
import { groupByMonth } from "../records/months";
import { findSticker } from "./catalogue";
import { favouriteStickers, recentStickers } from "./favourites";

const months = groupByMonth(
  ["dog", "cat", "cat", "unknown", "book", "film", "plane"].map((stickerId, index) =>
    entryOf(`2027-01-0${index + 1}`, { stickerId }),
  ),
);

test("a new diary is offered a full row of real stickers", () => {
  expect(favouriteStickers({}, "2027-01-07").filter(findSticker)).toHaveLength(6);
});

test("the last two come first and then the most used, whatever the day itself has", () => {
  expect(favouriteStickers(months, "2027-01-07").slice(0, 5)).toEqual([
    "film",
    "book",
    "cat",
    "dog",
    "happy",
  ]);
});

test("recents are distinct, latest first, and known", () => {
  expect(recentStickers(months)).toEqual(["plane", "film", "book", "cat", "dog"]);
});
