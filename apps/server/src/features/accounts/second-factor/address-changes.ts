// A new address is another account. A member who has a second factor moves to it only with a code of that factor.
import type { Role } from "@hr/rules/accounts/roles";
import { requiredOf, type SignInRequirements } from "@hr/rules/accounts/sign-in-requirements";
import { inOrganisation, loadMember } from "../../../context/context.ts";
import { hasAccess } from "../../../context/leavers.ts";
import { notAllowed } from "../../../context/permissions.ts";
import type { Runtime } from "../../../services.ts";
import { REQUIRED } from "../memberships.ts";
import { checkSingleSignOn, type Session } from "../sessions.ts";
import { requireRecentProof } from "./confirm-identity.ts";
import { adoptFactor } from "./factors.ts";
import { spendSecondFactorCode } from "./spend-code.ts";

export interface AddressChange {
  memberId: string;
  orgId: string;
  organisationName: string;
  oldAccountId: string;
  role: Role;
  employed: boolean;
  /** By the organisation. */
  required: SignInRequirements;
}

/** The members to whom HR has given this address, and whose present account has a second factor. */
export function loadAddressChanges({ database }: Runtime, email: string): Promise<AddressChange[]> {
  return database.owner
    .selectFrom("members")
    .innerJoin("accounts", "accounts.id", "members.accountId")
    .innerJoin("organisations", "organisations.id", "members.orgId")
    .select(["members.id as memberId", "members.orgId", "members.role", "members.employed"])
    .select(["organisations.name as organisationName", "accounts.id as oldAccountId", REQUIRED.as("required")])
    .where("members.pendingEmail", "=", email)
    .where("accounts.secondFactorId", "is not", null)
    .orderBy("organisations.name")
    .execute();
}

/** The factor comes along, unless the new account has its own. */
export async function confirmAddressChange(
  runtime: Runtime,
  session: Session,
  { memberId, code }: { memberId: string; code: string },
): Promise<void> {
  const { owner } = runtime.database;
  const change = (await loadAddressChanges(runtime, session.email)).find((each) => each.memberId === memberId);
  if (!change) throw notAllowed();
  if (await hasAccess(owner, runtime.clock(), memberId)) {
    checkSingleSignOn(session, { ...change, required: requiredOf(change, change.required) });
  }

  const takesFactor = session.secondFactorId === null;
  if (takesFactor) requireRecentProof(session, runtime.clock());

  const factorId = await spendSecondFactorCode(runtime, change.oldAccountId, code);
  if (takesFactor) await owner.transaction().execute((db) => adoptFactor(db, session, factorId));
  await inOrganisation(runtime, change.orgId, async (context) =>
    runtime.effects.addressProved({ ...context, member: await loadMember(context.db, memberId) }, session),
  );
}
