import { Refusal } from "@hr/rules/refusals/refusal";
import { requestIdOf } from "@hr/rules/request-id";
import type { Updateable } from "kysely";
import { inOrganisation, type MemberContext, type OrganisationContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import type { PunchImports, PunchImportStatus } from "../../../database/tables.generated.ts";
import { loadPage, type PageRequest } from "../../../graphql/paging.ts";
import type { JobContext } from "../../../jobs/job.ts";
import { announceChange } from "../../../live/announce.ts";
import { batchesByCount } from "./batches.ts";

const ATTEMPTS_TO_FINISH = 3;

/** A worker that is killed cannot record its own failure, so later attempts do. */
export const IMPORT_ATTEMPTS = ATTEMPTS_TO_FINISH + 5;

export function listImports({ db, member }: MemberContext, page: PageRequest) {
  requirePermission(member, "attendance.import");
  const query = db
    .selectFrom("punchImports")
    .innerJoin("members", "members.id", "startedBy")
    .select(["punchImports.id", "fileName", "members.name as startedByName", "startedAt", "status", "progress"])
    .select(["added", "doubleTaps", "reversed", "unreadableLines"])
    .orderBy("sequence", "desc");
  return loadPage(query, page);
}

export async function updateImport(
  { db }: OrganisationContext,
  id: string,
  change: Updateable<PunchImports>,
): Promise<void> {
  await db.updateTable("punchImports").set(change).where("id", "=", id).execute();
}

/** Does a job's work on an import, and then gives the import this status, or "failed". */
export async function finishAs(
  { runtime, orgId, attempt = 1 }: JobContext,
  { id, status }: { id: string; status: PunchImportStatus },
  work: () => Promise<void>,
): Promise<void> {
  const end = (last: PunchImportStatus): Promise<void> =>
    inOrganisation(runtime, orgId, async (context) => {
      await updateImport(context, id, { status: last });
      await announceChange(context.db, [orgId]);
    });
  const log = runtime.log.child({ requestId: requestIdOf(id) });
  if (attempt > ATTEMPTS_TO_FINISH) {
    log.error("An import of punches was given up: no worker lived to finish it.");
    return end("failed");
  }

  try {
    await work();
    await end(status);
  } catch (error) {
    // A fault may pass before the next attempt, and a refusal will not.
    if (attempt < ATTEMPTS_TO_FINISH && !(error instanceof Refusal)) throw error;
    log.error({ err: error }, "An import of punches failed.");
    await end("failed");
  }
}

/** Each batch has a transaction of its own, so that only a few people are locked at a time. */
export async function inBatchesWithProgress<Item extends { count: number }>(
  { runtime, orgId }: JobContext,
  { id, items }: { id: string; items: Item[] },
  work: (context: OrganisationContext, batch: Item[]) => Promise<void>,
): Promise<void> {
  const batches = batchesByCount(items);
  for (const [index, batch] of batches.entries()) {
    await inOrganisation(runtime, orgId, async (context) => {
      await work(context, batch);
      await updateImport(context, id, { progress: (index + 1) / batches.length });
    });
  }
}
