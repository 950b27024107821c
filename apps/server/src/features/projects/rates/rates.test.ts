import { refusalOf } from "@hr/testing/api-user";
import { auditOf, changeOrganisation } from "@hr/testing/organisation";
import { aBillingRate, aCostRate, apolloForGlobex, DELETE_COST_RATE } from "@hr/testing/rates";
import { unzipSync } from "fflate";
import { expect } from "vitest";
import { downloadExport } from "../../../../test/download-export.ts";
import { aCompany, test } from "../../../../test/fixtures.ts";

test("a rate holds until the day before the next", async ({ company: { hr } }) => {
  const { customerId } = await apolloForGlobex(hr);
  await aBillingRate(hr, { customerId });
  await aBillingRate(hr, { customerId, perHour: 100_00, validFrom: "2027-04-01" });

  const { items } = await hr.send("{ billingRates { items { perHour validUntil } } }");

  expect(items).toEqual([
    { perHour: 100_00, validUntil: null },
    { perHour: 95_00, validUntil: "2027-03-31" },
  ]);
});

test("a second rate of the same kind and date is refused", async ({ company: { hr } }) => {
  const { projectId } = await apolloForGlobex(hr);
  await aBillingRate(hr, { projectId });

  expect(await refusalOf(aBillingRate(hr, { projectId }))).toMatchObject({ code: "RATE_EXISTS", field: "validFrom" });
});

test("a person's billing rate needs a project", async ({ company: { hr, employee } }) => {
  const refusal = await refusalOf(aBillingRate(hr, { memberId: employee.id }));

  expect(refusal).toMatchObject({ code: "REQUIRED", field: "projectId" });
});

test("a rate for another organisation's project is refused", async ({ server, company }) => {
  const { projectId } = await apolloForGlobex(company.hr);
  const outsider = (await aCompany(server, { name: "Elsewhere" })).hr;

  expect(await refusalOf(aBillingRate(outsider, { projectId }))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("a rate locks the accounting currency", async ({ company: { hr, employee } }) => {
  await aCostRate(hr, { memberId: employee.id });

  expect(await refusalOf(changeOrganisation(hr, { currency: "JPY" }))).toMatchObject({ code: "CURRENCY_LOCKED" });
});

test("the audit log has a corrected billing rate, before and after", async ({ company: { hr } }) => {
  const { customerId } = await apolloForGlobex(hr);
  const id = await aBillingRate(hr, { customerId, perHour: 950_00 });

  await aBillingRate(hr, { id, customerId, perHour: 95_00 });

  const [{ changes }] = await auditOf(hr, "Corrected a billing rate for Globex");
  expect(changes).toEqual([{ label: "Per hour", before: "€950.00", after: "€95.00" }]);
});

test("the audit log has no amount of a cost rate", async ({ company: { hr, employee } }) => {
  const id = await aCostRate(hr, { memberId: employee.id });
  await aCostRate(hr, { id, memberId: employee.id, perHour: 43_00 });
  await hr.send(DELETE_COST_RATE, { id });

  expect(await auditOf(hr, "cost rate")).toMatchObject([
    { summary: "Deleted the cost rate of Emma Employee from 1 Jan 2020", changes: [] },
    { summary: "Corrected the cost rate of Emma Employee from 1 Jan 2020", changes: [] },
    { summary: "Added the cost rate of Emma Employee from 1 Jan 2020", changes: [] },
  ]);
});

test("a person's data export has no cost rate", async ({ server, company: { hr, employee } }) => {
  await aCostRate(hr, { memberId: employee.id });

  const id = await hr.send("mutation ($id: Id!) { exportPersonalData(id: $id) }", { id: employee.id });

  const files = unzipSync((await downloadExport(server, hr, id)).bytes);
  expect(Object.keys(files)).not.toContain("cost_rates.json");
});
