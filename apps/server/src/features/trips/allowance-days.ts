import { datesOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { isEditable } from "@hr/rules/expenses/lifecycle";
import type { MinorUnits } from "@hr/rules/money/currency";
import { Refusal } from "@hr/rules/refusals/refusal";
import { allowanceRateOn, type Cover } from "@hr/rules/trips/allowance";
import { costsOn, coverOf } from "@hr/rules/trips/provisions";
import { daysSoFar } from "@hr/rules/trips/trip-actions";
import { isOpenTrip } from "@hr/rules/trips/trip-lifecycle";
import type { NotNull } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { deleteDrafts } from "../expenses/delete-expense.ts";
import { loadProvidedCosts } from "../expenses/provided-costs.ts";
import { loadVisibleTrip, type Trip } from "./load-trip.ts";

export interface ClaimedDay {
  date: CalendarDate;
  cover: Cover;
  amount: MinorUnits;
  expenseId: string;
  submitted: boolean;
}

interface AllowanceDay {
  date: CalendarDate;
  fullRate: MinorUnits;
  claim: ClaimedDay | null;
}

export async function loadClaimedDays(db: Db, tripId: string): Promise<ClaimedDay[]> {
  const days = await db
    .selectFrom("allowanceDays")
    .innerJoin("expenses", "expenses.id", "allowanceDays.expenseId")
    .select(["allowanceDays.date", "cover", "amount", "expenseId", "status"])
    .where("allowanceDays.tripId", "=", tripId)
    .$narrowType<{ amount: NotNull }>()
    .execute();
  return days.map((day) => ({ ...day, submitted: !isEditable(day) }));
}

/** The trip's days so far for which an allowance can be claimed, or has been. */
export async function loadAllowanceDays(db: Db, trip: Trip): Promise<AllowanceDay[]> {
  const rates = await db.selectFrom("allowanceRates").selectAll().orderBy("validFrom").execute();
  const claimed = await loadClaimedDays(db, trip.id);
  const days = datesOf(daysSoFar(trip, trip.today)).map((date) => ({
    date,
    fullRate: allowanceRateOn(rates, date, trip.abroad),
    claim: claimed.find((day) => day.date === date) ?? null,
  }));
  return days.filter(({ fullRate, claim }) => fullRate > 0 || claim);
}

export async function listAllowanceDays(
  context: MemberContext,
  tripId: string,
): Promise<(AllowanceDay & { provided: Cover; changeable: boolean })[]> {
  const { db, member, runtime } = context;
  const trip = await loadVisibleTrip(context, tripId);
  const days = (await loadAllowanceDays(db, trip)).map((day) => ({ ...day, tripId, tripEnd: trip.end }));
  if (days.length === 0) return [];

  const costs = await loadProvidedCosts(db, trip.memberId, days);
  // Vouchers are attendance, which not everyone who sees a trip may see.
  const voucherDates =
    member.id === trip.memberId ? await runtime.effects.loadVoucherDates(context, member.id, trip) : [];
  return days.map((day) => {
    const provisions = costsOn(day, costs).map(({ provides }) => provides);
    return {
      ...day,
      provided: coverOf(voucherDates.includes(day.date) ? [...provisions, "meals"] : provisions),
      changeable: day.claim ? !day.claim.submitted : isOpenTrip(trip.status),
    };
  });
}

/** Deletes the days' expenses, and the days go with them. */
export async function removeAllowances(context: MemberContext, days: ClaimedDay[]): Promise<void> {
  const submitted = days.find((day) => day.submitted);
  if (submitted) throw new Refusal("ALLOWANCE_SUBMITTED", { values: { day: submitted.date } });
  await deleteDrafts(
    context,
    days.map(({ expenseId }) => expenseId),
  );
}

/** The day of a voided allowance can be claimed anew, or cut from its trip. */
export async function freeAllowanceDay({ db }: MemberContext, expenseId: string): Promise<void> {
  await db.deleteFrom("allowanceDays").where("expenseId", "=", expenseId).execute();
}
