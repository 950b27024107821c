import { graphql } from "../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../api/use-api-query.ts";
import { useLocale } from "../../text/locale.ts";
import type { Option } from "../../ui/fields/option-sheet.tsx";

const REGIONS = graphql(`
  query Regions($language: Language!) {
    regions(language: $language) {
      countries {
        code
        name
        timeZones
      }
      currencies {
        code
        name
      }
    }
  }
`);

export interface Regions {
  countries: Option<string>[];
  currencies: Option<string>[];
  timeZonesOf: (country: string) => Option<string>[];
}

export function zoneName(zone: string): string {
  return zone.replaceAll("_", " ").replaceAll("/", " / ");
}

function zoneOption(zone: string): Option<string> {
  return { value: zone, label: zoneName(zone) };
}

export function useRegions(): Loading<Regions> {
  const query = useApiQuery(REGIONS, { language: useLocale().language });
  const regions = query.data?.regions;
  return {
    ...query,
    data: regions && {
      countries: regions.countries.map(({ code, name }) => ({ value: code, label: name })),
      currencies: regions.currencies.map(({ code, name }) => ({ value: code, label: name, detail: code })),
      timeZonesOf: (country) => regions.countries.find(({ code }) => code === country)?.timeZones.map(zoneOption) ?? [],
    },
  };
}

/** Keeps a zone that the country has, and otherwise takes its first. */
export function zoneFor(regions: Regions, country: string, preferred: string): string {
  const zones = regions.timeZonesOf(country).map(({ value }) => value);
  return zones.includes(preferred) ? preferred : (zones[0] ?? "");
}
