import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS, PHONE } from "./scripts/browser";

const PORT = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: { ...PHONE, baseURL: `http://localhost:${PORT}`, launchOptions: LAUNCH_OPTIONS },
  webServer: { command: `sirv dist --single --dev --quiet --port ${PORT}`, port: PORT },
});
