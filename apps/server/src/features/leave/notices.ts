import { can } from "@hr/rules/accounts/access";
import type { Translated } from "@hr/rules/language";
import type { MemberContext, OrganisationContext } from "../../context/context.ts";
import { translatedPeriod } from "../../translated.ts";
import { notify, notifyEach } from "../notifications/notify.ts";
import { recordAudits } from "../organisation/audit/audit.ts";
import { recordLeaveChanges, type LeaveChangeKind } from "./leave-changes.ts";
import type { Leave } from "./leave-records.ts";

const CHANGES = {
  entered: { en: "Entered", it: "inserito" },
  shortened: { en: "Shortened", it: "accorciato" },
  cancelled: { en: "Cancelled", it: "annullato" },
  corrected: { en: "Corrected", it: "corretto" },
};

type ChangedLeave = Pick<Leave, "id" | "memberId" | "memberName" | "start" | "end">;

/** Adds to the leave's history. One's own change is told to one's manager. Any other is told to the owner, and audited. */
export function reportLeaveChange(context: MemberContext, leave: ChangedLeave, change: LeaveChangeKind): Promise<void> {
  return reportLeaveChanges(context, [leave], change);
}

export async function reportLeaveChanges(
  context: MemberContext,
  leave: ChangedLeave[],
  change: LeaveChangeKind,
): Promise<void> {
  await recordLeaveChanges(context, leave, change);
  await tellOfChanges(context, leave, CHANGES[change]);
  const { member } = context;
  const audited = leave.filter(({ memberId }) => memberId !== member.id || can(member, "leave.manage"));
  await auditChanges(context, audited, CHANGES[change]);
}

function tellOfChanges(context: MemberContext, changed: ChangedLeave[], verb: Translated): Promise<void> {
  const { member } = context;
  return notifyEach(
    context,
    changed.flatMap((leave) => {
      const isOwn = leave.memberId === member.id;
      const readerId = isOwn ? member.managerId : leave.memberId;
      if (!readerId) return [];

      const dates = translatedPeriod(leave);
      const whose = isOwn ? { en: "their", it: "sua" } : { en: "your", it: "tua" };
      return {
        memberId: readerId,
        topic: "changes",
        text: {
          en: `${member.name} ${verb.en.toLowerCase()} ${whose.en} leave for ${dates.en}`,
          it: `${member.name} ha ${verb.it} una ${whose.it} assenza: ${dates.it}`,
        },
        path: `/leave/requests/${leave.id}`,
      };
    }),
  );
}

function auditChanges(context: MemberContext, changed: ChangedLeave[], verb: Translated): Promise<void> {
  return recordAudits(
    context,
    changed.map((leave) => {
      const dates = translatedPeriod(leave);
      return {
        topic: "corrections",
        memberId: leave.memberId,
        summary: {
          en: `${verb.en} leave of ${leave.memberName} for ${dates.en}`,
          it: `Ha ${verb.it} un'assenza di ${leave.memberName}: ${dates.it}`,
        },
      };
    }),
  );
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
