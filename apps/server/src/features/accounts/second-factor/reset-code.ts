// The way back for someone who has lost both their phone and their recovery codes.
import { RESET_CODE_HOURS } from "@hr/rules/accounts/inputs";
import { addMinutes } from "@hr/rules/calendar/instants";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { Runtime, Services } from "../../../services.ts";
import { endSessionsOfAccount } from "../sessions.ts";
import { replaceFactor } from "./factors.ts";
import { hashRecoveryCode, newRecoveryCode } from "./recovery-codes.ts";
import { tellOwner } from "./tell-owner.ts";

/** The code is handed over in person, and never e-mailed: the mailbox alone must not open the account. */
export async function makeResetCode(
  services: Pick<Services, "database" | "clock" | "mailer" | "log">,
  accountId: string,
): Promise<string> {
  const code = newRecoveryCode();
  await services.database.owner
    .updateTable("accounts")
    .set({
      resetCodeHash: hashRecoveryCode(code),
      resetCodeExpiresAt: addMinutes(services.clock(), RESET_CODE_HOURS * 60),
    })
    .where("id", "=", accountId)
    .where("secondFactorId", "is not", null)
    .returning("id")
    .executeTakeFirstOrThrow(() => new Refusal("NO_SECOND_FACTOR"));
  await tellOwner(services, accountId, "resetCodeMade");
  return code;
}

/** Ends all that was lost: the app's secret, the recovery codes and the sessions. Gives the empty factor's id. */
export function spendResetCode({ database, clock }: Runtime, accountId: string, code: string): Promise<string | null> {
  return database.owner.transaction().execute(async (db) => {
    const spent = await db
      .updateTable("accounts")
      .set({ resetCodeHash: null })
      .where("id", "=", accountId)
      .where("resetCodeHash", "=", hashRecoveryCode(code))
      .where("resetCodeExpiresAt", ">", clock())
      .returning("id")
      .executeTakeFirst();
    if (!spent) return null;

    const empty = await db.insertInto("secondFactors").defaultValues().returning("id").executeTakeFirstOrThrow();
    await replaceFactor(db, accountId, empty.id);
    await endSessionsOfAccount(db, accountId);
    return empty.id;
  });
}

/** Also counts invitations, and organisations that the account has left. */
export async function isKnownElsewhere({ database }: Runtime, accountId: string, orgId: string): Promise<boolean> {
  const email = database.owner.selectFrom("accounts").select("email").where("id", "=", accountId);
  const other = await database.owner
    .selectFrom("members")
    .select("id")
    .where("orgId", "!=", orgId)
    .where((eb) => eb.or({ accountId, email, pendingEmail: email }))
    .executeTakeFirst();
  return other !== undefined;
}
