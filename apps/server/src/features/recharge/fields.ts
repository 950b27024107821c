import { parseInput } from "@hr/rules/input/parse-input";
import { correctionReason } from "@hr/rules/money/correction";
import { invoiceInput, referenceInput, reviewInput, STATEMENT_FORMATS } from "@hr/rules/recharge/statement";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { AmountTotalsType, RowCountType, TABLE_ARGUMENTS, tableType } from "../../graphql/tables.ts";
import { billStatement } from "./bill-statement.ts";
import { listBilledStatements, loadBilledStatement } from "./billed-statements.ts";
import { correctInvoiceReference } from "./correct-invoice-reference.ts";
import { listUnbilledCustomers, loadDraftExpenses, loadDraftStatement } from "./draft-statement.ts";
import { exportStatement } from "./export/export-statement.ts";
import { listBilledHours, listDraftHours } from "./hour-lines.ts";
import { listLines } from "./list-lines.ts";
import { reviewLines } from "./review-lines.ts";
import { BilledHeadingType, HourLineType, StatementLineType, StatementType, UnbilledCustomerType } from "./types.ts";
import { countUnapprovedHours } from "./unapproved-hours.ts";
import { undoStatement } from "./undo-statement.ts";

const FormatType = builder.enumType("RechargeFormat", { values: STATEMENT_FORMATS });
const LinePageType = tableType(StatementLineType, AmountTotalsType);
const HourPageType = pageType(HourLineType);

const UnbilledTotalsType = builder.simpleObject("UnbilledTotals", {
  fields: (t) => ({
    rows: t.int(),
    total: t.field({ type: "MinorUnits" }),
    grandTotal: t.field({ type: "MinorUnits" }),
  }),
});

const UnapprovedType = builder.simpleObject("UnapprovedHours", {
  fields: (t) => ({ weeks: t.int(), minutes: t.int() }),
});

const ScopeInput = builder.inputType("RechargeScope", {
  fields: (t) => ({
    customerId: t.field({ type: "Id" }),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
  }),
});

const HOURS_ARGUMENTS = builder.args((t) => ({
  projectId: t.field({ type: "Id", required: false }),
  page: t.field(PAGE_ARGUMENT),
}));

builder.queryFields((t) => ({
  unbilledCustomers: t.field({
    type: tableType(UnbilledCustomerType, UnbilledTotalsType),
    args: TABLE_ARGUMENTS,
    resolve: (_, args, request) => asMember(request, (context) => listUnbilledCustomers(context, args)),
  }),
  draftStatement: t.field({
    type: StatementType,
    args: { scope: t.arg({ type: ScopeInput }) },
    resolve: (_, { scope }, request) => asMember(request, (context) => loadDraftStatement(context, scope)),
  }),
  unapprovedHours: t.field({
    type: UnapprovedType,
    description: "The billable hours that a draft statement lacks until their weeks are submitted and approved.",
    args: { scope: t.arg({ type: ScopeInput }) },
    resolve: (_, { scope }, request) => asMember(request, (context) => countUnapprovedHours(context, scope)),
  }),
  draftStatementLines: t.field({
    type: LinePageType,
    args: { scope: t.arg({ type: ScopeInput }), ...TABLE_ARGUMENTS },
    resolve: (_, { scope, ...args }, request) =>
      asMember(request, async (context) =>
        listLines(context.db, (await loadDraftExpenses(context, scope)).lines, args),
      ),
  }),
  draftStatementHours: t.field({
    type: HourPageType,
    args: { scope: t.arg({ type: ScopeInput }), ...HOURS_ARGUMENTS },
    resolve: (_, { scope, ...args }, request) => asMember(request, (context) => listDraftHours(context, scope, args)),
  }),
  billedStatements: t.field({
    type: tableType(BilledHeadingType, RowCountType),
    args: TABLE_ARGUMENTS,
    resolve: (_, args, request) => asMember(request, (context) => listBilledStatements(context, args)),
  }),
  billedStatement: t.field({
    type: StatementType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadBilledStatement(context, id)),
  }),
  billedStatementLines: t.field({
    type: LinePageType,
    args: { id: t.arg({ type: "Id" }), ...TABLE_ARGUMENTS },
    resolve: (_, { id, ...args }, request) =>
      asMember(request, async (context) => listLines(context.db, (await loadBilledStatement(context, id)).lines, args)),
  }),
  billedStatementHours: t.field({
    type: HourPageType,
    args: { id: t.arg({ type: "Id" }), ...HOURS_ARGUMENTS },
    resolve: (_, { id, ...args }, request) => asMember(request, (context) => listBilledHours(context, id, args)),
  }),
}));

builder.mutationFields((t) => ({
  reviewRechargeLines: t.int({
    args: {
      expenseIds: t.arg({ type: ["Id"] }),
      revisions: t.arg({
        type: ["Id"],
        required: false,
        description: "The `revision` of each line as the caller saw it, in the same order. Any other is refused.",
      }),
    },
    resolve: (_, args, request) => asMember(request, (context) => reviewLines(context, parseInput(reviewInput, args))),
  }),
  billStatement: t.field({
    type: "Id",
    args: {
      scope: t.arg({ type: ScopeInput }),
      invoiceReference: t.arg.string(),
      total: t.arg({ type: "MinorUnits", description: "As the caller saw it. Any other total is refused." }),
      minutes: t.arg.int({
        required: false,
        description: "The same for its hours. Without it, they are not compared.",
      }),
      hoursAmount: t.arg({
        type: "MinorUnits",
        required: false,
        description: "The same for what the hours come to, or zero if none has a rate.",
      }),
    },
    resolve: (_, { scope, ...invoice }, request) =>
      asMember(request, (context) => billStatement(context, scope, parseInput(invoiceInput, invoice))),
  }),
  undoStatement: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), reason: t.arg.string() },
    resolve: (_, { id, ...input }, request) =>
      asMember(request, (context) => undoStatement(context, id, parseInput(correctionReason, input).reason)),
  }),
  correctInvoiceReference: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), invoiceReference: t.arg.string() },
    resolve: (_, { id, ...input }, request) =>
      asMember(request, (context) =>
        correctInvoiceReference(context, id, parseInput(referenceInput, input).invoiceReference),
      ),
  }),
  exportDraftStatement: t.field({
    type: "Id",
    args: { scope: t.arg({ type: ScopeInput }), format: t.arg({ type: FormatType }) },
    resolve: (_, { scope, format }, request) =>
      asMember(request, (context) => exportStatement(context, { source: scope, format })),
  }),
  exportBilledStatement: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), format: t.arg({ type: FormatType }) },
    resolve: (_, { id, format }, request) =>
      asMember(request, (context) => exportStatement(context, { source: id, format })),
  }),
}));
