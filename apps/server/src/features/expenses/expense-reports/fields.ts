import { reportInput, sendBackInput } from "@hr/rules/expenses/expense";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { tableType } from "../../../graphql/tables.ts";
import { PEOPLE_TABLE_ARGUMENTS } from "../../people/filter-fields.ts";
import { ExpenseStatusType, ExpenseType } from "../types.ts";
import { deleteReport } from "./delete-report.ts";
import { listReports, loadReport } from "./report-queries.ts";
import { saveReport } from "./save-report.ts";
import { sendBackExpenses } from "./send-back-expenses.ts";
import { submitExpense, submitReport } from "./submit-report.ts";

const ReportHeadingType = builder.simpleInterface("ExpenseReportHeading", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    title: t.string(),
    status: t.field({ type: ExpenseStatusType }),
    memberId: t.field({ type: "Id" }),
    memberName: t.string(),
    total: t.field({ type: "MinorUnits" }),
  }),
});

const ReportType = builder.simpleObject("ExpenseReport", {
  interfaces: [ReportHeadingType],
  fields: (t) => ({
    due: t.field({ type: "MinorUnits", description: "The total, less what the company paid itself." }),
    lines: t.field({ type: [ExpenseType] }),
  }),
});

const ReportSummaryType = builder.simpleObject("ExpenseReportSummary", {
  interfaces: [ReportHeadingType],
  fields: (t) => ({
    count: t.int(),
    start: t.field({ type: "Date", nullable: true }),
    end: t.field({ type: "Date", nullable: true }),
  }),
});

const ReportTotalsType = builder.simpleObject("ExpenseReportTotals", {
  fields: (t) => ({ rows: t.int(), count: t.int(), total: t.field({ type: "MinorUnits" }) }),
});

const ReportInputType = builder.inputType("ExpenseReportInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    title: t.string(),
    expenseIds: t.field({ type: ["Id"] }),
  }),
});

builder.queryFields((t) => ({
  expenseReports: t.field({
    type: tableType(ReportSummaryType, ReportTotalsType),
    args: {
      ofOthers: t.arg.boolean({ defaultValue: false, description: "For a manager their team's, for HR everyone's." }),
      search: t.arg.string({ defaultValue: "" }),
      status: t.arg({ type: ExpenseStatusType, required: false }),
      ...PEOPLE_TABLE_ARGUMENTS,
    },
    resolve: (_, args, request) => asMember(request, (context) => listReports(context, args)),
  }),
  expenseReport: t.field({
    type: ReportType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadReport(context, id)),
  }),
}));

builder.mutationFields((t) => ({
  saveExpenseReport: t.field({
    type: "Id",
    args: { input: t.arg({ type: ReportInputType }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveReport(context, parseInput(reportInput, input))),
  }),
  deleteExpenseReport: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => deleteReport(context, id)),
  }),
  submitExpenseReport: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => submitReport(context, id)),
  }),
  sendBackExpenses: t.field({
    type: "Id",
    description: "Approves a report's step without these lines. Gives the id of the rejected report that holds them.",
    args: { stepId: t.arg({ type: "Id" }), expenseIds: t.arg({ type: ["Id"] }), comment: t.arg.string() },
    resolve: (_, args, request) =>
      asMember(request, (context) => sendBackExpenses(context, parseInput(sendBackInput, args))),
  }),
  submitExpense: t.field({
    type: "Id",
    description: "Submits the expense's report, which is made for a lone expense. Gives the report's id.",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => submitExpense(context, id)),
  }),
}));
