import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { requireEmployee } from "../../context/permissions.ts";
import { readUpload, removeUpload } from "../../files/uploads.ts";

/** The upload itself is not kept: a photo may hold a location. */
export async function takeUpload(context: MemberContext, uploadId: string): Promise<Buffer> {
  requireEmployee(context.member);
  const bytes = await readUpload(context, uploadId);
  await removeUpload(context, uploadId);
  return bytes;
}

/** Null for the repeat of a write that has been applied, whose upload may be gone. */
export async function takeUploadOfWrite(
  context: MemberContext,
  write: { id: string; memberId: string },
  uploadId: string,
): Promise<Buffer | null> {
  if (write.memberId !== context.member.id) throw new Refusal("WRONG_MEMBER");
  const applied = await context.db
    .selectFrom("appliedWrites")
    .select("id")
    .where("id", "=", write.id)
    .executeTakeFirst();
  return applied ? null : takeUpload(context, uploadId);
}
