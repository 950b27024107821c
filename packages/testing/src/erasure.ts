import { invite } from "./people.ts";

export const ERASE_PERSON = "mutation ($id: Id!, $name: String!) { erasePerson(id: $id, typedName: $name) }";
export const ERASURE_CHECK =
  "query ($id: Id!) { erasureCheck(id: $id) { keptUntil blockers namedDocuments hasNamesake } }";
export const SAVE_RETENTION_YEARS = "mutation ($years: Int! = 5) { saveRetentionYears(years: $years) }";
export const RETAINED_LEAVERS = "{ retainedLeavers { items { name keptUntil } } }";

/** Gives the person's alias. */
export function erase(hr, { id, name }) {
  return hr.send(ERASE_PERSON, { id, name });
}

export function erasureCheckOf(hr, { id }) {
  return hr.send(ERASURE_CHECK, { id });
}

/** Someone who left in 2010, and so can be erased on any clock. */
export async function aLeaverOfLongAgo(hr, person = {}) {
  const leaver = { name: "Lucio Leaver", email: "", payrollNumber: "9", hireDate: "2005-01-01", ...person };
  const id = await invite(hr, leaver);
  await hr.send(`mutation ($id: Id!) { deactivatePerson(id: $id, leavingDate: "2010-06-30") }`, { id });
  return { id, name: leaver.name };
}
