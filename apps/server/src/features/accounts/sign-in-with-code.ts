import type { CodeSignInInput, DeviceInput } from "@hr/rules/accounts/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { Services } from "../../services.ts";
import { isSameSignature } from "../../signing.ts";
import { hashCode } from "./send-code.ts";
import { startSession, type IssuedSession } from "./sessions.ts";

const MAX_TRIES = 5;

export async function signInWithCode(
  services: Services,
  input: CodeSignInInput,
  device: DeviceInput,
): Promise<IssuedSession> {
  await spendCode(services, input);
  const accountId = await ensureAccount(services, input.email);
  return startSession(services, { accountId, device, provedByCode: true });
}

function codeExpired(): Refusal {
  return new Refusal("CODE_EXPIRED", { field: "code" });
}

async function spendCode(services: Services, { email, code }: CodeSignInInput): Promise<void> {
  const db = services.database.owner;
  const { codeHash } = await db
    .updateTable("signInCodes")
    .set((eb) => ({ tries: eb("tries", "+", 1) }))
    .where("email", "=", email)
    .where("tries", "<", MAX_TRIES)
    .where("expiresAt", ">", services.clock())
    .returning("codeHash")
    .executeTakeFirstOrThrow(codeExpired);
  if (!isSameSignature(hashCode(services, email, code), codeHash)) throw new Refusal("WRONG_CODE", { field: "code" });

  // Of several right tries at once, only one deletes the row.
  await db
    .deleteFrom("signInCodes")
    .where("email", "=", email)
    .where("codeHash", "=", codeHash)
    .returning("email")
    .executeTakeFirstOrThrow(codeExpired);
}

/** Only for an address that has been proved. */
export async function ensureAccount({ database }: Services, email: string): Promise<string> {
  const account = await database.owner
    .insertInto("accounts")
    .values({ email })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returning("id")
    .executeTakeFirstOrThrow();
  return account.id;
}
