import { signInByCode } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { OTHER_CODE, ownDocuments } from "@hr/testing/payslips";
import { aWorker, changePerson, deactivate } from "@hr/testing/people";
import { expect } from "vitest";
import { aMember, test } from "../../../test/fixtures.ts";
import { aPublished, EMMA_PAGE, openNewest, textsOf } from "../../../test/payslips.ts";

const WAYS_TO_LEAVE = {
  "their last day": ({ hr, employee }) => changePerson(hr, employee, { leavingDate: "2027-02-26" }),
  "being deactivated": ({ hr, employee }) => deactivate(hr, employee),
};

test("a payslip stays in its owner's menu, and opens, once the area is off", async ({ server, company }) => {
  await aPublished(server, company);

  await company.hr.send("mutation { chooseAreas(areas: []) }");

  const { workplace } = await company.employee.send("{ viewer { workplace { flags { getsDocuments } } } }");
  expect(workplace.flags.getsDocuments).toBe(true);
  expect(await textsOf(await openNewest(company.employee))).toEqual([EMMA_PAGE]);
});

test.for(Object.entries(WAYS_TO_LEAVE))(
  "someone signs in for their payslip after %s",
  async ([, leave], { server, company }) => {
    await aPublished(server, company);
    await leave(company);

    const leaver = await signInByCode(server, company.employee.email);

    const { formerMemberships } = await leaver.send("{ viewer { formerMemberships { memberId } } }");
    expect(await textsOf(await openNewest(leaver, formerMemberships[0].memberId))).toEqual([EMMA_PAGE]);
  },
);

test("a leaver with documents cannot enter the organisation", async ({ server, company }) => {
  await aPublished(server, company);
  await deactivate(company.hr, company.employee);
  const leaver = await signInByCode(server, company.employee.email);

  const entering = leaver.send("mutation ($id: Id!) { enterOrganisation(memberId: $id) { token } }", {
    id: company.employee.id,
  });

  expect((await refusalOf(entering)).code).toBe("NOT_ALLOWED");
  expect((await refusalOf(leaver.send("{ notices { nextOffset } }"))).code).toBe("NOT_ALLOWED");
});

test("nobody else gets a leaver's documents by naming them", async ({ server, company }) => {
  await aPublished(server, company);
  await deactivate(company.hr, company.employee);

  expect((await refusalOf(ownDocuments(company.manager, company.employee.id))).code).toBe("NOT_ALLOWED");
});

test("a leaver who never signed in gets their documents at the address that HR names", async ({ server, company }) => {
  const worker = await aWorker(company, { codiceFiscale: OTHER_CODE });
  await aPublished(server, company, { pages: [`${OTHER_CODE} Net 1200`] });
  await deactivate(company.hr, worker);
  const email = `walter.${company.hr.email}`;
  await changePerson(company.hr, worker, { email });

  const leaver = await signInByCode(server, email);

  expect(await ownDocuments(leaver, worker.id)).toHaveLength(1);
});

test("a leaver's documents move to the private address that HR names", async ({ server, company }) => {
  const { hr, employee } = company;
  await aPublished(server, company);
  await deactivate(hr, employee);
  await changePerson(hr, employee, { email: `home.${employee.email}` });

  const atHome = await signInByCode(server, `home.${employee.email}`);
  const atWork = await signInByCode(server, employee.email);

  expect(await ownDocuments(atHome, employee.id)).toHaveLength(1);
  expect((await refusalOf(ownDocuments(atWork, employee.id))).code).toBe("NOT_ALLOWED");
});

test("site HR cannot point someone's payslips at another address", async ({ server, company }) => {
  await aPublished(server, company);
  const siteHr = await aMember(server, company, "siteHr");

  const change = changePerson(siteHr, company.employee, { email: "elsewhere@example.com" });

  expect(await refusalOf(change)).toMatchObject({ code: "ADDRESS_OPENS_PAYSLIPS" });
});
