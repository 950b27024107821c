import { signInByCode } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { auditOf } from "@hr/testing/organisation";
import { aLayout, CHOOSE_FILE_OF_CLIENTS, closeMonth, EXPORT_CLIENTS } from "@hr/testing/payroll";
import { changePerson, deactivate, invite } from "@hr/testing/people";
import { strFromU8, unzipSync } from "fflate";
import { expect } from "vitest";
import { downloadExport } from "../../../../test/download-export.ts";
import { aCompany, test } from "../../../../test/fixtures.ts";
import { FIRST_OF_APRIL, MARCH } from "../../../../test/payroll-month.ts";

const ACME_CSV = "acme-attendance-2027-03-v1.csv";

/** The company and a second client have both closed March. */
async function twoClients(server, { hr, consultant }, name = "Zenith") {
  const other = await aCompany(server, { name });
  const id = await invite(other.hr, { email: consultant.email, role: "payroll" });
  server.setTime(FIRST_OF_APRIL);
  await closeMonth(hr, MARCH);
  await closeMonth(other.hr, MARCH);
  return { otherHr: other.hr, id, memberIds: [consultant.id, id] };
}

async function zipOf(server, consultant, memberIds) {
  return unzipSync(
    (await downloadExport(server, consultant, await consultant.send(EXPORT_CLIENTS, { memberIds }))).bytes,
  );
}

test("one ZIP holds each client's month in its usual file", async ({ server, company }) => {
  const { consultant } = company;
  const { id, memberIds } = await twoClients(server, company);
  const columns = [{ field: "name" }, { field: "payCode" }, { field: "hours" }];
  const layoutId = await aLayout(consultant, { rows: "monthly", columns });
  await consultant.send(CHOOSE_FILE_OF_CLIENTS, { memberIds: [id], format: "ownLayout", layoutId });

  const files = await zipOf(server, consultant, memberIds);

  expect(Object.keys(files)).toEqual([ACME_CSV, "zenith-attendance-2027-03-v1.txt", "summary.txt"]);
});

test("each client counts as downloaded, and has it in its own audit log", async ({ server, company }) => {
  const { otherHr, memberIds } = await twoClients(server, company);

  await zipOf(server, company.consultant, memberIds);

  expect(await company.consultant.send("{ payrollClients { state } }")).toEqual([
    { state: "downloaded" },
    { state: "downloaded" },
  ]);
  expect(await auditOf(otherHr, "Downloaded")).toMatchObject([
    { summary: "Downloaded zenith-attendance-2027-03-v1.csv" },
  ]);
});

test("a client that lacks codes is left out, and the summary says so", async ({ server, company }) => {
  const { id, memberIds } = await twoClients(server, company);
  await company.consultant.send(CHOOSE_FILE_OF_CLIENTS, { memberIds: [id], format: "zucchetti" });

  const files = await zipOf(server, company.consultant, memberIds);

  expect(Object.keys(files)).toEqual([ACME_CSV, "summary.txt"]);
  expect(strFromU8(files["summary.txt"])).toContain("Zenith, 2027-03\r\nLeft out: numbers or codes are missing.");
});

test("a client that ends the consultant's access before the ZIP is made is not in it", async ({ server, company }) => {
  const { consultant } = company;
  const { otherHr, id, memberIds } = await twoClients(server, company);
  const exportId = await consultant.send(EXPORT_CLIENTS, { memberIds });

  await deactivate(otherHr, { id });

  expect(Object.keys(unzipSync((await downloadExport(server, consultant, exportId)).bytes))).toEqual([
    ACME_CSV,
    "summary.txt",
  ]);
});

test("two clients of one name both keep their file", async ({ server, company }) => {
  const { memberIds } = await twoClients(server, company, "Acme");

  expect(Object.keys(await zipOf(server, company.consultant, memberIds))).toEqual([
    ACME_CSV,
    `2/${ACME_CSV}`,
    "summary.txt",
  ]);
});

test("whoever is given the consultant's membership cannot fetch the ZIP of their clients", async ({
  server,
  company,
}) => {
  const { hr, consultant } = company;
  const id = await consultant.send(EXPORT_CLIENTS, await twoClients(server, company));
  const email = `next.${consultant.email}`;
  await changePerson(hr, consultant, { email });
  const successor = await signInByCode(server, email);
  await successor.send("{ payrollMonth { month } }");

  const refusal = await refusalOf(downloadExport(server, successor, id));

  expect(refusal.code).toBe("NOT_ALLOWED");
});
