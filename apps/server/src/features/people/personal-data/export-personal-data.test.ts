import { aPunch } from "@hr/testing/attendance";
import { anExpense, aSubmittedReport } from "@hr/testing/expenses";
import { changePerson, renameSelf } from "@hr/testing/people";
import { aReceipt } from "@hr/testing/receipts";
import { MATCH_NAME } from "@hr/testing/timesheets";
import { aTracker } from "@hr/testing/tracker";
import { strFromU8, unzipSync } from "fflate";
import { sql } from "kysely";
import { expect } from "vitest";
import { downloadExport } from "../../../../test/download-export.ts";
import { START, test } from "../../../../test/fixtures.ts";
import { COMPANY_TABLES, personalRows, SECRET_COLUMNS } from "./personal-tables.ts";

const EXPORT = "mutation ($id: Id!) { exportPersonalData(id: $id) }";

async function exportOf(server, hr, { id }) {
  const exportId = await hr.send(EXPORT, { id });
  const files = unzipSync((await downloadExport(server, hr, exportId)).bytes);
  return { files, json: (name) => JSON.parse(strFromU8(files[`${name}.json`])) };
}

test("the export holds the person's records, and none of a colleague's", async ({ server, company }) => {
  const punchId = await aPunch(company.employee, "in", START, START);
  await aPunch(company.colleague, "in", START, START);

  const { json } = await exportOf(server, company.hr, company.employee);

  expect(json("members")).toMatchObject([{ name: "Emma Employee" }]);
  expect(json("punches")).toMatchObject([{ id: punchId }]);
});

test("receipts come as files", async ({ server, company: { hr, employee } }) => {
  const receiptId = await aReceipt(employee, await anExpense(employee));

  const { files } = await exportOf(server, hr, employee);

  expect([...files[`receipts/${receiptId}.jpg`].subarray(0, 2)]).toEqual([0xff, 0xd8]);
});

test("the ids in the records can be looked up by name", async ({ server, company }) => {
  const { json } = await exportOf(server, company.hr, company.employee);

  expect(json("names")[json("terms")[0].site_id]).toBe("Milan");
});

test("a manager's export holds nothing of their team's claims", async ({
  server,
  company: { hr, manager, employee },
}) => {
  await aSubmittedReport(employee, [await anExpense(employee)]);

  const { files } = await exportOf(server, hr, manager);

  expect(Object.keys(files).filter((name) => /^(expense|approval)/.test(name))).toEqual([]);
});

test("someone who started a reading of the tracker does not get everyone's hours", async ({ server, company }) => {
  await sql`
    with tracker as (
      insert into time_trackers (org_id, service, address, workspace, sealed_token, nightly)
      values (${company.id}, 'toggl', '', '', '', false)
    ), pull as (
      insert into tracker_pulls (org_id, week_start, requested_by, requested_at)
      values (${company.id}, '2027-03-01', ${company.employee.id}, now()) returning org_id, id
    )
    insert into tracked_times (org_id, pull_id, person_key, date, seconds, person_name, email, project_name,
      project_code, customer_name, billable, note)
    select org_id, id, email, '2027-03-01', 3600, '', email, '', '', '', false, ''
    from pull, unnest(${[company.employee.email, company.colleague.email]}::text[]) as email
  `.execute(server.runtime.database.owner);

  const { json } = await exportOf(server, company.hr, company.employee);

  expect(json("tracked_times")).toMatchObject([{ email: company.employee.email }]);
});

test("taking the name of someone in the tracker does not bring their hours", async ({ server, company }) => {
  await aTracker({ server, company }, [{ email: null, name: "Oscar Contractor" }]);
  await renameSelf(company.employee, "Oscar Contractor");

  const { files } = await exportOf(server, company.hr, company.employee);

  expect(Object.keys(files)).not.toContain("tracked_times.json");
});

test("tracked hours under a name that HR has matched are in the export", async ({ server, company }) => {
  await aTracker({ server, company }, [{ email: null, name: "E. Employee" }]);
  await company.hr.send(MATCH_NAME, { kind: "person", name: "E. Employee", targetId: company.employee.id });

  const { json } = await exportOf(server, company.hr, company.employee);

  expect(json("tracked_times")).toMatchObject([{ person_name: "E. Employee" }]);
});

test("the export is noted in the audit log, whose entries about the person it holds", async ({ server, company }) => {
  const { json } = await exportOf(server, company.hr, company.employee);

  expect(json("audit_entries").map(({ summary }) => summary.en)).toContain("Exported all data about Emma Employee");
});

test("audit entries about a namesake are not in the export", async ({
  server,
  company: { hr, employee, colleague },
}) => {
  await changePerson(hr, colleague, { name: "Emma Employee", payrollNumber: "NAMESAKE" });

  const { json } = await exportOf(server, hr, employee);

  expect(JSON.stringify(json("audit_entries"))).not.toContain("NAMESAKE");
});

test("audit entries under a former name are in the export", async ({ server, company: { hr, employee } }) => {
  await changePerson(hr, employee, { payrollNumber: "0042" });
  await changePerson(hr, employee, { name: "Emma Married" });

  const { json } = await exportOf(server, hr, employee);

  expect(json("audit_entries").map(({ summary }) => summary.en)).toContain("Changed the details of Emma Employee");
});

test("someone in HR does not get the details that they changed for others", async ({
  server,
  company: { hr, employee },
}) => {
  await changePerson(hr, employee, { payrollNumber: "NOT-THEIRS" });

  const { json } = await exportOf(server, hr, hr);

  expect(JSON.stringify(json("audit_entries"))).not.toContain("NOT-THEIRS");
});

test("every table is listed as personal or as the company's", async ({ server, company }) => {
  const { rows } = await sql`
    select relname from pg_class where relnamespace = 'public'::regnamespace and relrowsecurity
  `.execute(server.runtime.database.owner);

  const listed = [...Object.keys(personalRows(company.employee)), ...COMPANY_TABLES];

  expect(listed.toSorted()).toEqual(rows.map(({ relname }) => relname).toSorted());
});

test("every secret in a personal table is listed", async ({ server, company }) => {
  const { rows } = await sql`
    select column_name from information_schema.columns
    where table_name = any(${Object.keys(personalRows(company.employee))}) and column_name ~ 'token|seed|secret|password|hash|answer'
  `.execute(server.runtime.database.owner);

  expect(new Set(rows.map(({ columnName }) => columnName))).toEqual(new Set(SECRET_COLUMNS));
});

test("a session is exported without its push token", async ({ server, company }) => {
  const { json } = await exportOf(server, company.hr, company.employee);

  expect(json("sessions")[0]).toHaveProperty("device_name");
  expect(json("sessions")[0]).not.toHaveProperty("push_token");
});
