import { asksForSites, asksIfEmployed, isEmployedAs, stopsApproving } from "@hr/rules/people/role-choice";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { useSession } from "../../../session/session-context.ts";
import { Banner } from "../../../ui/banner.tsx";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import type { Choice } from "../../../ui/fields/lookup-field.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import {
  EmployedField,
  ManagedSitesField,
  SuccessorField,
  useRoleOptions,
  type RoleValues,
} from "../person-fields.tsx";
import { usePeopleText } from "../text.ts";
import type { Person } from "./person-query.ts";

const CHANGE_ROLE = graphql(`
  mutation ChangeRole($id: Id!, $role: Role!, $employed: Boolean, $managedSiteIds: [Id!], $successorId: Id) {
    changeRole(id: $id, role: $role, employed: $employed, managedSiteIds: $managedSiteIds, successorId: $successorId)
  }
`);

export function RoleSheet({ person, onClose }: { person: Person; onClose: () => void }): ReactNode {
  const t = usePeopleText();
  const options = useRoleOptions();
  const session = useSession();
  const changeRole = useApiMutation(CHANGE_ROLE);
  const form = useEditForm<RoleValues & { successorId: Choice | null }>({
    initial: { role: person.role, employed: person.employed, managedSiteIds: person.managedSiteIds, successorId: null },
    async save({ successorId, ...choice }, revision) {
      await changeRole({ id: person.id, ...choice, successorId: successorId?.id }, revision);
      await session.refresh();
      onClose();
    },
  });
  const chosen = { role: form.values.role, employed: isEmployedAs(form.values) };

  return (
    <FormSheet form={form} title={t("changeRole")} onClose={onClose}>
      <Section>
        {options.map(({ value: role, label, detail }) => (
          <ChoiceRow
            key={role}
            role="radio"
            title={label}
            subtitle={detail}
            checked={role === form.values.role}
            onPress={() => form.set("role", role)}
          />
        ))}
      </Section>
      {asksForSites(chosen.role) && <form.Field name="managedSiteIds">{() => <ManagedSitesField />}</form.Field>}
      {asksIfEmployed(chosen.role) && <form.Field name="employed">{() => <EmployedField />}</form.Field>}
      {chosen.employed !== person.employed && (
        <Banner tone="warning" message={t(chosen.employed ? "startsEmployment" : "endsEmployment")} />
      )}
      {stopsApproving(person, chosen) && (
        <form.Field name="successorId">{() => <SuccessorField personId={person.id} />}</form.Field>
      )}
      {person.isFallbackApprover && !chosen.employed && <Banner tone="warning" message={t("isFallback")} />}
    </FormSheet>
  );
}
