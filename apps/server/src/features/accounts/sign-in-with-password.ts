import type { DeviceInput, PasswordSignInInput } from "@hr/rules/accounts/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import { hash, verify } from "@node-rs/argon2";
import type { Runtime } from "../../services.ts";
import { startSession, type IssuedSession } from "./sessions.ts";
import { countTry, forgetTries } from "./throttle.ts";

export async function signInWithPassword(
  runtime: Runtime,
  input: PasswordSignInInput,
  device: DeviceInput,
): Promise<IssuedSession> {
  const accountId = await accountWithPassword(runtime, input);
  if (!accountId) throw new Refusal("WRONG_PASSWORD", { field: "password" });
  return startSession(runtime, { accountId, device, provedByCode: false });
}

export async function accountWithPassword(
  runtime: Runtime,
  { email, password }: PasswordSignInInput,
): Promise<string | null> {
  await countTry(runtime, "passwordsPerEmail", email);
  const account = await runtime.database.owner
    .selectFrom("accounts")
    .selectAll()
    .where("email", "=", email)
    .executeTakeFirst();
  if (!account?.passwordHash) {
    // An unknown address takes as long to refuse as a wrong password.
    await hash(password);
    return null;
  }
  if (!(await verify(account.passwordHash, password))) return null;
  await forgetTries(runtime, "passwordsPerEmail", email);
  return account.id;
}
