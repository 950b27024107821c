import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import { readUpload, removeUpload, type Uploader } from "../../files/uploads.ts";
import { prepareFile, type PreparedFile } from "./prepare-file.ts";

/** Call it outside a transaction. The upload itself is not kept: a photo may hold a location. */
export async function takeUpload(uploader: Uploader, uploadId: string): Promise<PreparedFile> {
  requirePermission(uploader.member, "expenses.claim");
  try {
    return await prepareFile(uploader.runtime, () => readUpload(uploader, uploadId));
  } finally {
    await removeUpload(uploader, uploadId);
  }
}

/** Null for the repeat of a write that has been applied, whose upload may be gone. */
export async function uploaderOfWrite(
  context: MemberContext,
  write: { id: string; memberId: string },
): Promise<Uploader | null> {
  if (write.memberId !== context.member.id) throw new Refusal("WRONG_MEMBER");
  const applied = await context.db
    .selectFrom("appliedWrites")
    .select("id")
    .where("id", "=", write.id)
    .executeTakeFirst();
  return applied ? null : context;
}
