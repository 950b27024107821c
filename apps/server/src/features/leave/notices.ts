import { can } from "@hr/rules/accounts/access";
import type { Translated } from "@hr/rules/language";
import type { MemberContext, OrganisationContext } from "../../context/context.ts";
import { translatedPeriod } from "../../translated.ts";
import { notify } from "../notifications/notify.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { recordLeaveChanges, type LeaveChangeKind } from "./leave-changes.ts";
import type { Leave } from "./leave-records.ts";

const CHANGES = {
  entered: { en: "Entered", it: "inserito" },
  shortened: { en: "Shortened", it: "accorciato" },
  cancelled: { en: "Cancelled", it: "annullato" },
  corrected: { en: "Corrected", it: "corretto" },
};

/** Adds to the leave's history. One's own change is told to one's manager. Any other is told to the owner, and audited. */
export async function reportLeaveChange(
  context: MemberContext,
  leave: Pick<Leave, "id" | "memberId" | "memberName" | "start" | "end">,
  change: LeaveChangeKind,
): Promise<void> {
  const { member } = context;
  const verb = CHANGES[change];
  const dates = translatedPeriod(leave);
  const isOwn = leave.memberId === member.id;
  const readerId = isOwn ? member.managerId : leave.memberId;
  const whose = isOwn ? { en: "their", it: "sua" } : { en: "your", it: "tua" };

  await recordLeaveChanges(context, [leave], change);
  if (readerId) {
    await notify(context, [readerId], {
      topic: "changes",
      text: {
        en: `${member.name} ${verb.en.toLowerCase()} ${whose.en} leave for ${dates.en}`,
        it: `${member.name} ha ${verb.it} una ${whose.it} assenza: ${dates.it}`,
      },
      path: `/leave/requests/${leave.id}`,
    });
  }
  if (!isOwn || can(member, "leave.manage")) {
    await recordAudit(context, {
      topic: "corrections",
      memberId: leave.memberId,
      summary: {
        en: `${verb.en} leave of ${leave.memberName} for ${dates.en}`,
        it: `Ha ${verb.it} un'assenza di ${leave.memberName}: ${dates.it}`,
      },
    });
  }
}

/** Tells people of a change that shows on their Leave screen. */
export function notifyOfLeave(
  context: OrganisationContext,
  people: { memberId: string }[],
  text: Translated,
): Promise<void> {
  const memberIds = new Set(people.map(({ memberId }) => memberId));
  return notify(context, [...memberIds], { topic: "changes", text, path: "/leave" });
}
