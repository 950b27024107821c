import type { CalendarDate } from "../calendar/dates.ts";
import { formatDuration } from "../calendar/format-dates.ts";
import type { Translated } from "../language.ts";
import type { PayItem } from "../schedules/pay-items.ts";
import { certificateFact, staffChangeFacts, type DatedFact } from "./dated-facts.ts";
import { isCountedInDays, SETTING_ITEMS } from "./pay-codes.ts";
import { payCodeOf, type PayLine } from "./pay-lines.ts";
import { siteNameOf, type MonthHeader, type PayrollMonth, type PayrollPerson } from "./payroll-month.ts";
import { PAYROLL_WORDS } from "./words.ts";

/** A time reads as in `7 h 30 min`, a day as `1`, and null stands for nothing. A closed month keeps its own wording. */
export interface Change {
  what: Translated;
  before: string | null;
  after: string | null;
}

interface DatedChange {
  date: CalendarDate | null;
  change: Change;
}

export interface Difference extends DatedChange {
  /** Null for a code, which is the organisation's. The name is then the organisation's too. */
  personId: string | null;
  name: string;
}

const ON_THE_PAYROLL = { en: "On the payroll", it: "In organico" };

/** The figures, people, numbers and codes that a new version of the month would change. */
export function differencesBetween(closed: PayrollMonth, now: PayrollMonth): Difference[] {
  const { header } = now;
  const ofCodes = codeChanges(closed, now)
    .filter(isChange)
    .map((change) => ({ personId: null, name: header.organisationName, date: null, change }));

  const uncounted = uncountedKeys(closed.header);
  const ofPeople = pairUp(closed.people, now.people, ({ id }) => id).flatMap(({ before, after, either }) => {
    const details = detailChanges(before, after).map((change) => ({ date: null, change }));
    const lines = after?.lines.filter(({ key }) => !uncounted.has(key)) ?? [];
    const facts = before && after ? factChanges(before, after, header) : [];
    return [...details, ...lineChanges(before?.lines ?? [], lines, header), ...facts]
      .filter(({ change }) => isChange(change))
      .map((dated) => ({ personId: either.id, name: either.name, ...dated }));
  });
  return [...ofCodes, ...ofPeople];
}

/** A version from a release that did not count an item has no code for it, and says nothing about it. */
function uncountedKeys({ codes }: MonthHeader): Set<string> {
  return new Set(SETTING_ITEMS.filter((item) => !codes.some(({ key }) => key === item)));
}

function isChange({ before, after }: Change): boolean {
  return before !== after;
}

function codeChanges({ header: old, people }: PayrollMonth, { header }: PayrollMonth): Change[] {
  const used = new Set(people.flatMap(({ keys }) => keys));
  const codes = pairUp(old.codes, header.codes, ({ key }) => key)
    .filter(({ either }) => used.has(either.key))
    .map(({ before, after, either }) => ({
      what: either.name,
      before: before?.code || null,
      after: after?.code || null,
    }));
  return [
    { what: PAYROLL_WORDS.companyCode, before: old.companyCode || null, after: header.companyCode || null },
    ...codes,
  ];
}

function detailChanges(before: PayrollPerson | undefined, after: PayrollPerson | undefined): Change[] {
  if (!before || !after) return [{ what: ON_THE_PAYROLL, before: before?.name ?? null, after: after?.name ?? null }];
  return [
    { what: PAYROLL_WORDS.name, before: before.name, after: after.name },
    { what: PAYROLL_WORDS.payrollNumber, before: before.payrollNumber, after: after.payrollNumber },
    { what: PAYROLL_WORDS.codiceFiscale, before: before.codiceFiscale, after: after.codiceFiscale },
  ];
}

function factChanges(closed: PayrollPerson, now: PayrollPerson, { month }: MonthHeader): DatedChange[] {
  function factsOf({ certificates, staffChanges }: PayrollPerson): DatedFact[] {
    const compared = closed.staffChanges === null ? [] : (staffChanges ?? []);
    return [...certificates.map((each) => certificateFact(each, month)), ...compared.flatMap(staffChangeFacts)];
  }

  return pairUp(factsOf(closed), factsOf(now), ({ date, key }) => date + key).map(({ before, after, either }) => ({
    date: either.date,
    change: { what: either.what, before: before?.value ?? null, after: after?.value ?? null },
  }));
}

function lineChanges(closed: PayLine[], now: PayLine[], header: MonthHeader): DatedChange[] {
  // Nearly everyone's month is unchanged, and this is far quicker to see than to pair their lines.
  if (closed.length === now.length && closed.every((line, index) => isSameLine(line, now[index]))) return [];

  const changes: { date: CalendarDate; change: Change }[] = [];
  const movedDates = new Set<CalendarDate>();

  for (const { before, after, either } of pairUp(closed, now, ({ date, key }) => date + key)) {
    const { date } = either;
    if (before?.minutes !== after?.minutes) {
      const code = payCodeOf(either, header.codes);
      changes.push({ date, change: { what: code.name, before: amountOf(before, code), after: amountOf(after, code) } });
    }
    if (before && after && before.siteId !== after.siteId && !movedDates.has(date)) {
      movedDates.add(date);
      const [from, to] = [siteNameOf(header, before.siteId), siteNameOf(header, after.siteId)];
      changes.push({ date, change: { what: PAYROLL_WORDS.site, before: from, after: to } });
    }
  }
  return changes.sort((one, other) => one.date.localeCompare(other.date));
}

function isSameLine({ date, key, siteId, minutes }: PayLine, other: PayLine | undefined): boolean {
  return date === other?.date && key === other.key && siteId === other.siteId && minutes === other.minutes;
}

function amountOf(line: PayLine | undefined, { item }: PayItem): string | null {
  if (!line) return null;
  return isCountedInDays(item) ? "1" : formatDuration(line.minutes);
}

/** Matches the items of two lists by key. An item that only one list has is paired with nothing. */
function pairUp<Item>(
  befores: readonly Item[],
  afters: readonly Item[],
  keyOf: (item: Item) => string,
): { before?: Item; after?: Item; either: Item }[] {
  const unmatched = new Map(befores.map((item) => [keyOf(item), item]));
  const pairs = afters.map((after) => {
    const key = keyOf(after);
    const before = unmatched.get(key);
    unmatched.delete(key);
    return { before, after, either: after };
  });
  return [...pairs, ...[...unmatched.values()].map((before) => ({ before, either: before }))];
}
