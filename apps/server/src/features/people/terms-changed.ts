import { FROM_THE_START, inForceOn } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { formatHours, weekdayName } from "@hr/rules/people/hours";
import { KEEPS_TIMESHEET, PERSON_LABELS } from "@hr/rules/people/labels";
import type { DayPattern } from "@hr/rules/people/terms";
import type { MemberContext } from "../../context/context.ts";
import { announceChange } from "../../live/announce.ts";
import { recordAudits, type AuditChange } from "../organisation/audit/audit.ts";
import { loadPersonToChange } from "./queries.ts";
import { loadNamedTerms, requireManagedSite, type NamedTerms } from "./terms.ts";

/** Checks and records how a person's terms on a date differ from their earlier history, and has their leave recounted. */
export async function termsChanged(
  context: MemberContext,
  { memberId, validFrom }: { memberId: string; validFrom: CalendarDate },
  earlierHistory: NamedTerms[],
): Promise<void> {
  const { name } = await loadPersonToChange(context, memberId);
  await termsOfManyChanged(context, [{ id: memberId, name, before: inForceOn(earlierHistory, validFrom) }], validFrom);
}

/** The same for people whom the member may change, each with the terms that they had on that date. */
export async function termsOfManyChanged(
  context: MemberContext,
  people: { id: string; name: string; before: NamedTerms }[],
  validFrom: CalendarDate,
): Promise<void> {
  const memberIds = people.map(({ id }) => id);
  const histories = await loadNamedTerms(context, memberIds);
  const changed = people.map((person) => ({ ...person, after: inForceOn(histories.get(person.id) ?? [], validFrom) }));
  const allTerms = changed.flatMap(({ before, after }) => [before, after]);
  for (const { siteId } of allTerms) requireManagedSite(context.member, siteId);

  await recordAudits(
    context,
    changed.map(({ id, name, before, after }) => ({
      topic: "people",
      memberId: id,
      summary: { en: `Changed the site and hours of ${name}`, it: `Ha modificato sede e orario di ${name}` },
      changes: termsChanges(before, after, validFrom),
    })),
  );
  const { effects } = context.runtime;
  if (allTerms.some(({ scheduleId }) => scheduleId)) await effects.shiftsChanged(context, memberIds, validFrom);
  else await effects.calendarChanged(context, memberIds);
  await announceChange(context.db, memberIds);
}

function termsChanges(before: NamedTerms, after: NamedTerms, validFrom: CalendarDate): AuditChange[] {
  const shown = (date: CalendarDate): CalendarDate | null => (date === FROM_THE_START ? null : date);
  return [
    { label: { en: "From", it: "Dal" }, before: null, after: shown(validFrom) },
    { label: PERSON_LABELS.siteName, before: before.siteName, after: after.siteName },
    { label: PERSON_LABELS.scheduleName, before: before.scheduleName, after: after.scheduleName },
    { label: PERSON_LABELS.contractName, before: before.contractName, after: after.contractName },
    {
      label: { en: "First day of the cycle", it: "Primo giorno del ciclo" },
      before: shown(before.cycleStart),
      after: shown(after.cycleStart),
    },
    { label: PERSON_LABELS.exemptFromClocking, before: before.exemptFromClocking, after: after.exemptFromClocking },
    { label: KEEPS_TIMESHEET, before: before.keepsTimesheet, after: after.keepsTimesheet },
    ...after.week.map((day, weekday) => dayChange(weekday, before.week[weekday], day)),
  ];
}

function dayChange(weekday: number, before: DayPattern | undefined, after: DayPattern): AuditChange {
  return {
    label: { en: weekdayName(weekday, "en"), it: weekdayName(weekday, "it") },
    before: before ? hoursOf(before) : null,
    after: hoursOf(after),
  };
}

/** As in `4:00 + 3:30`. */
function hoursOf({ morning, afternoon }: DayPattern): string {
  return [morning, afternoon].map(formatHours).join(" + ");
}
