import { afterEach, beforeEach, expect, jest, spyOn, test } from "bun:test";

import { runInSlices } from "./slices";

let time = 0;

function* stepsOf5ms(count: number) {
  for (let step = 0; step < count; step++) {
    time += 5;
    yield;
  }
}

beforeEach(() => {
  time = 0;
  jest.useFakeTimers();
  spyOn(performance, "now").mockImplementation(() => time);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("nothing runs at once, and then the work goes in short slices to its end", () => {
  const slices = [];
  runInSlices(stepsOf5ms(7), (isDone) => slices.push([time, isDone]));
  expect(time).toBe(0);
  jest.runAllTimers();
  expect(slices).toEqual([
    [15, false],
    [30, false],
    [35, true],
  ]);
});

test("stopped work does not go on", () => {
  const stop = runInSlices(stepsOf5ms(100), () => stop());
  jest.runAllTimers();
  expect(time).toBe(15);
});
