import { expect, test } from "bun:test";

import { layOutGrid } from "./grid-layout";

test("each row starts where the last one ended, and an empty group has no title", () => {
  const groups = [
    { id: "recent", stickers: [] },
    { id: "weather", stickers: ["sun", "rain", "snow"] },
    { id: "food", stickers: ["tea"] },
  ];
  const rows = layOutGrid(groups, { columns: 2, titleHeight: 30, rowHeight: 100 });
  expect(rows.map(({ group, stickers, top }) => [top, stickers ?? group])).toEqual([
    [0, "weather"],
    [30, ["sun", "rain"]],
    [130, ["snow"]],
    [230, "food"],
    [260, ["tea"]],
  ]);
  expect(new Set(rows.map((row) => row.key)).size).toBe(rows.length);
});
