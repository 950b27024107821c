import { randomUUID } from "node:crypto";
import { addMinutes } from "@hr/rules/calendar/instants";
import { Refusal } from "@hr/rules/refusals/refusal";
import { encode } from "uqr";
import { seal, unseal } from "../../../sealing.ts";
import type { Runtime } from "../../../services.ts";
import { keyFor } from "../../../signing.ts";
import type { Session } from "../sessions.ts";
import { authenticatorLink, newSecret, sealSecret, stepOfCode } from "./authenticator.ts";
import { requireRecentProof } from "./confirm-identity.ts";
import { adoptFactor } from "./factors.ts";
import { recordChange } from "./record-change.ts";
import { hashRecoveryCode, newRecoveryCode } from "./recovery-codes.ts";

const RECOVERY_CODES = 10;

/** Long enough to install an authenticator app first. */
const SETUP_MINUTES = 60;

interface Setup {
  /** It becomes the factor's. */
  id: string;
  secret: string;
  recoveryCodes: string[];
}

/** A phone may close this app while its owner is in the authenticator, so a session gets the same set-up again. */
export async function startSetup(
  runtime: Runtime,
  session: Session,
): Promise<Setup & { link: string; qrRows: string[] }> {
  requireRecentProof(session, runtime.clock());
  const setup = (await findSetup(runtime, session)) ?? (await createSetup(runtime, session));
  const link = authenticatorLink(setup.secret, session.email);
  return { ...setup, link, qrRows: encode(link, { border: 4 }).data.map((row) => row.map(Number).join("")) };
}

/** Nothing changes until a code shows that the app has the secret. Any earlier factor works until then. */
export async function finishSetup(
  runtime: Runtime,
  session: Session,
  { id, code }: { id: string; code: string },
): Promise<void> {
  if (session.secondFactorId === id) return;
  const setup = await findSetup(runtime, session);
  if (setup?.id !== id) throw setupExpired();
  const lastStep = stepOfCode(setup.secret, code, runtime.clock());
  if (lastStep === null) throw new Refusal("WRONG_APP_CODE", { field: "code" });

  const sealedSecret = await sealSecret(runtime, id, setup.secret);
  const recoveryCodeHashes = setup.recoveryCodes.map(hashRecoveryCode);
  await runtime.database.owner.transaction().execute(async (db) => {
    await db
      .deleteFrom("secondFactorSetups")
      .where("sessionId", "=", session.id)
      .returning("sessionId")
      .executeTakeFirstOrThrow(setupExpired);
    await db.insertInto("secondFactors").values({ id, sealedSecret, recoveryCodeHashes, lastStep }).execute();
    await adoptFactor(db, session, id);
  });
  await recordChange(runtime, session.accountId, "setUp");
}

function setupExpired(): Refusal {
  return new Refusal("SETUP_EXPIRED");
}

function keyOf({ secret }: Runtime, session: Session): Buffer {
  return keyFor(secret, `second factor set-up of ${session.id}`);
}

async function findSetup(runtime: Runtime, session: Session): Promise<Setup | null> {
  const stored = await runtime.database.owner
    .selectFrom("secondFactorSetups")
    .select("sealedSetup")
    .where("sessionId", "=", session.id)
    .where("expiresAt", ">", runtime.clock())
    .executeTakeFirst();
  const text = stored && (await unseal(keyOf(runtime, session), stored.sealedSetup));
  return text ? JSON.parse(text) : null;
}

async function createSetup(runtime: Runtime, session: Session): Promise<Setup> {
  const setup = {
    id: randomUUID(),
    secret: newSecret(),
    recoveryCodes: Array.from({ length: RECOVERY_CODES }, newRecoveryCode),
  };
  const row = {
    sealedSetup: await seal(keyOf(runtime, session), JSON.stringify(setup)),
    expiresAt: addMinutes(runtime.clock(), SETUP_MINUTES),
  };
  await runtime.database.owner
    .insertInto("secondFactorSetups")
    .values({ sessionId: session.id, ...row })
    .onConflict((conflict) => conflict.column("sessionId").doUpdateSet(row))
    .execute();
  return setup;
}
