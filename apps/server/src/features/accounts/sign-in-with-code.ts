import type { CodeSignInInput, DeviceInput } from "@hr/rules/accounts/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { Runtime } from "../../services.ts";
import { isSameSignature } from "../../signing.ts";
import { hashCode } from "./send-code.ts";
import { startSession, type IssuedSession } from "./sessions.ts";

const MAX_TRIES = 5;

export async function signInWithCode(
  runtime: Runtime,
  input: CodeSignInInput,
  device: DeviceInput,
): Promise<IssuedSession> {
  await spendCode(runtime, input);
  const accountId = await ensureAccount(runtime, input.email);
  return startSession(runtime, { accountId, device, provedByCode: true });
}

function codeExpired(): Refusal {
  return new Refusal("CODE_EXPIRED", { field: "code" });
}

export async function spendCode(runtime: Runtime, { email, code }: CodeSignInInput): Promise<void> {
  const db = runtime.database.owner;
  const { codeHash } = await db
    .updateTable("signInCodes")
    .set((eb) => ({ tries: eb("tries", "+", 1) }))
    .where("email", "=", email)
    .where("tries", "<", MAX_TRIES)
    .where("expiresAt", ">", runtime.clock())
    .returning("codeHash")
    .executeTakeFirstOrThrow(codeExpired);
  if (!isSameSignature(hashCode(runtime, email, code), codeHash)) throw new Refusal("WRONG_CODE", { field: "code" });

  // Of several right tries at once, only one deletes the row.
  await db
    .deleteFrom("signInCodes")
    .where("email", "=", email)
    .where("codeHash", "=", codeHash)
    .returning("email")
    .executeTakeFirstOrThrow(codeExpired);
}

/** Only for an address that has been proved. */
export async function ensureAccount({ database }: Runtime, email: string): Promise<string> {
  const account = await database.owner
    .insertInto("accounts")
    .values({ email })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returning("id")
    .executeTakeFirstOrThrow();
  return account.id;
}
