import { inForceOn } from "../calendar/dated.ts";
import { addDays, type CalendarDate } from "../calendar/dates.ts";
import { finder, theOnly, type Finder } from "../imports/finders.ts";
import { Refusal } from "../refusals/refusal.ts";
import { positionOn, rotates, type Cycle, type Schedule } from "../schedules/schedule.ts";
import type { PersonRow } from "./person-row.ts";
import type { Terms } from "./terms.ts";

const UNKNOWN = { site: "UNKNOWN_SITE", schedule: "UNKNOWN_SCHEDULE", contract: "UNKNOWN_CONTRACT" } as const;

// Payroll lists use the headings "Contratto" and "Orario" for these.
const KIND_OF_EMPLOYMENT =
  /^((a? ?tempo )?((in)?determinato|pieno|parziale)|permanent|fixed.?term|temporary|(full|part).?time|apprendistato|apprenticeship|tirocinio|stage|internship|[fp]t|t[id])$/i;

interface Choice {
  id: string;
  name: string;
  active: boolean;
}

/** The sites, schedules and contracts that a row may name. */
export interface TermsChoices extends Record<keyof typeof UNKNOWN, Finder<Choice>> {
  /** By id. */
  names: Map<string | null, string>;
  cycles: Map<string | null, Schedule["versions"]>;
}

export type RowTerms = Omit<Terms, "timeZone">;

export function termsChoices(
  sites: (Choice & { city: string })[],
  schedules: Omit<Schedule, "isDefault">[],
  contracts: Choice[],
): TermsChoices {
  const byName = finder(sites, ({ name }) => name);
  const byCity = finder(
    sites.filter(({ active }) => active),
    ({ city }) => city,
  );
  return {
    site: (cell) => (byName(cell).length > 0 ? byName(cell) : byCity(cell)),
    schedule: finder(schedules, ({ name }) => name),
    contract: finder(contracts, ({ name }) => name),
    names: new Map([...sites, ...schedules, ...contracts].map(({ id, name }) => [id, name])),
    cycles: new Map(schedules.map(({ id, versions }) => [id, versions])),
  };
}

/** Lays the row over the terms that the person has on the date. An empty cell leaves what is there. */
export function termsOfRow(choices: TermsChoices, row: PersonRow, current: RowTerms, date: CalendarDate): RowTerms {
  function choose(field: keyof typeof UNKNOWN, currentId: string | null): string | undefined {
    const cell = row[field];
    if (!cell || (field !== "site" && isKindOfEmployment(choices[field], cell))) return undefined;
    const choice = theOnly(choices[field](cell));
    if (!choice) throw new Refusal(UNKNOWN[field], { field });
    if (!choice.active && choice.id !== currentId) throw new Refusal("NAME_ARCHIVED", { field });
    return choice.id;
  }

  const terms = {
    ...current,
    siteId: choose("site", current.siteId) ?? current.siteId,
    scheduleId: choose("schedule", current.scheduleId) ?? current.scheduleId,
    contractId: choose("contract", current.contractId) ?? current.contractId,
    exemptFromClocking: row.exemptFromClocking ?? current.exemptFromClocking,
    keepsTimesheet: row.keepsTimesheet ?? current.keepsTimesheet,
  };

  const days = rotationOn(choices, terms, date)?.days.length;
  if (days === undefined || (row.cycleDay === null && terms.scheduleId === current.scheduleId)) return terms;
  if (row.cycleDay === null || row.cycleDay > days) {
    throw new Refusal("CYCLE_DAY_NEEDED", { field: "cycleDay", values: { days } });
  }
  return { ...terms, cycleStart: addDays(date, 1 - row.cycleDay) };
}

/** The row's schedule and contract, where they name none of the company's and only say "permanent" or the like. */
export function kindsOfEmploymentIn(choices: TermsChoices, row: PersonRow): string[] {
  return (["schedule", "contract"] as const).flatMap((field) => {
    const cell = row[field];
    return cell && isKindOfEmployment(choices[field], cell) ? cell : [];
  });
}

function isKindOfEmployment(find: Finder<Choice>, cell: string): boolean {
  return KIND_OF_EMPLOYMENT.test(cell) && find(cell).length === 0;
}

/** From 1. Null unless the schedule rotates. */
export function cycleDayOn(choices: TermsChoices, terms: RowTerms, date: CalendarDate): number | null {
  const cycle = rotationOn(choices, terms, date);
  return cycle && positionOn(cycle, terms.cycleStart, date) + 1;
}

function rotationOn({ cycles }: TermsChoices, { scheduleId }: RowTerms, date: CalendarDate): Cycle | null {
  const versions = cycles.get(scheduleId);
  const cycle = versions && inForceOn(versions, date);
  return cycle && rotates(cycle) ? cycle : null;
}
