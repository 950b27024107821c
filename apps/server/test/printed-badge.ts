import { PRINT_BADGE } from "@hr/testing/kiosks";
import { badgeCodeOf } from "../src/features/terminals/kiosk/credentials.ts";

/** Has HR print the person's badge, and gives what its QR code holds. */
export async function aPrintedBadge({ runtime }, hr, { id }) {
  await hr.send(PRINT_BADGE, { memberId: id });
  const { badgeSeed } = await runtime.database.owner
    .selectFrom("kioskCredentials")
    .select("badgeSeed")
    .where("memberId", "=", id)
    .executeTakeFirstOrThrow();
  return badgeCodeOf(runtime.secret, badgeSeed);
}
