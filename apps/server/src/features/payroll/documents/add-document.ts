import { randomUUID } from "node:crypto";
import type { DocumentFile, DocumentInput } from "@hr/rules/payroll/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext, WritingTask } from "../../../context/context.ts";
import { storeThen } from "../../../files/store-then.ts";
import { readUpload, removeUpload, uploaderWith } from "../../../files/uploads.ts";
import { documentKey } from "./queries.ts";
import { recordDocumentChange } from "./record-change.ts";

// The reader's phone saves the file under this name.
const UNFIT_FOR_A_FILE_NAME = /[\\/:*?"<>|\p{Cc}]/gu;

export async function addDocument(
  task: WritingTask,
  { uploadId, fileName }: DocumentFile,
  input: DocumentInput,
): Promise<string> {
  const uploader = await uploaderWith(task, "payroll.manage");
  const bytes = await readUpload(uploader, uploadId);
  if (bytes.length === 0) throw new Refusal("DOCUMENT_EMPTY");

  const id = randomUUID();
  const documentId = await storeThen(task.runtime.files, [{ key: documentKey(uploader, id), bytes }], () =>
    task.commit((context) => insertDocument(context, { id, fileName }, input)),
  );
  await removeUpload(uploader, uploadId);
  return documentId;
}

/** Its file is already stored. */
export async function insertDocument(
  context: MemberContext,
  { fileName, ...ids }: { id: string; fileName: string; paymentRunId?: string },
  input: DocumentInput,
): Promise<string> {
  await context.db
    .insertInto("documents")
    .values({ ...input, ...ids, fileName: fileName.replace(UNFIT_FOR_A_FILE_NAME, "_"), addedAt: context.now })
    .execute();
  await recordDocumentChange(context, null, input);
  return ids.id;
}
