import { randomUUID } from "node:crypto";
import { importOperation } from "@hr/testing/imports";
import {
  aCustomer,
  aProfile,
  CREATE_ORGANISATION,
  NEW_ORGANISATION,
  ROME,
  SAVE_CUSTOMER,
  SAVE_ORGANISATION,
  SAVE_PROFILE,
  SAVE_SITE,
  SET_LOGO,
  settingsOf,
} from "@hr/testing/organisation";
import { PHOTO } from "@hr/testing/receipts";
import { ANY_EMPLOYEE, ANY_HR, ANY_MEMBER, only, OUR_EMPLOYEES, withFinance } from "../answers.ts";

export const operations = {
  regions: { answers: ANY_MEMBER, document: "{ regions(language: en) { countries { code } } }" },
  createOrganisation: {
    answers: ANY_MEMBER,
    document: CREATE_ORGANISATION,
    arrange: () => ({ input: NEW_ORGANISATION }),
  },
  saveOrganisation: {
    answers: ANY_HR,
    document: SAVE_ORGANISATION,
    arrange: async ({ hr }) => ({ input: await settingsOf(hr) }),
  },
  chooseAreas: { answers: ANY_HR, document: "mutation { chooseAreas(areas: [expenses]) }" },
  logo: { answers: ANY_MEMBER, document: "{ logo { width } }" },
  setLogo: {
    answers: ANY_HR,
    document: SET_LOGO,
    variables: async (_, caller) => ({ uploadId: await caller.upload(PHOTO).catch(() => randomUUID()) }),
  },
  removeLogo: { answers: ANY_HR, document: "mutation { removeLogo }" },
  revision: { answers: ANY_MEMBER, document: "{ revision }" },
  organisationSettings: { answers: ANY_HR, document: "{ organisationSettings { name } }" },
  setup: { answers: ANY_HR, document: "{ setup { hidden } }" },
  hideSetup: { answers: ANY_HR, document: "mutation { hideSetup }" },
  auditEntries: { answers: ANY_HR, document: "{ auditEntries { items { summary } } }" },
  sites: { answers: withFinance(ANY_EMPLOYEE), document: "{ sites { items { id } } }" },
  site: {
    answers: withFinance(OUR_EMPLOYEES),
    document: "query ($id: Id!) { site(id: $id) { name } }",
    arrange: ({ siteIds }) => ({ id: siteIds.Milan }),
  },
  siteStaffCount: {
    answers: only("hr"),
    document: "query ($id: Id!) { siteStaffCount(id: $id) }",
    arrange: ({ siteIds }) => ({ id: siteIds.Milan }),
  },
  saveSite: {
    answers: only("hr"),
    document: SAVE_SITE,
    arrange: ({ siteIds }) => ({ input: { id: siteIds.Turin, ...ROME } }),
  },
  customers: { answers: withFinance(ANY_EMPLOYEE), document: "{ customers { items { id } } }" },
  customer: {
    answers: withFinance(OUR_EMPLOYEES),
    document: "query ($id: Id!) { customer(id: $id) { name } }",
    arrange: async ({ hr }) => ({ id: await aCustomer(hr) }),
  },
  saveCustomer: {
    answers: only("hr"),
    document: SAVE_CUSTOMER,
    arrange: async ({ hr }) => ({ input: { id: await aCustomer(hr), name: "Renamed" } }),
  },
  profiles: { answers: withFinance(ANY_EMPLOYEE), document: "{ profiles { items { id } } }" },
  profile: {
    answers: withFinance(OUR_EMPLOYEES),
    document: "query ($id: Id!) { profile(id: $id) { name } }",
    arrange: async ({ hr }) => ({ id: await aProfile(hr) }),
  },
  saveProfile: {
    answers: only("hr"),
    document: SAVE_PROFILE,
    arrange: async ({ hr }) => ({ input: { id: await aProfile(hr), name: "Renamed" } }),
  },
  createImportTemplate: {
    answers: withFinance(ANY_EMPLOYEE),
    document: `mutation { createImportTemplate(name: "people", columns: { heading: "Name", isText: true }) { link } }`,
  },
  importCustomers: { answers: ANY_HR, ...importOperation("importCustomers", "Customer\nGlobex") },
};
