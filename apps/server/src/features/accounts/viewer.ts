import type { ZoneOffsets } from "@hr/rules/calendar/instants";
import { dateInZone, zoneOffsets } from "@hr/rules/calendar/zones";
import type { Flags } from "@hr/rules/organisation/areas";
import { inOrganisation, loadMember, type Member, type Organisation } from "../../context/context.ts";
import { loadTimeZone } from "../../context/time-zone.ts";
import type { Runtime } from "../../services.ts";
import { loadFlags } from "./flags.ts";
import { loadFormerMemberships, type FormerMembership } from "./former-memberships.ts";
import { mayCreateOrganisation } from "./founder.ts";
import { loadKeepsTimesheet } from "./keeps-timesheet.ts";
import { loadMemberships, type Membership } from "./memberships.ts";
import { loadPayslipFlags, type PayslipFlags } from "./payslip-flags.ts";
import { loadProjectFlags, type ProjectFlags } from "./project-flags.ts";
import { loadAddressChanges, type AddressChange } from "./second-factor/address-changes.ts";
import type { Session } from "./sessions.ts";
import { needsCurrentPassword } from "./set-password.ts";
import { loadShiftFlags, type ShiftFlags } from "./shift-flags.ts";
import { unmetRequirement, type UnmetRequirement } from "./unmet-requirement.ts";

interface Workplace {
  member: Member;
  organisation: Organisation;
  flags: Flags & ShiftFlags & PayslipFlags & ProjectFlags & { keepsTimesheet: boolean };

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
    const flags = await loadFlags(db);
    const timeZone = await loadTimeZone(context, memberId, now);
    const shiftFlags = await loadShiftFlags({ ...context, member });
    const payslipFlags = await loadPayslipFlags({ ...context, member }, flags.areas, formerMemberships);
    const projectFlags = await loadProjectFlags({ ...context, member });
    const keepsTimesheet = member.employed && (await loadKeepsTimesheet(db, memberId, dateInZone(now, timeZone)));
    return {
      member,
      organisation,
      flags: { ...flags, ...shiftFlags, ...payslipFlags, ...projectFlags, keepsTimesheet },

      zone: zoneOffsets(now, timeZone),
      hasLeft,
      logoId: logo?.id ?? null,
    };
  });
}
