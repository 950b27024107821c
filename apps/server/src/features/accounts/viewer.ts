import type { ZoneOffsets } from "@hr/rules/calendar/instants";
import { zoneOffsets } from "@hr/rules/calendar/zones";
import { onBehalfOf, type Member, type MemberContext, type Organisation } from "../../context/context.ts";
import { loadTimeZone } from "../../context/time-zone.ts";
import type { Runtime } from "../../services.ts";
import { mayCreateOrganisation } from "./founder.ts";
import { loadMemberships, type Membership } from "./memberships.ts";
import type { Session } from "./sessions.ts";
import { needsCurrentPassword } from "./set-password.ts";
import { loadShiftFlags, type ShiftFlags } from "./shift-flags.ts";

interface Workplace {
  member: Member;
  organisation: Organisation;
  flags: { mealVouchersEnabled: boolean; smartWorkingEnabled: boolean } & ShiftFlags;
  zone: ZoneOffsets;
}

/** All that the app needs before its first screen. It keeps a copy, so that it starts offline too. */
export interface Viewer {
  email: string;
  hasPassword: boolean;
  needsCurrentPassword: boolean;
  mayCreateOrganisation: boolean;
  expiresAt: Date;
  memberships: Membership[];
  workplace: Workplace | null;
}

export async function loadViewer(runtime: Runtime, session: Session): Promise<Viewer> {
  const memberships = await loadMemberships(runtime.database.owner, session.accountId);
  const current = memberships.find(({ memberId }) => memberId === session.memberId);
  return {
    email: session.email,
    hasPassword: session.hasPassword,
    needsCurrentPassword: needsCurrentPassword(session, runtime.clock()),
    mayCreateOrganisation: await mayCreateOrganisation(runtime.database.owner, runtime, session.email),
    expiresAt: session.expiresAt,
    memberships,
    workplace: current ? await onBehalfOf(runtime, current, loadWorkplace) : null,
  };
}

async function loadWorkplace(context: MemberContext): Promise<Workplace> {
  const { db, member, organisation, now } = context;
  const flags = await db.selectFrom("organisationFlags").selectAll().executeTakeFirstOrThrow();
  const timeZone = await loadTimeZone(context, member.id, now);
  return {
    member,
    organisation,
    flags: { ...flags, ...(await loadShiftFlags(context)) },
    zone: zoneOffsets(now, timeZone),
  };
}
