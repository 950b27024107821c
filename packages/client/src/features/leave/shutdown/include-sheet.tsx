import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import type { Choice } from "../../../ui/fields/lookup-field.tsx";
import type { Category } from "../categories/use-categories.ts";
import { useLeaveText } from "../text.ts";
import { categoryOptions } from "./category-options.ts";
import { useShutdownText } from "./text.ts";

const INCLUDE = graphql(`
  mutation IncludeInShutdown($input: ShutdownInclusionInput!) {
    includeInShutdown(input: $input)
  }
`);

interface Props {
  shutdown: { id: string; categoryId: string };
  person: Choice;
  categories: Category[];
  onClose: () => void;
}

export function IncludeSheet({ shutdown, person, categories, onClose }: Props): ReactNode {
  const t = useShutdownText();
  const words = useLeaveText();
  const include = useApiMutation(INCLUDE);
  const form = useForm({
    initial: { categoryId: shutdown.categoryId },
    async save({ categoryId }) {
      await include({ input: { shutdownId: shutdown.id, memberId: person.id, categoryId } });
      onClose();
    },
  });

  return (
    <FormSheet title={person.name} form={form} action={t("include")} onClose={onClose}>
      <form.Field name="categoryId">
        {(field) => (
          <field.Select label={words("category")} hint={t("includeHint")} options={categoryOptions(categories)} />
        )}
      </form.Field>
    </FormSheet>
  );
}
