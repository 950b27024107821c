import { randomUUID } from "node:crypto";
import { withNeighbours } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { indexPeople } from "@hr/rules/imports/find-person";
import type { Language, Translated } from "@hr/rules/language";
import { withRequested } from "@hr/rules/leave/account";
import { totalOf } from "@hr/rules/leave/amounts";
import { checkStatedLength, isApproved, readBookedLeave, type BookedLeaveRow } from "@hr/rules/leave/booked-leave-row";
import type { AbsenceCategory } from "@hr/rules/leave/category";
import { CATEGORY_WORDS } from "@hr/rules/leave/category-words";
import { checkCertificate, checkSpan } from "@hr/rules/leave/check-request";
import { BOOKED_LEAVE_LAYOUT } from "@hr/rules/leave/import-layout";
import type { LeaveInput } from "@hr/rules/leave/inputs";
import { isSameSpan, periodAround } from "@hr/rules/leave/span";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { lockMembers } from "../../context/lock-member.ts";
import { defineImport, type ImportItem, type ImportPlan, type RefuseRow } from "../../imports/define-import.ts";
import { translatedPeriod } from "../../translated.ts";
import { auditText } from "../organisation/audit/audit-text.ts";
import { selectListedEmployees } from "../people/listed-employees.ts";
import { calendarOf, loadWorkCalendars } from "../schedules/work-calendars.ts";
import { loadAccounts } from "./balances/accounts.ts";
import { auditedAmount } from "./balances/audited-amount.ts";
import { selectCategories } from "./categories/category-queries.ts";
import { categoryChoices, requirePerson } from "./imported-cells.ts";
import { saveEnteredLeave, type NamedLeave } from "./leave-of-many.ts";
import { loadBookedLeave } from "./leave-records.ts";
import { countRequest, type LeaveFacts } from "./plan-leave.ts";

const OWN_LEFT_OUT = {
  en: "Your own leave is left out, since nobody approves their own. Request it under Leave.",
  it: "Le tue assenze sono escluse, perché nessuno approva le proprie. Richiedile come al solito.",
};

function notApprovedNote(count: number): Translated {
  return {
    en: `Rows left out because their leave is not approved: ${count}.`,
    it: `Righe escluse perché l'assenza non è approvata: ${count}.`,
  };
}

interface ListedLeave {
  row: BookedLeaveRow;
  memberId: string;
  category: AbsenceCategory;
  input: LeaveInput;
}

interface PlannedLeave extends NamedLeave, Pick<AbsenceCategory, "kind"> {
  category: AbsenceCategory;
  isNew: boolean;
}

/** Enters leave that was approved elsewhere. Leave that is already here stays as it is, so a file can come twice. */
export const bookedLeaveImport = defineImport({
  permission: "people.import",
  layout: BOOKED_LEAVE_LAYOUT,
  // People and categories are stored records, so a row is read as part of the plan.
  readRow: (row) => row,
  plan,
});

async function plan(
  context: MemberContext,
  rows: BookedLeaveRow[],
  refuse: RefuseRow<BookedLeaveRow>,
): Promise<ImportPlan> {
  const { member } = context;
  const listed = await readRows(context, rows, refuse);
  const ofOthers = listed.filter(({ memberId }) => memberId !== member.id);
  const planned = ofOthers.length > 0 ? await planRows(context, ofOthers, refuse) : [];
  const added = planned.filter(({ isNew }) => isNew);
  return {
    items: planned.map((leave) => previewOf(leave, member.language)),
    notes: [
      ...(ofOthers.length < listed.length ? [OWN_LEFT_OUT] : []),
      ...(listed.length < rows.length ? [notApprovedNote(rows.length - listed.length)] : []),
    ],
    apply: () => saveEnteredLeave(context, added),
  };
}

