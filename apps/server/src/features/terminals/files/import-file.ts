import { randomUUID } from "node:crypto";
import { Refusal } from "@hr/rules/refusals/refusal";
import { shownDateOf, type PunchImportInput } from "@hr/rules/terminals/file-punch";
import { punchLayout, type CodeKind } from "@hr/rules/terminals/punch-layout";
import { z } from "zod";
import {
  inOrganisation,
  loadMember,
  type MemberContext,
  type OrganisationContext,
  type WritingTask,
} from "../../../context/context.ts";
import { lockMembers } from "../../../context/lock-member.ts";
import { readUpload, uploaderWith } from "../../../files/uploads.ts";
import { defineJob, type JobContext } from "../../../jobs/job.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import { checkWaitingPunches } from "./check-waiting.ts";
import { loadCodeHolders, type FindHolder } from "./code-holders.ts";
import { filterNewPunches, type FilePunchRow } from "./file-punches.ts";
import { finishAs, IMPORT_ATTEMPTS, inBatchesWithProgress, updateImport } from "./import-runs.ts";
import { loadLayout } from "./layouts.ts";
import { listedPunches, readPunchFile, type CodePunches } from "./read-punch-file.ts";
import { storePunches } from "./store-punches.ts";

const importPayload = z.object({
  id: z.string(),
  memberId: z.string(),
  uploadId: z.string(),
  layout: punchLayout.extend({ id: z.string(), name: z.string() }),
  from: z.string().nullish(),
});

interface ImportRun {
  importId: string;
  importedAt: Date;
  codeKind: CodeKind;
  findHolder: FindHolder;
}

/** A second attempt passes over what the first has stored, as it does for any earlier file. */
export const importPunchesJob = defineJob({
  name: "importPunches",
  payload: importPayload,
  maxAttempts: IMPORT_ATTEMPTS,
  run: (job, payload) => finishAs(job, { id: payload.id, status: "imported" }, () => importPunches(job, payload)),
});

/** Gives the id of the import, which goes on as a job. */
export async function importPunchFile(task: WritingTask, input: PunchImportInput): Promise<string> {
  await readUpload(await uploaderWith(task, "attendance.import"), input.uploadId);
  return task.commit((context) => startImport(context, input));
}

async function startImport(
  context: MemberContext,
  { uploadId, fileName, layoutId, from }: PunchImportInput,
): Promise<string> {
  const { db, member, now } = context;
  const layout = await loadLayout(context, layoutId);
  const { id } = await db
    .insertInto("punchImports")
    .values({ fileName, layoutId, startedBy: member.id, startedAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  await importPunchesJob.enqueue(context, { id, memberId: member.id, uploadId, layout, from });
  await recordAudit(context, {
    topic: "corrections",
    summary: { en: `Imported punches from ${fileName}`, it: `Ha importato le timbrature da ${fileName}` },
  });
  return id;
}

async function importPunches(
  job: JobContext,
  { id, memberId, uploadId, layout, from }: z.output<typeof importPayload>,
): Promise<void> {
  const { runtime, orgId } = job;
  const { uploader, findHolder } = await inOrganisation(runtime, orgId, async (context) => ({
    uploader: { ...context, member: await loadMember(context.db, memberId) },
    findHolder: await loadCodeHolders(context.db),
  }));
  const { codes, unreadableCount, ...file } = await readPunchFile(uploader, uploadId, { layouts: [layout], from });
  if (!file.layout) throw new Refusal("PUNCH_FILE_EMPTY");
  await inOrganisation(runtime, orgId, (context) => updateImport(context, id, { unreadableLines: unreadableCount }));

  const run = { importId: id, importedAt: runtime.clock(), codeKind: layout.codeKind, findHolder };
  await inBatchesWithProgress(job, { id, items: codes }, (context, batch) => importBatch(context, run, batch));
  await checkWaitingPunches(job);
}

export async function importBatch(context: OrganisationContext, run: ImportRun, batch: CodePunches[]): Promise<void> {
  const { db } = context;
  const { findHolder, ...source } = run;
  const holderIds = new Map(batch.map(({ code }) => [code, findHolder(run.codeKind, code)?.id ?? null]));
  await lockMembers(
    db,
    [...holderIds.values()].filter((id) => id !== null),
  );

  const listed = await filterNewPunches(db, run.codeKind, batch.flatMap(listedPunches));
  const rows = listed.map((punch): FilePunchRow => ({
    ...punch,
    ...source,
    id: randomUUID(),
    memberId: holderIds.get(punch.code) ?? null,
    workDate: shownDateOf(punch),
    outcome: "unknownCode",
  }));
  await storePunches(context, run.importId, rows);
}
