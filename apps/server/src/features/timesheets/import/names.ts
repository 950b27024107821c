import { foldName } from "@hr/rules/imports/cells";
import { distinctNames, type Matching, type NameIndex } from "@hr/rules/timesheets/match-names";
import { NAME_KINDS, trackedKey, type NameKind, type TrackedTime } from "@hr/rules/timesheets/tracked-time";
import { MOST_NAMES_AT_ONCE } from "@hr/rules/timesheets/tracker";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import type { NameState } from "../../../database/tables.generated.ts";
import { loadPage, type Page, type PageRequest } from "../../../graphql/paging.ts";
import { selectListedEmployees } from "../../people/listed-employees.ts";
import { selectProjects } from "../../projects/project-queries.ts";

function keysOf(times: TrackedTime[]): string[] {
  return [...new Set(NAME_KINDS.flatMap((kind) => times.map((time) => trackedKey(kind, time))))];
}

/** What these times can be matched with. Given a member, the book holds no other person. */
export async function loadNameIndex(db: Db, times: TrackedTime[], onlyMemberId?: string): Promise<NameIndex> {
  const employees = selectListedEmployees(db);
  const people = onlyMemberId ? employees.where("id", "=", onlyMemberId) : employees;
  const answers = await db
    .selectFrom("trackerNames")
    .select(["kind", "key", "state", "memberId", "projectId"])
    .where("state", "!=", "unknown")
    .where("key", "=", anyOf(keysOf(times)))
    .execute();
  return {
    people: await people.execute(),
    projects: await selectProjects(db).execute(),
    answers: answers.map(({ kind, key, state, memberId, projectId }) => ({
      kind,
      key,
      ignored: state === "ignored",
      targetId: memberId ?? projectId,
    })),
  };
}

/** Lists unknown names for HR, and strikes off those that now match by themselves. Gives how many are new. */
export async function noteUnknownNames(db: Db, { matched, unknown }: Matching): Promise<number> {
  const knownKeys = keysOf(matched.map(({ time }) => time));
  await db.deleteFrom("trackerNames").where("state", "=", "unknown").where("key", "=", anyOf(knownKeys)).execute();

  const names = distinctNames(unknown)
    .filter(({ name }) => name !== "")
    .slice(0, MOST_NAMES_AT_ONCE)
    .map(({ kind, name }) => ({ kind, name, key: foldName(name) }))
    // Two readings that insert in the same order cannot each wait for the other.
    .toSorted((a, b) => a.key.localeCompare(b.key));
  if (names.length === 0) return 0;
  const added = await db
    .insertInto("trackerNames")
    .values(names)
    .onConflict((conflict) => conflict.doNothing())
    .returning("key")
    .execute();
  return added.length;
}

interface TrackerName {
  kind: NameKind;
  name: string;
  state: NameState;
  targetId: string | null;
  targetName: string | null;
}

/** Those that wait for an answer come first. */
export function listTrackerNames({ db, member }: MemberContext, page: PageRequest): Promise<Page<TrackerName>> {
  requirePermission(member, "organisation.manage");
  const query = db
    .selectFrom("trackerNames")
    .leftJoin("members", "members.id", "memberId")
    .leftJoin("projects", "projects.id", "projectId")
    .select(["kind", "trackerNames.name", "state"])
    .select(({ fn }) => [
      fn.coalesce("memberId", "projectId").as("targetId"),
      fn.coalesce("members.name", "projects.name").as("targetName"),
    ])
    .orderBy("state")
    .orderBy("kind")
    .orderBy("key");
  return loadPage(query, page);
}
