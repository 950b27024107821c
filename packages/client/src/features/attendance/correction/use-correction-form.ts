import { correctionInput, type TypedPunch } from "@hr/rules/attendance/correction";
import { correctDaysInput } from "@hr/rules/attendance/grid/batches";
import { PUNCH_KINDS } from "@hr/rules/attendance/punch";
import { spansOf, type Span } from "@hr/rules/attendance/punch-times";
import { countsIfApproved } from "@hr/rules/attendance/stored-punch";
import { parseInput } from "@hr/rules/input/parse-input";
import { useState } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useForm, type Form } from "../../../forms/use-form.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccessTo } from "../../../session/use-access.ts";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import type { DayRecord } from "../record/documents.ts";
import { isCorrectionWaiting } from "../record/shown-day.ts";
import { readPunch } from "../shown-punch.ts";
import { useCorrectionText } from "./text.ts";

const REQUEST_CORRECTION = graphql(`
  mutation RequestAttendanceCorrection($input: AttendanceCorrectionInput!) {
    requestAttendanceCorrection(input: $input)
  }
`);

export const CORRECT_DAYS = graphql(`
  mutation CorrectDays($days: [CorrectedDayInput!]!, $reason: String!) {
    correctDays(days: $days, reason: $reason)
  }
`);

export type CorrectionForm = Form<{ punches: TypedPunch[]; reason: string }>;

export function typedPair(span?: Span): TypedPunch[] {
  return PUNCH_KINDS.map((kind) => ({ kind, time: span?.[kind] ?? "", occurrence: null }));
}

interface Options {
  reason: string;
  /** Times to start from, in place of the day's own. */
  suggestion?: Span[];
  onSaved: () => void;
}

/**
 * Starts from the day as it will be if its waiting request is approved, with room for the punches that it lacks.
 * HR's correction of someone else's day counts at once, unless it changes such a request.
 */
export function useCorrectionForm(
  { person, day }: DayRecord,
  { reason, suggestion = [], onSaved }: Options,
): { form: CorrectionForm; isRequest: boolean } {
  const t = useCorrectionText();
  const { organisation } = useWorkplace();
  const { isOwn, permissions } = useAccessTo({ memberId: person.id });
  const requestCorrection = useApiMutation(REQUEST_CORRECTION);
  const correctDays = useApiMutation(CORRECT_DAYS);

  // A punch that is loaded after the form opened is not in it, and so must not be replaced by it.
  const [opened] = useState(day);
  const shown = opened.punches.filter(countsIfApproved).map(readPunch);
  const spans = suggestion.length > 0 ? suggestion : spansOf(shown);
  const pairCount = Math.max(spans.length, Math.ceil((day.plan.hours.clocksPerDay ?? organisation.clocksPerDay) / 2));
  const isRequest = isOwn || !permissions.includes("attendance.manage") || isCorrectionWaiting(opened);

  const form = useForm({
    initial: { punches: Array.from({ length: pairCount }, (_, index) => typedPair(spans[index])).flat(), reason },
    async save(values) {
      const replacesIds = shown.map(({ id }) => id);
      const input = parseInput(correctionInput, { ...values, memberId: person.id, date: day.date, replacesIds });
      if (isRequest) await requestCorrection({ input });
      else
        await correctDays(parseInput(correctDaysInput, { ...input, days: [{ ...input, revision: opened.revision }] }));
      const requested = isOwn ? "sent" : "entered";
      showToast(t(isRequest ? requested : "corrected"));
      onSaved();
    },
  });
  return { form, isRequest };
}
