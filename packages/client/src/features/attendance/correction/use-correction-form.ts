import { correctionInput, type TypedPunch } from "@hr/rules/attendance/correction";
import { PUNCH_KINDS } from "@hr/rules/attendance/punch";
import { spansOf, type Span } from "@hr/rules/attendance/punch-times";
import { countsIfApproved } from "@hr/rules/attendance/stored-punch";
import { parseInput } from "@hr/rules/input/parse-input";
import { useState } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useForm, type Form } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import type { DayRecord } from "../record/documents.ts";
import { readPunch } from "../shown-punch.ts";
import { useCorrectionText } from "./text.ts";

const REQUEST_CORRECTION = graphql(`
  mutation RequestAttendanceCorrection($input: AttendanceCorrectionInput!) {
    requestAttendanceCorrection(input: $input)
  }
`);

export type CorrectionForm = Form<{ punches: TypedPunch[]; reason: string }>;

export function typedPair(span?: Span): TypedPunch[] {
  return PUNCH_KINDS.map((kind) => ({ kind, time: span?.[kind] ?? "", occurrence: null }));
}

/** Starts from the day as it will be if its waiting request is approved, with room for the punches that it lacks. */
export function useCorrectionForm({ person, day }: DayRecord, reason: string): CorrectionForm {
  const t = useCorrectionText();
  const navigator = useNavigator();
  const { member } = useWorkplace();
  const { clocksPerDay } = useWorkplace().organisation;
  const requestCorrection = useApiMutation(REQUEST_CORRECTION);

  // A punch that is loaded after the form opened is not in it, and so must not be replaced by it.
  const [shown] = useState(() => day.punches.filter(countsIfApproved).map(readPunch));
  const spans = spansOf(shown);
  const pairCount = Math.max(spans.length, Math.ceil((day.plan.hours.clocksPerDay ?? clocksPerDay) / 2));

  return useForm({
    initial: { punches: Array.from({ length: pairCount }, (_, index) => typedPair(spans[index])).flat(), reason },
    async save(values) {
      const replacesIds = shown.map(({ id }) => id);
      const input = parseInput(correctionInput, { ...values, memberId: person.id, date: day.date, replacesIds });
      await requestCorrection({ input });
      showToast(t(person.id === member.id ? "sent" : "entered"));
      navigator.back();
    },
  });
}
