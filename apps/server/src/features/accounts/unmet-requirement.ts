import type { SignInRequirement } from "@hr/rules/accounts/sign-in-requirements";
import type { Membership } from "./memberships.ts";
import type { Session } from "./sessions.ts";

export interface UnmetRequirement {
  kind: SignInRequirement;
  /** Null for a second factor that was reset, and that no organisation requires. */
  organisationName: string | null;
}

/** An invitation does not count, or any organisation could decide how a stranger signs in. */
export function findRequiringSecondFactor(memberships: Membership[]): Membership | undefined {
  return memberships.find(({ hasJoined, required }) => hasJoined && required.secondFactor);
}

/** A second factor is asked for in every organisation of the account, since a consultant works in all at once. */
export function unmetRequirement(session: Session, memberships: Membership[]): UnmetRequirement | null {
  const current = memberships.find(({ memberId }) => memberId === session.memberId);
  if (current?.required.singleSignOn && !session.bySingleSignOn) {
    return { kind: "singleSignOn", organisationName: current.organisationName };
  }

  if (session.hasAuthenticator) return null;
  const requiring = findRequiringSecondFactor(memberships);
  const wasReset = session.withSecondFactor;
  return requiring || wasReset ? { kind: "secondFactor", organisationName: requiring?.organisationName ?? null } : null;
}
