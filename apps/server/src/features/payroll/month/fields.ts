import { PAYROLL_FORMATS } from "@hr/rules/payroll/inputs";
import { asMember, asWritingTask, taskOf } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageOf, pageType } from "../../../graphql/paging.ts";
import { tableType } from "../../../graphql/tables.ts";
import { sessionOf } from "../../accounts/deliver-token.ts";
import { PEOPLE_TABLE_ARGUMENTS } from "../../people/filter-fields.ts";
import { exportMonth } from "../files/export-month.ts";
import { loadGaps } from "./gaps.ts";
import { listClients } from "./month-status.ts";
import { listPayrollPeople, loadPayrollPerson } from "./people-queries.ts";
import { listVersionDifferences, loadMonthOverview } from "./queries.ts";
import { ClientType, DifferenceType, GapType, OverviewType, PeopleTotalsType, PersonType } from "./types.ts";

const FormatType = builder.enumType("PayrollFormat", { values: PAYROLL_FORMATS });

const SelectionInput = builder.inputType("MonthSelection", {
  description: "Without a version it means the newest, or the provisional figures of an open month.",
  fields: (t) => ({
    month: t.field({ type: "Month" }),
    version: t.int({ required: false }),
    siteId: t.field({ type: "Id", required: false }),
  }),
});

builder.queryFields((t) => ({
  payrollClients: t.field({
    type: [ClientType],
    resolve: async (_, _args, request) => listClients(request.runtime, (await sessionOf(request)).accountId),
  }),
  payrollMonth: t.field({
    type: OverviewType,
    args: { month: t.arg({ type: "Month", required: false, description: "By default, the one to look at first." }) },
    resolve: (_, { month }, request) => asMember(request, (context) => loadMonthOverview(context, month)),
  }),
  payrollPeople: t.field({
    type: tableType(PersonType, PeopleTotalsType),
    args: {
      selection: t.arg({ type: SelectionInput }),
      search: t.arg.string({ defaultValue: "" }),
      ...PEOPLE_TABLE_ARGUMENTS,
    },
    resolve: (_, args, request) => listPayrollPeople(taskOf(request), args),
  }),
  payrollPerson: t.field({
    type: PersonType,
    args: { selection: t.arg({ type: SelectionInput }), id: t.arg({ type: "Id" }) },
    resolve: (_, { selection, id }, request) =>
      asMember(request, (context) => loadPayrollPerson(context, selection, id)),
  }),
  payrollGaps: t.field({
    type: pageType(GapType),
    args: { selection: t.arg({ type: SelectionInput }), page: t.arg(PAGE_ARGUMENT) },
    resolve: async (_, { selection, page }, request) => pageOf(await loadGaps(taskOf(request), selection), page),
  }),
  payrollDifferences: t.field({
    type: pageType(DifferenceType),
    args: { month: t.arg({ type: "Month" }), version: t.arg.int(), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, args, request) => asMember(request, (context) => listVersionDifferences(context, args)),
  }),
}));

builder.mutationField("exportAttendance", (t) =>
  t.field({
    type: "Id",
    args: { selection: t.arg({ type: SelectionInput }), format: t.arg({ type: FormatType }) },
    resolve: (_, args, request) => asWritingTask(request, (task) => exportMonth(task, args)),
  }),
);
