import { monthOf, periodOfDays } from "@hr/rules/calendar/dates";
import type { Translated } from "@hr/rules/language";
import type { MemberContext } from "../../../context/context.ts";
import { translatedDate, translatedPeriod } from "../../../translated.ts";
import { notifyEach } from "../../notifications/notify.ts";
import { recordAudits, type AuditChange } from "../../organisation/audit/audit.ts";
import type { MemberDay } from "../punches.ts";
import type { BatchedDay } from "./batch-records.ts";

/** An entry for each day. The action is as in "Corrected the punches". */
export function auditDays<Change>(
  context: MemberContext,
  action: Translated,
  days: BatchedDay<Change>[],
  changesOf: (change: Change) => AuditChange[] = () => [],
): Promise<void> {
  return recordAudits(
    context,
    days.map(({ memberId, name, date, change }) => {
      const { en, it } = translatedDate(date);
      return {
        topic: "corrections",
        memberId,
        summary: { en: `${action.en} of ${name} on ${en}`, it: `${action.it} di ${name} del ${it}` },
        changes: changesOf(change),
      };
    }),
  );
}

/** Each person gets one notice for all their days. The action is as in "corrected your punches". */
export function tellOfDays(context: MemberContext, action: Translated, days: MemberDay[]): Promise<void> {
  const { name } = context.member;
  return notifyEach(
    context,
    [...Map.groupBy(days, ({ memberId }) => memberId)].map(([memberId, own]) => {
      const period = periodOfDays(own);
      const { en, it } = translatedPeriod(period);
      return {
        memberId,
        topic: "changes",
        text: { en: `${name} ${action.en} (${en})`, it: `${name} ${action.it} (${it})` },
        path: own.length === 1 ? `/attendance/day?date=${period.start}` : `/attendance?month=${monthOf(period.start)}`,
      };
    }),
  );
}
