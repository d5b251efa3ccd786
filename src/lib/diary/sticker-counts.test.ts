import { expect, test } from "bun:test";

import { entryOf } from "../../../scripts/samples/entries";
import { averageMoods, countStickers } from "./sticker-counts";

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

test("a sticker has an average mood once five of its days have a mood", () => {
  const moods = { rain: [1, 2, 2, 4, 5, null], tea: [5, 5, 5, 5, null] } as const;
  const entries = Object.entries(moods).flatMap(([stickerId, steps]) =>
    steps.map((mood, at) => entryOf(`2027-01-0${at + 1}`, { stickerId, mood })),
  );
  expect(averageMoods(entries)).toEqual(new Map([["rain", 2.8]]));
});
