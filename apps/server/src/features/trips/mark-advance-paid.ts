import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { checkAdvanceDate } from "@hr/rules/trips/advance";
import type { MemberContext } from "../../context/context.ts";
import { moveAdvance } from "./move-advance.ts";
import { recordTripAction } from "./record-trip-action.ts";

/** Without a date, it was paid today. */
export async function markAdvancePaid(context: MemberContext, id: string, date?: CalendarDate | null): Promise<string> {
  const today = dateInZone(context.now, context.organisation.timeZone);
  const paidOn = date ?? today;
  const trip = await moveAdvance(context, id, "pay", paidOn);
  checkAdvanceDate(paidOn, trip, today);

  await recordTripAction(context, trip, "advancePaid", [
    { label: { en: "Paid on", it: "Data di pagamento" }, before: null, after: paidOn },
  ]);
  return id;
}
