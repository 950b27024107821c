import { weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { parseInput } from "@hr/rules/input/parse-input";
import { assignmentInput } from "@hr/rules/people/inputs";
import type { ReactNode } from "react";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../../api/create-api.ts";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { NOT_SAVED, useForm, type Form } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { RULE_PREVIEW, useRulePreview } from "../../people/terms/rule-preview.tsx";
import { rotationOn, type TermsChoices } from "../../people/terms/use-terms-choices.ts";
import { useAssignmentText } from "./text.ts";

const PREVIEW_ASSIGNMENT = graphql(
  `
    query PreviewAssignment($input: AssignmentInput!) {
      preview: previewAssignment(input: $input) {
        ...RulePreview
      }
    }
  `,
  [RULE_PREVIEW],
);

const ASSIGN_TERMS = graphql(`
  mutation AssignTerms($input: AssignmentInput!) {
    assignTerms(input: $input)
  }
`);

/** In place of a schedule's or contract's id. */
export const UNCHANGED = "unchanged";

export interface AssignmentValues {
  validFrom: CalendarDate;
  /** Null gives people their own hours. */
  scheduleId: string | null;
  contractId: string;
  groups: { memberIds: string[]; cycleStart: CalendarDate }[];
}

export function useAssignmentForm(choices: TermsChoices): { form: Form<AssignmentValues>; previewSheet: ReactNode } {
  const t = useAssignmentText();
  const today = useToday();
  const navigator = useNavigator();
  const assign = useApiMutation(ASSIGN_TERMS, COMPANY_WIDE_TIMEOUT_MS);
  const preview = useRulePreview();

  const form = useForm<AssignmentValues>({
    initial: {
      validFrom: today,
      scheduleId: UNCHANGED,
      contractId: UNCHANGED,
      groups: [{ memberIds: [], cycleStart: weekOf(today).start }],
    },
    async save({ validFrom, scheduleId, contractId, groups }) {
      const isRotating = rotationOn(choices, scheduleId, validFrom) !== null;
      const input = parseInput(assignmentInput, {
        validFrom,
        scheduleId: scheduleId === UNCHANGED ? undefined : scheduleId,
        contractId: contractId === UNCHANGED ? undefined : contractId,
        groups: groups.map((group) => (isRotating ? group : { memberIds: group.memberIds })),
      });
      if (!(await preview.approve(PREVIEW_ASSIGNMENT, input))) return NOT_SAVED;

      showToast(t("done", { count: (await assign({ input })).assignTerms }));
      return navigator.back();
    },
  });
  return { form, previewSheet: preview.sheet };
}
