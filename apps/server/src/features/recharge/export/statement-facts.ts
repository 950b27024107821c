import type { Language } from "@hr/rules/language";
import type { MemberContext } from "../../../context/context.ts";
import { anyOf } from "../../../database/sql.ts";
import type { ReceiptFile } from "../../../exports/receipt-sheets.ts";
import type { Statement } from "../draft-statement.ts";

/** All that the Excel file and the PDF say. Employees' notes are for the company, and are not among it. */
export interface StatementFacts extends Statement {
  language: Language;
  organisationName: string;
  currency: string;
  receipts: { expenseId: string; storageKey: string; mediaType: ReceiptFile["mediaType"] }[];
}

export async function loadStatementFacts(
  { db, member, organisation }: MemberContext,
  statement: Statement,
): Promise<StatementFacts> {
  // A credit needs no proof.
  const charges = statement.lines.filter(({ amount }) => amount > 0);
  const receipts = await db
    .selectFrom("receipts")
    .select(["expenseId", "storageKey", "mediaType"])
    .where("expenseId", "=", anyOf(charges.map(({ expenseId }) => expenseId)))
    .where("replaced", "=", false)
    .$narrowType<Pick<ReceiptFile, "mediaType">>()
    .orderBy("position")
    .execute();
  return {
    ...statement,
    language: member.language,
    organisationName: organisation.name,
    currency: organisation.currency,
    receipts,
  };
}
