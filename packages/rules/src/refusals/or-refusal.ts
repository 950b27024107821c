import { Refusal } from "./refusal.ts";

/** A rule's result, or its refusal as a value. For a preview, where unfinished input is no failure. */
export function orRefusal<Result>(rule: () => Result): Result | Refusal {
  try {
    return rule();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
