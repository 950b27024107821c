import type { Services } from "../src/services.ts";
import { madeUpRates } from "./made-up-rates.ts";

/** What development and tests both hand to the server in place of settings and outside services. */
export function standIns(): Omit<Services, "database" | "mailer" | "files" | "log" | "publicUrl"> {
  return {
    clock: () => new Date(),
    rateFeed: madeUpRates(),
    secret: "a secret for development and tests only",
    openSignUp: true,
  };
}
