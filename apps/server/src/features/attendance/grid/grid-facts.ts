import type { Placement } from "@hr/rules/accounts/access";
import { allowedBatchKinds } from "@hr/rules/attendance/grid/batches";
import type { GridPerson } from "@hr/rules/attendance/grid/grid-day";
import type { OpenRequest } from "@hr/rules/attendance/grid/problems";
import type { Period } from "@hr/rules/calendar/dates";
import type { MemberContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import { WAITING } from "../../approvals/deciders.ts";
import { loadAttendanceFacts } from "../attendance-days.ts";
import { loadAcceptances } from "../batches/acceptances.ts";
import type { Person } from "../visible-people.ts";
import type { GridFacts } from "./count-grid.ts";

/** The caller checks who may see these people. */
export async function loadGridFacts(
  context: MemberContext,
  people: (Person & Placement)[],
  period: Period,
): Promise<GridFacts> {
  const memberIds = people.map(({ id }) => id);
  return {
    attendance: await loadAttendanceFacts(context, memberIds, period),
    people: await loadGridPeople(context, people, period),
  };
}

export async function loadGridPeople(
  { db, member }: MemberContext,
  people: (Person & Placement)[],
  period: Period,
): Promise<GridPerson[]> {
  const memberIds = people.map(({ id }) => id);
  const requests = await loadOpenRequests(db, memberIds, period);
  const acceptances = await loadAcceptances(db, memberIds, period);
  return people.map((person) => ({
    id: person.id,
    name: person.name,
    allowed: allowedBatchKinds(member, person),
    requests: requests.get(person.id) ?? [],
    acceptances: acceptances.get(person.id) ?? [],
  }));
}

async function loadOpenRequests(
  db: Db,
  memberIds: string[],
  { start, end }: Period,
): Promise<Map<string, OpenRequest[]>> {
  const requests = await db
    .selectFrom("approvalRounds")
    .select(["subjectId as id", "subject", "startDate as start", "endDate as end", "requesterId"])
    .where("status", "=", WAITING)
    .where("subject", "!=", "expense")
    .where("requesterId", "=", anyOf(memberIds))
    .where("startDate", "<=", end)
    .where("endDate", ">=", start)
    .orderBy("sequence")
    .execute();
  return Map.groupBy(requests, ({ requesterId }) => requesterId);
}
