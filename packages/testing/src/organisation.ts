export const SAVE_PROJECT = "mutation ($input: ProjectInput!) { saveProject(input: $input) }";

export const CREATE_ORGANISATION = `mutation ($input: NewOrganisationInput!) {
  createOrganisation(input: $input) { token viewer { workplace { member { role } } } }
}`;

export const NEW_ORGANISATION = {
  founderName: "Fay Founder",
  language: "en",
  name: "Nova",
  country: "IT",
  timeZone: "Europe/Rome",
  currency: "EUR",
  clocksPerDay: 2,
  sites: [{ name: "Rome", city: "Rome" }],
};

export function aProject(hr, project = {}) {
  return hr.send(SAVE_PROJECT, { input: { code: "APO", name: "Apollo", ...project } });
}

export const SAVE_CUSTOMER = "mutation ($input: NamedRecordInput!) { saveCustomer(input: $input) }";
export const SAVE_PROFILE = "mutation ($input: NamedRecordInput!) { saveProfile(input: $input) }";
export const SAVE_SITE = "mutation ($input: SiteInput!) { saveSite(input: $input) }";
export const SAVE_ORGANISATION = "mutation ($input: OrganisationInput!) { saveOrganisation(input: $input) }";

export const ROME = { name: "Rome", city: "Rome", country: "IT", timeZone: "Europe/Rome" };

export function aCustomer(hr, customer = {}) {
  return hr.send(SAVE_CUSTOMER, { input: { name: "Globex", ...customer } });
}

export function aProfile(hr, profile = {}) {
  return hr.send(SAVE_PROFILE, { input: { name: "Sales", ...profile } });
}

export function aSite(hr, site = {}) {
  return hr.send(SAVE_SITE, { input: { ...ROME, ...site } });
}

export function settingsOf(hr) {
  return hr.send(`{ organisationSettings {
    name country timeZone currency clocksPerDay mealVouchersEnabled smartWorkingEnabled
  } }`);
}

/** Newest first. */
export async function auditOf(hr, search = "") {
  const document = `query ($search: String!) {
    auditEntries(search: $search) { items { actorName summary changes { label before after } } }
  }`;
  return (await hr.send(document, { search })).items;
}

/** Changes any of the organisation's settings and flags. */
export async function changeOrganisation(hr, changes) {
  await hr.send(SAVE_ORGANISATION, { input: { ...(await settingsOf(hr)), ...changes } });
}

export function chooseAreas(hr, areas: string[]) {
  return hr.send("mutation ($areas: [Area!]!) { chooseAreas(areas: $areas) }", { areas });
}

export const SET_LOGO = "mutation ($uploadId: Id!) { setLogo(uploadId: $uploadId) }";

export async function aLogo(hr, bytes) {
  return hr.send(SET_LOGO, { uploadId: await hr.upload(bytes) });
}
