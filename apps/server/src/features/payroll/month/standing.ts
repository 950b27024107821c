import { rolesWith } from "@hr/rules/accounts/access";
import { monthOf, type CalendarMonth } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { monthAtHand, stateOf, type ClosedMonth, type MonthState } from "@hr/rules/payroll/standing";
import { onBehalfOf, type MemberContext } from "../../../context/context.ts";
import type { Runtime } from "../../../services.ts";
import { loadMemberships } from "../../accounts/memberships.ts";

export interface Standing {
  month: CalendarMonth;
  state: MonthState;
}

/** How a month stands for this member. Without a month, it takes the one to look at first. */
export async function loadStanding(context: MemberContext, asked?: CalendarMonth | null): Promise<Standing> {
  const closed = await loadClosedMonths(context);
  const month = asked ?? monthAtHand(closed, await loadLifetime(context));
  return { month, state: stateOf(closed.find((candidate) => candidate.month === month)) };
}

/** The organisations whose payroll an account keeps. Each is read in a transaction of its own, one after another. */
export async function listClients(runtime: Runtime, accountId: string): Promise<(Standing & { memberId: string })[]> {
  const memberships = await loadMemberships(runtime.database.owner, accountId);
  const clients = [];
  for (const membership of memberships.filter(({ role }) => rolesWith("payroll.receive").includes(role))) {
    clients.push({ memberId: membership.memberId, ...(await onBehalfOf(runtime, membership, loadStanding)) });
  }
  return clients;
}

function loadClosedMonths({ db, member }: MemberContext): Promise<ClosedMonth[]> {
  return db
    .selectFrom("monthVersions as closed")
    .leftJoin("monthDownloads as download", (join) =>
      join.onRef("download.month", "=", "closed.month").on("download.memberId", "=", member.id),
    )
    .distinctOn("closed.month")
    .select(["closed.month", "closed.version as newestVersion", "download.version as downloadedVersion"])
    .orderBy("closed.month")
    .orderBy("closed.version", "desc")
    .execute();
}

async function loadLifetime({
  db,
  now,
  organisation,
}: MemberContext): Promise<{ thisMonth: CalendarMonth; firstMonth: CalendarMonth }> {
  const founder = await db
    .selectFrom("members")
    .select("addedOn")
    .orderBy("addedOn")
    .limit(1)
    .executeTakeFirstOrThrow();
  return { thisMonth: monthOf(dateInZone(now, organisation.timeZone)), firstMonth: monthOf(founder.addedOn) };
}
