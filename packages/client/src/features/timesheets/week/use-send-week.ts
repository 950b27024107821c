import { weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { Refusal } from "@hr/rules/refusals/refusal";
import { onlineManager } from "@tanstack/react-query";
import { Outage } from "../../../api/outage.ts";
import { useQueue } from "../../../sync/queue-context.ts";
import { isWriteOf } from "../../../sync/queued-write.ts";
import { useProvided } from "../../../use-provided.ts";
import { entryCommand, stopTimerCommand } from "../commands.ts";
import { GridCellsContext, saveCells } from "./grid-cells.ts";

/** Brings the week's typed and queued hours to the server, and fails if any are refused or do not arrive. */
export function useSendWeek(weekStart: CalendarDate): () => Promise<void> {
  const queue = useQueue();
  const cells = useProvided(GridCellsContext);

  return async () => {
    const accepted = await saveCells(cells);
    const left = await queue.flush(
      (write) =>
        (isWriteOf(entryCommand, write) || isWriteOf(stopTimerCommand, write)) &&
        weekOf(write.payload.date).start === weekStart,
    );
    if (!accepted || left.some(({ state }) => state === "refused")) {
      throw new Refusal("WEEK_HAS_REFUSED_HOURS");
    }
    if (left.length > 0) throw new Outage(onlineManager.isOnline() ? "unreachable" : "offline");
  };
}
