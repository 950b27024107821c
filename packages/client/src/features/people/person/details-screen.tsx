import { parseInput } from "@hr/rules/input/parse-input";
import { personInput } from "@hr/rules/people/inputs";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useSession } from "../../../session/session-context.ts";
import { choiceOf } from "../../../ui/fields/lookup-field.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { LanguageField, ManagerField, ProfileField } from "../person-fields.tsx";
import { usePeopleText } from "../text.ts";
import { PERSON, type Person } from "./person-query.ts";

const SAVE_PERSON = graphql(`
  mutation SavePerson($input: PersonInput!) {
    savePerson(input: $input)
  }
`);

export default function DetailsScreen({ id }: { id: string }): ReactNode {
  const query = useApiQuery(PERSON, { id }, { fresh: true });
  return <Loaded query={query}>{({ person }) => <DetailsForm person={person} />}</Loaded>;
}

function DetailsForm({ person }: { person: Person }): ReactNode {
  const t = usePeopleText();
  const session = useSession();
  const navigator = useNavigator();
  const savePerson = useApiMutation(SAVE_PERSON);
  const form = useForm({
    initial: {
      ...person,
      managerId: choiceOf(person.managerId, person.managerName),
      profileId: choiceOf(person.profileId, person.profileName),
      payrollNumber: person.payrollNumber ?? "",
      leavingDate: person.leavingDate ?? "",
    },
    async save(values) {
      const input = parseInput(personInput, {
        ...values,
        managerId: values.managerId?.id,
        profileId: values.profileId?.id,
        payrollNumber: values.payrollNumber.trim() || null,
        leavingDate: values.leavingDate || null,
      });
      await savePerson({ input });
      await session.refresh();
      navigator.back();
    },
  });

  return (
    <FormScreen form={form}>
      <form.Field name="name">{(field) => <field.Text kind="name" label={t("fullName")} />}</form.Field>
      {person.status !== "joined" && (
        <form.Field name="email">{(field) => <field.Text kind="email" label={t("email")} />}</form.Field>
      )}
      {person.employed && (
        <>
          <form.Field name="managerId">{() => <ManagerField />}</form.Field>
          <form.Field name="payrollNumber">
            {(field) => <field.Text kind="code" label={t("payrollNumber")} />}
          </form.Field>
          <form.Field name="profileId">{() => <ProfileField />}</form.Field>
          <form.Field name="hireDate">{(field) => <field.Date label={t("hireDate")} />}</form.Field>
          <form.Field name="leavingDate">
            {(field) => <field.Date optional label={t("leavingDate")} hint={t("leavingDateHint")} />}
          </form.Field>
        </>
      )}
      <form.Field name="language">{() => <LanguageField />}</form.Field>
    </FormScreen>
  );
}
