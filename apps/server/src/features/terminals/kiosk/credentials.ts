import { createHmac, randomUUID } from "node:crypto";
import { Refusal } from "@hr/rules/refusals/refusal";
import { BADGE_CODE_LENGTH, keypadNumberOf, PIN_LENGTH } from "@hr/rules/terminals/kiosk/credentials";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermissionFor } from "../../../context/permissions.ts";
import { keyFor } from "../../../signing.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";

interface IssuedCredentials {
  name: string;
  keypadNumber: string | null;
  badgeIssuedAt: Date | null;
  pinIssuedAt: Date | null;
}

/** In capitals, which make a smaller QR code. */
export function badgeCodeOf(secret: string, seed: string): string {
  const digits = createHmac("sha256", keyFor(secret, "badge")).update(seed).digest("hex");
  return digits.slice(0, BADGE_CODE_LENGTH).toUpperCase();
}

export function pinOf(secret: string, seed: string): string {
  const bytes = createHmac("sha256", keyFor(secret, "pin")).update(seed).digest();
  return String(bytes.readUInt32BE() % 10 ** PIN_LENGTH).padStart(PIN_LENGTH, "0");
}

export async function loadCredentials(context: MemberContext, memberId: string): Promise<IssuedCredentials> {
  await requirePermissionFor(context, "kiosks.manage", memberId);
  const person = await context.db
    .selectFrom("members")
    .leftJoin("kioskCredentials", "kioskCredentials.memberId", "members.id")
    .select(["name", "payrollNumber", "badgeNumber", "badgeIssuedAt", "pinIssuedAt"])
    .where("members.id", "=", memberId)
    .executeTakeFirstOrThrow();
  return { ...person, keypadNumber: keypadNumberOf(person) };
}

/** The old badge stops working at each kiosk's next sync. */
export async function replaceBadge(context: MemberContext, memberId: string): Promise<boolean> {
  const { db, now } = context;
  const { name } = await loadCredentials(context, memberId);

  const badge = { badgeSeed: randomUUID(), badgeIssuedAt: now };
  await db
    .insertInto("kioskCredentials")
    .values({ memberId, ...badge })
    .onConflict((conflict) => conflict.column("memberId").doUpdateSet(badge))
    .execute();
  await recordAudit(context, {
    topic: "people",
    memberId,
    summary: { en: `Replaced the badge of ${name}`, it: `Ha sostituito il badge di ${name}` },
  });
  return true;
}

/** Nobody chooses their PIN, so it is never also that of their phone or their bank card. */
export async function issuePin(context: MemberContext, memberId: string): Promise<{ number: string; pin: string }> {
  const { db, now, runtime } = context;
  const { name, keypadNumber } = await loadCredentials(context, memberId);
  if (keypadNumber === null) throw new Refusal("PIN_NEEDS_NUMBER");

  const issued = { pinSeed: randomUUID(), pinIssuedAt: now };
  await db
    .insertInto("kioskCredentials")
    .values({ memberId, ...issued })
    .onConflict((conflict) => conflict.column("memberId").doUpdateSet(issued))
    .execute();
  await recordAudit(context, {
    topic: "people",
    memberId,
    summary: { en: `Gave ${name} a new PIN`, it: `Ha assegnato un nuovo PIN a ${name}` },
  });
  return { number: keypadNumber, pin: pinOf(runtime.secret, issued.pinSeed) };
}
