import { FROM_THE_START, inForceOn } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { formatHours, weekdayName } from "@hr/rules/people/hours";
import { PERSON_LABELS } from "@hr/rules/people/labels";
import type { DayPattern } from "@hr/rules/people/terms";
import type { MemberContext } from "../../context/context.ts";
import { announceChange } from "../../live/announce.ts";
import { recordAudit, type AuditChange } from "../organisation/audit/audit.ts";
import { loadPersonToChange } from "./queries.ts";
import { listTerms, requireManagedSite, type NamedTerms } from "./terms.ts";

/** Checks and records how a person's terms on a date differ from their earlier history, and has their leave recounted. */
export async function termsChanged(
  context: MemberContext,
  { memberId, validFrom }: { memberId: string; validFrom: CalendarDate },
  earlierHistory: NamedTerms[],
): Promise<void> {
  const { name } = await loadPersonToChange(context, memberId);
  const before = inForceOn(earlierHistory, validFrom);
  const after = inForceOn(await listTerms(context, memberId), validFrom);
  for (const { siteId } of [before, after]) requireManagedSite(context.member, siteId);

  await recordAudit(context, {
    topic: "people",
    memberId,
    summary: { en: `Changed the site and hours of ${name}`, it: `Ha modificato sede e orario di ${name}` },
    changes: [
      { label: { en: "From", it: "Dal" }, before: null, after: validFrom === FROM_THE_START ? null : validFrom },
      { label: PERSON_LABELS.siteName, before: before.siteName, after: after.siteName },
      { label: PERSON_LABELS.scheduleName, before: before.scheduleName, after: after.scheduleName },
      { label: PERSON_LABELS.contractName, before: before.contractName, after: after.contractName },
      {
        label: { en: "First day of the cycle", it: "Primo giorno del ciclo" },
        before: before.cycleStart,
        after: after.cycleStart,
      },
      { label: PERSON_LABELS.exemptFromClocking, before: before.exemptFromClocking, after: after.exemptFromClocking },
      ...after.pattern.map((day, weekday) => dayChange(weekday, before.pattern[weekday], day)),
    ],
  });
  const { effects } = context.runtime;
  if (before.scheduleId || after.scheduleId) await effects.shiftsChanged(context, [memberId], validFrom);
  else await effects.calendarChanged(context, [memberId]);
  await announceChange(context.db, [memberId]);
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
