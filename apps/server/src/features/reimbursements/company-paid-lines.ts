import { bookAmendment, bookCompanyPayment, type Booking } from "@hr/rules/reimbursements/payment";
import type { Share } from "@hr/rules/reimbursements/shares";
import { sql } from "kysely";
import type { OrganisationContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { lineOf, selectExpensesToBook, type PaymentLine } from "./expense-lines.ts";

const REVISION_IS_IN_NO_RUN = sql<boolean>`not exists (
  select from company_paid_lines as line where (source_id, line.revision) = (expenses.id, expenses.revision)
)`;

/** An amendment may have made it the employee's since it was booked. */
const MAY_BE_COMPANY_PAID = sql<boolean>`(paid_by <> 'employee' or amended_by is not null)`;

function selectBookings(db: Db) {
  return db
    .selectFrom("companyPaidLines as line")
    .select(["sourceId", "kind", sql.lit(0).as("amount"), sql<Share[]>`shares`.as("shares")]);
}

/** What the company has paid itself for approved expenses, and no journal holds yet. */
export async function loadUnbookedCompanyLines({ db, organisation }: OrganisationContext): Promise<PaymentLine[]> {
  const expenses = await selectExpensesToBook(db)
    .where("expenses.status", "in", ["approved", "reimbursed"])
    .where(MAY_BE_COMPANY_PAID)
    .where(REVISION_IS_IN_NO_RUN)
    .execute();
  const booked = await selectBookings(db)
    .where("sourceId", "=", anyOf(expenses.map(({ id }) => id)))
    .orderBy("line.id")
    .execute();
  const lastBooked = new Map(booked.map((booking) => [booking.sourceId, booking]));

  return expenses.flatMap((expense) => {
    const last = lastBooked.get(expense.id);
    const booking = bookCompanyPayment(expense, organisation);
    if (last) return bookAmendment(booking, last).map((correction) => lineOf(expense, correction));
    return booking.shares.length > 0 ? lineOf(expense, booking) : [];
  });
}

export async function insertCompanyLines(db: Db, runId: string, lines: PaymentLine[]): Promise<void> {
  await sql`
    insert into company_paid_lines (run_id, member_id, kind, source_id, revision, date, description, shares)
    select ${runId}, * from json_to_recordset(${JSON.stringify(lines)}) as line (
      "memberId" uuid, kind payment_line_kind, "sourceId" uuid, revision uuid, date date, description text, shares jsonb
    )
  `.execute(db);
}

export type CompanyPaidLine = Booking & Pick<PaymentLine, "date" | "description"> & { name: string };

export function loadCompanyLinesOfRun(db: Db, runId: string): Promise<CompanyPaidLine[]> {
  return selectBookings(db)
    .innerJoin("members", "members.id", "line.memberId")
    .select(["date", "description", "legalName as name"])
    .where("runId", "=", runId)
    .orderBy("name")
    .orderBy("line.id")
    .execute();
}
