import { hash, randomInt } from "node:crypto";
import { canAtSite } from "@hr/rules/accounts/access";
import { addMinutes } from "@hr/rules/calendar/instants";
import { Refusal } from "@hr/rules/refusals/refusal";
import { PAIRING_MINUTES, type KioskInput, type PairingInput } from "@hr/rules/terminals/kiosk/inputs";
import type { MemberContext } from "../../../context/context.ts";
import { notAllowed } from "../../../context/permissions.ts";
import type { Runtime } from "../../../services.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import { kioskToken } from "./as-kiosk.ts";

/** Without 0, O, 1 and I, which look alike. Eight of these are too many to guess in ten minutes. */
const CODE_SIGNS = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const CODE_LENGTH = 8;

/** Gives the site's name. */
export async function requireKioskSite({ db, member }: MemberContext, siteId: string): Promise<string> {
  if (!canAtSite(member, "kiosks.manage", siteId)) throw notAllowed();
  const site = await db.selectFrom("sites").select("name").where("id", "=", siteId).executeTakeFirstOrThrow(notAllowed);
  return site.name;
}

/** Gives the code with which one device becomes this kiosk. */
export async function addKiosk(
  context: MemberContext,
  { name, siteId }: KioskInput,
): Promise<{ id: string; code: string }> {
  const { db, now } = context;
  const siteName = await requireKioskSite(context, siteId);
  await db.deleteFrom("kiosks").where("pairingId", "is", null).where("codeExpiresAt", "<=", now).execute();

  const code = Array.from({ length: CODE_LENGTH }, () => CODE_SIGNS.charAt(randomInt(CODE_SIGNS.length))).join("");
  const { id } = await db
    .insertInto("kiosks")
    .values({ name, siteId, codeHash: hash("sha256", code), codeExpiresAt: addMinutes(now, PAIRING_MINUTES) })
    .returning("id")
    .executeTakeFirstOrThrow();
  await recordAudit(context, {
    topic: "settings",
    summary: { en: `Added the kiosk ${name} (${siteName})`, it: `Ha aggiunto il totem ${name} (${siteName})` },
  });
  return { id, code };
}

/** Gives the kiosk's token. Like a sign-in, it comes before any organisation is known. */
export async function pairKiosk(runtime: Runtime, { code, pairingId }: PairingInput): Promise<string> {
  const now = runtime.clock();
  const kiosk = await runtime.database.owner
    .updateTable("kiosks")
    .set({ pairingId, syncedAt: now })
    .where("codeHash", "=", hash("sha256", code))
    .where("codeExpiresAt", ">", now)
    .where((eb) => eb("pairingId", "is", null).or("pairingId", "=", pairingId))
    .returning(["orgId", "id"])
    .executeTakeFirst();
  if (!kiosk) throw new Refusal("PAIRING_CODE_WRONG", { field: "code" });
  return kioskToken(runtime, kiosk);
}

export async function revokeKiosk(context: MemberContext, id: string): Promise<boolean> {
  const { db } = context;
  const { name, siteId } = await db
    .selectFrom("kiosks")
    .select(["name", "siteId"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
  const siteName = await requireKioskSite(context, siteId);

  await db.deleteFrom("kiosks").where("id", "=", id).execute();
  await recordAudit(context, {
    topic: "settings",
    summary: { en: `Revoked the kiosk ${name} (${siteName})`, it: `Ha revocato il totem ${name} (${siteName})` },
  });
  return true;
}
