import { FROM_THE_START, inForceOn, type Dated } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { formatDuration } from "@hr/rules/calendar/format-dates";
import { formatClockRanges } from "@hr/rules/calendar/site-clock";
import type { Language, Translated } from "@hr/rules/language";
import type { Contract } from "@hr/rules/schedules/contract";
import { COLOUR_NAMES, IS_DEFAULT, RULE_LABELS, SCHEDULE_LABELS, SHIFT_LABELS } from "@hr/rules/schedules/labels";
import { describeRules, type RuleNames } from "@hr/rules/schedules/rule-words";
import { entryName, type Schedule } from "@hr/rules/schedules/schedule";
import type { Shift } from "@hr/rules/schedules/shift";
import type { MemberContext } from "../../context/context.ts";
import { changesOf, recordAudit, type AuditChange, type AuditValue } from "../organisation/audit/audit.ts";
import { ACTIVE, NAME } from "../organisation/labels.ts";
import { loadAll, SHIFTS } from "./queries.ts";
import { haveSameVersions } from "./versions.ts";

interface Versioned {
  name: string;
  active: boolean;
  versions: Dated[];
}

/** A record before and after a change that starts on a date. A new one has no before. */
export interface DatedChange<Stored> {
  before: Stored | null;
  after: Omit<Stored, "id">;
  validFrom: CalendarDate;
}

/** Says which version the other lines of the entry are about. */
function versionChange({ before, after, validFrom }: DatedChange<Versioned>): AuditChange[] {
  if (!before || haveSameVersions(before, after)) return [];

  const hasIt = ({ versions }: Versioned): boolean => versions.some((version) => version.validFrom === validFrom);
  const date = validFrom === FROM_THE_START ? { en: "The first", it: "La prima" } : validFrom;
  if (!hasIt(before)) return [{ label: { en: "New version", it: "Nuova versione" }, before: null, after: date }];
  if (!hasIt(after)) return [{ label: { en: "Version removed", it: "Versione rimossa" }, before: null, after: date }];
  return [{ label: { en: "Version corrected", it: "Versione corretta" }, before: null, after: date }];
}

function record(
  context: MemberContext,
  noun: Translated,
  change: DatedChange<Versioned>,
  changes: AuditChange[],
): Promise<void> {
  const { before, after } = change;
  const verb = before ? { en: "Changed", it: "Ha modificato" } : { en: "Added", it: "Ha aggiunto" };
  return recordAudit(context, {
    topic: "settings",
    summary: { en: `${verb.en} ${noun.en} ${after.name}`, it: `${verb.it} ${noun.it} ${after.name}` },
    changes: [...changesOf({ name: NAME, active: ACTIVE }, before, after), ...versionChange(change), ...changes],
  });
}

export function auditShift(context: MemberContext, change: DatedChange<Shift>): Promise<void> {
  const { before, after, validFrom } = change;

  function describe({ label, colour, versions }: typeof after): Record<keyof typeof SHIFT_LABELS, AuditValue> {
    const hours = inForceOn(versions, validFrom);
    const isFlexible = hours.intervals.length === 0;
    return {
      ...hours,
      label,
      colour: COLOUR_NAMES[colour],
      intervals: isFlexible ? null : formatClockRanges(hours.intervals),
      morning: isFlexible ? formatDuration(hours.morning) : null,
      afternoon: isFlexible ? formatDuration(hours.afternoon) : null,
      entryWindow: hours.entryWindow && formatClockRanges([hours.entryWindow]),
    };
  }

  const changes = changesOf(SHIFT_LABELS, before && describe(before), describe(after));
  return record(context, { en: "the shift", it: "il turno" }, change, changes);
}

export async function auditSchedule(context: MemberContext, change: DatedChange<Schedule>): Promise<void> {
  const { before, after, validFrom } = change;
  const labels = { isDefault: IS_DEFAULT, ...SCHEDULE_LABELS };
  const shifts = await loadAll(context.db, SHIFTS);

  function describe({ isDefault, versions }: typeof after): Record<keyof typeof labels, AuditValue> {
    const { days, worksHolidays } = inForceOn(versions, validFrom);
    const listIn = (language: Language): string => days.map((entry) => entryName(entry, shifts, language)).join(", ");
    return { isDefault, worksHolidays, days: { en: listIn("en"), it: listIn("it") } };
  }

  const changes = changesOf(labels, before && describe(before), describe(after));
  await record(context, { en: "the schedule", it: "l'orario" }, change, changes);
}

export function auditContract(context: MemberContext, change: DatedChange<Contract>, names: RuleNames): Promise<void> {
  const { before, after, validFrom } = change;
  const labels = { isDefault: IS_DEFAULT, ...RULE_LABELS };

  function describe({ isDefault, versions }: typeof after): Record<keyof typeof labels, AuditValue> {
    return { isDefault, ...describeRules(inForceOn(versions, validFrom), names) };
  }

  const changes = changesOf(labels, before && describe(before), describe(after));
  return record(context, { en: "the contract", it: "il contratto" }, change, changes);
}
