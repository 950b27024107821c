import type { ExtraTime, ExtraTimeDecision } from "@hr/rules/attendance/extra-time";
import { extraTimeDecisionsInput } from "@hr/rules/attendance/extra-time-decision";
import { parseInput } from "@hr/rules/input/parse-input";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import type { ExtraTimeDay } from "./documents.ts";

const DECIDE_EXTRA_TIME = graphql(`
  mutation DecideExtraTime($decisions: [ExtraTimeDecisionInput!]!) {
    decideExtraTime(decisions: $decisions)
  }
`);

type Decide = (days: ExtraTimeDay[], decisionOn: (extraTime: ExtraTime) => ExtraTimeDecision) => Promise<unknown>;

/** Takes the days as they were shown, so that nothing is decided unseen. */
export function useDecide(): Decide {
  const decideExtraTime = useApiMutation(DECIDE_EXTRA_TIME);
  return (days, decisionOn) => {
    const decisions = days.map(({ memberId, date, extraTime, decision }) => ({
      ...decisionOn(extraTime),
      memberId,
      date,
      replacesId: decision?.id,
    }));
    return decideExtraTime(parseInput(extraTimeDecisionsInput, { decisions }));
  };
}
