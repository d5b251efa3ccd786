import { expect, test } from "bun:test";

import { monthOf } from "../dates";
import { layOutYear } from "./year-layout";

test.each([
  [2027, 280, 1, 365],
  [2028, 350, 0, 366],
  [1900, 600, 6, 365],
])("%d at %d points gives each day a place inside its month", (year, width, weekStart, days) => {
  const { spots, boxes, height } = layOutYear(year, { width, titleHeight: 28, weekStart });
  expect(new Set(spots.map(({ x, y }) => `${x} ${y}`)).size).toBe(days);
  for (const { date, x, y } of spots) {
    const under = boxes.filter(
      (box) => x > box.left && x < box.left + box.width && y > box.top && y < box.top + box.height,
    );
    expect(under.map((box) => box.month)).toEqual([monthOf(date)]);
    expect(x < width && y < height).toBe(true);
  }
});

test("the first column is the device's first weekday", () => {
  const column = (weekStart: number) => {
    const { spots, cell } = layOutYear(2027, { width: 350, titleHeight: 28, weekStart });
    return Math.floor(spots[0].x / cell);
  };
  expect([column(1), column(0)]).toEqual([4, 5]);
});
