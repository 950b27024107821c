import { parseInput } from "@hr/rules/input/parse-input";
import { ownDetailsInput } from "@hr/rules/people/inputs";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useSession, useWorkplace } from "../../../session/session-context.ts";
import { LanguageField } from "../person-fields.tsx";
import { usePeopleText } from "../text.ts";

const SAVE_OWN_DETAILS = graphql(`
  mutation SaveOwnDetails($name: String!, $language: Language!) {
    saveOwnDetails(name: $name, language: $language)
  }
`);

export function OwnDetailsSheet({ title, onClose }: { title: string; onClose: () => void }): ReactNode {
  const t = usePeopleText();
  const session = useSession();
  const { name, language, employed } = useWorkplace().member;
  const saveOwnDetails = useApiMutation(SAVE_OWN_DETAILS);
  const form = useForm({
    initial: { name, language },
    async save(values) {
      await saveOwnDetails(parseInput(ownDetailsInput, values));
      await session.refresh();
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <form.Field name="name">
        {(field) => <field.Text kind="name" label={t("fullName")} hint={employed ? t("chosenNameHint") : undefined} />}
      </form.Field>
      <form.Field name="language">{() => <LanguageField />}</form.Field>
    </FormSheet>
  );
}
