import which from "which";

const CANDIDATES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

export function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ?? CANDIDATES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error("Chromium was not found: install it, or set CHROMIUM_PATH.");
  return found;
}
