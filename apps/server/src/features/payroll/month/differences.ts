import type { CalendarMonth } from "@hr/rules/calendar/dates";
import type { Difference } from "@hr/rules/payroll/differences";
import { sql } from "kysely";
import type { Task } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import { pageOf, type Page, type PageRequest } from "../../../graphql/paging.ts";
import { compareVersionsInThread } from "../counting.ts";
import { loadClosedMonth } from "./versions.ts";
import { inLanguage, type InLanguage } from "./worded.ts";

interface ShownDifference extends Omit<Difference, "change"> {
  change: InLanguage<Difference["change"]>;
}

interface Comparison {
  month: CalendarMonth;
  version: number;
  since?: number | null;
}

/** What a version changed from an earlier one: by default, the one before. */
export async function listVersionDifferences(
  task: Task,
  comparison: Comparison,
  page: PageRequest,
): Promise<Page<ShownDifference>> {
  const member = await task.inTransaction(async (context) => context.member);
  requirePermission(member, "payroll.view");

  const differences = await (comparison.since ? compareVersions(task, comparison) : loadStored(task, comparison));
  const { items, nextOffset } = pageOf(differences, page);
  return { items: items.map((item) => ({ ...item, change: inLanguage(item.change, member.language) })), nextOffset };
}

async function loadStored(task: Task, { month, version }: Comparison): Promise<Difference[]> {
  const { differences } = await task.inTransaction(({ db }) =>
    db
      .selectFrom("monthVersions")
      .select(sql<Difference[]>`differences`.as("differences"))
      .where("month", "=", month)
      .where("version", "=", version)
      .executeTakeFirstOrThrow(notAllowed),
  );
  return differences;
}

/** The two are compared directly, so that a change that was taken back in between does not show. */
async function compareVersions(task: Task, { month, version, since }: Comparison): Promise<Difference[]> {
  const { older, newer } = await task.inTransaction(async ({ db }) => ({
    older: await loadClosedMonth(db, { month, version: since }),
    newer: await loadClosedMonth(db, { month, version }),
  }));
  if (!older || !newer) throw notAllowed();
  return compareVersionsInThread(task.runtime, { older, newer });
}
