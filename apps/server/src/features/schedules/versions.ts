import { isDeepStrictEqual } from "node:util";
import { carriedForward, FROM_THE_START, inForceOn, withDated, type Dated } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { Refusal } from "@hr/rules/refusals/refusal";
import { notAllowed } from "../../context/permissions.ts";

const MAX_RECORDS = 200;
const MAX_VERSIONS = 100;

/** Names one version of a shift, schedule or contract. */
export interface VersionKey {
  id: string;
  validFrom: CalendarDate;
}

export function findById<Item extends { id: string }>(all: Item[], id: string): Item {
  const stored = all.find((item) => item.id === id);
  if (!stored) throw notAllowed();
  return stored;
}

/** The shift, schedule or contract that is being changed, or null for a new one. */
export function findToChange<Item extends { id: string }>(all: Item[], id: string | null | undefined): Item | null {
  if (!id && all.length >= MAX_RECORDS) throw new Refusal("TOO_MANY_RECORDS", { values: { limit: MAX_RECORDS } });
  return id ? findById(all, id) : null;
}

/** A version that changes nothing is left out, so a rename adds none. */
export function withVersion<Version extends Dated>(
  stored: { versions: Version[] } | null,
  version: Version | null,
  { carryForward, linked }: { carryForward?: boolean; linked?: (keyof Version)[] },
): Version[] {
  if (!stored) {
    if (!version) throw new Refusal("REQUIRED");
    return [{ ...version, validFrom: FROM_THE_START }];
  }
  if (!version) return stored.versions;

  const { validFrom } = version;
  if (isDeepStrictEqual(version, { ...inForceOn(stored.versions, validFrom), validFrom })) return stored.versions;

  const versions = withDated(
    carryForward ? carriedForward(stored.versions, version, linked) : stored.versions,
    version,
  );
  if (versions.length > MAX_VERSIONS) {
    throw new Refusal("TOO_MANY_VERSIONS", { field: "validFrom", values: { limit: MAX_VERSIONS } });
  }
  return versions;
}

/** The version before it then goes on applying. */
export function withoutVersion<Version extends Dated>(versions: Version[], validFrom: CalendarDate): Version[] {
  if (validFrom === FROM_THE_START) throw new Refusal("FIRST_VERSION_STAYS");
  return versions.filter((version) => version.validFrom !== validFrom);
}

export function haveSameVersions(before: { versions: Dated[] } | null, after: { versions: Dated[] }): boolean {
  return isDeepStrictEqual(before?.versions, after.versions);
}
