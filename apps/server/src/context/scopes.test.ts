import { canFor } from "@hr/rules/accounts/access";
import { PERMISSIONS } from "@hr/rules/accounts/permissions";
import { inForceOn } from "@hr/rules/calendar/dated";
import { aWorker, changePerson, changeTerms } from "@hr/testing/people";
import { sql } from "kysely";
import { expect } from "vitest";
import { aMember, test } from "../../test/fixtures.ts";
import { loadTerms } from "../features/people/terms.ts";
import { inOrganisation, onBehalfOf } from "./context.ts";
import { inScope, selectPlacements, termsOnDate } from "./scopes.ts";

test("the lists' SQL and the rules agree on whom every permission of every member is over", async ({
  server,
  company,
}) => {
  const siteHr = await aMember(server, company, "siteHr");
  await aMember(server, company, "finance");
  await aWorker(company);
  await changePerson(company.hr, company.colleague, { managerId: siteHr.id });
  await changeTerms(company.hr, company.colleague, { validFrom: "2027-03-01", siteId: company.siteIds.Turin });
  await changeTerms(company.hr, company.employee, { validFrom: "2027-03-02", siteId: company.siteIds.Turin });
  const people = await inOrganisation(server.runtime, company.id, (context) =>
    selectPlacements(context).orderBy("id").execute(),
  );
  expect(people).toHaveLength(9);

  for (const { id: memberId } of people) {
    await onBehalfOf(server.runtime, { orgId: company.id, memberId }, async (context) => {
      for (const permission of PERMISSIONS) {
        const bySql = await selectPlacements(context)
          .where(inScope(context, permission, "members.id"))
          .orderBy("id")
          .execute();
        expect(bySql).toEqual(people.filter((person) => canFor(context.member, permission, person)));
      }
    });
  }
});

test("SQL and the rules agree on the terms in force on a date", async ({ server, company }) => {
  const { hr, employee, siteIds } = company;
  await changeTerms(hr, employee, { validFrom: "2027-03-10", siteId: siteIds.Turin });
  await changeTerms(hr, employee, { validFrom: "2027-03-11", siteId: siteIds.Milan });

  await inOrganisation(server.runtime, company.id, async ({ db }) => {
    const history = (await loadTerms(db, [employee.id])).get(employee.id);
    for (const date of ["1899-12-31", "2027-03-09", "2027-03-10", "2027-03-11", "2199-12-31"]) {
      const terms = termsOnDate(sql.val(employee.id), sql.val(date)).as("terms");
      expect(await db.selectFrom(terms).select("validFrom").execute()).toEqual([
        { validFrom: inForceOn(history, date).validFrom },
      ]);
    }
  });
});
