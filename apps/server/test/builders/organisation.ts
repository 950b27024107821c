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
