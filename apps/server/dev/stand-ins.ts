import type { Services } from "../src/services.ts";
import { madeUpRates } from "./made-up-rates.ts";
import { memoryPush } from "./memory-push.ts";
import { sampleReader } from "./sample-reader.ts";
import { sampleTracker } from "./sample-tracker.ts";

/** What development and tests both hand to the server in place of settings and outside services. */
export function standIns(): Omit<Services, "database" | "mailer" | "files" | "log" | "publicUrl"> {
  return {
    clock: () => new Date(),
    push: memoryPush(),
    rateFeed: madeUpRates(),
    receiptReader: sampleReader(),
    trackers: sampleTracker(),
    secret: "a secret for development and tests only",
    openSignUp: true,
  };
}
