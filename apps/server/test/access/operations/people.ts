import { importOperation } from "@hr/testing/imports";
import {
  aPattern,
  CANCEL_EMAIL_CHANGE,
  CHANGE_ROLE,
  changePerson,
  changeTerms,
  deactivate,
  DEACTIVATE,
  detailsOf,
  invite,
  INVITE_AGAIN,
  INVITE_PERSON,
  REACTIVATE,
  REMOVE_LATEST_EMPLOYMENT,
  REMOVE_TERMS,
  RESEND_MAIL,
  SAVE_PERSON,
  SAVE_TERMS,
  TERMS,
  UNSENT_MAIL,
} from "@hr/testing/people";
import { ANY_EMPLOYEE, ANY_HR, ANY_HR_OR_SITE_HR, ANY_MEMBER, only, OUR_MEMBERS, withFinance } from "../answers.ts";

const theEmployee = ({ employee }) => ({ id: employee.id });

export const operations = {
  directory: { answers: withFinance(ANY_EMPLOYEE), document: "{ directory { items { id } } }" },
  people: { answers: ANY_HR_OR_SITE_HR, document: "{ people { items { id } } }" },
  person: {
    answers: only("hr", "siteHr"),
    document: "query ($id: Id!) { person(id: $id) { email } }",
    arrange: theEmployee,
  },
  permissionsOver: {
    answers: OUR_MEMBERS,
    document: "query ($id: Id!) { permissionsOver(memberId: $id) }",
    arrange: theEmployee,
  },
  terms: { answers: only("hr", "siteHr"), document: TERMS, arrange: theEmployee },
  invitePerson: {
    answers: only("hr"),
    document: INVITE_PERSON,
    arrange: ({ siteIds }) => ({
      input: { name: "Nina", email: "nina@example.com", role: "hr", language: "en", siteId: siteIds.Milan },
    }),
  },
  inviteAgain: {
    answers: only("hr", "siteHr"),
    document: INVITE_AGAIN,
    arrange: async ({ hr }) => ({ id: await invite(hr) }),
  },
  unsentMail: { answers: ANY_HR_OR_SITE_HR, document: UNSENT_MAIL },
  resendMail: {
    answers: only("hr", "siteHr"),
    document: RESEND_MAIL,
    async arrange({ hr }, server) {
      const id = await invite(hr, { email: "nina@example.invalid" });
      await server.runJobs();
      return { id, email: "nina@example.com" };
    },
  },
  uninvitedCount: { answers: ANY_HR, document: "{ uninvitedCount }" },
  inviteEveryone: { answers: ANY_HR, document: "mutation { inviteEveryone }" },
  importPeople: { answers: ANY_HR, ...importOperation("importPeople", "Name,E-mail\nNina,nina@example.com") },
  savePerson: {
    answers: only("hr", "siteHr"),
    document: SAVE_PERSON,
    arrange: async ({ hr, employee }) => ({ input: await detailsOf(hr, employee) }),
  },
  cancelEmailChange: { answers: only("hr", "siteHr"), document: CANCEL_EMAIL_CHANGE, arrange: theEmployee },
  departments: { answers: ANY_HR_OR_SITE_HR, document: "{ departments }" },
  ownEmployment: { answers: ANY_EMPLOYEE, document: "{ ownEmployment { legalName } }" },
  saveOwnDetails: { answers: ANY_MEMBER, document: `mutation { saveOwnDetails(name: "Renamed", language: it) }` },
  changeRole: {
    answers: only("hr"),
    document: CHANGE_ROLE,
    arrange: ({ employee }) => ({ id: employee.id, role: "hr" }),
  },
  deactivatePerson: { answers: only("hr", "siteHr"), document: DEACTIVATE, arrange: theEmployee },
  exportPersonalData: {
    answers: only("hr"),
    document: "mutation ($id: Id!) { exportPersonalData(id: $id) }",
    arrange: theEmployee,
  },
  reactivatePerson: {
    answers: only("hr", "siteHr"),
    document: REACTIVATE,
    async arrange({ hr }) {
      const person = { id: await invite(hr) };
      await deactivate(hr, person);
      return person;
    },
  },
  removeLatestEmployment: {
    answers: only("hr", "siteHr"),
    document: REMOVE_LATEST_EMPLOYMENT,
    async arrange({ hr, employee }) {
      await changePerson(hr, employee, { leavingDate: "2027-03-31" });
      await changePerson(hr, employee, { hireDate: "2027-06-01", leavingDate: null });
      return { id: employee.id, hireDate: "2027-06-01" };
    },
  },
  saveTerms: {
    answers: only("hr", "siteHr"),
    document: SAVE_TERMS,
    arrange: ({ employee, siteIds }) => ({
      input: { memberId: employee.id, validFrom: "2027-04-01", siteId: siteIds.Milan, pattern: aPattern(8) },
    }),
  },
  removeTerms: {
    answers: only("hr", "siteHr"),
    document: REMOVE_TERMS,
    async arrange({ hr, employee }) {
      await changeTerms(hr, employee, { validFrom: "2027-04-01" });
      return { id: employee.id, from: "2027-04-01" };
    },
  },
};
