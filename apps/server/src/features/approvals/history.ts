import { can } from "@hr/rules/accounts/access";
import { VIEW_PERMISSIONS } from "@hr/rules/approvals/subjects";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { anyOf } from "../../database/sql.ts";
import { loadDeciders, mayStepIn } from "./deciders.ts";
import { lineOfParts } from "./project-hours.ts";
import { loadViewOfRequest } from "./require-view.ts";
import { roundWarnings } from "./round-figures.ts";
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
  warnings: number;
  raisedByName: string | null;
}

interface ShownRound extends RecordedRound {
  steps: (RecordedStep & { hasNobody: boolean })[];
}

interface History {
  rounds: ShownRound[];
  seesRecord: boolean;
  stepToDecide: string | null;
  stepToReassign: string | null;
}

/** Of several steps that wait, the one to decide is the one named, or else the member's own. */
export async function loadHistory(context: MemberContext, subjectId: string, stepId?: string | null): Promise<History> {
  const { member } = context;
  if (!Object.values(VIEW_PERMISSIONS).some((permission) => can(member, permission))) throw notAllowed();
  const rounds = await loadRounds(context, subjectId);
  const [latest] = rounds;
  if (!latest) return { rounds: [], seesRecord: true, stepToDecide: null, stepToReassign: null };
  const record = { id: subjectId, memberId: latest.requesterId };
  const { seesRound, seesRecord, onlyStepIds } = await loadViewOfRequest(context, latest.subject, record);
  const visible = rounds.filter(seesRound);

  const steps = await loadRecordedSteps(context, visible);
  const waiting = steps.filter(({ status }) => status === "waiting");
  const deciders = waiting.length > 0 ? await loadDeciders(context, [latest]) : [];
  const ownStepIds = deciders.find(({ memberId }) => memberId === member.id)?.stepIds ?? [];
  const meant = stepId ? waiting.filter(({ id }) => id === stepId) : waiting;
  const open = meant.find(({ id }) => ownStepIds.includes(id)) ?? meant[0];
  const stepsIn = open !== undefined && (await mayStepIn(context, latest));
  const mayDecide = open && (ownStepIds.includes(open.id) || (stepsIn && !open.barredIds.includes(member.id)));

  const shown = steps.map((step) => ({
    ...step,
    hasNobody: step.status === "waiting" && !deciders.some(({ stepIds }) => stepIds.includes(step.id)),
  }));
  return {
    rounds: visible.map((round) => {
      const whole = { ...round, steps: shown.filter(({ roundId }) => roundId === round.id) };
      const leadsStepIds = onlyStepIds(round);
      return leadsStepIds ? asLeadSeesIt(whole, leadsStepIds) : whole;
    }),
    seesRecord,
    stepToDecide: mayDecide ? open.id : null,
    stepToReassign: stepsIn ? open.id : null,
  };
}

/** Other leads' steps would name the week's other projects, and anybody else's comment may speak of them. */
function asLeadSeesIt(round: ShownRound, ownStepIds: string[]): ShownRound {
  const own = round.steps.filter(({ id }) => ownStepIds.includes(id));
  const steps = round.steps.flatMap((step) => {
    if (own.includes(step)) return step;
    return step.projectMinutes === null ? { ...step, comment: "" } : [];
  });
  return { ...round, ...lineOfParts(own), steps };
}

function loadRounds(context: MemberContext, subjectId: string): Promise<RecordedRound[]> {
  const { db } = context;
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
    .select(["increaser.name as raisedByName", roundWarnings(context).as("warnings")])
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
