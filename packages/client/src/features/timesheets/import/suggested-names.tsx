import type { ResultOf } from "gql.tada";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Text } from "../../../ui/text.tsx";
import { useHoursImportText } from "./text.ts";

const SUGGESTIONS = graphql(`
  query TrackerNameSuggestions {
    suggestions: trackerNameSuggestions {
      name
      targetId
      email
    }
  }
`);

const CONFIRM_NAMES = graphql(`
  mutation ConfirmTrackerNames($matches: [TrackerNameMatchInput!]!) {
    confirmTrackerNames(matches: $matches)
  }
`);

interface SheetProps {
  suggestions: ResultOf<typeof SUGGESTIONS>["suggestions"];
  onSaved?: () => void;
  onClose: () => void;
}

/** Lets HR confirm at once all the names that someone here bears. */
export function SuggestedNames({ onSaved }: Pick<SheetProps, "onSaved">): ReactNode {
  const t = useHoursImportText();
  const [open, setOpen] = useState(false);
  const suggestions = useApiQuery(SUGGESTIONS, {}, { fresh: true }).data?.suggestions ?? [];
  return (
    <>
      {suggestions.length > 0 && (
        <Banner
          message={t("suggested", { count: suggestions.length })}
          action={{ label: t("review"), onPress: () => setOpen(true) }}
        />
      )}
      {open && <SuggestionsSheet suggestions={suggestions} onSaved={onSaved} onClose={() => setOpen(false)} />}
    </>
  );
}

function SuggestionsSheet({ suggestions, onSaved, onClose }: SheetProps): ReactNode {
  const t = useHoursImportText();
  const confirmNames = useApiMutation(CONFIRM_NAMES);
  const form = useForm({
    initial: { people: suggestions.map((suggestion) => ({ ...suggestion, isSame: true })) },
    async save({ people }) {
      const matches = people.filter(({ isSame }) => isSame).map(({ name, targetId }) => ({ name, targetId }));
      await confirmNames({ matches });
      onClose();
      onSaved?.();
    },
  });

  return (
    <FormSheet form={form} title={t("samePeople")} action={t("confirm")} onClose={onClose}>
      <Text colour="muted">{t("samePeopleHint")}</Text>
      {form.values.people.map(({ name, email }, index) => (
        <form.Field key={name} name={`people[${index}].isSame`}>
          {(field) => <field.Switch label={name} hint={email} />}
        </form.Field>
      ))}
    </FormSheet>
  );
}