async function readRows(
  { db, now, organisation }: MemberContext,
  rows: BookedLeaveRow[],
  refuse: RefuseRow<BookedLeaveRow>,
): Promise<ListedLeave[]> {
  const people = indexPeople(await selectListedEmployees(db).execute());
  const categories = categoryChoices(await selectCategories(db).where("active", "=", true).execute());
  const today = dateInZone(now, organisation.timeZone);

  function read(row: BookedLeaveRow): ListedLeave {
    const memberId = requirePerson(people, row.text("person")).id;
    const category = row.choice("category", categories);
    const input = readBookedLeave(row, category);
    checkSpan(input, category, today);
    checkCertificate(input.certificate, category);
    return { row, memberId, category, input };
  }

  return rows.flatMap((row) => {
    const result = orRefusal(() => (isApproved(row) ? read(row) : []));
    if (!(result instanceof Refusal)) return result;
    refuse(row, result);
    return [];
  });
}

async function planRows(
  context: MemberContext,
  listed: ListedLeave[],
  refuse: RefuseRow<BookedLeaveRow>,
): Promise<PlannedLeave[]> {
  const { db, now, organisation } = context;
  // Sickness comes last, so that it takes the place of the other leave in the file.
  const sicknessLast = listed.toSorted(
    (a, b) => Number(a.category.kind === "sickness") - Number(b.category.kind === "sickness"),
  );
  const byPerson = Map.groupBy(sicknessLast, ({ memberId }) => memberId);
  const memberIds = [...byPerson.keys()];
  await lockMembers(db, memberIds);

  const today = dateInZone(now, organisation.timeZone);
  const period = withNeighbours(periodAround(listed.map(({ input }) => input)));
  const calendars = await loadWorkCalendars(db, memberIds, period);
  const stored = Map.groupBy(await loadBookedLeave(db, memberIds, period), ({ memberId }) => memberId);
  const categories = new Set(listed.map(({ category }) => category));
  const accounts = Map.groupBy(await loadAccounts(context, memberIds, [...categories]), ({ memberId }) => memberId);

  return [...byPerson].flatMap(([memberId, ownRows]) => {
    const calendar = calendarOf(calendars, memberId);
    const planned: PlannedLeave[] = [];
    for (const { row, category, input } of ownRows) {
      const account = accounts.get(memberId)?.find((each) => each.category === category);
      if (!account) throw new Error("Every listed employee has an account in each category.");

      // Each row has only what the person's earlier rows leave of the days and of the balance.
      const earlier = planned.filter(({ isNew }) => isNew);
      const charged = earlier.filter(({ categoryId }) => categoryId === category.id).flatMap(({ days }) => days);
      const booked = [...(stored.get(memberId) ?? []), ...earlier];
      const facts = { account: { ...account, ...withRequested(account, charged) }, today, calendar, booked };
      const result = orRefusal(() => planRow(row, input, facts));
      if (result instanceof Refusal) refuse(row, result);
      else planned.push(result);
    }
    return planned;
  });
}

function planRow(row: BookedLeaveRow, input: LeaveInput, facts: LeaveFacts): PlannedLeave {
  const { memberId, memberName, category } = facts.account;
  const same = facts.booked.find((leave) => leave.categoryId === category.id && isSameSpan(leave, input));
  const { days } = same ?? countRequest(input, facts);
  if (!same && !input.startTime) checkStatedLength(row, days, category.unit);
  return {
    ...input,
    id: randomUUID(),
    memberId,
    memberName,
    category,
    kind: category.kind,
    status: "approved",
    shutdownId: null,
    yieldsToWork: category.kind === "sickness",
    days,
    isNew: !same,
  };
}

function previewOf(leave: PlannedLeave, language: Language): ImportItem {
  const { name, unit } = leave.category;
  const counted = auditText(auditedAmount(totalOf(leave.days, unit), unit), language);
  return {
    title: `${leave.memberName} · ${name}`,
    detail: `${translatedPeriod(leave)[language]} · ${CATEGORY_WORDS[unit][language]}: ${counted}`,
    outcome: leave.isNew ? "added" : "unchanged",
  };
}
