import { LANGUAGE_NAMES, PERSON_LABELS, ROLE_NAMES } from "@hr/rules/people/labels";
import { changesOf, type AuditChange, type AuditValue } from "../organisation/audit.ts";
import type { Person } from "./queries.ts";

type Audited = keyof typeof PERSON_LABELS;

function inWords(person: Pick<Person, Audited>): Record<Audited, AuditValue> {
  return {
    ...person,
    role: ROLE_NAMES[person.role],
    language: LANGUAGE_NAMES[person.language],
    // Nearly everyone clocks, so a newcomer's entry does not say so.
    exemptFromClocking: person.exemptFromClocking || null,
  };
}

export function personChanges(before: Pick<Person, Audited> | null, after: Pick<Person, Audited>): AuditChange[] {
  return changesOf(PERSON_LABELS, before && inWords(before), inWords(after));
}
