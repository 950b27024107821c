import { FROM_THE_START, withDated, type Dated } from "@hr/rules/calendar/dated";
import { Refusal } from "@hr/rules/refusals/refusal";
import { notAllowed } from "../../context/permissions.ts";

const MAX_RECORDS = 200;
const MAX_VERSIONS = 100;

/** The shift, schedule or contract that is being changed, or null for a new one. */
export function findToChange<Item extends { id: string }>(all: Item[], id: string | null | undefined): Item | null {
  if (!id && all.length >= MAX_RECORDS) throw new Refusal("TOO_MANY_ITEMS", { values: { limit: MAX_RECORDS } });
  if (!id) return null;

  const stored = all.find((item) => item.id === id);
  if (!stored) throw notAllowed();
  return stored;
}

export function withVersion<Version extends Dated>(
  stored: { versions: Version[] } | null,
  version: Version,
): Version[] {
  if (!stored) return [{ ...version, validFrom: FROM_THE_START }];

  const versions = withDated(stored.versions, version);
  if (versions.length > MAX_VERSIONS)
    throw new Refusal("TOO_MANY_ITEMS", { field: "validFrom", values: { limit: MAX_VERSIONS } });
  return versions;
}
