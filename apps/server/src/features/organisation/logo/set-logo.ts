import { randomUUID } from "node:crypto";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext, WritingTask } from "../../../context/context.ts";
import { readUpload, removeUpload, uploaderWith } from "../../../files/uploads.ts";
import { asHeavyWork } from "../../../heavy-work.ts";
import { announceWorkplaceChange } from "../../../live/announce.ts";
import { recordAudit } from "../audit/audit.ts";
import { MAX_LOGO_MEGAPIXELS, shrinkLogoInThread, type LogoPicture } from "./shrink-logo.ts";

export async function setLogo(task: WritingTask, uploadId: string): Promise<string> {
  const uploader = await uploaderWith(task, "organisation.manage");
  const picture = await asHeavyWork(task.runtime, async (runtime) =>
    shrinkLogoInThread(runtime, await readUpload(uploader, uploadId)),
  );
  await removeUpload(uploader, uploadId);
  if (!picture) throw new Refusal("LOGO_UNREADABLE", { values: { limit: MAX_LOGO_MEGAPIXELS } });
  return task.commit((context) => storeLogo(context, picture));
}

export async function storeLogo(context: MemberContext, picture: LogoPicture): Promise<string> {
  const { db, organisation } = context;
  const logo = { ...picture, id: randomUUID(), png: Buffer.from(picture.png) };
  await db
    .insertInto("logos")
    .values(logo)
    .onConflict((conflict) => conflict.column("orgId").doUpdateSet(logo))
    .execute();
  await recordAudit(context, { topic: "settings", summary: { en: "Set the logo", it: "Ha impostato il logo" } });
  await announceWorkplaceChange(db, [organisation.id]);
  return logo.id;
}
