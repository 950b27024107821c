import type { z } from "zod";
import { IN_KNOWN_YEARS } from "../calendar/dates.ts";
import { Refusal } from "../refusals/refusal.ts";

/** Checks input against its declared rules, and refuses the first fault by field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw issue ? refusalOf(issue) : result.error;
}

function refusalOf(issue: z.core.$ZodIssue): Refusal {
  const field = fieldName(issue.path);
  if (isEmpty(issue.input)) return new Refusal("REQUIRED", { field });

  if (issue.code === "too_small") {
    const values = { limit: Number(issue.minimum) };
    return new Refusal(issue.origin === "string" ? "TEXT_TOO_SHORT" : "NUMBER_TOO_SMALL", { field, values });
  }
  if (issue.code === "too_big") {
    const values = { limit: Number(issue.maximum) };
    if (issue.origin === "array") return new Refusal("TOO_MANY_ITEMS", { field, values });
    return new Refusal(issue.origin === "string" ? "TEXT_TOO_LONG" : "NUMBER_TOO_BIG", { field, values });
  }
  if (issue.code === "invalid_format" && issue.format === "email") {
    return new Refusal("INVALID_EMAIL", { field });
  }
  // A browser's date field takes a year typed as 27 for 0027.
  if (issue.code === "invalid_format" && issue.pattern === String(IN_KNOWN_YEARS)) {
    return new Refusal("YEAR_OUT_OF_RANGE", { field });
  }
  return new Refusal("INVALID_VALUE", { field });
}

function isEmpty(value: unknown): boolean {
  return value === undefined || value === null || value === "" || (Array.isArray(value) && value.length === 0);
}

function fieldName(path: PropertyKey[]): string | undefined {
  if (path.length === 0) return undefined;
  return path
    .map((part) => (typeof part === "number" ? `[${part}]` : `.${String(part)}`))
    .join("")
    .replace(/^\./, "");
}
