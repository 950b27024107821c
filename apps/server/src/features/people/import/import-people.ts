import { dateInZone } from "@hr/rules/calendar/zones";
import type { Translated } from "@hr/rules/language";
import { PEOPLE_LAYOUT } from "@hr/rules/people/import-layout";
import { readPersonRow } from "@hr/rules/people/person-row";
import type { MemberContext } from "../../../context/context.ts";
import { lockOrganisation } from "../../../context/lock-organisation.ts";
import { defineImport } from "../../../imports/define-import.ts";
import { noteNaming } from "../../../imports/note-naming.ts";
import { refuseRepeats } from "../../../imports/refuse-repeats.ts";
import { auditImport, isTouched, previewItem } from "../../organisation/audit/imported-record.ts";
import { loadNamedList } from "../../organisation/named-list.ts";
import { personChanges } from "../person-changes.ts";
import { selectPeople } from "../queries.ts";
import { checkCompany } from "./check-company.ts";
import { linkManagers } from "./link-managers.ts";
import { mergeRows, type Company, type Merged } from "./merge-rows.ts";
import { loadIbans, planIban } from "./plan-ibans.ts";
import { loadTermsFacts, planTerms, termsNotes } from "./plan-terms.ts";
import { writePeople } from "./write-people.ts";

const LEFT_OUT = {
  en: "Left out, since the file shows them as guests, or as not active with no leaving date",
  it: "Esclusi, perché nel file risultano ospiti, oppure non attivi e senza data di cessazione",
};
const WITHOUT_EMAIL = {
  en: "They have no e-mail address, so their manager or HR enters their leave and corrections",
  it: "Non hanno un indirizzo e-mail, quindi assenze e correzioni le inseriscono il responsabile o le Risorse umane",
};
const IBAN_WAITS = {
  en: "Their IBAN is used once they, or someone else in HR or Finance, have confirmed it",
  it: "Il loro IBAN viene usato dopo la conferma loro o di un'altra persona delle Risorse umane o della Contabilità",
};

/** A second run adds nobody twice. Nobody is invited yet. */
export const peopleImport = defineImport({
  permission: "people.import",
  layout: PEOPLE_LAYOUT,
  readRow: readPersonRow,

  async plan(context, listed, refuse) {
    await lockOrganisation(context.db);
    const company = await loadCompany(context);

    const rows = listed.filter((row) => "email" in row);
    const leftOut = listed.flatMap((row) => ("leftOut" in row ? row.leftOut : []));
    const { addressed = [], others = [] } = Object.groupBy(rows, ({ email }) => (email ? "addressed" : "others"));
    const distinct = refuseRepeats(addressed, { field: "email", identityOf: ({ email }) => email }, refuse);
    const everyone = linkManagers(mergeRows(company, [...distinct, ...others], refuse), refuse);
    checkCompany(everyone, refuse);
    const termsFacts = await loadTermsFacts(context, everyone, company.today);
    const ibans = await loadIbans(context.db);

    const records = everyone
      .map((one) => ({ ...one, ...planTerms(termsFacts, one, refuse), ...planIban(ibans, one) }))
      .map((one) => ({
        ...one,
        name: one.after.name,
        memberId: one.after.id,
        isNew: !one.before,
        changes: [...personChanges(one.before, one.after), ...one.termsChanges, ...one.ibanChanges],
      }))
      .filter((record) => record.row || isTouched(record));
    const withoutEmail = records.filter(({ isNew, after }) => isNew && !after.email);
    const toConfirm = records.filter(({ newAccount, memberId }) => newAccount && memberId !== context.member.id);
    return {
      items: records.map((record) => previewItem(record, context.member.language)),
      notes: [
        ...company.profiles.notes(),
        ...roleNotes(everyone),
        ...termsNotes(termsFacts, records),
        ...noteNaming(
          WITHOUT_EMAIL,
          withoutEmail.map(({ name }) => name),
        ),
        ...noteNaming(
          IBAN_WAITS,
          toConfirm.map(({ name }) => name),
        ),
        ...noteNaming(LEFT_OUT, leftOut),
      ],
      async apply() {
        const touched = records.filter(isTouched);
        await company.profiles.addMissing();
        await writePeople(context, company, touched);
        await context.runtime.effects.accountsImported(
          context,
          touched.flatMap(({ newAccount }) => newAccount ?? []),
        );
        await auditImport(context, { topic: "people", noun: { en: "the details of", it: "i dati di" } }, touched);
      },
    };
  },
});

async function loadCompany(context: MemberContext): Promise<Company> {
  const { member, now, organisation } = context;
  return {
    people: await selectPeople(context).execute(),
    profiles: await loadNamedList(context, "profiles"),
    today: dateInZone(now, organisation.timeZone),
    language: member.language,
  };
}

function roleNotes(everyone: Merged[]): Translated[] {
  const namesWhere = (test: (one: Merged) => boolean): string[] => everyone.filter(test).map(({ after }) => after.name);
  const isPromoted = ({ row, before, after }: Merged): boolean =>
    after.role !== (before?.role ?? row?.role ?? "employee");
  const keepsRole = ({ row, before, after }: Merged): boolean =>
    after.role === before?.role && after.role !== (row?.role ?? after.role);
  return [
    ...noteNaming(
      { en: "They lead a team, and so become managers", it: "Guidano un team, quindi diventano responsabili" },
      namesWhere(isPromoted),
    ),
    ...noteNaming(
      {
        en: "They keep the role that they have here. Change it on their own page",
        it: "Mantengono il ruolo che hanno già. Cambialo dalla loro scheda",
      },
      namesWhere(keepsRole),
    ),
  ];
}
