import { refusalOf } from "@hr/testing/api-user";
import { aCustomer, aProject, auditOf, changeOrganisation } from "@hr/testing/organisation";
import { expect } from "vitest";
import { aCompany, test } from "../../../../test/fixtures.ts";
import { inOrganisation } from "../../../context/context.ts";

test("a project's entry holds only what changed, with its customer by name", async ({ company: { hr } }) => {
  const id = await aProject(hr, { name: "Apollo" });

  await aProject(hr, { id, name: "Gemini", customerId: await aCustomer(hr, { name: "Globex" }) });

  expect((await auditOf(hr))[0].changes).toEqual([
    { label: "Name", before: "Apollo", after: "Gemini" },
    { label: "Customer", before: null, after: "Globex" },
  ]);
});

test("an entry names the device that called, beside the person whom it acted for", async ({ company: { hr } }) => {
  await aProject(hr);

  const { items } = await hr.send("{ auditEntries { items { actorName callerName } } }");

  expect(items[0]).toEqual({ actorName: "Hanna Human", callerName: "Test phone" });
});

test("entries are shown in the reader's language", async ({ server }) => {
  const { hr } = await aCompany(server, { language: "it" });

  await changeOrganisation(hr, { mealVouchersEnabled: false });

  expect((await auditOf(hr))[0]).toMatchObject({
    summary: "Ha modificato l'organizzazione Acme",
    changes: [{ label: "Buoni pasto", before: "Sì", after: "No" }],
  });
});

test("entries can be narrowed to a topic", async ({ company: { hr } }) => {
  await aCustomer(hr, { name: "Globex" });

  expect(await hr.send("{ auditEntries(topics: settings) { items { summary } } }")).toEqual({
    items: [{ summary: "Added the customer Globex" }],
  });
});

test("a refused change leaves no entry", async ({ company: { hr } }) => {
  await aCustomer(hr, { name: "Globex" });

  await refusalOf(aCustomer(hr, { name: "GLOBEX" }));

  expect(await auditOf(hr, "globex")).toHaveLength(1);
});

test.for([
  ["change", (db) => db.updateTable("auditEntries").set({ topic: "people" })],
  ["remove", (db) => db.deleteFrom("auditEntries")],
])("the database lets no request %s an entry", async ([, statement], { server, company }) => {
  const attempt = inOrganisation(server.runtime, company.id, ({ db }) => statement(db).execute());

  await expect(attempt).rejects.toThrow("permission denied");
});
