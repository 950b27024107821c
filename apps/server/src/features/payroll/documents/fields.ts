import { parseInput } from "@hr/rules/input/parse-input";
import { documentFile, documentInput } from "@hr/rules/payroll/inputs";
import { DownloadType } from "../../../exports/fields.ts";
import { asMember, asWritingTask } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../../graphql/paging.ts";
import { addDocument } from "./add-document.ts";
import { deleteDocument } from "./delete-document.ts";
import { downloadDocument } from "./download-document.ts";
import { listDocuments } from "./queries.ts";
import { shareRunTotals } from "./run-totals.ts";
import { saveDocument } from "./save-document.ts";

const DocumentType = builder.simpleObject("Document", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    title: t.string(),
    fileName: t.string(),
    sharedWithPayroll: t.boolean(),
    addedAt: t.field({ type: "Instant" }),
  }),
});

const DocumentInput = builder.inputType("DocumentInput", {
  fields: (t) => ({ title: t.string(), sharedWithPayroll: t.boolean({ defaultValue: false }) }),
});

builder.queryField("documents", (t) =>
  t.field({
    type: pageType(DocumentType),
    args: { search: t.arg.string({ defaultValue: "" }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, args, request) => asMember(request, (context) => listDocuments(context, args)),
  }),
);

builder.mutationFields((t) => ({
  addDocument: t.field({
    type: "Id",
    args: { uploadId: t.arg({ type: "Id" }), fileName: t.arg.string(), input: t.arg({ type: DocumentInput }) },
    resolve: (_, { input, ...file }, request) =>
      asWritingTask(request, (task) =>
        addDocument(task, parseInput(documentFile, file), parseInput(documentInput, input)),
      ),
  }),
  saveDocument: t.boolean({
    args: { id: t.arg({ type: "Id" }), input: t.arg({ type: DocumentInput }) },
    resolve: (_, { id, input }, request) =>
      asMember(request, (context) => saveDocument(context, id, parseInput(documentInput, input))),
  }),
  shareRunTotals: t.field({
    type: "Id",
    description: "Shares what a payment run adds to each payslip, and gives the document's id.",
    args: { runId: t.arg({ type: "Id" }) },
    resolve: (_, { runId }, request) => asWritingTask(request, (task) => shareRunTotals(task, runId)),
  }),
  deleteDocument: t.boolean({
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => deleteDocument(context, id)),
  }),
  downloadDocument: t.field({
    type: DownloadType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => downloadDocument(context, id)),
  }),
}));
