import { ROLE_TABLE, type Role } from "@hr/rules/accounts/roles";
import { LANGUAGES } from "@hr/rules/language";
import { LANGUAGE_NAMES } from "@hr/rules/people/labels";
import { rolesManagedBy } from "@hr/rules/people/role-choice";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { boundFields, useBinding } from "../../forms/bound-fields.tsx";
import { useWorkplace } from "../../session/session-context.ts";
import { useArea } from "../../session/use-access.ts";
import { useLocale } from "../../text/locale.ts";
import { ChoiceRow } from "../../ui/fields/choice-row.tsx";
import { Field } from "../../ui/fields/field.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { profileLookup } from "../organisation/lookups.ts";
import { managersOtherThan } from "./lookups.ts";
import { usePeopleText } from "./text.ts";

const ALL_SITES = graphql(`
  query AllSites {
    page: sites(includeArchived: true, page: { limit: 200 }) {
      items {
        id
        name
        country
        active
      }
    }
  }
`);

// Each language goes by its own name, so that anyone can find theirs.
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value][value] }));

export function LanguageField(): ReactNode {
  const t = usePeopleText();
  return <boundFields.Segments label={t("language")} options={LANGUAGE_OPTIONS} />;
}

/** The roles that the member may give. */
export function useRoleOptions(): { value: Role; label: string; detail: string }[] {
  const { language } = useLocale();
  return rolesManagedBy(useWorkplace().member).map((value) => ({
    value,
    label: ROLE_TABLE[value].name[language],
    detail: ROLE_TABLE[value].description[language],
  }));
}

export function RoleField(): ReactNode {
  const t = usePeopleText();
  const options = useRoleOptions();
  return <boundFields.Select label={t("role")} options={options} />;
}

export function ManagerField({ personId }: { personId?: string }): ReactNode {
  const t = usePeopleText();
  return (
    <boundFields.Lookup
      label={t("managerName")}
      lookup={managersOtherThan(personId)}
      optional
      noneLabel={t("noManager")}
    />
  );
}

export function SuccessorField({ personId }: { personId: string }): ReactNode {
  const t = usePeopleText();
  return (
    <boundFields.Lookup
      label={t("successor")}
      hint={t("successorHint")}
      lookup={managersOtherThan(personId)}
      optional
      noneLabel={t("noManager")}
    />
  );
}

export function ProfileField(): ReactNode {
  const t = usePeopleText();
  return useArea("expenses") && <boundFields.Lookup label={t("profileName")} lookup={profileLookup} optional />;
}

/** Shown only to a company with a site in Italy. */
export function CodiceFiscaleField(): ReactNode {
  const t = usePeopleText();
  const isInItaly = useApiQuery(ALL_SITES, {}).data?.page.items.some(({ country }) => country === "IT");
  return isInItaly && <boundFields.Text kind="code" label={t("codiceFiscale")} />;
}

export function BadgeNumberField(): ReactNode {
  const t = usePeopleText();
  return useArea("terminals") && <boundFields.Text kind="code" label={t("badgeNumber")} />;
}

export interface RoleValues {
  role: Role;
  employed: boolean;
  managedSiteIds: string[];
}

export function EmployedField(): ReactNode {
  const t = usePeopleText();
  return <boundFields.Switch label={t("employed")} hint={t("employedHint")} />;
}

export function ManagedSitesField(): ReactNode {
  const t = usePeopleText();
  const { value, onChange, error } = useBinding<string[]>();
  const sites = useApiQuery(ALL_SITES, {});
  const toggle = (id: string): void =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);
  return (
    <Field label={t("managedSites")} error={error}>
      <Loaded query={sites}>
        {({ page }) => (
          <Section>
            {page.items
              .filter(({ id, active }) => active || value.includes(id))
              .map(({ id, name }) => (
                <ChoiceRow
                  key={id}
                  role="checkbox"
                  title={name}
                  checked={value.includes(id)}
                  onPress={() => toggle(id)}
                />
              ))}
          </Section>
        )}
      </Loaded>
    </Field>
  );
}
