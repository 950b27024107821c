import { asMember, taskOf } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageOf, pageType } from "../../../graphql/paging.ts";
import { tableType } from "../../../graphql/tables.ts";
import { PEOPLE_TABLE_ARGUMENTS } from "../../people/filter-fields.ts";
import { listVersionDifferences } from "./differences.ts";
import { loadGaps } from "./gaps.ts";
import { listPayrollPeople, loadPayrollPerson } from "./people-queries.ts";
import { loadMonthOverview } from "./queries.ts";
import {
  DifferenceType,
  FormatType,
  GapType,
  LAYOUT_ARGUMENT,
  OverviewType,
  PeopleTotalsType,
  PersonType,
  SelectionInput,
} from "./types.ts";

builder.queryFields((t) => ({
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
    args: {
      selection: t.arg({ type: SelectionInput }),
      format: t.arg({ type: FormatType, defaultValue: "zucchetti" }),
      layoutId: t.arg(LAYOUT_ARGUMENT),
      page: t.arg(PAGE_ARGUMENT),
    },
    resolve: async (_, { selection, page, ...choice }, request) =>
      pageOf(await loadGaps(taskOf(request), selection, choice), page),
  }),
  payrollDifferences: t.field({
    type: pageType(DifferenceType),
    args: {
      month: t.arg({ type: "Month" }),
      version: t.arg.int(),
      since: t.arg.int({ required: false, description: "An earlier version. By default, the one before." }),
      page: t.arg(PAGE_ARGUMENT),
    },
    resolve: (_, { page, ...comparison }, request) => listVersionDifferences(taskOf(request), comparison, page),
  }),
}));
