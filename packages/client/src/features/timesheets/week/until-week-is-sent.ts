import { weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { Refusal } from "@hr/rules/refusals/refusal";
import { onlineManager } from "@tanstack/react-query";
import { Outage } from "../../../api/outage.ts";
import type { Queue } from "../../../sync/create-queue.ts";
import { entryCommand } from "../commands.ts";

/** Sends the week's queued hours, and fails if any of them is refused or does not reach the server. */
export async function untilWeekIsSent(queue: Queue, weekStart: CalendarDate): Promise<void> {
  const left = await queue.flush(
    ({ command, payload }) =>
      command === entryCommand.name && weekOf(entryCommand.payload.parse(payload).date).start === weekStart,
  );
  if (left.some(({ state }) => state === "refused")) throw new Refusal("WEEK_HAS_REFUSED_HOURS");
  if (left.length > 0) throw new Outage(onlineManager.isOnline() ? "unreachable" : "offline");
}
