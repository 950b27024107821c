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
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { translatedPeriod } from "../../translated.ts";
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
  warnings: number;
}

export interface Step {
  id: string;
  approver: Approver;
  approverName: string | null;
  status: StepStatus;
}

/** The approver of the row named `step`. */
export const APPROVER = sql<Approver>`json_strip_nulls(json_build_object('kind', step.approver_kind, 'id', step.approver_id))`;

export function approverColumns(approver: Approver): { approverKind: Approver["kind"]; approverId: string | null } {
  return { approverKind: approver.kind, approverId: approver.kind === "person" ? approver.id : null };
}

export function selectRounds(db: Db) {
  return db
    .selectFrom("approvalRounds as round")
    .innerJoin("members as requester", "requester.id", "round.requesterId")
    .select(["round.id", "subject", "subjectId", "round.status", "submittedAt", "endedAt", "increasedByIds"])
    .select(["requesterId", "requester.name as requesterName"])
    .select(["round.title", "amount", ...ROUND_FIGURES]);
}

export function selectSteps(db: Db) {
  return db
    .selectFrom("approvalSteps as step")
    .leftJoin("members as approver", "approver.id", "step.approverId")
    .select(["step.id", APPROVER.as("approver"), "approver.name as approverName", "step.status"])
    .orderBy("position");
}

/**
 * Locks the requester of a step, and only then reads the step and the one after it. So the first decision wins:
 * whoever waited for the lock finds the step decided.
 */
export async function lockStep(db: Db, stepId: string): Promise<{ round: Round; step: Step; next?: Step }> {
  const round = await selectRounds(db)
    .where("round.id", "=", db.selectFrom("approvalSteps").select("roundId").where("id", "=", stepId))
    .forNoKeyUpdate("requester")
    .executeTakeFirstOrThrow(notAllowed);
  const steps = await selectSteps(db).where("roundId", "=", round.id).execute();

  const [step, next] = steps.slice(steps.findIndex(({ id }) => id === stepId));
  if (!step) throw notAllowed();
  return { round, step, next };
}

export async function endRound({ db, now }: OrganisationContext, round: Round, outcome: Outcome): Promise<void> {
  await db
    .with("dropped", (steps) =>
      steps
        .updateTable("approvalSteps")
        .set({ status: "dropped" })
        .where("roundId", "=", round.id)
        .where("status", "=", anyOf(OPEN_STEP_STATUSES)),
    )
    .updateTable("approvalRounds")
    .set({ status: nextRoundStatus(round.status, outcome), endedAt: now })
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
