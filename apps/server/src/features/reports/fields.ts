import { parseInput } from "@hr/rules/input/parse-input";
import { reportQuery, savedReportInput } from "@hr/rules/reports/query";
import { asMember, taskOf } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { RowCountType, TABLE_ARGUMENTS, tableType } from "../../graphql/tables.ts";
import { findChoice, listChoices } from "./choices.ts";
import { deleteSavedReport } from "./delete-saved-report.ts";
import { exportReport, FILE_FORMATS } from "./export-report.ts";
import { listRecords } from "./records.ts";
import { runReport } from "./run-report.ts";
import { saveReport } from "./save-report.ts";
import { listSavedReports } from "./saved-reports.ts";
import {
  ChoiceType,
  DimensionType,
  QueryInput,
  RecordType,
  ReportResultType,
  ReportTypeType,
  SavedReportInput,
  SavedReportType,
} from "./types.ts";

const FileFormatType = builder.enumType("ReportFileFormat", { values: FILE_FORMATS });

const CHOICE_LIST = builder.args((t) => ({
  type: t.field({ type: ReportTypeType }),
  dimension: t.field({ type: DimensionType }),
}));

builder.queryFields((t) => ({
  report: t.field({
    type: ReportResultType,
    args: { query: t.arg({ type: QueryInput }) },
    resolve: (_, { query }, request) => runReport(taskOf(request), parseInput(reportQuery, query)),
  }),
  reportRecords: t.field({
    type: tableType(RecordType, RowCountType),
    args: { query: t.arg({ type: QueryInput }), ...TABLE_ARGUMENTS },
    resolve: (_, { query, ...args }, request) => listRecords(taskOf(request), parseInput(reportQuery, query), args),
  }),
  reportChoices: t.field({
    type: pageType(ChoiceType),
    description: "What the caller may filter a report by.",
    args: { ...CHOICE_LIST, search: t.arg.string({ defaultValue: "" }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, args, request) => asMember(request, (context) => listChoices(context, args)),
  }),
  reportChoice: t.field({
    type: ChoiceType,
    nullable: true,
    description: "What a filter names, if the caller may see it.",
    args: { ...CHOICE_LIST, id: t.arg({ type: "Id" }) },
    resolve: (_, args, request) => asMember(request, (context) => findChoice(context, args)),
  }),
  savedReports: t.field({
    type: [SavedReportType],
    resolve: (_, _args, request) => asMember(request, listSavedReports),
  }),
}));

builder.mutationFields((t) => ({
  saveReport: t.field({
    type: "Id",
    args: { input: t.arg({ type: SavedReportInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveReport(context, parseInput(savedReportInput, input))),
  }),
  deleteSavedReport: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => deleteSavedReport(context, id)),
  }),
  exportReport: t.field({
    type: "Id",
    description: "Gives the id with which to follow `export`.",
    args: { query: t.arg({ type: QueryInput }), format: t.arg({ type: FileFormatType }) },
    resolve: (_, { query, format }, request) =>
      asMember(request, (context) => exportReport(context, { query: parseInput(reportQuery, query), format })),
  }),
}));
