import { expect, test } from "bun:test";
import { readFileSync } from "node:fs";

import { FRAME_SOURCE, measureInWindow } from "./with-ios-caret";

test("the installed keyboard library comes to measure fields in the window", () => {
  const patched = measureInWindow(readFileSync(FRAME_SOURCE, "utf8"));
  expect(patched).toMatch(
    /var globalFrame: CGRect\? \{\s+return superview\?\.convert\(frame, to: nil\)/,
  );
  expect(measureInWindow(patched)).toBe(patched);
});

test("a library that measures in some other way stops the build", () => {
  expect(() => measureInWindow("var globalFrame: CGRect? { frame }")).toThrow("has changed");
});
