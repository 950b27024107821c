import { canAtSite } from "@hr/rules/accounts/access";
import type { Role } from "@hr/rules/accounts/roles";
import { parseInput } from "@hr/rules/input/parse-input";
import type { Language } from "@hr/rules/language";
import { invitationInput } from "@hr/rules/people/inputs";
import { asksForSites, asksIfEmployed, isEmployedAs, rolesManagedBy } from "@hr/rules/people/role-choice";
import { roleNeedsEmail } from "@hr/rules/people/without-email";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { FormScreen } from "../../forms/form-frames.tsx";
import { useForm } from "../../forms/use-form.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useToday } from "../../session/use-site-clock.ts";
import { useLocale } from "../../text/locale.ts";
import { useChoices, type Choice } from "../../ui/fields/lookup-field.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { showToast } from "../../ui/overlays/toasts.tsx";
import { siteLookup } from "../organisation/lookups.ts";
import { DepartmentField } from "./department-field.tsx";
import {
  BadgeNumberField,
  CodiceFiscaleField,
  EmployedField,
  LanguageField,
  ManagedSitesField,
  ManagerField,
  ProfileField,
  RoleField,
  type RoleValues,
} from "./person-fields.tsx";
import { usePeopleText } from "./text.ts";

const INVITE_PERSON = graphql(`
  mutation InvitePerson($input: InvitationInput!) {
    invitePerson(input: $input)
  }
`);

interface Values extends RoleValues {
  givenName: string;
  surname: string;
  codiceFiscale: string;
  department: string;
  email: string;
  language: Language;
  managerId: Choice | null;
  siteId: Choice | null;
  profileId: Choice | null;
  payrollNumber: string;
  badgeNumber: string;
  hireDate: string;
}

const BLANK = {
  givenName: "",
  surname: "",
  codiceFiscale: "",
  department: "",
  email: "",
  employed: true,
  managedSiteIds: [],
  managerId: null,
  profileId: null,
  payrollNumber: "",
  badgeNumber: "",
};

export default function InviteScreen({ role }: { role?: string }): ReactNode {
  const { member } = useWorkplace();
  const firstRole = rolesManagedBy(member).find((known) => known === role) ?? "employee";
  return (
    <Loaded query={useChoices(siteLookup)}>
      {(sites) => (
        <InviteForm
          firstRole={firstRole}
          firstSite={sites.find(({ id }) => canAtSite(member, "people.manage", id)) ?? null}
        />
      )}
    </Loaded>
  );
}

function InviteForm({ firstRole, firstSite }: { firstRole: Role; firstSite: Choice | null }): ReactNode {
  const t = usePeopleText();
  const navigator = useNavigator();
  const today = useToday();
  const { flags } = useWorkplace();
  const { language } = useLocale();
  const invitePerson = useApiMutation(INVITE_PERSON);
  const form = useForm<Values>({
    initial: { ...BLANK, role: firstRole, language, siteId: firstSite, hireDate: today },
    async save({
      managerId,
      siteId,
      profileId,
      payrollNumber,
      badgeNumber,
      codiceFiscale,
      department,
      hireDate,
      ...values
    }) {
      const person = { ...values, surname: values.surname.trim() || null };
      const employment = {
        managerId: managerId?.id,
        siteId: siteId?.id,
        profileId: profileId?.id,
        payrollNumber: payrollNumber.trim() || null,
        badgeNumber: badgeNumber.trim() || null,
        codiceFiscale: codiceFiscale.trim() || null,
        department: department.trim() || null,
        hireDate,
      };
      const input = parseInput(invitationInput, isEmployedAs(person) ? { ...person, ...employment } : person);
      const { invitePerson: id } = await invitePerson({ input });
      if (input.email) showToast(t("sendingInvitation", { email: input.email }));
      // Their schedule, contract and bank account are entered on their page.
      const hasMoreToEnter = !input.email || (flags.worksShifts && isEmployedAs(person));
      if (hasMoreToEnter) navigator.replace("person", { id });
      else navigator.back();
    },
  });
  const needsEmail = roleNeedsEmail(form.values.role);

  return (
    <FormScreen form={form} action={t(needsEmail || form.values.email.trim() ? "sendInvitation" : "add")}>
      <form.Field name="givenName">{(field) => <field.Text kind="name" label={t("givenName")} />}</form.Field>
      <form.Field name="surname">{(field) => <field.Text kind="name" label={t("surname")} />}</form.Field>
      <form.Field name="email">
        {(field) => <field.Text kind="email" label={t("email")} hint={needsEmail ? undefined : t("noEmailHint")} />}
      </form.Field>
      <form.Field name="role">{() => <RoleField />}</form.Field>
      {asksForSites(form.values.role) && <form.Field name="managedSiteIds">{() => <ManagedSitesField />}</form.Field>}
      {asksIfEmployed(form.values.role) && <form.Field name="employed">{() => <EmployedField />}</form.Field>}
      {isEmployedAs(form.values) && (
        <>
          <form.Field name="managerId">{() => <ManagerField />}</form.Field>
          <form.Field name="department">{() => <DepartmentField />}</form.Field>
          <form.Field name="siteId">{(field) => <field.Lookup label={t("siteName")} lookup={siteLookup} />}</form.Field>
          <form.Field name="hireDate">
            {(field) => <field.Date label={t("hireDate")} hint={t("hireDateHint")} />}
          </form.Field>
          <form.Field name="payrollNumber">
            {(field) => <field.Text kind="code" label={t("payrollNumber")} />}
          </form.Field>
          <form.Field name="codiceFiscale">{() => <CodiceFiscaleField />}</form.Field>
          <form.Field name="badgeNumber">{() => <BadgeNumberField />}</form.Field>
          <form.Field name="profileId">{() => <ProfileField />}</form.Field>
        </>
      )}
      <form.Field name="language">{() => <LanguageField />}</form.Field>
    </FormScreen>
  );
}
