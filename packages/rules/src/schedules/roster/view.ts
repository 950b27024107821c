import { z } from "zod";
import { checkPeriod, daysBetween, type Period } from "../../calendar/dates.ts";
import { dateField, idField, optionalText } from "../../input/fields.ts";
import { parseInput } from "../../input/parse-input.ts";
import { Refusal } from "../../refusals/refusal.ts";

const MAX_DAYS = 31;

const rosterView = z.object({ start: dateField, end: dateField, search: optionalText(120), siteId: idField.nullish() });

/** The days and the people that a planner has in front of them. */
export type RosterView = z.output<typeof rosterView>;

export function parseRosterView(input: unknown): RosterView {
  const view = parseInput(rosterView, input);
  checkRosterPeriod(view);
  return view;
}

export function checkRosterPeriod(period: Period): void {
  checkPeriod(period);
  if (daysBetween(period.start, period.end) >= MAX_DAYS) {
    throw new Refusal("ROSTER_PERIOD_TOO_LONG", { values: { limit: MAX_DAYS } });
  }
}
