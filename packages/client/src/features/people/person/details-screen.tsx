import { can } from "@hr/rules/accounts/access";
import { parseInput } from "@hr/rules/input/parse-input";
import { personInput } from "@hr/rules/people/inputs";
import { suggestedParts } from "@hr/rules/people/names";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useSession } from "../../../session/session-context.ts";
import { Banner } from "../../../ui/banner.tsx";
import { choiceOf } from "../../../ui/fields/lookup-field.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { DepartmentField } from "../department-field.tsx";
import {
  BadgeNumberField,
  CodiceFiscaleField,
  LanguageField,
  ManagerField,
  ProfileField,
  SuccessorField,
} from "../person-fields.tsx";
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
  const form = useEditForm({
    initial: {
      ...person,
      ...suggestedParts(person),
      codiceFiscale: person.codiceFiscale ?? "",
      department: person.department ?? "",
      managerId: choiceOf(person.managerId, person.managerName),
      profileId: choiceOf(person.profileId, person.profileName),
      payrollNumber: person.payrollNumber ?? "",
      badgeNumber: person.badgeNumber ?? "",
      leavingDate: person.leavingDate ?? "",
      successorId: choiceOf(person.successorId, person.successorName),
      moveWaitingRequests: true,
    },
    async save(values, revision) {
      const input = parseInput(personInput, {
        ...values,
        surname: values.surname.trim() || null,
        codiceFiscale: values.codiceFiscale.trim() || null,
        department: values.department.trim() || null,
        managerId: values.managerId?.id,
        profileId: values.profileId?.id,
        payrollNumber: values.payrollNumber.trim() || null,
        badgeNumber: values.badgeNumber.trim() || null,
        leavingDate: values.leavingDate || null,
        successorId: values.successorId?.id ?? null,
      });
      await savePerson({ input }, revision);
      await session.refresh();
      navigator.back();
    },
  });
  const hasNewManager = (form.values.managerId?.id ?? null) !== person.managerId;
  const willLeave = form.values.leavingDate !== "" && person.status !== "deactivated";

  return (
    <FormScreen form={form}>
      <form.Field name="givenName">{(field) => <field.Text kind="name" label={t("givenName")} />}</form.Field>
      <form.Field name="surname">
        {(field) => (
          <field.Text kind="name" label={t("surname")} hint={person.givenName ? undefined : t("splitHint")} />
        )}
      </form.Field>
      {person.name !== person.legalName && (
        <form.Field name="name">
          {(field) => <field.Text kind="name" label={t("chosenName")} hint={t("chosenNameHint")} />}
        </form.Field>
      )}
      <form.Field name="email">
        {(field) => (
          <field.Text
            kind="email"
            label={t("email")}
            hint={person.status === "joined" ? t("newEmailHint") : undefined}
          />
        )}
      </form.Field>
      {person.employed && (
        <>
          <form.Field name="managerId">{() => <ManagerField personId={person.id} />}</form.Field>
          {hasNewManager && (
            <form.Field name="moveWaitingRequests">
              {(field) => <field.Switch label={t("moveRequests")} hint={t("moveRequestsHint")} />}
            </form.Field>
          )}
          <form.Field name="department">{() => <DepartmentField />}</form.Field>
          <form.Field name="payrollNumber">
            {(field) => <field.Text kind="code" label={t("payrollNumber")} />}
          </form.Field>
          <form.Field name="codiceFiscale">{() => <CodiceFiscaleField />}</form.Field>
          <form.Field name="badgeNumber">{() => <BadgeNumberField />}</form.Field>
          <form.Field name="profileId">{() => <ProfileField />}</form.Field>
          <form.Field name="hireDate">{(field) => <field.Date label={t("hireDate")} />}</form.Field>
          <form.Field name="leavingDate">
            {(field) => <field.Date optional label={t("leavingDate")} hint={t("accessEndsHint")} />}
          </form.Field>
          {willLeave && can(person, "team.lead") && (
            <form.Field name="successorId">{() => <SuccessorField personId={person.id} />}</form.Field>
          )}
          {willLeave && person.isFallbackApprover && <Banner tone="warning" message={t("isFallback")} />}
        </>
      )}
      <form.Field name="language">{() => <LanguageField />}</form.Field>
    </FormScreen>
  );
}
