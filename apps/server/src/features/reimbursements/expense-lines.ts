import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { Journey, SplitInput, VatLine } from "@hr/rules/expenses/expense";
import { titleOf } from "@hr/rules/expenses/listing";
import type { Booking } from "@hr/rules/reimbursements/payment";
import type { ExpenseToBook } from "@hr/rules/reimbursements/shares";
import { sql, type InferResult, type NotNull } from "kysely";
import { shownName } from "../../context/reader-language.ts";
import type { Db } from "../../database/database.ts";

export interface PaymentLine extends Booking {
  memberId: string;
  sourceId: string;
  revision: string | null;
  categoryId: string | null;
  date: CalendarDate;
  description: string;
}

// Not a join: until PostgreSQL has statistics on a new company, each joined table multiplies the query's time.
const CATEGORY_NAME = sql<string>`(
  select ${shownName("category")} from expense_categories as category where category.id = category_id
)`;

/** Only what a line needs. Whole expenses, with their receipts and amendments, take several times as long to read. */
export function selectExpensesToBook(db: Db) {
  return db
    .selectFrom("expenses")
    .innerJoin("expenseReports as report", "report.id", "expenses.reportId")

    .select(["expenses.id", "expenses.memberId", "revision", "date", "merchant"])
    .select(["categoryId", CATEGORY_NAME.as("categoryName")])
    .select(["projectId", "amount", "currency", "amountBase", "paidBy", "vat", "vatCountry", "documentKind"])
    .select([sql<VatLine[]>`vat_lines`.as("vatLines"), sql<SplitInput[]>`splits`.as("splits")])
    .select(
      sql<ExpenseToBook["trip"]>`(select json_build_object('abroad', abroad) from trips where id = trip_id)`.as("trip"),
    )
    .select(sql<Journey | null>`journey`.as("journey"))
    .$narrowType<{ categoryId: NotNull; amount: NotNull; amountBase: NotNull }>()
    .orderBy("date")
    .orderBy("expenses.id");
}

type LoadedExpense = InferResult<ReturnType<typeof selectExpensesToBook>>[number];

export function lineOf(expense: LoadedExpense, booking: Booking): PaymentLine {
  const { id, memberId, revision, categoryId, date, journey, merchant, categoryName } = expense;
  const description = titleOf({ journey, merchant, category: { name: categoryName } });
  return { memberId, sourceId: id, revision, categoryId, date, description, ...booking };
}
