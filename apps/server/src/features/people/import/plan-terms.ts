import { inForceOn } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { Translated } from "@hr/rules/language";
import { CYCLE_DAY, TERMS_FROM } from "@hr/rules/people/import-layout";
import { KEEPS_TIMESHEET, PERSON_LABELS } from "@hr/rules/people/labels";
import type { PersonRow } from "@hr/rules/people/person-row";
import {
  cycleDayOn,
  kindsOfEmploymentIn,
  termsChoices,
  termsOfRow,
  type RowTerms,
  type TermsChoices,
} from "@hr/rules/people/terms-of-row";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { Schedule } from "@hr/rules/schedules/schedule";
import { sql } from "kysely";
import type { Member, MemberContext } from "../../../context/context.ts";
import type { RefuseRow } from "../../../imports/define-import.ts";
import { noteNaming } from "../../../imports/note-naming.ts";
import { changesOf, isChanged, type AuditChange, type AuditValue } from "../../organisation/audit/audit.ts";
import { laterTermsAfter } from "../save-terms.ts";
import { chooseSite, loadTerms, loadUsualTerms } from "../terms.ts";
import type { Merged } from "./merge-rows.ts";

const { siteName, scheduleName, contractName, exemptFromClocking } = PERSON_LABELS;
const LABELS = {
  siteName,
  scheduleName,
  cycleDay: CYCLE_DAY,
  contractName,
  exemptFromClocking,
  keepsTimesheet: KEEPS_TIMESHEET,
};

interface TermsFacts {
  importer: Member;
  choices: TermsChoices;
  /** What a newcomer gets unless their row says otherwise. */
  usual: RowTerms;
  histories: Map<string, RowTerms[]>;
  today: CalendarDate;
}

export interface TermsPlan {
  /** Null if the terms stay as they are. */
  terms: (RowTerms & { memberId: string }) | null;
  /** Those that were already planned, with the change carried into them. */
  laterTerms: (RowTerms & { memberId: string })[];
  termsChanges: AuditChange[];
  /** The person has a schedule, before or after. */
  hasShifts: boolean;
  /** The row gives another day of the cycle, and no date for it. */
  keepsCycleDay: boolean;
}

const NO_CHANGE: TermsPlan = { terms: null, laterTerms: [], termsChanges: [], hasShifts: false, keepsCycleDay: false };

export async function loadTermsFacts(
  context: MemberContext,
  everyone: Merged[],
  today: CalendarDate,
): Promise<TermsFacts> {
  const { db } = context;
  const versions = sql<Schedule["versions"]>`versions`.as("versions");
  return {
    importer: context.member,
    choices: termsChoices(
      await db.selectFrom("sites").select(["id", "name", "active", "city"]).execute(),
      await db.selectFrom("schedules").select(["id", "name", "active", versions]).execute(),
      await db.selectFrom("contracts").select(["id", "name", "active"]).execute(),
    ),
    usual: { ...(await loadUsualTerms(db)), siteId: await chooseSite(context, null) },
    histories: await loadTerms(
      db,
      everyone.flatMap(({ row, before }) => (row && before ? before.id : [])),
    ),
    today,
  };
}

/** A newcomer's terms hold from the start. Anyone else's change from the row's date, or else from today. */
export function planTerms(facts: TermsFacts, { row, after }: Merged, refuse: RefuseRow<PersonRow>): TermsPlan {
  if (!row) return NO_CHANGE;
  const { choices, usual, today } = facts;
  const history = facts.histories.get(after.id);
  const date = row.termsFrom ?? (after.hireDate > today ? after.hireDate : today);
  const current = history ? inForceOn(history, date) : usual;
  const listed = orRefusal(() => termsOfRow(choices, row, current, date));
  if (listed instanceof Refusal) {
    refuse(row, listed);
    return NO_CHANGE;
  }
  const inWords = (terms: RowTerms): Record<keyof typeof LABELS, AuditValue> => describe(choices, terms, date);

  if (!history) {
    const stated = changesOf(LABELS, { ...inWords(usual), siteName: null }, inWords(listed)).filter(isChanged);
    const termsChanges = stated.map((change) => ({ ...change, before: null }));
    return { ...NO_CHANGE, terms: { ...listed, memberId: after.id }, termsChanges };
  }

  // The same list imported on another day must not move anyone within their cycle.
  const staysInCycle = !row.termsFrom && listed.scheduleId === current.scheduleId;
  const terms = staysInCycle ? { ...listed, cycleStart: current.cycleStart } : listed;
  const keepsCycleDay = inWords(terms).cycleDay !== inWords(listed).cycleDay;
  const changes = changesOf(LABELS, inWords(current), inWords(terms));
  if (!changes.some(isChanged)) return { ...NO_CHANGE, keepsCycleDay };

  const changed = { ...terms, validFrom: date };
  return {
    terms: { ...changed, memberId: after.id },
    laterTerms: laterTermsAfter(facts.importer, history, changed).map((later) => ({ ...later, memberId: after.id })),
    termsChanges: [...changes, { label: TERMS_FROM, before: null, after: date === today ? null : date }],
    hasShifts: current.scheduleId !== null || terms.scheduleId !== null,
    keepsCycleDay,
  };
}

function describe(choices: TermsChoices, terms: RowTerms, date: CalendarDate): Record<keyof typeof LABELS, AuditValue> {
  return {
    siteName: choices.names.get(terms.siteId) ?? null,
    scheduleName: choices.names.get(terms.scheduleId) ?? null,
    cycleDay: cycleDayOn(choices, terms, date),
    contractName: choices.names.get(terms.contractId) ?? null,
    exemptFromClocking: terms.exemptFromClocking,
    keepsTimesheet: terms.keepsTimesheet,
  };
}

export function termsNotes({ choices }: TermsFacts, people: (Merged & TermsPlan)[]): Translated[] {
  return [
    ...noteNaming(
      {
        en: "Not used, since no schedule or contract here has this name",
        it: "Valori ignorati, perché nessun orario o contratto ha questo nome",
      },
      [...new Set(people.flatMap(({ row }) => (row ? kindsOfEmploymentIn(choices, row) : [])))],
    ),
    ...noteNaming(
      {
        en: `They keep their place in their schedule's cycle. To move them, give a date under “${TERMS_FROM.en}”`,
        it: `Mantengono la posizione nel ciclo del loro orario. Per spostarli, indica una data in «${TERMS_FROM.it}»`,
      },
      people.filter(({ keepsCycleDay }) => keepsCycleDay).map(({ after }) => after.name),
    ),
  ];
}
