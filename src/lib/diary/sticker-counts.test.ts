import { expect, test } from "bun:test";

import { entryOf } from "../../../scripts/samples/entries";
import { countStickers } from "./sticker-counts";

test("stickers are counted, most used first and then latest first, in whatever order days come", () => {
  const entries = ["rain", "tea", "rain", null, "from-a-newer-release"].map((stickerId, at) =>
    entryOf(`2027-01-0${at + 1}`, { summary: "A day", stickerId }),
  );
  const counts = [
    { id: "rain", count: 2, latest: "2027-01-03" },
    { id: "from-a-newer-release", count: 1, latest: "2027-01-05" },
    { id: "tea", count: 1, latest: "2027-01-02" },
  ];
  expect(countStickers(entries)).toEqual(counts);
  expect(countStickers(entries.reverse())).toEqual(counts);
});
