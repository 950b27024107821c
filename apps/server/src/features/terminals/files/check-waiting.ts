import type { CodeKind } from "@hr/rules/terminals/punch-layout";
import { sql, type NotNull } from "kysely";
import { z } from "zod";
import { inOrganisation, type MemberContext, type OrganisationContext } from "../../../context/context.ts";
import { lockMembers } from "../../../context/lock-member.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { anyOf, jsonb } from "../../../database/sql.ts";
import { defineJob, type JobContext } from "../../../jobs/job.ts";
import { announceChange } from "../../../live/announce.ts";
import { batchesByCount } from "./batches.ts";
import { loadCodeHolders } from "./code-holders.ts";
import { settleDays } from "./settle-days.ts";
import { selectWaiting, WORK_DATES } from "./waiting-queries.ts";

interface CodeMatch {
  codeKind: CodeKind;
  code: string;
  memberId: string;
}

export const checkWaitingJob = defineJob({ name: "checkWaitingPunches", payload: z.null(), run: checkWaitingPunches });

export async function startCheck(context: MemberContext): Promise<boolean> {
  requirePermission(context.member, "attendance.import");
  await checkWaitingJob.enqueue(context, null);
  return true;
}

/** Settles what waits again, with today's badges, dates of employment and shifts. */
export async function checkWaitingPunches({ runtime, orgId }: JobContext): Promise<void> {
  for (const batch of batchesByCount(await inOrganisation(runtime, orgId, findNewHolders))) {
    await inOrganisation(runtime, orgId, (context) => giveUnknownPunches(context, batch));
  }
  for (const batch of batchesByCount(await inOrganisation(runtime, orgId, loadWaitingPeople))) {
    await inOrganisation(runtime, orgId, async (context) => {
      await lockMembers(
        context.db,
        batch.map(({ memberId }) => memberId),
      );
      await settleDays(context, batch);
    });
  }
  await inOrganisation(runtime, orgId, ({ db }) => announceChange(db, [orgId]));
}

async function findNewHolders({ db }: OrganisationContext): Promise<(CodeMatch & { count: number })[]> {
  const findHolder = await loadCodeHolders(db);
  const codes = await selectWaiting(db)
    .select(({ fn }) => ["codeKind", "code", fn.countAll<number>().as("count")])
    .where("memberId", "is", null)
    .groupBy(["codeKind", "code"])
    .execute();
  return codes.flatMap((unknown) => {
    const holder = findHolder(unknown.codeKind, unknown.code);
    return holder ? { ...unknown, memberId: holder.id } : [];
  });
}

/** Gives how many punches got their person. */
export async function giveUnknownPunches({ db, now }: OrganisationContext, matches: CodeMatch[]): Promise<number> {
  const { numAffectedRows } = await sql`
    update file_punches set member_id = match."memberId", outcome = 'matched', outcome_at = ${now}
    from jsonb_to_recordset(${jsonb(matches)}) as match ("codeKind" file_code_kind, code text, "memberId" uuid)
    where file_punches.code = ${anyOf(matches.map(({ code }) => code))} and outcome = 'unknownCode'
      and (code_kind, file_punches.code) = (match."codeKind", match.code)
  `.execute(db);
  return Number(numAffectedRows);
}

function loadWaitingPeople({ db }: OrganisationContext) {
  return selectWaiting(db)
    .select(({ fn }) => ["memberId", WORK_DATES.as("dates"), fn.countAll<number>().as("count")])
    .where("memberId", "is not", null)
    .$narrowType<{ memberId: NotNull }>()
    .groupBy("memberId")
    .execute();
}
