import { MANAGING_ROLES, ROLES, type Role } from "@hr/rules/accounts/roles";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useSession } from "../../../session/session-context.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { ChoiceRow } from "../../../ui/choice-row.tsx";
import type { Choice } from "../../../ui/lookup-field.tsx";
import { Section } from "../../../ui/section.tsx";
import { SuccessorField } from "../person-fields.tsx";
import { usePeopleText } from "../text.ts";
import type { Person } from "./person-query.ts";

const CHANGE_ROLE = graphql(`
  mutation ChangeRole($id: Id!, $role: Role!, $successorId: Id) {
    changeRole(id: $id, role: $role, successorId: $successorId)
  }
`);

export function RoleSheet({ person, onClose }: { person: Person; onClose: () => void }): ReactNode {
  const t = usePeopleText();
  const common = useCommonText();
  const session = useSession();
  const changeRole = useApiMutation(CHANGE_ROLE);
  const form = useForm<{ role: Role; successorId: Choice | null }>({
    initial: { role: person.role, successorId: null },
    async save({ role, successorId }) {
      await changeRole({ id: person.id, role, successorId: successorId?.id });
      await session.refresh();
      onClose();
    },
  });
  const stopsApproving = MANAGING_ROLES.includes(person.role) && !MANAGING_ROLES.includes(form.values.role);

  return (
    <FormSheet form={form} title={t("changeRole")} onClose={onClose}>
      <Section>
        {ROLES.map((role) => (
          <ChoiceRow
            key={role}
            role="radio"
            title={common(role)}
            subtitle={t(`${role}Hint`)}
            checked={role === form.values.role}
            onPress={() => form.set("role", role)}
          />
        ))}
      </Section>
      {stopsApproving && <form.Field name="successorId">{() => <SuccessorField />}</form.Field>}
    </FormSheet>
  );
}
