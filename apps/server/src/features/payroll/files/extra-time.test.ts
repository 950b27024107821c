import { decideExtraTime } from "@hr/testing/extra-time";
import { changePayCodes } from "@hr/testing/payroll";
import { aPattern, changePerson, changeTerms } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aWorkDay, employOnly, monthFile, readCsv } from "../../../../test/payroll-month.ts";

const DAY = "2027-03-02";

/** A part-timer's 4 hours from 05:00, and 8 more. */
async function aDayOfEveryKind(server, company) {
  const { hr, employee } = company;

  await changeTerms(hr, employee, { pattern: aPattern(4, 4, 4, 4, 4) });
  await aWorkDay(server, employee, DAY, ["05:00", "17:00"]);
  await decideExtraTime(hr, employee, DAY, { paidMinutes: 300, bankedMinutes: 120, refusedMinutes: 20 });
  await employOnly(company, DAY);
}

test("the CSV file gives each kind of extra time its own total, and none to what is not authorised", async ({
  server,
  company,
}) => {
  await aDayOfEveryKind(server, company);

  const { totals } = readCsv(await monthFile(server, company.consultant));

  const own = totals.filter((row) => row.Name === "Emma Employee" && row["Total minutes"] !== "");
  expect(own.map((row) => [row["Pay code"], row.Description, row["Total minutes"]])).toEqual([
    ["01", "Ordinary hours (clocked)", "240"],
    ["ST", "Supplementary hours", "240"],
    ["ST", "Overtime", "60"],
    ["BO", "Hours banked", "120"],
    ["", "Extra time, not decided", "40"],
    ["MN", "Night hours", "60"],
  ]);
});

test("a day has one Zucchetti movement for each code, and none for undecided time or premiums", async ({
  server,
  company,
}) => {
  await aDayOfEveryKind(server, company);
  await changePayCodes(company.hr, { companyCode: "000145" });
  await changePerson(company.hr, company.employee, { payrollNumber: "7" });

  const { bytes } = await monthFile(server, company.consultant, { format: "zucchetti" });

  expect(bytes.toString().match(/(?<=<CodGiustificativoUfficiale>)\w*/g)).toEqual(["01", "ST", "BO"]);
});
