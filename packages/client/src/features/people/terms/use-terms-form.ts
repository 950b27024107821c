import { inForceOn, type Dated } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { parseInput } from "@hr/rules/input/parse-input";
import { toTypedDuration } from "@hr/rules/input/typed-duration";
import { parseHalfDay } from "@hr/rules/people/hours";
import { termsInput } from "@hr/rules/people/inputs";
import type { WorkPattern } from "@hr/rules/people/terms";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useDatedValues } from "../../../forms/use-dated-values.ts";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { NOT_SAVED, type Form } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useSession, useWorkplace } from "../../../session/session-context.ts";
import { choiceOf, type Choice } from "../../../ui/fields/lookup-field.tsx";
import type { Terms } from "../person/person-query.ts";
import { RULE_PREVIEW, useRulePreview } from "./rule-preview.tsx";

const SAVE_TERMS = graphql(`
  mutation SaveTerms($input: TermsInput!) {
    saveTerms(input: $input)
  }
`);

const PREVIEW_TERMS = graphql(
  `
    query PreviewTerms($input: TermsInput!) {
      preview: previewTerms(input: $input) {
        ...RulePreview
      }
    }
  `,
  [RULE_PREVIEW],
);

const REMOVE_TERMS = graphql(`
  mutation RemoveTerms($memberId: Id!, $validFrom: Date!) {
    removeTerms(memberId: $memberId, validFrom: $validFrom)
  }
`);

const DATED_FIELDS = [
  "siteId",
  "scheduleId",
  "cycleStart",
  "pattern",
  "contractId",
  "exemptFromClocking",
  "keepsTimesheet",
] as const;

export interface TermsValues extends Pick<
  Terms,
  "validFrom" | "scheduleId" | "cycleStart" | "contractId" | "exemptFromClocking" | "keepsTimesheet"
> {
  versions: Dated[];
  siteId: Choice | null;
  pattern: { morning: string; afternoon: string }[];
}

interface TermsForm {
  form: Form<TermsValues>;
  corrects: boolean;
  previewSheet: ReactNode;
  /** Fills the fields that were not edited with what holds on this date. */
  followDate: (date: CalendarDate) => void;
  remove: () => void;
}

function hoursText(minutes: number): string {
  return minutes === 0 ? "" : toTypedDuration(minutes);
}

function valuesOf(terms: Terms): Omit<TermsValues, "validFrom" | "versions"> {
  return {
    siteId: choiceOf(terms.siteId, terms.siteName),
    scheduleId: terms.scheduleId,
    cycleStart: terms.cycleStart,
    pattern: terms.pattern.map((day) => ({ morning: hoursText(day.morning), afternoon: hoursText(day.afternoon) })),
    contractId: terms.contractId,
    exemptFromClocking: terms.exemptFromClocking,
    keepsTimesheet: terms.keepsTimesheet,
  };
}

function patternOf({ pattern }: TermsValues): WorkPattern {
  return pattern.map((day, weekday) => ({
    morning: parseHalfDay(day.morning, `pattern[${weekday}].morning`),
    afternoon: parseHalfDay(day.afternoon, `pattern[${weekday}].afternoon`),
  }));
}

export function useTermsForm(memberId: string, history: Terms[], from: CalendarDate | undefined): TermsForm {
  const navigator = useNavigator();
  const session = useSession();
  const isOwn = useWorkplace().member.id === memberId;
  const saveTerms = useApiMutation(SAVE_TERMS);
  const removeTerms = useApiMutation(REMOVE_TERMS);
  const preview = useRulePreview();
  const { validFrom, corrects, initial, moveTo } = useDatedValues(history, from, valuesOf);

  const form = useEditForm<TermsValues>({
    initial: { ...initial, validFrom, versions: history },
    async save(values, revision) {
      const input = parseInput(termsInput, {
        ...values,
        memberId,
        siteId: values.siteId?.id,
        pattern: values.scheduleId ? null : patternOf(values),
        carryForward: !corrects,
      });
      const before = inForceOn(history, input.validFrom);
      const isReassigned =
        input.scheduleId !== before.scheduleId ||
        input.cycleStart !== before.cycleStart ||
        input.contractId !== before.contractId;
      if (isReassigned && !(await preview.approve(PREVIEW_TERMS, input))) return NOT_SAVED;

      await saveTerms({ input }, revision);
      if (isOwn) await session.refresh();
      return navigator.back();
    },
  });

  function followDate(date: CalendarDate): void {
    const values = moveTo(date, form.values);
    for (const field of DATED_FIELDS) form.set(field, values[field]);
  }

  function remove(): void {
    form.submitWith(async () => {
      await removeTerms({ memberId, validFrom });
      if (isOwn) await session.refresh();
      navigator.back();
    });
  }

  return { form, corrects, previewSheet: preview.sheet, followDate, remove };
}
