import { can } from "@hr/rules/accounts/access";
import { VIEW_PERMISSIONS } from "@hr/rules/approvals/subjects";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { anyOf } from "../../database/sql.ts";
import { loadDeciders, mayStepIn } from "./deciders.ts";
import { loadViewOfRequest } from "./require-view.ts";
import { selectRounds, selectSteps, type Round, type Step } from "./rounds.ts";
import { selectDelegationsInForce } from "./routing/candidates.ts";

const MAX_ROUNDS_SHOWN = 100;

interface RecordedStep extends Step {
  roundId: string;
  delegateName: string | null;
  reachedAt: Date | null;
  reassignedByName: string | null;
  decidedByName: string | null;
  onBehalfOfName: string | null;
  decidedAt: Date | null;
  comment: string;
}

interface RecordedRound extends Round {
  raisedByName: string | null;
}

interface History {
  rounds: (RecordedRound & { steps: (RecordedStep & { hasNobody: boolean })[] })[];
  seesRecord: boolean;
  stepToDecide: string | null;
  stepToReassign: string | null;
}

export async function loadHistory(context: MemberContext, subjectId: string): Promise<History> {
  const { member } = context;
  if (!Object.values(VIEW_PERMISSIONS).some((permission) => can(member, permission))) throw notAllowed();
  const rounds = await loadRounds(context, subjectId);
  const [latest] = rounds;
  if (!latest) return { rounds: [], seesRecord: true, stepToDecide: null, stepToReassign: null };
  const record = { id: subjectId, memberId: latest.requesterId };
  const { seesRound, seesRecord } = await loadViewOfRequest(context, latest.subject, record);
  const visible = rounds.filter(seesRound);

  const steps = await loadRecordedSteps(context, visible);
  const waiting = steps.find(({ status }) => status === "waiting");
  const deciders = waiting ? await loadDeciders(context, [latest]) : [];
  const stepsIn = waiting !== undefined && (await mayStepIn(context, latest));
  const mayDecide =
    deciders.some(({ memberId }) => memberId === member.id) || (stepsIn && !waiting.barredIds.includes(member.id));
  const shown = steps.map((step) => ({ ...step, hasNobody: step === waiting && deciders.length === 0 }));
  return {
    rounds: visible.map((round) => ({ ...round, steps: shown.filter(({ roundId }) => roundId === round.id) })),
    seesRecord,
    stepToDecide: waiting && mayDecide ? waiting.id : null,
    stepToReassign: stepsIn ? waiting.id : null,
  };
}

function loadRounds({ db }: MemberContext, subjectId: string): Promise<RecordedRound[]> {
  // Devices choose some records' ids. An id belongs to whoever submitted it first, so copying one reveals nothing.
  const owner = db
    .selectFrom("approvalRounds")
    .select("requesterId")
    .where("subjectId", "=", subjectId)
    .orderBy("sequence")
    .limit(1);
  return selectRounds(db)
    .leftJoin("members as increaser", (join) =>
      join.on("increaser.id", "=", sql`increased_by_ids[cardinality(increased_by_ids)]`),
    )
    .select("increaser.name as raisedByName")
    .where("subjectId", "=", subjectId)
    .where("requesterId", "=", owner)
    .orderBy("sequence", "desc")
    .limit(MAX_ROUNDS_SHOWN)
    .execute();
}

function loadRecordedSteps(context: MemberContext, rounds: Round[]): Promise<RecordedStep[]> {
  return selectSteps(context.db)
    .leftJoin(selectDelegationsInForce(context).as("delegation"), "delegation.approverId", "step.approverId")
    .leftJoin("members as delegate", "delegate.id", "delegation.delegateId")
    .leftJoin("members as reassigner", "reassigner.id", "step.reassignedBy")
    .leftJoin("members as decider", "decider.id", "step.decidedBy")
    .leftJoin("members as represented", "represented.id", "step.onBehalfOf")
    .select(["roundId", "reachedAt", "decidedAt", "comment", "delegate.name as delegateName"])
    .select(["reassigner.name as reassignedByName", "decider.name as decidedByName"])
    .select("represented.name as onBehalfOfName")
    .where("roundId", "=", anyOf(rounds.map(({ id }) => id)))
    .execute();
}
