import { Refusal } from "../src/refusals/refusal.ts";

/** Runs a rule that is expected to refuse, and returns the refusal. */
export function refusalOf(rule: () => unknown): Refusal {
  try {
    rule();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
  throw new Error("Expected a refusal, but the rule accepted.");
}
