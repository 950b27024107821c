import { inputOf, type ExpenseInput } from "@hr/rules/expenses/expense";
import { withSuggestions } from "@hr/rules/expenses/suggestions";
import { NOTHING_FOUND, type Findings } from "@hr/rules/receipts/findings";
import { isSameMerchant } from "@hr/rules/receipts/merchant";
import { sql } from "kysely";
import type { OrganisationContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { findRememberedMerchant } from "../receipts/remembered-merchant.ts";
import { columnsOf, resolveInput } from "./resolve-input.ts";
import { findExpense, type Expense } from "./select-expenses.ts";
import { reportTripSpend } from "./trip-spend.ts";

const PURCHASES_REMEMBERED = 500;

/** Of several receipts, the first with a total speaks for the expense. */
async function loadFindings(db: Db, { receipts }: Expense): Promise<Findings | null> {
  const receipt =
    receipts.find(({ reading }) => reading === "read") ?? receipts.find(({ reading }) => reading === "no_total");
  if (!receipt) return null;
  const { findings } = await db
    .selectFrom("receipts")
    .select(sql<Partial<Findings>>`findings`.as("findings"))
    .where("id", "=", receipt.id)
    .executeTakeFirstOrThrow();
  // Version 1 stored fewer values.
  return { ...NOTHING_FOUND, ...findings };
}

/** A category counts as chosen once the member has picked or submitted it. */
async function findLastPurchase(db: Db, memberId: string, merchant: string) {
  const purchases = await db
    .selectFrom("expenses")
    .innerJoin("expenseCategories as category", "category.id", "expenses.categoryId")
    .select(["merchant", "categoryId"])
    .where("memberId", "=", memberId)
    .where("category.kind", "=", "purchase")
    .where("category.active", "=", true)
    .where(sql<boolean>`'categoryId' != all(untouched)`)
    .orderBy("expenses.createdAt", "desc")
    .limit(PURCHASES_REMEMBERED)
    .execute();
  return purchases.find((purchase) => isSameMerchant(purchase.merchant, merchant));
}

/** The input, with the stored expense's receipt filling in the fields that its owner has left alone. */
export async function addSuggestions(db: Db, input: ExpenseInput, stored: Expense): Promise<ExpenseInput> {
  const findings = input.untouched.length > 0 ? await loadFindings(db, stored) : null;
  if (!findings) return input;
  const remembered = findings.vatNumber ? await findRememberedMerchant(db, findings.vatNumber) : undefined;
  const merchant = remembered ?? findings.merchant;
  const last = merchant ? await findLastPurchase(db, stored.memberId, merchant) : undefined;
  return withSuggestions(input, { ...findings, merchant, categoryId: last?.categoryId ?? null });
}

/** Keeps the draft's revision, so that an edit which is under way does not become stale. Its owner is locked. */
export async function fillFromReceipt(context: OrganisationContext, id: string): Promise<void> {
  const { db } = context;
  const stored = await findExpense(db, id);
  if (!stored || stored.untouched.length === 0) return;

  const input = await addSuggestions(db, inputOf({ ...stored, editedFrom: null }), stored);
  const facts = await resolveInput(context, input, { ownerId: stored.memberId, stored });
  await db.updateTable("expenses").set(columnsOf(facts)).where("id", "=", id).execute();
  await reportTripSpend(context, [facts.trip?.id]);
  await context.runtime.effects.expensesChanged(context, stored.memberId);
}
