import type { CalendarMonth } from "@hr/rules/calendar/dates";
import { addMinutes } from "@hr/rules/calendar/instants";
import { isAboutTimesheet, type BoardLine } from "@hr/rules/payroll/board";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { Member, MemberContext, WritingTask } from "../../../context/context.ts";
import { notifyEach } from "../../notifications/notify.ts";
import { loadBoardLines } from "./board-lines.ts";
import { reminderNotice } from "./notices.ts";

const MINUTES_BETWEEN_REMINDERS = 60;

/** Sends one notice to each owner of a line on the board. Gives how many were told. */
export async function remindEveryone(task: WritingTask, month: CalendarMonth): Promise<number> {
  const { lines } = await loadBoardLines(task, month);
  return task.commit((context) => remindOwners(context, month, lines));
}

async function remindOwners(context: MemberContext, month: CalendarMonth, board: BoardLine[]): Promise<number> {
  const byOwner = linesByOwner(board, context.member);
  if (byOwner.size === 0) return 0;

  await recordReminder(context, month);
  await notifyEach(
    context,
    [...byOwner].map(([memberId, lines]) => ({ ...reminderNotice(month, lines), memberId })),
  );
  return byOwner.size;
}

/** The lines that hold up payroll, by owner, leaving out the one who sends the reminders. */
export function linesByOwner(lines: BoardLine[], sender: Member): Map<string, [BoardLine, ...BoardLine[]]> {
  const byOwner = new Map<string, [BoardLine, ...BoardLine[]]>();
  for (const line of lines.filter((each) => !isAboutTimesheet(each))) {
    for (const ownerId of line.ownerIds) {
      const own = byOwner.get(ownerId);
      if (own) own.push(line);
      else byOwner.set(ownerId, [line]);
    }
  }
  byOwner.delete(sender.id);
  return byOwner;
}

async function recordReminder({ db, now }: MemberContext, month: CalendarMonth): Promise<void> {
  await db
    .insertInto("monthReminders")
    .values({ month, sentAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(["orgId", "month"])
        .doUpdateSet({ sentAt: now })
        .where("monthReminders.sentAt", "<=", addMinutes(now, -MINUTES_BETWEEN_REMINDERS)),
    )
    .returning("month")
    .executeTakeFirstOrThrow(() => new Refusal("MONTH_REMINDED_LATELY"));
}
