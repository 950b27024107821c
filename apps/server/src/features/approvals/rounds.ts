import { nextRoundStatus, type RoundStatus } from "@hr/rules/approvals/round-lifecycle";
import type { Approver } from "@hr/rules/approvals/route";
import { OPEN_STEP_STATUSES, type StepStatus } from "@hr/rules/approvals/step-lifecycle";
import { SUBJECT_NAMES, type Outcome, type Subject } from "@hr/rules/approvals/subjects";
import type { Period } from "@hr/rules/calendar/dates";
import type { Translated } from "@hr/rules/language";
import type { MinorUnits } from "@hr/rules/money/currency";
import { sql } from "kysely";
import type { OrganisationContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { READER_LANGUAGE } from "../../context/reader-language.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { translatedPeriod } from "../../translated.ts";
import { PROJECT_NAMES, type StepPart } from "./project-hours.ts";
import { digestOfReport } from "./report-digest.ts";
import { ROUND_FIGURES } from "./round-figures.ts";

export interface Round extends Period {
  id: string;
  subject: Subject;
  subjectId: string;
  status: RoundStatus;
  requesterId: string;
  requesterName: string;

  /** The HR members whose amendments increased the amount. */
  increasedByIds: string[];
  submittedAt: Date;
  endedAt: Date | null;
  title: string;
  amount: MinorUnits | null;
  minutes: number | null;
  days: number | null;
}

export interface Step extends StepPart {
  id: string;
  /** The steps of several project leads share one. */
  position: number;
  approver: Approver;
  approverName: string | null;
  status: StepStatus;
  decidedBy: string | null;
  /** Those who may not decide it, because they approved an earlier step. */
  barredIds: string[];
}

/** The approver of the row named `step`. */
export const APPROVER = sql<Approver>`json_strip_nulls(json_build_object('kind', step.approver_kind, 'id', step.approver_id))`;

/** A leave request's title is its category. */
const TITLE = sql<string>`coalesce((
  select translations ->> ${READER_LANGUAGE}
  from leave_requests join absence_categories on absence_categories.id = category_id
  where round.subject = 'leave' and leave_requests.id = round.subject_id
), round.title)`;

export function approverColumns(approver: Approver): { approverKind: Approver["kind"]; approverId: string | null } {
  return { approverKind: approver.kind, approverId: approver.kind === "person" ? approver.id : null };
}

export function selectRounds(db: Db) {
  return db
    .selectFrom("approvalRounds as round")
    .innerJoin("members as requester", "requester.id", "round.requesterId")
    .select(["round.id", "subject", "subjectId", "round.status", "submittedAt", "endedAt", "increasedByIds"])
    .select(["requesterId", "requester.name as requesterName"])
    .select([TITLE.as("title"), "amount", ...ROUND_FIGURES]);
}

export function selectSteps(db: Db) {
  return db
    .selectFrom("approvalSteps as step")
    .leftJoin("members as approver", "approver.id", "step.approverId")
    .select(["step.id", APPROVER.as("approver"), "approver.name as approverName", "step.status"])
    .select([
      "step.decidedBy",
      "step.barredIds",
      "step.position",
      "step.projectMinutes",
      PROJECT_NAMES.as("projectNames"),
    ])
    .orderBy("position")
    .orderBy("projectNames");
}

export interface LockedStep {
  round: Round;
  step: Step;
  otherSteps: Step[];
  /** Those who have approved a step before this one. */
  approvedByIds: string[];
}

/**
 * Locks the requester of a step, and only then reads the steps of its round. So the first decision wins:
 * whoever waited for the lock finds the step decided.
 */
export async function lockStep(db: Db, stepId: string): Promise<LockedStep> {
  const round = await selectRounds(db)
    .where("round.id", "=", db.selectFrom("approvalSteps").select("roundId").where("id", "=", stepId))
    .forNoKeyUpdate("requester")
    .executeTakeFirstOrThrow(notAllowed);
  const steps = await selectSteps(db).where("roundId", "=", round.id).execute();

  const step = steps.find(({ id }) => id === stepId);
  if (!step) throw notAllowed();
  const earlier = steps.filter(({ position }) => position < step.position);
  return {
    round,
    step,
    otherSteps: steps.filter((other) => other !== step),
    approvedByIds: earlier.flatMap(({ decidedBy }) => decidedBy ?? []),
  };
}

export async function endRound({ db, now }: OrganisationContext, round: Round, outcome: Outcome): Promise<void> {
  const reportDigest = round.subject === "expense" ? digestOfReport(round.subjectId) : null;
  await db
    .with("dropped", (steps) =>
      steps
        .updateTable("approvalSteps")
        .set({ status: "dropped" })
        .where("roundId", "=", round.id)
        .where("status", "=", anyOf(OPEN_STEP_STATUSES)),
    )
    .updateTable("approvalRounds")
    .set({ status: nextRoundStatus(round.status, outcome), endedAt: now, reportDigest })
    .where("id", "=", round.id)
    .execute();
}

/** How the audit record names a request. */
export function describeRound(round: Round): Translated {
  const [name, dates] = [SUBJECT_NAMES[round.subject], translatedPeriod(round)];
  return {
    en: `${name.en} from ${round.requesterName}, ${dates.en}`,
    it: `${name.it} di ${round.requesterName}, ${dates.it}`,
  };
}
