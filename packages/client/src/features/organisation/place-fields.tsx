import type { ReactNode } from "react";
import { SelectField } from "../../ui/fields/select-field.tsx";
import { useOrganisationText } from "./text.ts";
import { zoneFor, type Regions } from "./use-regions.ts";

interface Props {
  regions: Regions;
  place: { country: string; timeZone: string };
  countryHint?: string;
  onChange: (field: "country" | "timeZone", value: string) => void;
}

/** A country and one of its time zones. */
export function PlaceFields({ regions, place, countryHint, onChange }: Props): ReactNode {
  const t = useOrganisationText();

  function changeCountry(country: string): void {
    onChange("country", country);
    onChange("timeZone", zoneFor(regions, country, place.timeZone));
  }

  return (
    <>
      <SelectField
        label={t("country")}
        hint={countryHint}
        options={regions.countries}
        value={place.country}
        onChange={changeCountry}
      />
      <SelectField
        label={t("timeZone")}
        options={regions.timeZonesOf(place.country)}
        value={place.timeZone}
        onChange={(timeZone) => onChange("timeZone", timeZone)}
      />
    </>
  );
}
