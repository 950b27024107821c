import type { ZoneOffsets } from "@hr/rules/calendar/instants";
import { dateInZone, zoneOffsets } from "@hr/rules/calendar/zones";
import { inOrganisation, loadMember, type Member, type Organisation } from "../../context/context.ts";
import { loadTimeZone } from "../../context/time-zone.ts";
import type { Runtime } from "../../services.ts";
import { loadFormerMemberships, type FormerMembership } from "./former-memberships.ts";
import { mayCreateOrganisation } from "./founder.ts";
import { loadMemberFlags, type MemberFlags } from "./member-flags.ts";
import { loadMemberships, type Membership } from "./memberships.ts";
import { loadAddressChanges, type AddressChange } from "./second-factor/address-changes.ts";
import type { Session } from "./sessions.ts";
import { needsCurrentPassword } from "./set-password.ts";
import { unmetRequirement, type UnmetRequirement } from "./unmet-requirement.ts";

interface Workplace {
  member: Member;
  organisation: Organisation;
  flags: MemberFlags;
  zone: ZoneOffsets;
  hasLeft: boolean;
  logoId: string | null;
}

/** All that the app needs before its first screen. It keeps a copy, so that it starts offline too. */
export interface Viewer {
  email: string;
  hasPassword: boolean;
  needsCurrentPassword: boolean;
  mayCreateOrganisation: boolean;
  expiresAt: Date;
  memberships: Membership[];
  formerMemberships: FormerMembership[];
  addressChanges: AddressChange[];
  bySingleSignOn: boolean;
  unmetRequirement: UnmetRequirement | null;
  workplace: Workplace | null;
}

export async function loadViewer(runtime: Runtime, session: Session): Promise<Viewer> {
  const memberships = await loadMemberships(runtime, session.accountId);
  const formerMemberships = await loadFormerMemberships(runtime, session.accountId);
  return {
    email: session.email,
    hasPassword: session.hasPassword,
    needsCurrentPassword: needsCurrentPassword(session, runtime.clock()),
    mayCreateOrganisation: await mayCreateOrganisation(runtime.database.owner, runtime, session.email),
    expiresAt: session.expiresAt,
    memberships,
    formerMemberships,
    addressChanges: await loadAddressChanges(runtime, session.email),
    bySingleSignOn: session.bySingleSignOn,
    unmetRequirement: unmetRequirement(session, memberships),
    workplace: await loadWorkplace(runtime, session, { memberships, formerMemberships }),
  };
}

/** A leaver's device keeps its workplace, or its app would stop before it had sent what is queued. */
async function loadWorkplace(
  runtime: Runtime,
  { orgId, memberId }: Session,
  { memberships, formerMemberships }: Pick<Viewer, "memberships" | "formerMemberships">,
): Promise<Workplace | null> {
  if (!orgId || !memberId) return null;
  const hasLeft = !memberships.some((membership) => membership.memberId === memberId);
  return inOrganisation(runtime, orgId, async (context) => {
    const { db, organisation, now } = context;
    const member = await loadMember(db, memberId);
    const logo = await db.selectFrom("logos").select("id").executeTakeFirst();
    const timeZone = await loadTimeZone(context, memberId, now);
    const flags = await loadMemberFlags({ ...context, member }, dateInZone(now, timeZone));
    return {
      member,
      organisation,
      flags: { ...flags, getsDocuments: flags.getsDocuments || formerMemberships.length > 0 },
      zone: zoneOffsets(now, timeZone),
      hasLeft,
      logoId: logo?.id ?? null,
    };
  });
}
