import { holidayImportInput } from "@hr/rules/holidays/inputs";
import { parseInput } from "@hr/rules/input/parse-input";
import type { ReactNode } from "react";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../api/create-api.ts";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { FormScreen } from "../../forms/form-frames.tsx";
import { useForm } from "../../forms/use-form.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useWorkplace } from "../../session/session-context.ts";
import type { Choice } from "../../ui/fields/lookup-field.tsx";
import type { Option } from "../../ui/fields/option-sheet.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { showToast } from "../../ui/overlays/toasts.tsx";
import { Text } from "../../ui/text.tsx";
import { siteLookup } from "../organisation/lookups.ts";
import { useRegions } from "../organisation/use-regions.ts";
import { useHolidaysText } from "./text.ts";

const HOLIDAY_REGIONS = graphql(`
  query HolidayRegions($country: String!) {
    regions: holidayRegions(country: $country) {
      value: code
      label: name
    }
  }
`);

const IMPORT_HOLIDAYS = graphql(`
  mutation ImportHolidays($input: HolidayImportInput!) {
    siteCount: importHolidays(input: $input)
  }
`);

interface Values {
  country: string;
  region: string | null;
  siteId: Choice | null;
}

export default function ImportHolidaysScreen({ country }: { country?: string }): ReactNode {
  const { organisation } = useWorkplace();
  return (
    <Loaded query={useRegions()}>
      {({ countries }) => <ImportForm countries={countries} country={country ?? organisation.country} />}
    </Loaded>
  );
}

function ImportForm({ countries, country }: { countries: Option<string>[]; country: string }): ReactNode {
  const t = useHolidaysText();
  const navigator = useNavigator();
  const importHolidays = useApiMutation(IMPORT_HOLIDAYS, COMPANY_WIDE_TIMEOUT_MS);
  const form = useForm<Values>({
    initial: { country, region: null, siteId: null },
    async save(values) {
      const input = parseInput(holidayImportInput, { ...values, siteId: values.siteId?.id });
      const { siteCount } = await importHolidays({ input });
      showToast(t("imported", { count: siteCount }));
      navigator.back();
    },
  });
  const regions = useApiQuery(HOLIDAY_REGIONS, { country: form.values.country }).data?.regions ?? [];

  return (
    <FormScreen form={form} action={t("import")}>
      <Text colour="muted">{t("importIntro")}</Text>
      <form.Field name="country" listeners={{ onChange: () => form.set("region", null) }}>
        {(field) => <field.Select label={t("country")} options={countries} />}
      </form.Field>
      {regions.length > 0 && (
        <form.Field name="region">
          {(field) => (
            <field.Select label={t("region")} options={[{ value: null, label: t("nationwide") }, ...regions]} />
          )}
        </form.Field>
      )}
      <form.Field name="siteId">
        {(field) => <field.Lookup optional label={t("site")} lookup={siteLookup} noneLabel={t("sitesOfCountry")} />}
      </form.Field>
      <Text variant="small" colour="muted">
        {t("credit")}
      </Text>
    </FormScreen>
  );
}
