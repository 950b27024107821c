import type { Runtime } from "../../../services.ts";
import { loadMemberships } from "../memberships.ts";
import type { Session } from "../sessions.ts";
import { findRequiringSecondFactor } from "../unmet-requirement.ts";

interface SecondFactorStatus {
  isOn: boolean;
  wasReset: boolean;
  recoveryCodesLeft: number;
  requiredBy: string | null;
}

export async function loadStatus(runtime: Runtime, session: Session): Promise<SecondFactorStatus> {
  const factor = await runtime.database.owner
    .selectFrom("secondFactors")
    .select("recoveryCodeHashes")
    .where("id", "=", session.secondFactorId)
    .executeTakeFirst();
  const requiring = findRequiringSecondFactor(await loadMemberships(runtime, session.accountId));
  return {
    isOn: session.hasAuthenticator,
    wasReset: session.withSecondFactor && !session.hasAuthenticator,
    recoveryCodesLeft: factor?.recoveryCodeHashes.length ?? 0,
    requiredBy: requiring?.organisationName ?? null,
  };
}
