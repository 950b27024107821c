import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { Runtime } from "../../../services.ts";
import { countTry, forgetTries } from "../throttle.ts";
import { stepOfCode, unsealSecret } from "./authenticator.ts";
import { hashRecoveryCode } from "./recovery-codes.ts";
import { spendResetCode } from "./reset-code.ts";
import { tellOwner } from "./tell-owner.ts";

/** With a rate limit alone, someone who kept trying for months would guess six digits. */
const MAX_WRONG_IN_A_ROW = 25;

/** Also a code with a digit too few or too many, which is still no recovery code. */
const APP_CODE = /^\d{1,8}$/;

interface Try {
  accountId: string;
  factorId: string;
  code: string;
}

/** Takes a code of the app, a recovery code or a reset code, each once. Gives the id of the factor that it proved. */
export async function spendSecondFactorCode(runtime: Runtime, accountId: string, code: string): Promise<string> {
  const { secondFactorId: factorId } = await runtime.database.owner
    .selectFrom("accounts")
    .select("secondFactorId")
    .where("id", "=", accountId)
    .executeTakeFirstOrThrow();
  if (!factorId) throw new Refusal("SIGN_IN_EXPIRED");

  const isAppCode = APP_CODE.test(code);
  const limit = isAppCode ? "appCodesPerFactor" : "recoveryCodesPerFactor";
  const spend = isAppCode ? spendAppCode : spendRecoveryCode;
  await countTry(runtime, limit, factorId);
  const provedId = await spend(runtime, { accountId, factorId, code });
  await forgetTries(runtime, limit, factorId);
  return provedId;
}

function blocked(): Refusal {
  return new Refusal("AUTHENTICATOR_BLOCKED", { field: "code" });
}

async function spendAppCode(runtime: Runtime, { accountId, factorId, code }: Try): Promise<string> {
  const factor = runtime.database.owner.updateTable("secondFactors").where("id", "=", factorId);

  // A try counts as wrong until it has proved right, so that many at once cannot pass the limit.
  const { sealedSecret, wrongTries } = await factor
    .set((eb) => ({ wrongTries: eb("wrongTries", "+", 1) }))
    .where("wrongTries", "<", MAX_WRONG_IN_A_ROW)
    .returning(["sealedSecret", "wrongTries"])
    .executeTakeFirstOrThrow(blocked);
  const secret = sealedSecret && (await unsealSecret(runtime, factorId, sealedSecret));
  if (!secret) throw blocked();

  const step = stepOfCode(secret, code, runtime.clock());
  if (step === null) {
    if (wrongTries === MAX_WRONG_IN_A_ROW) await tellOwner(runtime, accountId, "blocked");
    throw new Refusal("WRONG_APP_CODE", { field: "code" });
  }

  await factor
    .set({ lastStep: step, wrongTries: 0 })
    .where("lastStep", "<", step)
    .returning("id")
    .executeTakeFirstOrThrow(() => new Refusal("APP_CODE_USED", { field: "code" }));
  return factorId;
}

async function spendRecoveryCode(runtime: Runtime, { accountId, factorId, code }: Try): Promise<string> {
  const emptyFactorId = await spendResetCode(runtime, accountId, code);
  if (emptyFactorId) return emptyFactorId;

  const codeHash = hashRecoveryCode(code);
  await runtime.database.owner
    .updateTable("secondFactors")
    .set({ recoveryCodeHashes: sql`array_remove(recovery_code_hashes, ${codeHash})`, wrongTries: 0 })
    .where("id", "=", factorId)
    .where(sql<boolean>`${codeHash} = any(recovery_code_hashes)`)
    .returning("id")
    .executeTakeFirstOrThrow(() => new Refusal("WRONG_RECOVERY_CODE", { field: "code" }));
  await tellOwner(runtime, accountId, "recoveryCodeUsed");
  return factorId;
}
