import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const path =
    process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error("No Chromium on PATH. Install it, or set CHROMIUM to its path.");
  return path;
}

export const LAUNCH_OPTIONS = {
  get executablePath() {
    return findChromium();
  },
  args: [
    "--disable-gpu",
    "--disable-quic",
    // Otherwise a driven browser parses the whole bundle again at the first caught exception, which
    // adds to each launch a time that no user's browser spends.
    "--js-flags=--no-enable-lazy-source-positions",
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "Europe/London",
};
