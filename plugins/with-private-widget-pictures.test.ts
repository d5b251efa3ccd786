import { afterEach, beforeEach, expect, test } from "bun:test";
import {
  cpSync,
  linkSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { LIBRARY, patchLibrary, SOURCES } from "./with-private-widget-pictures";

let root: string;

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), "widget-library-"));
  for (const path of ["package.json", SOURCES]) {
    cpSync(join(LIBRARY, path), join(root, path), { recursive: true });
  }
});
afterEach(() => rmSync(root, { recursive: true }));

function source(file: string) {
  return readFileSync(join(root, SOURCES, file), "utf8");
}

test("pictures get random names, earlier ones are deleted, and their folder cannot be opened", () => {
  patchLibrary(root);
  expect(source("RNWidget.java")).toMatch(
    /deleteWidgetImages.*\s+String fileName = .*randomUUID\(\)/,
  );
  expect(source("RNWidgetImageProvider.java")).toContain("if (!file.isFile()) {");
});

test("only lists, which the widgets do not use, write pictures elsewhere", () => {
  const writers = readdirSync(join(root, SOURCES)).filter(
    (file) => file.endsWith(".java") && source(file).includes(".writeImage("),
  );
  expect(writers.sort()).toEqual(["RNWidget.java", "RNWidgetCollectionService.java"]);
});

test("patching twice changes nothing more", () => {
  patchLibrary(root);
  const once = source("RNWidget.java");
  patchLibrary(root);
  expect(source("RNWidget.java")).toBe(once);
});

test("a file that is shared by a hard link is left as it was", () => {
  const path = join(root, SOURCES, "RNWidgetImageProvider.java");
  writeFileSync(path, "if (!file.exists()) {");
  linkSync(path, join(root, "shared"));
  patchLibrary(root);
  expect(readFileSync(join(root, "shared"), "utf8")).toBe("if (!file.exists()) {");
});

test("a changed source or another version of the library stops prebuild", () => {
  writeFileSync(join(root, SOURCES, "RNWidget.java"), "class RNWidget {}");
  expect(() => patchLibrary(root)).toThrow("RNWidget.java has changed");
  writeFileSync(join(root, "package.json"), '{"version":"0.23.0"}');
  expect(() => patchLibrary(root)).toThrow("not 0.23.0");
});
