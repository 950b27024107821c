import { addDays, type CalendarDate } from "@hr/rules/calendar/dates";
import { MAX_DAYS_APART } from "@hr/rules/cards/likeness";
import { matchCharges } from "@hr/rules/cards/match";
import { sql, type NotNull } from "kysely";
import type { OrganisationContext } from "../../context/context.ts";
import { batchesOf } from "../../database/batches.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { announceChange } from "../../live/announce.ts";
import { addChargeDrafts } from "../expenses/charges/charge-drafts.ts";
import { linkCharges } from "../expenses/charges/link-charges.ts";
import { CHARGE_COLUMNS, fromCharges, IS_OPEN } from "./charge-queries.ts";

const DISMISSED_IDS = sql<
  string[]
>`array(select expense_id from match_offers as offer where offer.charge_id = charge.id and dismissed)`;

const IS_NO_STANDING_DISMISSAL = sql<boolean>`dismissed_as is distinct from (select paid_by from expenses where id = expense_id)`;

const HAS_UNPAID_CLAIM_NEARBY = sql<boolean>`exists (
  select from expenses as claim
  where claim.member_id = charge.member_id and claim.paid_by = 'employee' and claim.status <> 'reimbursed'
    and claim.date between charge.date - ${sql.lit(MAX_DAYS_APART)} and charge.date + ${sql.lit(MAX_DAYS_APART)}
)`;

/** Approving the increase would overwrite the match. */
const HAS_NO_WAITING_INCREASE = sql<boolean>`not exists (
  select from expense_amendments where expense_id = expenses.id and approval = 'waiting'
)`;

function loadChargesToMatch(db: Db, memberIds: string[]) {
  return fromCharges(db)
    .select(CHARGE_COLUMNS)
    .select(["expenses.id as expenseId", IS_OPEN.as("isOpen"), DISMISSED_IDS.as("dismissedIds")])
    .where("charge.memberId", "=", anyOf(memberIds))
    .where("resolution", "is", null)
    .where((eb) => eb.or([IS_OPEN, HAS_UNPAID_CLAIM_NEARBY]))
    .orderBy("charge.id")
    .execute();
}

function loadExpensesToMatch(db: Db, memberIds: string[], since: CalendarDate) {
  return db
    .selectFrom("expenses")
    .select(["id", "memberId", "status", "date", "merchant", "amount", "currency", "amountBase", "paidBy"])
    .where("memberId", "=", anyOf(memberIds))
    .where("date", ">=", addDays(since, -MAX_DAYS_APART))
    .where(sql<boolean>`charge_id is null and amount <> 0 and journey is null and not set_by_trip`)
    .where(sql<boolean>`(paid_by = 'employee' or (paid_by = 'companyCard' and ${HAS_NO_WAITING_INCREASE}))`)
    .$narrowType<{ amount: NotNull }>()
    .orderBy("createdAt")
    .execute();
}

/**
 * Makes the sure matches between these people's charges and expenses, offers the doubtful ones, and gives each charge
 * that is left a draft. The caller has locked the people.
 */
export async function reconcile(context: OrganisationContext, memberIds: string[]): Promise<void> {
  const { db, organisation } = context;
  const card = await db
    .selectFrom("companyCards")
    .select("id")
    .where("memberId", "=", anyOf(memberIds))
    .limit(1)
    .executeTakeFirst();
  if (!card) return;

  await db.deleteFrom("matchOffers").where("memberId", "=", anyOf(memberIds)).where(IS_NO_STANDING_DISMISSAL).execute();
  const charges = await loadChargesToMatch(db, memberIds);
  const [since] = charges.map(({ date }) => date).toSorted();
  if (!since) return;

  const expensesOf = Map.groupBy(await loadExpensesToMatch(db, memberIds, since), ({ memberId }) => memberId);
  const chargesOf = Map.groupBy(charges, ({ memberId }) => memberId);
  const results = Array.from(chargesOf, ([memberId, own]) => ({
    memberId,
    ...matchCharges(own, expensesOf.get(memberId) ?? []),
  }));

  const matches = results.flatMap((result) => result.matches);
  await linkCharges(context, matches);

  const offers = results.flatMap(({ memberId, offers: pairs }) =>
    pairs.map(({ charge, expense }) => ({ memberId, chargeId: charge.id, expenseId: expense.id })),
  );
  for (const batch of batchesOf(offers)) await db.insertInto("matchOffers").values(batch).execute();

  const pairedIds = new Set([...matches.map(({ charge }) => charge.id), ...offers.map(({ chargeId }) => chargeId)]);
  await addChargeDrafts(
    context,
    charges.filter(({ id, expenseId }) => expenseId === null && !pairedIds.has(id)),
  );
  if (matches.length > 0) await announceChange(db, [organisation.id], ["expense"]);
}
