import { approve } from "./approvals.ts";

export const REQUEST_LEAVE = "mutation ($input: LeaveInput!) { requestLeave(input: $input) }";

/** The category with this word in its name: "ferie", "ROL", "malattia", "L.104" or "Unpaid". */
export async function absenceCategoryId(person, word = "ferie") {
  const categories = await person.send("{ absenceCategories { id name } }");
  return categories.find(({ name }) => name.toLowerCase().includes(word.toLowerCase())).id;
}

/** Asks for leave and gives its id. By default it is one day of ferie, on Monday 8 March 2027. */
export async function aLeaveRequest(person, { category = "ferie", start = "2027-03-08", end = start, ...leave } = {}) {
  const categoryId = await absenceCategoryId(person, category);
  return person.send(REQUEST_LEAVE, { input: { categoryId, start, end, ...leave } });
}

export function aSickNote(person, leave = {}) {
  return aLeaveRequest(person, { category: "malattia", certificate: "418276305", ...leave });
}

export async function anApprovedLeave(person, approver, leave = {}) {
  const id = await aLeaveRequest(person, leave);
  await approve(approver, id);
  return id;
}

export const CANCEL_LEAVE = "mutation ($id: Id!) { cancelLeave(id: $id) }";
export const SHORTEN_LEAVE = "mutation ($input: ShorterLeaveInput!) { shortenLeave(input: $input) }";
export const BOOK_SHUTDOWN = "mutation ($input: ShutdownInput!) { bookShutdown(input: $input) { booked short } }";
export const CANCEL_SHUTDOWN = "mutation ($id: Id!) { cancelShutdown(id: $id) }";
export const INCLUDE_IN_SHUTDOWN = "mutation ($input: ShutdownInclusionInput!) { includeInShutdown(input: $input) }";
export const CORRECT_CERTIFICATE = `mutation ($id: Id!, $certificate: String! = "999") { correctCertificate(id: $id, certificate: $certificate) }`;
export const ADJUST_BALANCE = "mutation ($input: LeaveAdjustmentInput!) { adjustLeaveBalance(input: $input) }";
export const SET_ALLOWANCE = "mutation ($input: LeaveAllowanceInput!) { setLeaveAllowance(input: $input) }";

/** The ids that name a person's ferie account. */
export async function ferieAccountOf(person) {
  return { memberId: person.id, categoryId: await absenceCategoryId(person) };
}

export async function setAllowance(hr, person, allowance, year = 2027) {
  await hr.send(SET_ALLOWANCE, { input: { ...(await ferieAccountOf(person)), year, allowance } });
}

/** Entitles the person to the three days a month of L.104, from this year on. */
export async function giveCareLeave(hr, person, year = 2027) {
  const categoryId = await absenceCategoryId(hr, "L.104");
  await hr.send(SET_ALLOWANCE, { input: { memberId: person.id, categoryId, year, allowance: 3 } });
}

/** By default Milan closes from Monday 9 to Friday 13 August 2027, on ferie. */
export async function shutdownOf({ hr, siteIds }, shutdown = {}) {
  return {
    siteId: siteIds.Milan,
    categoryId: await absenceCategoryId(hr),
    start: "2027-08-09",
    end: "2027-08-13",
    ...shutdown,
  };
}

export async function aShutdown(company, shutdown = {}) {
  return company.hr.send(BOOK_SHUTDOWN, { input: await shutdownOf(company, shutdown) });
}

export async function leaveOf(person) {
  const { items } = await person.send(
    "query ($id: Id!) { leaveRequests(memberId: $id) { items { id start end halfStart counted status shutdownId } } }",
    { id: person.id },
  );
  return items;
}

/** A person's ferie ledger, by default for the current year. */
export async function ledgerOf(person, year?) {
  return person.send(
    `query ($memberId: Id!, $categoryId: Id!, $year: Int) {
      leaveLedger(memberId: $memberId, categoryId: $categoryId, year: $year) {
        balance { left taken pending } lines { kind date amount reason }
      }
    }`,
    { ...(await ferieAccountOf(person)), year },
  );
}

/** What a person has left today of ferie, ROL and L.104. */
export async function balancesOf(person, reader = person) {
  const { balances } = await reader.send("query ($id: Id!) { leaveBalances(memberId: $id) { balances { left } } }", {
    id: person.id,
  });
  return balances.map(({ left }) => left);
}

/** The days of ferie that a person has left today. */
export async function daysLeft(person) {
  const [ferie] = await balancesOf(person);
  return ferie;
}
