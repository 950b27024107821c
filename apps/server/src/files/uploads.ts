import { randomUUID } from "node:crypto";
import { can } from "@hr/rules/accounts/access";
import type { Permission } from "@hr/rules/accounts/permissions";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext, Task } from "../context/context.ts";
import { requireDeliverer } from "../context/deliverers.ts";
import { requirePermission } from "../context/permissions.ts";
import { countUse } from "../context/rate-limits.ts";
import { uploadLink } from "./signed-links.ts";

/** It has no `db`, and so may outlast the transaction that it came from. */
export type Uploader = Pick<MemberContext, "runtime" | "organisation" | "member">;

export function uploadsFolder(orgId: string): string {
  return `org/${orgId}/uploads`;
}

// The key holds the member, so nobody can use another person's upload.
function uploadKey({ organisation, member }: Uploader, uploadId: string): string {
  return `${uploadsFolder(organisation.id)}/${member.id}/${uploadId}`;
}

/** A place to put a file, which the action that needs it then names by its id. */
export async function createUpload(context: MemberContext): Promise<{ id: string; link: string }> {
  if (!can(context.member, "files.upload")) await requireDeliverer(context);
  await countUse("uploads", context.member.id);
  const id = randomUUID();
  return { id, link: uploadLink(context.runtime, uploadKey(context, id)) };
}

/** Checks a permission before an upload is opened, which is slow and so happens outside a transaction. */
export function uploaderWith(task: Task, permission: Permission): Promise<Uploader> {
  return task.inTransaction(async (context) => {
    requirePermission(context.member, permission);
    return context;
  });
}

export async function readUpload(context: Uploader, uploadId: string): Promise<Buffer> {
  const bytes = await context.runtime.files.read(uploadKey(context, uploadId));
  if (!bytes) throw new Refusal("UPLOAD_MISSING");
  return bytes;
}

export function removeUpload(context: Uploader, uploadId: string): Promise<void> {
  return context.runtime.files.remove(uploadKey(context, uploadId));
}
