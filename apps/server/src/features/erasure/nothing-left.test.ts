import { refusalOf } from "@hr/testing/api-user";
import { erase } from "@hr/testing/erasure";
import { readExpense } from "@hr/testing/expenses";
import { closeMonth, EXPORT_ATTENDANCE } from "@hr/testing/payroll";
import { EXPORT_BILLED } from "@hr/testing/recharge";
import { duePayments, EXPORT_RUN, REOPEN_RUN } from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { downloadExport } from "../../../test/download-export.ts";
import { aCompany, START, test as base } from "../../../test/fixtures.ts";
import { placesHolding } from "../../../test/places-holding.ts";
import { aWorkingLife, PARTICULARS } from "../../../test/working-life.ts";

const YEARS_LATER = "2037-03-02T09:00:00+01:00";

const TOTALS = [
  `{ payrollPeople(selection: { month: "2027-02", version: 1 }) { items { id totals { code minutes } } } }`,
  `{ payrollPeople(selection: { month: "2027-02", version: 2 }) { items { id totals { code minutes } } } }`,
  `{ teamAttendance(month: "2027-02") { items { id totals { countedMinutes leaveMinutes } } } }`,
  "{ paymentRuns { items { id total people } } }",
  "{ billedStatements { items { id total } } }",
];

async function totalsOf(hr) {
  const lists = await Promise.all(TOTALS.map((query) => hr.send(query)));
  return lists.map(({ items }) => items.toSorted((one, other) => one.id.localeCompare(other.id)));
}

// Such a life takes seconds to arrange, so these tests share one.
const test = base.extend({
  erased: [
    async ({ runningServer: server }, provide) => {
      server.setTime(START);
      const company = await aCompany(server);
      const life = await aWorkingLife(server, company);
      const search = () => placesHolding(server, [...PARTICULARS, company.employee.email]);
      server.setTime(YEARS_LATER);
      const before = { places: await search(), totals: await totalsOf(company.hr) };

      await erase(company.hr, life.leaver);
      // With the mailer down, an e-mail that erasure has missed stays in the queue.
      server.mailer.down = true;
      await server.runJobs();

      const after = { places: await search(), totals: await totalsOf(company.hr) };
      await provide({ ...company, ...life, before, after });
    },
    { scope: "file" },
  ],
});

test("beforehand, the search finds her in tables, queued mail and files", ({ erased }) => {
  const places = new Set(erased.before.places.map((place) => place.split(".")[0]));

  expect(places).toEqual(
    new Set([
      "_private_jobs",
      "accounts",
      "approval_rounds",
      "approval_steps",
      "attempts",
      "attendance_requests",
      "audit_entries",
      "bank_accounts",
      "billed_lines",
      "card_charges",
      "company_cards",
      "deliveries",
      "expense_amendments",
      "expense_reports",
      "expenses",
      "exports",
      "file_punches",
      "leave_requests",
      "members",
      "month_version_people",
      "month_versions",
      "notices",
      "payment_lines",
      "payments",
      "time_entries",
      "tracked_times",
      "trip_prepaid_items",
      "trips",
      "a file in documents",
      "a file in exports",
      "a file in payslips",
      "a file in receipts",
      "a file in uploads",
    ]),
  );
});

test("afterwards, no table and no file holds her names, addresses, tax code, IBAN or badge", ({ erased }) => {
  expect(erased.after.places).toEqual([]);
});

test("closed months, payment runs and statements add up as before", ({ erased }) => {
  expect(erased.after.totals).toEqual(erased.before.totals);
});

test("her closed month does not seem to have changed", async ({ server, erased }) => {
  server.setTime(YEARS_LATER);

  expect(await refusalOf(closeMonth(erased.hr))).toMatchObject({ code: "MONTH_UNCHANGED" });
});

test("her amended expense still opens, with only its figures", async ({ erased: { hr, dinner } }) => {
  const shown = await readExpense(hr, dinner, "amount merchant receipts { id } amendments { reason }");

  expect(shown).toEqual({ amount: 15_00, merchant: "", receipts: [], amendments: [] });
});

test("nothing falls due again", async ({ erased }) => {
  expect(await duePayments(erased.hr, "name")).toEqual([]);
});

test("a closed month's file lists her under her alias", async ({ server, erased: { hr } }) => {
  const { bytes } = await downloadExport(server, hr, await hr.send(EXPORT_ATTENDANCE));

  expect(bytes.toString()).toContain("Former employee 1");
});

test("her run's journal lists her under her alias", async ({ server, erased: { hr, runId } }) => {
  const { bytes } = await downloadExport(server, hr, await hr.send(EXPORT_RUN, { id: runId, file: "journalCsv" }));

  expect(bytes.toString()).toContain("Former employee 1");
});

test("her statement can be exported without its receipts", async ({ server, erased: { hr, statementId } }) => {
  const { name } = await downloadExport(server, hr, await hr.send(EXPORT_BILLED, { id: statementId }));

  expect(name).toMatch(/\.pdf$/);
});

test("her run gives no bank file without her IBAN", async ({ erased: { hr, runId } }) => {
  const refusal = await refusalOf(hr.send(EXPORT_RUN, { id: runId, file: "sepa" }));

  expect(refusal).toMatchObject({ code: "RUN_HAS_ERASED_PERSON" });
});

test("her run cannot be reopened", async ({ erased: { hr, runId } }) => {
  expect(await refusalOf(hr.send(REOPEN_RUN, { id: runId }))).toMatchObject({ code: "RUN_HAS_ERASED_PERSON" });
});
