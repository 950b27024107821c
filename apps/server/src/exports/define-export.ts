import { rightsKey } from "@hr/rules/accounts/access";
import { Refusal } from "@hr/rules/refusals/refusal";
import { requestIdOf } from "@hr/rules/request-id";
import { z } from "zod";
import { apiKeyIdOf, inOrganisation, onBehalfOf, type MemberContext, type Task } from "../context/context.ts";
import { accountOf } from "../context/member-account.ts";
import { countUse } from "../context/rate-limits.ts";
import type { ExportStatus } from "../database/tables.generated.ts";
import type { FileContent } from "../files/file-store.ts";
import { removeFilesJob } from "../files/remove-files-job.ts";
import { defineJob, type Job } from "../jobs/job.ts";

const ATTEMPTS_TO_PRODUCE = 3;
/** A worker that is killed, or cut off from the database, cannot record its own failure. */
const ATTEMPTS_TO_RECORD_FAILURE = 5;

const keyCaller = z.object({ kind: z.literal("key"), id: z.string(), name: z.string() });

export interface ExportedFile {
  fileName: string;
  bytes: Uint8Array;
}

export interface ExportTask extends Task {
  /** From 0 to 1. */
  reportProgress: (progress: number) => Promise<void>;
}

interface ExportDefinition<Request> {
  name: string;
  request: z.ZodType<Request>;
  produce: (task: ExportTask, request: Request) => Promise<{ fileName: string; bytes: FileContent }>;
}

interface ExportJob<Request> extends Job {
  /** The caller has checked permission. Returns the id by which the app follows the export. */
  start: (context: MemberContext, request: Request) => Promise<string>;
}

export function exportsFolder(orgId: string): string {
  return `org/${orgId}/exports`;
}

export function exportKey(orgId: string, exportId: string): string {
  return `${exportsFolder(orgId)}/${exportId}`;
}

/** A job that makes a file for one member. */
export function defineExport<Request>(definition: ExportDefinition<Request>): ExportJob<Request> {
  const job = defineJob({
    name: definition.name,
    lane: "exports",
    payload: z.object({ id: z.string(), memberId: z.string(), key: keyCaller.optional(), request: z.unknown() }),
    maxAttempts: ATTEMPTS_TO_PRODUCE + ATTEMPTS_TO_RECORD_FAILURE,
    async run({ runtime, orgId, attempt = 1 }, { id, memberId, key, request }) {
      const update = (change: { status?: ExportStatus; progress?: number; fileName?: string }): Promise<void> =>
        inOrganisation(runtime, orgId, async (context) => {
          const row = await context.db
            .updateTable("exports")
            .set(change)
            .where("id", "=", id)
            .returning("id")
            .executeTakeFirst();
          // An erasure has deleted the export meanwhile, and its file may still name that person.
          if (!row) await removeFilesJob.enqueue(context, [exportKey(orgId, id)]);
        });
      const log = runtime.log.child({ requestId: requestIdOf(id), export: definition.name });
      if (attempt > ATTEMPTS_TO_PRODUCE) {
        log.error("An export was given up: no worker lived to finish it.");
        await update({ status: "failed" });
        return;
      }

      const task: ExportTask = {
        runtime,
        inTransaction: (work) => onBehalfOf(runtime, { orgId, memberId, caller: key }, work),
        reportProgress: (progress) => update({ progress }),
      };

      try {
        const { fileName, bytes } = await definition.produce(task, definition.request.parse(request));
        await runtime.files.write(exportKey(orgId, id), bytes);
        await update({ status: "ready", progress: 1, fileName });
      } catch (error) {
        // A fault may pass before the next attempt, and a refusal will not.
        if (attempt < ATTEMPTS_TO_PRODUCE && !(error instanceof Refusal)) throw error;
        log.error({ err: error }, "An export failed.");
        await update({ status: "failed" });
      }
    },
  });

  return {
    ...job,
    async start(context, request) {
      const { db, caller, member, now } = context;
      const key = caller.kind === "key" ? caller : undefined;
      await countUse("exports", (key ?? member).id);
      const { id } = await db
        .insertInto("exports")
        .values({
          memberId: member.id,
          accountId: accountOf(member.id),
          rightsKey: rightsKey(member),
          apiKeyId: apiKeyIdOf(caller),
          requestedAt: now,
        })
        .returning("id")
        .executeTakeFirstOrThrow();
      await job.enqueue(context, { id, memberId: member.id, key, request });
      return id;
    },
  };
}
