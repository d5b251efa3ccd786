import { expect, test } from "bun:test";

import { applyEdit } from "./edit";
import { allowMetro } from "./with-android-app";
import { keepOutOfBackups } from "./with-ios-privacy";
import { signWithOwnerKey } from "./with-owner-signing";

const EDIT = { file: "Main.java", find: "run();", replacement: "check($&); run();" };

test("an edit is made once, to the letter, however often it is applied", () => {
  expect(applyEdit(applyEdit("{ run(); }", EDIT), EDIT)).toBe("{ check($&); run(); }");
});

test("an edit names the file when its place is missing or ambiguous", () => {
  expect(() => applyEdit("{ walk(); }", EDIT)).toThrow(/Main.java has changed.*found 0/);
  expect(() => applyEdit("{ run(); run(); }", EDIT)).toThrow(/found 2/);
});

test("prebuild stops if Expo's template has drifted", () => {
  expect(() => keepOutOfBackups("class AppDelegate {}")).toThrow("AppDelegate.swift has changed");
  expect(() => signWithOwnerKey("android {}")).toThrow("build.gradle has changed");
  expect(() => allowMetro("<manifest/>")).toThrow("AndroidManifest.xml has changed");
});
