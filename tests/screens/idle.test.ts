import { runWhenIdle } from "@/lib/live/idle";

import { launch, type, wait } from "./app";

test("idle jobs wait for a pause in typing, and then run in order", async () => {
  await launch();
  const ran = [];
  runWhenIdle([() => ran.push(1), () => ran.push(2)]);
  for (const text of ["R", "Ra", "Rai", "Rain", "Rainy"]) {
    await type("One line", text);
    await wait(200);
  }
  expect(ran).toEqual([]);
  await wait(1000);
  expect(ran).toEqual([1, 2]);
});

test("stopped jobs never run", async () => {
  await launch();
  const job = jest.fn();
  runWhenIdle([job])();
  await type("One line", "Rain");
  await wait(1000);
  expect(job).not.toHaveBeenCalled();
});
