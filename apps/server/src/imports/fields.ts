import { DATE_ORDERS } from "@hr/rules/imports/date-cells";
import { FILE_ENCODINGS } from "@hr/rules/imports/encodings";
import { HOUR_FRACTIONS } from "@hr/rules/imports/hours-cells";
import { DECIMAL_MARKS } from "@hr/rules/imports/number-cells";
import { DownloadType } from "../exports/fields.ts";
import { asWritingTask, taskOf } from "../graphql/as-member.ts";
import { builder } from "../graphql/builder.ts";
import { IMPORT_OUTCOMES, type TableImport } from "./define-import.ts";
import { runImport } from "./run-import.ts";
import { createTemplate } from "./template.ts";

const DateOrderType = builder.enumType("DateOrder", { values: DATE_ORDERS });
const DecimalMarkType = builder.enumType("DecimalMark", { values: DECIMAL_MARKS });
export const HourFractionType = builder.enumType("HourFraction", { values: HOUR_FRACTIONS });
const EncodingType = builder.enumType("FileEncoding", { values: FILE_ENCODINGS });
const OutcomeType = builder.enumType("ImportOutcome", { values: IMPORT_OUTCOMES });
const StatusType = builder.enumType("ImportStatus", { values: ["unsettled", "faulty", "ready", "applied"] as const });

const MappingInput = builder.inputType("ColumnMappingInput", {
  fields: (t) => ({ key: t.string(), position: t.int({ required: false }) }),
});

export const ImportInput = builder.inputType("ImportInput", {
  fields: (t) => ({
    uploadId: t.field({ type: "Id" }),
    mapping: t.field({ type: [MappingInput], required: false }),
    dateOrder: t.field({ type: DateOrderType, required: false }),
    decimalMark: t.field({ type: DecimalMarkType, required: false }),
    hourFraction: t.field({ type: HourFractionType, required: false }),
    encoding: t.field({ type: EncodingType, required: false, description: "For a text file that is not UTF-8." }),
    apply: t.boolean({ description: "False for a preview." }),
  }),
});

const FileColumnType = builder.simpleObject("FileColumn", {
  fields: (t) => ({ heading: t.string(), example: t.string() }),
});

const MappingType = builder.simpleObject("ColumnMapping", {
  fields: (t) => ({ key: t.string(), position: t.int({ nullable: true }) }),
});

const EncodingChoiceType = builder.simpleObject("EncodingChoice", {
  fields: (t) => ({ encoding: t.field({ type: EncodingType }), example: t.string() }),
});

const ProblemType = builder.simpleObject("ImportProblem", {
  fields: (t) => ({
    row: t.int({ description: "Counts only the rows that hold data." }),
    line: t.int({ description: "The row's number in a spreadsheet program." }),
    column: t.string({ nullable: true }),
    cell: t.string(),
    code: t.string(),
    values: t.string({ description: "The refusal's values, as JSON." }),
  }),
});

const ItemType = builder.simpleObject("ImportItem", {
  fields: (t) => ({ title: t.string(), detail: t.string(), outcome: t.field({ type: OutcomeType }) }),
});

const QuestionType = builder.simpleObject("ImportQuestion", {
  fields: (t) => ({
    name: t.string(),
    example: t.string({ description: "The heading or cell that raised it." }),
    isOpen: t.boolean({ description: "The import is unsettled until it is answered." }),
  }),
});

export const ImportReportType = builder.simpleObject("ImportReport", {
  fields: (t) => ({
    status: t.field({ type: StatusType }),
    fileColumns: t.field({ type: [FileColumnType] }),
    mapping: t.field({ type: [MappingType] }),
    ambiguousDate: t.string({ nullable: true }),
    ambiguousNumber: t.string({ nullable: true }),
    ambiguousHours: t.string({ nullable: true }),
    hourFraction: t.field({ type: HourFractionType, nullable: true, description: "Null while it needs an answer." }),
    encodingChoices: t.field({ type: [EncodingChoiceType], description: "None unless the file needs `encoding`." }),
    problemCount: t.int(),
    problems: t.field({ type: [ProblemType], description: "The first 50." }),
    added: t.int(),
    changed: t.int(),
    unchanged: t.int(),
    items: t.field({ type: [ItemType], description: "The first 2,000." }),
    notes: t.stringList(),
    questions: t.field({ type: [QuestionType] }),
  }),
});

const TemplateColumnInput = builder.inputType("TemplateColumnInput", {
  fields: (t) => ({ heading: t.string(), isText: t.boolean() }),
});

builder.mutationField("createImportTemplate", (t) =>
  t.field({
    type: DownloadType,
    args: { name: t.arg.string(), columns: t.arg({ type: [TemplateColumnInput] }) },
    resolve: (_, args, request) => createTemplate(taskOf(request), args),
  }),
);

/** Adds the mutation `name(input: ImportInput!): ImportReport!`. */
export function addImportMutation<Key extends string, Row extends object>(
  name: string,
  definition: TableImport<Key, Row>,
): void {
  builder.mutationField(name, (t) =>
    t.field({
      type: ImportReportType,
      args: { input: t.arg({ type: ImportInput }) },
      resolve: (_, { input }, request) => asWritingTask(request, (task) => runImport(task, definition, input)),
    }),
  );
}
