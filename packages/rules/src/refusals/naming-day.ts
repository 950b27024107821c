import type { CalendarDate } from "../calendar/dates.ts";
import { orRefusal } from "./or-refusal.ts";
import { Refusal } from "./refusal.ts";

/** Applies a rule to one of many days. Its refusal then says whose day it is about, and which. */
export function namingDay<Result>(
  { memberId, date }: { memberId: string; date: CalendarDate },
  rule: () => Result,
): Result {
  const result = orRefusal(rule);
  if (!(result instanceof Refusal)) return result;
  const values = { ...result.values, refusedMemberId: memberId, refusedDate: date };
  throw new Refusal(result.code, { field: result.field, values });
}
