import { groupBy } from "../group-by.ts";
import { codeKey, finder, nameKey, type Finder } from "../imports/finders.ts";

// No code of a company's own is likely to look like this.
const GIVEN_NUMBER = /^#\d{1,9}$/;

interface ListedProject {
  code: string;
  name: string;
  customerName: string | null;
}

export interface ProjectIndex<Project> {
  byCode: Finder<Project>;
  /** Those of that name, unless the two sides name different customers. */
  byName: (name: string, customerName?: string) => Project[];
}

export function indexProjects<Project extends ListedProject>(projects: readonly Project[]): ProjectIndex<Project> {
  const byKey = groupBy(projects, ({ name }) => nameKey(name));
  return {
    byCode: finder(projects, ({ code }) => code, codeKey),
    byName(name, customerName) {
      const possible = (byKey.get(nameKey(name)) ?? []).filter(
        (ours) => !customerName || !ours.customerName || nameKey(ours.customerName) === nameKey(customerName),
      );
      return possible.length > 1 ? finder(possible, (ours) => ours.name)(name) : possible;
    },
  };
}

export function hasGivenNumber({ code }: ListedProject): boolean {
  return GIVEN_NUMBER.test(code);
}

/** Gives codes to projects that come without one: `#001`, `#002` and so on, after any that is taken. */
export function projectNumbers(takenCodes: string[]): () => string {
  const taken = takenCodes.filter((code) => GIVEN_NUMBER.test(code)).map((code) => Number(code.slice(1)));
  let last = taken.reduce((highest, number) => Math.max(highest, number), 0);
  return () => `#${String(++last).padStart(3, "0")}`;
}
