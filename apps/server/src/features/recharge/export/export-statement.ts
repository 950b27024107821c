import { idField } from "@hr/rules/input/fields";
import { STATEMENT_FORMATS, statementScope } from "@hr/rules/recharge/statement";
import { Refusal } from "@hr/rules/refusals/refusal";
import { z } from "zod";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { defineExport } from "../../../exports/define-export.ts";
import { fileNameOf } from "../../../exports/file-name.ts";
import { withReceiptFiles } from "../../../exports/read-receipts.ts";
import { loadBilledStatement } from "../billed-statements.ts";
import { loadDraftStatement, type Statement } from "../draft-statement.ts";
import { loadStatementFacts } from "./statement-facts.ts";
import { renderStatementPdf } from "./statement-pdf.ts";
import { renderStatementWorkbook } from "./statement-workbook.ts";
import { statementWords } from "./words.ts";

const exportRequest = z.object({
  /** A billed statement's id, or the scope of a draft. */
  source: z.union([idField, statementScope]),
  format: z.enum(STATEMENT_FORMATS),
});
type ExportRequest = z.output<typeof exportRequest>;

async function loadStatement(context: MemberContext, source: ExportRequest["source"]): Promise<Statement> {
  requirePermission(context.member, "recharge.bill");
  if (typeof source !== "string") return loadDraftStatement(context, source);

  const statement = await loadBilledStatement(context, source);
  if (statement.undo) throw new Refusal("STATEMENT_UNDONE");
  return statement;
}

export const statementExport = defineExport({
  name: "exportRechargeStatement",
  request: exportRequest,
  async produce({ runtime, inTransaction, reportProgress }, { source, format }) {
    const facts = await inTransaction(async (context) =>
      loadStatementFacts(context, await loadStatement(context, source)),
    );
    const kind = statementWords(facts.language)("statement");
    const fileName = fileNameOf([kind, facts.customerName, facts.invoiceReference ?? facts.end], format);
    if (format === "xlsx") return { fileName, bytes: await renderStatementWorkbook(runtime, facts) };

    const bytes = await withReceiptFiles(runtime, facts.receipts, async (own, files) => {
      await reportProgress(0.5);
      return renderStatementPdf(own, { facts, files });
    });
    return { fileName, bytes };
  },
});

export async function exportStatement(context: MemberContext, request: ExportRequest): Promise<string> {
  // What would fail the job is refused now, with its reason.
  await loadStatement(context, request.source);
  return statementExport.start(context, request);
}
