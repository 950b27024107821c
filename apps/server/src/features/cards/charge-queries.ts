import { UNEXPLAINED_STATES, type ChargeFacts, type ChargeState } from "@hr/rules/cards/charge";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermission, requirePermissionFor } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { containsWords } from "../../database/search.ts";
import { anyOf } from "../../database/sql.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";
import { IS_UNTOUCHED_CHARGE_DRAFT } from "../expenses/charges/charge-drafts.ts";
import { selectExpenses, type Expense } from "../expenses/select-expenses.ts";

export interface Charge extends ChargeFacts {
  id: string;
  memberId: string;
  holderName: string;
  lastFour: string;
  state: ChargeState;
  /** Why it was set aside. */
  reason: string;
}

export interface ChargeDetail extends Charge {
  isOpen: boolean;
  isSettled: boolean;
  expense: Expense | null;
  offers: Expense[];
}

export const IS_OPEN = sql<boolean>`(expenses.id is null or ${IS_UNTOUCHED_CHARGE_DRAFT})`;

const HAS_OFFER = sql<boolean>`charge.id in (select charge_id from match_offers where not dismissed)`;

const STATE = sql<ChargeState>`case
  when resolution is not null then resolution::text
  when ${HAS_OFFER} then 'toCheck'
  when expenses.status in ('submitted', 'approved', 'reimbursed') then 'submitted'
  else 'toSubmit'
end`;

export const IS_UNEXPLAINED = sql<boolean>`${STATE} = ${anyOf(UNEXPLAINED_STATES)}`;

export const WAS_IN_RUN = sql<boolean>`exists (select from payment_lines where source_id = charge.id)`;

const IS_SETTLED = sql<boolean>`${WAS_IN_RUN} or exists (
  select from repayments
  where repayments.member_id = charge.member_id and not exists (select from payment_lines where source_id = repayments.id)
)`;

export const CHARGE_COLUMNS = [
  "charge.id",
  "charge.memberId",
  "charge.date",
  "charge.merchant",
  "charge.amount",
  "charge.currency",
  "charge.originalAmount",
  "charge.originalCurrency",
  "charge.amountBase",
] as const;

/** Each charge with its expense, which the conditions in this file need. */
export function fromCharges(db: Db) {
  return db.selectFrom("cardCharges as charge").leftJoin("expenses", "expenses.chargeId", "charge.id");
}

function selectCharges(db: Db) {
  return fromCharges(db)
    .innerJoin("companyCards as card", "card.id", "charge.cardId")
    .innerJoin("members", "members.id", "charge.memberId")
    .select(CHARGE_COLUMNS)
    .select(["members.name as holderName", "lastFour", "reason", STATE.as("state")]);
}

export async function loadCharge(context: MemberContext, id: string): Promise<ChargeDetail> {
  const { db } = context;
  const charge = await selectCharges(db)
    .select([IS_OPEN.as("isOpen"), IS_SETTLED.as("isSettled")])
    .where("charge.id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
  await requirePermissionFor(context, "payments.view", charge.memberId);

  const offered = db
    .selectFrom("matchOffers")
    .select("expenseId")
    .where("chargeId", "=", id)
    .where("dismissed", "=", false);
  return {
    ...charge,
    expense: (await selectExpenses(db).where("chargeId", "=", id).executeTakeFirst()) ?? null,
    offers: await selectExpenses(db)
      .where("expenses.id", "in", offered)
      .orderBy("date")
      .orderBy("expenses.id")
      .execute(),
  };
}

/** What is unexplained comes first. */
function loadChargePage(charges: ReturnType<typeof selectCharges>, page: PageRequest): Promise<Page<Charge>> {
  return loadPage(charges.orderBy(IS_UNEXPLAINED, "desc").orderBy("charge.date", "desc").orderBy("charge.id"), page);
}

export function listOwnCharges({ db, member }: MemberContext, page: PageRequest): Promise<Page<Charge>> {
  requirePermission(member, "expenses.claim");
  return loadChargePage(selectCharges(db).where("charge.memberId", "=", member.id), page);
}

export function listChargesToCheck({ db, member }: MemberContext, page: PageRequest): Promise<Page<Charge>> {
  requirePermission(member, "payments.manage");
  return loadChargePage(selectCharges(db).where(HAS_OFFER), page);
}

export async function listChargesOfStatement(
  { db, member }: MemberContext,
  { id, search, page }: { id: string; search: string; page: PageRequest },
): Promise<Page<Charge>> {
  requirePermission(member, "payments.manage");
  await db.selectFrom("cardStatements").select("id").where("id", "=", id).executeTakeFirstOrThrow(notAllowed);

  const charges = selectCharges(db)
    .where("charge.id", "in", db.selectFrom("statementCharges").select("chargeId").where("statementId", "=", id))
    .where(containsWords(search, "charge.merchant", "members.name", "lastFour"));
  return loadChargePage(charges, page);
}
