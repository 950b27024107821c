import { PUNCH_KINDS } from "@hr/rules/attendance/punch";
import { addDays, monthOf, type CalendarDate } from "@hr/rules/calendar/dates";
import type { MemberContext } from "../../src/context/context.ts";
import { correctDays } from "../../src/features/attendance/batches/correct-days.ts";
import { loadGridDays } from "../../src/features/attendance/grid/queries.ts";
import { FOUNDER } from "./cast.ts";
import { act, personNamed, type Demo } from "./demo.ts";

const STILL_MISSING = ["Dario Fabbri", "Enrico Pavan", "Katia Longo"];
const CORRECTED = "Ion Munteanu";

/** Four of the plant's workers forgot an Out some days ago, and HR has corrected one of those days. */
export function seedMissingOuts(demo: Demo): Promise<void> {
  const latest = addDays(demo.period.end, -3);
  return act(demo, personNamed(demo, FOUNDER.name), demo.runtime.clock(), async (context) => {
    for (const name of STILL_MISSING) await forgetOut(context, personNamed(demo, name).id, latest);

    const { id } = personNamed(demo, CORRECTED);
    const date = await forgetOut(context, id, latest);
    const days = (await loadGridDays(context, id, monthOf(date)))
      .filter((day) => day.date === date)
      .map((day) => ({
        ...day,
        punches: day.suggestion.flatMap((span) => PUNCH_KINDS.map((kind) => ({ kind, time: span[kind] }))),
      }));
    await correctDays(context, { days, reason: "The badge reader was out of order." });
  });
}

/** Gives the work day that lost its Out. */
async function forgetOut({ db }: MemberContext, memberId: string, latest: CalendarDate): Promise<CalendarDate> {
  const lastOut = db
    .selectFrom("punches")
    .select("id")
    .where("memberId", "=", memberId)
    .where("kind", "=", "out")
    .where("workDate", "<=", latest)
    .orderBy("at", "desc")
    .limit(1);
  const { workDate } = await db
    .deleteFrom("punches")
    .where("memberId", "=", memberId)
    .where("id", "=", lastOut)
    .returning("workDate")
    .executeTakeFirstOrThrow();
  return workDate;
}
