import { parseInput } from "@hr/rules/input/parse-input";
import { formatHours, parseHalfDay } from "@hr/rules/people/hours";
import { termsInput } from "@hr/rules/people/inputs";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useForm, type Form } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { choiceOf, type Choice } from "../../../ui/fields/lookup-field.tsx";
import type { Terms } from "../person/person-query.ts";

const SAVE_TERMS = graphql(`
  mutation SaveTerms($input: TermsInput!) {
    saveTerms(input: $input)
  }
`);

const REMOVE_TERMS = graphql(`
  mutation RemoveTerms($memberId: Id!, $validFrom: Date!) {
    removeTerms(memberId: $memberId, validFrom: $validFrom)
  }
`);

export interface TermsValues {
  validFrom: string;
  siteId: Choice | null;
  exemptFromClocking: boolean;
  pattern: { morning: string; afternoon: string }[];
}

function hoursText(minutes: number): string {
  return minutes === 0 ? "" : formatHours(minutes);
}

export function useTermsForm(memberId: string, terms: Terms): { form: Form<TermsValues>; remove: () => void } {
  const navigator = useNavigator();
  const saveTerms = useApiMutation(SAVE_TERMS);
  const removeTerms = useApiMutation(REMOVE_TERMS);
  const form = useForm<TermsValues>({
    initial: {
      validFrom: terms.validFrom,
      siteId: choiceOf(terms.siteId, terms.siteName),
      exemptFromClocking: terms.exemptFromClocking,
      pattern: terms.pattern.map((day) => ({ morning: hoursText(day.morning), afternoon: hoursText(day.afternoon) })),
    },
    async save(values) {
      const pattern = values.pattern.map((day, weekday) => ({
        morning: parseHalfDay(day.morning, `pattern[${weekday}].morning`),
        afternoon: parseHalfDay(day.afternoon, `pattern[${weekday}].afternoon`),
      }));
      await saveTerms({ input: parseInput(termsInput, { ...values, memberId, siteId: values.siteId?.id, pattern }) });
      navigator.back();
    },
  });

  function remove(): void {
    form.submitWith(async () => {
      await removeTerms({ memberId, validFrom: terms.validFrom });
      navigator.back();
    });
  }

  return { form, remove };
}
