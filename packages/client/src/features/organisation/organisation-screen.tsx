import { parseInput } from "@hr/rules/input/parse-input";
import { organisationInput } from "@hr/rules/organisation/inputs";
import type { ResultOf } from "gql.tada";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { FormScreen } from "../../forms/form-frames.tsx";
import { useEditForm } from "../../forms/use-edit-form.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useSession } from "../../session/session-context.ts";
import { useArea } from "../../session/use-access.ts";
import { Field } from "../../ui/fields/field.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Text } from "../../ui/text.tsx";
import { ClocksField } from "./clocks-field.tsx";
import { LogoSection } from "./logo/logo-section.tsx";
import { PlaceFields } from "./place-fields.tsx";
import { useOrganisationText } from "./text.ts";
import { useRegions, type Regions } from "./use-regions.ts";

const SETTINGS = graphql(`
  query OrganisationSettings {
    settings: organisationSettings {
      name
      country
      timeZone
      currency
      currencyLocked
      clocksPerDay
      mealVouchersEnabled
      smartWorkingEnabled
    }
  }
`);

const SAVE_ORGANISATION = graphql(`
  mutation SaveOrganisation($input: OrganisationInput!) {
    saveOrganisation(input: $input)
  }
`);

export default function OrganisationScreen(): ReactNode {
  const settingsQuery = useApiQuery(SETTINGS, {}, { fresh: true });
  const regionsQuery = useRegions();
  return (
    <Loaded query={settingsQuery}>
      {({ settings }) => (
        <Loaded query={regionsQuery}>{(regions) => <OrganisationForm settings={settings} regions={regions} />}</Loaded>
      )}
    </Loaded>
  );
}

function OrganisationForm({ settings, regions }: ResultOf<typeof SETTINGS> & { regions: Regions }): ReactNode {
  const t = useOrganisationText();
  const session = useSession();
  const navigator = useNavigator();
  const clocks = useArea("clocking");
  const saveOrganisation = useApiMutation(SAVE_ORGANISATION);
  const form = useEditForm({
    initial: settings,
    async save(values, revision) {
      await saveOrganisation({ input: parseInput(organisationInput, values) }, revision);
      await session.refresh();
      navigator.back();
    },
  });

  return (
    <FormScreen form={form}>
      <form.Field name="name">{(field) => <field.Text kind="name" label={t("name")} />}</form.Field>
      <PlaceFields regions={regions} place={form.values} countryHint={t("countryHint")} onChange={form.set} />
      {settings.currencyLocked ? (
        <Field label={t("currency")} hint={t("currencyLocked")}>
          <Text>{regions.currencies.find(({ value }) => value === settings.currency)?.label}</Text>
        </Field>
      ) : (
        <form.Field name="currency">
          {(field) => <field.Select label={t("currency")} hint={t("currencyHint")} options={regions.currencies} />}
        </form.Field>
      )}
      {clocks && <form.Field name="clocksPerDay">{() => <ClocksField />}</form.Field>}
      <Section padded>
        <form.Field name="mealVouchersEnabled">
          {(field) => <field.Switch label={t("mealVouchers")} hint={t("mealVouchersHint")} />}
        </form.Field>
        <form.Field name="smartWorkingEnabled">
          {(field) => <field.Switch label={t("smartWorking")} hint={t("smartWorkingHint")} />}
        </form.Field>
      </Section>
      <LogoSection />
    </FormScreen>
  );
}
