import type { DocumentFile, DocumentInput } from "@hr/rules/payroll/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { requireHr } from "../../../context/permissions.ts";
import { readUpload, removeUpload } from "../../../files/uploads.ts";
import { documentKey } from "./queries.ts";
import { recordDocumentChange } from "./record-change.ts";

// The reader's phone saves the file under this name.
const UNFIT_FOR_A_FILE_NAME = /[\\/:*?"<>|\p{Cc}]/gu;

export async function addDocument(
  context: MemberContext,
  { uploadId, fileName }: DocumentFile,
  input: DocumentInput,
): Promise<string> {
  requireHr(context.member);

  const id = await storeDocument(context, { fileName, bytes: await readUpload(context, uploadId) }, input);
  await removeUpload(context, uploadId);
  return id;
}

export async function storeDocument(
  context: MemberContext,
  { fileName, bytes }: { fileName: string; bytes: Uint8Array },
  input: DocumentInput,
): Promise<string> {
  const { db, now, runtime } = context;
  if (bytes.length === 0) throw new Refusal("DOCUMENT_EMPTY");

  const { id } = await db
    .insertInto("documents")
    .values({ ...input, fileName: fileName.replace(UNFIT_FOR_A_FILE_NAME, "_"), addedAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  await recordDocumentChange(context, null, input);
  await runtime.files.write(documentKey(context, id), bytes);
  return id;
}
