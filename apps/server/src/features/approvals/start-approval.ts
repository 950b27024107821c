import type { Subject } from "@hr/rules/approvals/subjects";
import type { Period } from "@hr/rules/calendar/dates";
import type { MinorUnits } from "@hr/rules/money/currency";
import type { MemberContext } from "../../context/context.ts";
import { announceChange } from "../../live/announce.ts";
import { notify } from "../notifications/notify.ts";
import { waitingNotice } from "./notices.ts";

/** A record that asks for approval, and what its line in the inbox shows. */
export interface Submission {
  subject: Subject;
  id: string;
  requesterId: string;
  period: Period;
  /** The requester's own words, such as a report's title or a destination. */
  title?: string;
  /** In the accounting currency. Steps with `amountOver` measure it. */
  amount?: MinorUnits;
  minutes?: number;
  /** How many things the approver should look at. An item with none is clean. */
  warnings?: number;
}

export async function startApproval(context: MemberContext, submission: Submission): Promise<void> {
  const { db, now, organisation } = context;
  const { subject, id, requesterId, period, title = "", amount, minutes, warnings = 0 } = submission;

  const requester = await db
    .selectFrom("members")
    .leftJoin("members as manager", (join) =>
      join.onRef("manager.id", "=", "members.managerId").on("manager.active", "=", true),
    )
    .select(["members.name", "manager.id as managerId"])
    .where("members.id", "=", requesterId)
    .executeTakeFirstOrThrow();
  const round = await db
    .insertInto("approvalRounds")
    .values({
      subject,
      subjectId: id,
      requesterId,
      submittedAt: now,
      title,
      startDate: period.start,
      endDate: period.end,
      amount,
      minutes,
      warnings,
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  await db
    .insertInto("approvalSteps")
    .values({ roundId: round.id, position: 1, approverId: requester.managerId, status: "waiting" })
    .execute();

  const hr = await db
    .selectFrom("members")
    .select("id")
    .where("role", "=", "hr")
    .where("id", "!=", requesterId)
    .execute();
  const approverIds = requester.managerId ? [requester.managerId] : hr.map((member) => member.id);
  await notify(context, approverIds, waitingNotice(submission, requester.name));
  await announceChange(db, [organisation.id]);
}
