import { rolesWith } from "@hr/rules/accounts/access";
import { monthOf, type CalendarMonth } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { defaultMonth, stateOf, type ClosedMonth, type MonthState } from "@hr/rules/payroll/month-state";
import { onBehalfOf, type MemberContext } from "../../../context/context.ts";
import type { Runtime } from "../../../services.ts";
import { loadMemberships } from "../../accounts/memberships.ts";

export interface MonthStatus {
  month: CalendarMonth;
  state: MonthState;
}

/** How a month stands for this member. Without a month, it takes the one to look at first. */
export async function loadMonthStatus(context: MemberContext, asked?: CalendarMonth | null): Promise<MonthStatus> {
  const closed = await loadClosedMonths(context);
  const month = asked ?? defaultMonth(closed, await loadLifetime(context));
  return { month, state: stateOf(closed.find((candidate) => candidate.month === month)) };
}

/** The organisations whose payroll an account keeps. Each is read in a transaction of its own, one after another. */
export async function listClients(
  runtime: Runtime,
  accountId: string,
): Promise<(MonthStatus & { memberId: string })[]> {
  const memberships = await loadMemberships(runtime, accountId);
  const clients = [];
  for (const membership of memberships.filter(({ role }) => rolesWith("payroll.receive").includes(role))) {
    clients.push({ memberId: membership.memberId, ...(await onBehalfOf(runtime, membership, loadMonthStatus)) });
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
