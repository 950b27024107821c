import "./waiting-fields.ts";
import { parseInput } from "@hr/rules/input/parse-input";
import { punchImportInput } from "@hr/rules/terminals/file-punch";
import { asMember, asWritingTask, taskOf } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../../graphql/paging.ts";
import { PunchKindType } from "../../attendance/types.ts";
import { importPunchFile } from "./import-file.ts";
import { listImports } from "./import-runs.ts";
import { SeparatorType } from "./layout-fields.ts";
import { previewPunchFile } from "./preview-file.ts";
import { undoImport } from "./undo-import.ts";

const StatusType = builder.enumType("PunchImportStatus", {
  values: ["importing", "imported", "failed", "undoing", "undone"] as const,
});

const ImportType = builder.simpleObject("PunchImport", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    fileName: t.string(),
    startedByName: t.string(),
    startedAt: t.field({ type: "Instant" }),
    status: t.field({ type: StatusType }),
    progress: t.float({ description: "From 0 to 1." }),
    added: t.int({ description: "The punches that no earlier file had, whatever became of them." }),
    doubleTaps: t.int(),
    reversed: t.int(),
    unreadableLines: t.int(),
  }),
});

const ExampleType = builder.simpleObject("SplitExample", {
  fields: (t) => ({ separator: t.field({ type: SeparatorType }), columns: t.stringList() }),
});

const UnreadableType = builder.simpleObject("UnreadableLine", {
  fields: (t) => ({
    line: t.int(),
    text: t.string(),
    code: t.string(),
    values: t.string({ description: "The refusal's values, as JSON." }),
  }),
});

const PreviewedPunchType = builder.simpleObject("PreviewedPunch", {
  fields: (t) => ({
    code: t.string(),
    name: t.string({ nullable: true }),
    date: t.field({ type: "Date" }),
    time: t.string(),
    pressed: t.field({ type: PunchKindType, nullable: true }),
  }),
});

const PreviewType = builder.simpleObject("PunchFilePreview", {
  fields: (t) => ({
    layoutId: t.string({ nullable: true, description: "Null if no layout reads the file." }),
    examples: t.field({ type: [ExampleType], description: "One of the file's lines, split by each separator." }),
    newCount: t.int(),
    knownCount: t.int({ description: "The punches that an earlier file had." }),
    start: t.field({ type: "Date", nullable: true, description: "Of the new punches." }),
    end: t.field({ type: "Date", nullable: true }),
    peopleCount: t.int(),
    unknownCount: t.int(),
    unknownCodes: t.stringList({ description: "The first 10." }),
    unreadableCount: t.int(),
    unreadable: t.field({ type: [UnreadableType], description: "The first 10." }),
    punches: t.field({ type: [PreviewedPunchType], description: "The first 8." }),
  }),
});

const FILE = builder.args((t) => ({
  uploadId: t.field({ type: "Id" }),
  from: t.field({ type: "Date", required: false, description: "Earlier punches are not read." }),
}));

builder.queryField("punchImports", (t) =>
  t.field({
    type: pageType(ImportType),
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => listImports(context, page)),
  }),
);

builder.mutationFields((t) => ({
  previewPunchFile: t.field({
    type: PreviewType,
    description: "Changes nothing.",
    args: { ...FILE, layoutId: t.arg.string({ required: false, description: "By default, whichever fits the file." }) },
    resolve: (_, args, request) => previewPunchFile(taskOf(request), args),
  }),
  importPunchFile: t.field({
    type: "Id",
    description: "Starts a job, which `punchImports` follows. Lines that cannot be read are counted and left out.",
    args: { ...FILE, layoutId: t.arg.string(), fileName: t.arg.string() },
    resolve: (_, args, request) =>
      asWritingTask(request, (task) => importPunchFile(task, parseInput(punchImportInput, args))),
  }),
  undoPunchImport: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => undoImport(context, id)),
  }),
}));
