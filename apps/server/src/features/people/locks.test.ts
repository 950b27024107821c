import { importFile } from "@hr/testing/imports";
import { changePerson, detailsOf } from "@hr/testing/people";
import { sql } from "kysely";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { inOrganisation } from "../../context/context.ts";

/** Does the work while another transaction holds a foreign key to the person, as a request does to its approver. */
function whileReferringTo({ runtime }, company, person, work) {
  return inOrganisation(runtime, company.id, async ({ db }) => {
    await db.selectFrom("members").select("id").where("id", "=", person.id).forKeyShare().execute();
    return work();
  });
}

test("an import does not wait for a request on its way to one of its people", async ({ server, company }) => {
  const { hr, manager } = company;
  const file = `Name,E-mail,Payroll number\n${manager.name},${manager.email},7`;

  const report = await whileReferringTo(server, company, manager, () => importFile(hr, "importPeople", file));

  expect(report).toMatchObject({ status: "applied", changed: 1 });
});

test("a new payroll number does not wait for a request on its way to that person", async ({ server, company }) => {
  const { hr, manager } = company;

  await whileReferringTo(server, company, manager, () => changePerson(hr, manager, { payrollNumber: "7" }));

  expect(await detailsOf(hr, manager, "payrollNumber")).toEqual({ payrollNumber: "7" });
});

test("a person's only keys are their ids, so that no edit blocks a foreign key", async ({ server: { runtime } }) => {
  const { rows } = await sql`
    select distinct attname as name from pg_index join pg_attribute on attrelid = indrelid and attnum = any(indkey)
    where indrelid = 'members'::regclass and indisunique and indpred is null and indexprs is null order by 1
  `.execute(runtime.database.owner);

  expect(rows).toEqual([{ name: "id" }, { name: "org_id" }]);
});
