import type { DeviceInput, PasswordSignInInput } from "@hr/rules/accounts/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import { hash, verify } from "@node-rs/argon2";
import type { Services } from "../../services.ts";
import { startSession, type IssuedSession } from "./sessions.ts";
import { countTry, forgetTries } from "./throttle.ts";

export async function signInWithPassword(
  services: Services,
  input: PasswordSignInInput,
  device: DeviceInput,
): Promise<IssuedSession> {
  const accountId = await accountWithPassword(services, input);
  if (!accountId) throw new Refusal("WRONG_PASSWORD", { field: "password" });
  return startSession(services, { accountId, device, provedByCode: false });
}

export async function accountWithPassword(
  services: Services,
  { email, password }: PasswordSignInInput,
): Promise<string | null> {
  await countTry(services, "passwordsPerEmail", email);
  const account = await services.database.owner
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
  await forgetTries(services, "passwordsPerEmail", email);
  return account.id;
}
