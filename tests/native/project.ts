import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

export const TEAM_ID = "ABCDE12345";

const SOURCES = [
  "app.config.js",
  "package.json",
  "index.ts",
  "assets",
  "plugins",
  "src",
  "targets",
];

/** Prebuilds a copy of the app, so that the checkout and its own native projects are left alone. */
export function prebuild(platform: "android" | "ios") {
  const root = mkdtempSync(join(tmpdir(), "diary-prebuild-"));
  for (const source of SOURCES) cpSync(source, join(root, source), { recursive: true });
  symlinkSync(resolve("node_modules"), join(root, "node_modules"), "junction");
  const command = [
    "node_modules/expo/bin/cli",
    "prebuild",
    "--no-install",
    "--clean",
    "-p",
    platform,
  ];
  execFileSync("node", command, {
    cwd: root,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      CI: "1",
      APPLE_TEAM_ID: TEAM_ID,
    },
    stdio: "pipe",
  });
  return {
    root,
    has: (path: string) => existsSync(join(root, path)),
    read: (path: string) => readFileSync(join(root, path), "utf8"),
    remove: () => rmSync(root, { recursive: true }),
  };
}
