import type { ApiKeyInput } from "@hr/rules/api-keys/inputs";
import { KEY_PERMISSION_TABLE, knownPermissions, type KeyPermission } from "@hr/rules/api-keys/key-permissions";
import { addDays } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { Translated } from "@hr/rules/language";
import { Refusal } from "@hr/rules/refusals/refusal";
import { hashOfKeyToken, newKeyToken } from "../../context/api-key.ts";
import type { MemberContext } from "../../context/context.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requirePermission } from "../../context/permissions.ts";
import { notifyHolders } from "../notifications/notify-holders.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { selectActiveKeys } from "./queries.ts";

const MAX_ACTIVE_KEYS = 50;
const ENDING_LENGTH = 4;

export const KEYS_PATH = "/settings/api-keys";

/** Gives the token, which is stored nowhere. */
export async function createApiKey(context: MemberContext, input: ApiKeyInput): Promise<{ id: string; token: string }> {
  const { db, member, now, organisation } = context;
  const { name } = input;
  requirePermission(member, "apiKeys.manage");
  await lockOrganisation(db);
  await checkRoomFor(context, name);

  const token = newKeyToken();
  const permissions = knownPermissions(input.permissions);
  const expiresOn = addDays(dateInZone(now, organisation.timeZone), input.days);
  const { id } = await db
    .insertInto("apiKeys")
    .values({
      name,
      permissions,
      tokenHash: hashOfKeyToken(token),
      ending: token.slice(-ENDING_LENGTH),
      madeBy: member.id,
      madeAt: now,
      expiresOn,
    })
    .returning("id")
    .executeTakeFirstOrThrow();

  await recordAudit(context, {
    topic: "settings",
    summary: { en: `Made the API key ${name}`, it: `Ha creato la chiave API ${name}` },
    changes: [
      { label: { en: "Permissions", it: "Permessi" }, before: null, after: namesOf(permissions) },
      { label: { en: "Last day", it: "Ultimo giorno" }, before: null, after: expiresOn },
    ],
  });
  // The maker is told too: a key outlasts a stolen session.
  await notifyHolders(context, "apiKeys.manage", {
    topic: "changes",
    text: { en: `${member.name} made the API key ${name}`, it: `${member.name} ha creato la chiave API ${name}` },
    path: KEYS_PATH,
  });
  return { id, token };
}

/** The audit log tells keys apart by name. The rule also keeps a repeated request from making a second key. */
async function checkRoomFor(context: MemberContext, name: string): Promise<void> {
  const keys = await selectActiveKeys(context).select("name").execute();
  if (keys.some((key) => key.name.toLowerCase() === name.toLowerCase())) {
    throw new Refusal("API_KEY_NAME_TAKEN", { field: "name" });
  }
  if (keys.length >= MAX_ACTIVE_KEYS) throw new Refusal("TOO_MANY_API_KEYS", { values: { limit: MAX_ACTIVE_KEYS } });
}

function namesOf(permissions: KeyPermission[]): Translated {
  const names = permissions.map((permission) => KEY_PERMISSION_TABLE[permission].name);
  return { en: names.map(({ en }) => en).join(", "), it: names.map(({ it }) => it).join(", ") };
}
