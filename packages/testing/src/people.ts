export const INVITE_PERSON = "mutation ($input: InvitationInput!) { invitePerson(input: $input) }";
export const SAVE_PERSON = "mutation ($input: PersonInput!) { savePerson(input: $input) }";
export const SAVE_TERMS = "mutation ($input: TermsInput!) { saveTerms(input: $input) }";
export const REMOVE_TERMS = "mutation ($id: Id!, $from: Date!) { removeTerms(memberId: $id, validFrom: $from) }";
export const CHANGE_ROLE = `mutation ($id: Id!, $role: Role!, $employed: Boolean, $managedSiteIds: [Id!], $successorId: Id) {
  changeRole(id: $id, role: $role, employed: $employed, managedSiteIds: $managedSiteIds, successorId: $successorId)
}`;
export const DEACTIVATE =
  "mutation ($id: Id!, $successorId: Id) { deactivatePerson(id: $id, successorId: $successorId) }";
export const REACTIVATE = `mutation ($id: Id!, $hireDate: Date, $sameEmployment: Boolean! = false) {
  reactivatePerson(id: $id, hireDate: $hireDate, sameEmployment: $sameEmployment)
}`;
export const REMOVE_LATEST_EMPLOYMENT = `mutation ($id: Id!, $hireDate: Date!, $leavingDate: Date, $neverLeft: Boolean! = false) {
  removeLatestEmployment(id: $id, hireDate: $hireDate, leavingDate: $leavingDate, neverLeft: $neverLeft)
}`;
export const CHANGE_PEOPLE = "mutation ($input: BulkChangeInput!) { changePeople(input: $input) }";
export const UNDO_BULK_CHANGE = "mutation ($id: Id!) { undoBulkChange(id: $id) { restored kept } }";
export const BULK_CHANGES = "{ bulkChanges { id field valueName people } }";
export const CANCEL_EMAIL_CHANGE = "mutation ($id: Id!) { cancelEmailChange(id: $id) }";
export const INVITE_AGAIN = "mutation ($id: Id!) { inviteAgain(id: $id) }";
export const RESEND_MAIL = "mutation ($id: Id!, $email: String!) { resendMail(id: $id, email: $email) }";
export const UNSENT_MAIL = "{ unsentMail { waiting delayed refused undelivered } }";
export const TERMS =
  "query ($id: Id!) { terms(memberId: $id) { validFrom siteId exemptFromClocking pattern { morning afternoon } } }";

export function invite(hr, person = {}) {
  return hr.send(INVITE_PERSON, {
    input: { name: "Nina New", email: "nina@example.com", role: "employee", language: "en", ...person },
  });
}

/** Adds someone who has no e-mail address to the manager's team. */
export async function aWorker({ hr, manager }, person = {}) {
  const worker = { name: "Walter Worker", email: "", payrollNumber: "77", hireDate: "2020-01-01", ...person };
  return { ...worker, id: await invite(hr, { managerId: manager.id, ...worker }) };
}

/** By default, the fields that `savePerson` takes. */
export function detailsOf(
  hr,
  { id },
  fields = "id name email language managerId profileId payrollNumber hireDate leavingDate",
) {
  return hr.send(`query ($id: Id!) { person(id: $id) { ${fields} } }`, { id });
}

/** Changes any field of `PersonInput`. */
export async function changePerson(hr, person, changes) {
  await hr.send(SAVE_PERSON, { input: { ...(await detailsOf(hr, person)), ...changes } });
}

/** The change is a `field` and its value. */
export function changePeople(hr, people, change) {
  return hr.send(CHANGE_PEOPLE, { input: { memberIds: people.map(({ id }) => id), ...change } });
}

export function renameSelf(person, name: string) {
  return person.send("mutation ($name: String!) { saveOwnDetails(name: $name, language: en) }", { name });
}

export function changeRole(hr, person, role: string, successor?) {
  return hr.send(CHANGE_ROLE, { id: person.id, role, successorId: successor?.id });
}

export function deactivate(hr, person, successor?) {
  return hr.send(DEACTIVATE, { id: person.id, successorId: successor?.id });
}

/** From the hours of each day, Monday first. The morning takes the first four, and days left out are free. */
export function aPattern(...hours: number[]) {
  return Array.from({ length: 7 }, (_, weekday) => {
    const minutes = (hours[weekday] ?? 0) * 60;
    return { morning: Math.min(minutes, 240), afternoon: Math.max(minutes - 240, 0) };
  });
}

/** Changes `siteId`, `pattern` or `exemptFromClocking` from `validFrom`, or without it in the latest terms. */
export async function changeTerms(hr, person, changes) {
  const history = await hr.send(TERMS, { id: person.id });
  await hr.send(SAVE_TERMS, { input: { memberId: person.id, ...history.at(-1), ...changes } });
}
