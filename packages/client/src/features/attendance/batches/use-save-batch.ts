import type { ExtraTimeOutcome } from "@hr/rules/attendance/extra-time-decision";
import {
  acceptDaysInput,
  correctDaysInput,
  extraTimeOnDaysInput,
  leaveOnDaysInput,
  shiftOnDaysInput,
  type BatchKind,
} from "@hr/rules/attendance/grid/batches";
import type { ProblemKind } from "@hr/rules/attendance/grid/problems";
import { parseInput } from "@hr/rules/input/parse-input";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { CORRECT_DAYS, typedPair } from "../correction/use-correction-form.ts";
import type { GridDay } from "../grid/documents.ts";
import { useBatchText } from "./text.ts";

const RECORD_LEAVE = graphql(`
  mutation RecordLeaveOnDays($days: [SeenDayInput!]!, $categoryId: Id!, $certificate: String!) {
    recordLeaveOnDays(days: $days, categoryId: $categoryId, certificate: $certificate)
  }
`);

const CHANGE_SHIFT = graphql(`
  mutation ChangeShiftOnDays($days: [SeenDayInput!]!, $entry: String!) {
    changeShiftOnDays(days: $days, entry: $entry)
  }
`);

const DECIDE = graphql(`
  mutation DecideExtraTimeOnDays($days: [SeenDayInput!]!, $outcome: ExtraTimeOutcome!) {
    decideExtraTimeOnDays(days: $days, outcome: $outcome)
  }
`);

const ACCEPT = graphql(`
  mutation AcceptDays($days: [SeenDayInput!]!, $reason: String!, $only: DayProblem) {
    acceptDays(days: $days, reason: $reason, only: $only)
  }
`);

/** Each kind of batch reads its own of these. */
export interface BatchValues {
  reason: string;
  categoryId: string | null;
  certificate: string;
  entry: string | null;
  outcome: ExtraTimeOutcome | null;
}

interface BatchInput extends Partial<BatchValues> {
  days: GridDay[];
  only?: ProblemKind;
}

export function useSaveBatch(): (kind: BatchKind, input: BatchInput) => Promise<void> {
  const t = useBatchText();
  const correctDays = useApiMutation(CORRECT_DAYS);
  const recordLeave = useApiMutation(RECORD_LEAVE);
  const changeShift = useApiMutation(CHANGE_SHIFT);
  const decide = useApiMutation(DECIDE);
  const accept = useApiMutation(ACCEPT);

  const senders: Record<BatchKind, (input: BatchInput) => Promise<unknown>> = {
    punches({ days, reason }) {
      const suggested = days.map((day) => ({ ...day, punches: day.suggestion.flatMap(typedPair) }));
      return correctDays(parseInput(correctDaysInput, { days: suggested, reason }));
    },
    leave: (input) => recordLeave(parseInput(leaveOnDaysInput, input)),
    shift: (input) => changeShift(parseInput(shiftOnDaysInput, input)),
    extraTime: (input) => decide(parseInput(extraTimeOnDaysInput, input)),
    acceptance: (input) => accept({ ...parseInput(acceptDaysInput, input), only: input.only }),
  };

  return async (kind, input) => {
    await senders[kind](input);
    showToast(t("saved", { count: input.days.length }));
  };
}
