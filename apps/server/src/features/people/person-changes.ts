import { ROLE_TABLE } from "@hr/rules/accounts/roles";
import { LANGUAGE_NAMES, PERSON_LABELS } from "@hr/rules/people/labels";
import { replacedNameOf } from "@hr/rules/people/names";
import { asksIfEmployed } from "@hr/rules/people/role-choice";
import { changesOf, type AuditChange, type AuditValue } from "../organisation/audit/audit.ts";
import type { Person } from "./queries.ts";

type Audited = keyof typeof PERSON_LABELS;

function inWords(person: Pick<Person, Audited>): Record<Audited, AuditValue> {
  return {
    ...person,
    legalName: replacedNameOf(person),
    role: ROLE_TABLE[person.role].name,
    language: LANGUAGE_NAMES[person.language],
    hireDate: person.employed || person.leavingDate ? person.hireDate : null,
    // Most roles say by themselves whether one is employed, and nearly everyone clocks.
    employed: asksIfEmployed(person.role) ? person.employed : null,
    exemptFromClocking: person.exemptFromClocking || null,
  };
}

export function personChanges(before: Pick<Person, Audited> | null, after: Pick<Person, Audited>): AuditChange[] {
  return changesOf(PERSON_LABELS, before && inWords(before), inWords(after));
}
