import { Refusal } from "@hr/rules/refusals/refusal";
import type { Runtime } from "../../../services.ts";
import type { Session } from "../sessions.ts";
import { requireRecentProof } from "./confirm-identity.ts";
import { replaceFactor } from "./factors.ts";
import { recordChange } from "./record-change.ts";
import { loadStatus } from "./status.ts";

export async function turnOffSecondFactor(runtime: Runtime, session: Session): Promise<void> {
  const { accountId, secondFactorId } = session;
  if (secondFactorId === null) return;
  const { requiredBy } = await loadStatus(runtime, session);
  if (requiredBy) throw new Refusal("SECOND_FACTOR_REQUIRED", { values: { organisation: requiredBy } });
  requireRecentProof(session, runtime.clock());

  await runtime.database.owner.transaction().execute(async (db) => {
    await replaceFactor(db, accountId, null);
    await db.updateTable("sessions").set({ withSecondFactor: false }).where("accountId", "=", accountId).execute();
  });
  await recordChange(runtime, accountId, "turnedOff");
}
