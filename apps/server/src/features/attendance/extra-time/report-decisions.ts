import { decidedMinutes, EXTRA_TIME_OUTCOMES, OUTCOME_NAMES } from "@hr/rules/attendance/extra-time-decision";
import { monthOf, periodOfDays } from "@hr/rules/calendar/dates";
import { formatDuration } from "@hr/rules/calendar/format-dates";
import type { MemberContext } from "../../../context/context.ts";
import { translatedDate, translatedPeriod } from "../../../translated.ts";
import { notifyEach, type Notice } from "../../notifications/notify.ts";
import { recordAudits } from "../../organisation/audit/audit.ts";
import type { DecisionChange } from "./decisions.ts";

function isTakenBack(change: DecisionChange): boolean {
  return decidedMinutes(change) === 0;
}

export function auditDecisions(context: MemberContext, changes: DecisionChange[]): Promise<void> {
  const inWords = (minutes: number): string | null => (minutes > 0 ? formatDuration(minutes) : null);

  return recordAudits(
    context,
    changes.map((change) => {
      const date = translatedDate(change.date);
      const verb = isTakenBack(change)
        ? { en: "Took back the decision on the extra time", it: "Ha annullato la decisione sulle ore in più" }
        : { en: "Decided the extra time", it: "Ha valutato le ore in più" };
      return {
        topic: "decisions",
        memberId: change.memberId,
        summary: { en: `${verb.en} of ${change.name}, ${date.en}`, it: `${verb.it} di ${change.name}, ${date.it}` },
        changes: EXTRA_TIME_OUTCOMES.map((outcome) => ({
          label: OUTCOME_NAMES[outcome],
          before: inWords(change.before[`${outcome}Minutes`]),
          after: inWords(change.after[`${outcome}Minutes`]),
        })),
      };
    }),
  );
}

/** Each person gets one notice for all their days. */
export function tellOfDecisions(context: MemberContext, changes: DecisionChange[]): Promise<void> {
  const byPerson = Map.groupBy(changes, ({ memberId }) => memberId);
  return notifyEach(
    context,
    [...byPerson].map(([memberId, own]) => ({ ...decidedNotice(own, context.member.name), memberId })),
  );
}

function decidedNotice(changes: DecisionChange[], deciderName: string): Notice {
  const period = periodOfDays(changes);
  const dates = translatedPeriod(period);
  const verb = changes.every(isTakenBack)
    ? { en: "took back the decision on your extra time", it: "ha annullato la decisione sulle tue ore in più" }
    : { en: "decided on your extra time", it: "ha valutato le tue ore in più" };

  return {
    topic: "decisions",
    text: { en: `${deciderName} ${verb.en} (${dates.en})`, it: `${deciderName} ${verb.it} (${dates.it})` },
    path: changes.length === 1 ? `/attendance/day?date=${period.start}` : `/attendance?month=${monthOf(period.start)}`,
  };
}
