import type { Language } from "@hr/rules/language";
import type { MemberContext } from "../../../context/context.ts";
import { anyOf } from "../../../database/sql.ts";
import type { Issuer } from "../../../exports/pdf-parts.ts";
import type { ReceiptFile } from "../../../exports/receipt-sheets.ts";
import { loadIssuer } from "../../organisation/logo/queries.ts";
import type { Statement } from "../draft-statement.ts";

/** All that the Excel file and the PDF say. Employees' notes are for the company, and are not among it. */
export interface StatementFacts extends Statement {
  language: Language;
  issuer: Issuer;
  currency: string;
  receipts: { expenseId: string; storageKey: string; mediaType: ReceiptFile["mediaType"] }[];
}

export async function loadStatementFacts(context: MemberContext, statement: Statement): Promise<StatementFacts> {
  const { db, member, organisation } = context;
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
    issuer: await loadIssuer(context),
    currency: organisation.currency,
    receipts,
  };
}
