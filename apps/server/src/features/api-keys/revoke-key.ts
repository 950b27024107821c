import { rolesWith } from "@hr/rules/accounts/access";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { MemberContext, OrganisationContext } from "../../context/context.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import { notifyHolders } from "../notifications/notify-holders.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { KEYS_PATH } from "./create-key.ts";

/** The key stays in the list, as a record of what it could do. */
export async function revokeApiKey(context: MemberContext, id: string): Promise<string> {
  const { db, member, now } = context;
  requirePermission(member, "apiKeys.manage");
  const { name, revokedAt } = await db
    .selectFrom("apiKeys")
    .select(["name", "revokedAt"])
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notAllowed);
  if (revokedAt) return id;

  await db.updateTable("apiKeys").set({ revokedAt: now }).where("id", "=", id).execute();
  await recordAudit(context, {
    topic: "settings",
    summary: { en: `Revoked the API key ${name}`, it: `Ha revocato la chiave API ${name}` },
  });
  return id;
}

/** Revokes the keys of whoever has left or may no longer make any, so that their return brings none back. */
export async function revokeOrphanedKeys(context: OrganisationContext): Promise<void> {
  const { db, now } = context;
  const entitled = db
    .selectFrom("members")
    .select("id")
    .where("active", "=", true)
    .where("role", "in", rolesWith("apiKeys.manage"));
  const revoked = await db
    .updateTable("apiKeys")
    .set({ revokedAt: now })
    .where("revokedAt", "is", null)
    .where("expiresOn", ">=", dateInZone(now, context.organisation.timeZone))
    .where("madeBy", "not in", entitled)
    .returning("name")
    .execute();

  for (const { name } of revoked) {
    const text = {
      en: `The API key ${name} was revoked, because the person who made it is no longer in HR`,
      it: `La chiave API ${name} è stata revocata, perché chi l'ha creata non è più nelle risorse umane`,
    };
    await recordAudit(context, { topic: "settings", summary: text });
    await notifyHolders(context, "apiKeys.manage", { topic: "changes", text, path: KEYS_PATH });
  }
}
