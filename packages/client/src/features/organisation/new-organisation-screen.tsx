import { parseInput } from "@hr/rules/input/parse-input";
import type { Flags } from "@hr/rules/organisation/areas";
import { newOrganisationInput } from "@hr/rules/organisation/inputs";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useDevice } from "../../device/device-context.ts";
import { FormScreen } from "../../forms/form-frames.tsx";
import { useForm } from "../../forms/use-form.ts";
import { useSession } from "../../session/session-context.ts";
import { SIGNED_IN } from "../../session/viewer.ts";
import { useCommonText } from "../../text/common-text.ts";
import { useLocale } from "../../text/locale.ts";
import { Button } from "../../ui/button.tsx";
import { ChoiceRow } from "../../ui/fields/choice-row.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { AreaChoices } from "./area-choices.tsx";
import { ClocksField } from "./clocks-field.tsx";
import { IntervalsField, OFFICE_HOURS } from "./intervals-field.tsx";
import { PlaceFields } from "./place-fields.tsx";
import { siteNameOf } from "./site-name.ts";
import { useOrganisationText } from "./text.ts";
import { useRegions, zoneFor, type Regions } from "./use-regions.ts";

const CREATE = graphql(
  `
    mutation CreateOrganisation($input: NewOrganisationInput!) {
      createOrganisation(input: $input) {
        ...SignedIn
      }
    }
  `,
  [SIGNED_IN],
);

const ONLY_LEAVE: Flags = { areas: [], mealVouchersEnabled: false, smartWorkingEnabled: false };

export default function NewOrganisationScreen(): ReactNode {
  return <Loaded query={useRegions()}>{(regions) => <NewOrganisationForm regions={regions} />}</Loaded>;
}

function NewOrganisationForm({ regions }: { regions: Regions }): ReactNode {
  const t = useOrganisationText();
  const common = useCommonText();
  const session = useSession();
  const { language } = useLocale();
  const { region, newId } = useDevice();
  const newSite = (): { key: string; city: string; name: string } => ({ key: newId(), city: "", name: "" });
  const form = useForm({
    initial: {
      founderName: "",
      founderHireDate: "",
      name: "",
      country: region.country,
      timeZone: zoneFor(regions, region.country, region.timeZone),
      currency: region.currency,
      clocksPerDay: 2,
      hasFixedTimes: true,
      usualHours: OFFICE_HOURS,
      sites: [newSite()],
      flags: ONLY_LEAVE,
    },
    async save(values) {
      const sites = values.sites.map((site) => ({ city: site.city, name: siteNameOf(site) }));
      const founderHireDate = values.founderHireDate || null;
      const usualHours = values.hasFixedTimes ? values.usualHours : null;
      const input = parseInput(newOrganisationInput, { ...values, founderHireDate, sites, usualHours, language });
      await session.exchange(async (api) => (await api.request(CREATE, { input })).createOrganisation);
    },
  });
  const { sites, hasFixedTimes, flags } = form.values;
  const kindsOfHours = [
    { value: true, label: t("fixedTimes") },
    { value: false, label: t("flexibleHours") },
  ];

  function changePlace(field: "country" | "timeZone", value: string): void {
    // The currency locks at the first amount, so the device's must not slip through for another country.
    if (field === "country" && value !== form.values.country) form.set("currency", "");
    form.set(field, value);
  }

  return (
    <FormScreen form={form} action={t("create")}>
      <form.Field name="founderName">{(field) => <field.Text kind="name" label={t("founderName")} />}</form.Field>
      <form.Field name="founderHireDate">
        {(field) => <field.Date optional label={t("founderHireDate")} hint={t("founderHireDateHint")} />}
      </form.Field>
      <form.Field name="name">{(field) => <field.Text kind="name" label={t("name")} />}</form.Field>
      <PlaceFields regions={regions} place={form.values} onChange={changePlace} />
      <form.Field name="currency">
        {(field) => <field.Select label={t("currency")} hint={t("currencyHint")} options={regions.currencies} />}
      </form.Field>
      <Section padded>
        <form.Field name="hasFixedTimes">
          {(field) => <field.Segments label={t("usualHours")} hint={t("usualHoursHint")} options={kindsOfHours} />}
        </form.Field>
        {hasFixedTimes && <form.Field name="usualHours">{() => <IntervalsField />}</form.Field>}
      </Section>
      <FlagChoices flags={flags} onChange={(chosen) => form.set("flags", chosen)} />
      {flags.areas.includes("clocking") && <form.Field name="clocksPerDay">{() => <ClocksField />}</form.Field>}
      {sites.map((site, index) => (
        <Section key={site.key} title={t("site", { number: index + 1 })} padded>
          <form.Field name={`sites[${index}].city`}>
            {(field) => <field.Text kind="name" label={t("city")} />}
          </form.Field>
          <form.Field name={`sites[${index}].name`}>
            {(field) => <field.Text kind="name" label={t("siteName")} hint={t("siteNameHint")} />}
          </form.Field>
          {sites.length > 1 && (
            <Button
              kind="plain"
              label={common("remove")}
              onPress={() =>
                form.set(
                  "sites",
                  sites.filter((other) => other !== site),
                )
              }
            />
          )}
        </Section>
      ))}
      <Button
        kind="secondary"
        icon={Plus}
        label={t("addSite")}
        onPress={() => form.set("sites", [...sites, newSite()])}
      />
    </FormScreen>
  );
}

interface FlagProps {
  flags: Flags;
  onChange: (flags: Flags) => void;
}

function FlagChoices({ flags, onChange }: FlagProps): ReactNode {
  const t = useOrganisationText();
  return (
    <AreaChoices
      title={t("firstAreas")}
      footnote={t("firstAreasHint")}
      areas={flags.areas}
      onChange={(areas) => onChange({ ...flags, areas })}
    >
      <ChoiceRow
        role="checkbox"
        title={t("mealVouchers")}
        subtitle={t("mealVouchersHint")}
        checked={flags.mealVouchersEnabled}
        onPress={() => onChange({ ...flags, mealVouchersEnabled: !flags.mealVouchersEnabled })}
      />
      <ChoiceRow
        role="checkbox"
        title={t("smartWorking")}
        subtitle={t("smartWorkingHint")}
        checked={flags.smartWorkingEnabled}
        onPress={() => onChange({ ...flags, smartWorkingEnabled: !flags.smartWorkingEnabled })}
      />
    </AreaChoices>
  );
}
