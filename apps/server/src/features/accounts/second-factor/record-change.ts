import { onBehalfOf } from "../../../context/context.ts";
import type { Runtime } from "../../../services.ts";
import { loadMemberships } from "../memberships.ts";
import { tellOwner } from "./tell-owner.ts";

/** Tells the account's owner, and the audit log of each organisation that they have joined. */
export async function recordChange(runtime: Runtime, accountId: string, change: "setUp" | "turnedOff"): Promise<void> {
  const memberships = await loadMemberships(runtime, accountId);
  for (const membership of memberships.filter(({ hasJoined }) => hasJoined)) {
    await onBehalfOf(runtime, membership, (context) => runtime.effects.secondFactorChanged(context, change));
  }
  await tellOwner(runtime, accountId, change);
}
