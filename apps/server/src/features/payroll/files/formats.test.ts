import { refusalOf } from "@hr/testing/api-user";
import { anApprovedLeave } from "@hr/testing/leave";
import { changePayCodes, closeMonth } from "@hr/testing/payroll";
import { changePerson } from "@hr/testing/people";
import { changeStandardRules } from "@hr/testing/schedules";
import { readSheet } from "read-excel-file/node";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aWorkDay, employOnly, FIRST_OF_APRIL, MARCH, monthFile, readCsv } from "../../../../test/payroll-month.ts";

async function setUpZucchetti(company, start = "2027-03-02", end = "2027-03-03") {
  const { hr, employee } = company;
  await employOnly(company, start, end);
  await changePayCodes(hr, { companyCode: "000145" });
  await changePerson(hr, employee, { payrollNumber: "0000123" });
}

test("in Excel a payroll number keeps its zeros, and a name that looks like a formula is text", async ({
  server,
  company,
}) => {
  const { hr, employee } = company;
  await employOnly(company, "2027-03-02");
  await changePerson(hr, employee, { name: "=2+2", payrollNumber: "007" });
  await aWorkDay(server, employee, "2027-03-02", ["09:00", "12:30"]);

  const { bytes } = await monthFile(server, hr, { format: "workbook" });

  const [, row] = await readSheet(bytes, "Detail");
  expect(row.slice(0, 9)).toEqual([
    "007",
    "=2+2",
    "Milan",
    new Date("2027-03-02"),
    "01",
    "Ordinary hours (clocked)",
    3.5,
    210,
    null,
  ]);
});

test("the workbook's first sheet sets people against the days of the month", async ({ server, company }) => {
  await employOnly(company, "2027-03-02");
  await aWorkDay(server, company.employee, "2027-03-02", ["09:00", "12:30"]);

  const { bytes } = await monthFile(server, company.hr, { format: "workbook" });

  const [headings, , emma] = await readSheet(bytes, "2027-03 Provisional");
  expect(headings.slice(5, 8)).toEqual(["Mon 1", "Tue 2", "Wed 3"]);
  expect(emma.slice(5, 8)).toEqual([null, 3.5, null]);
});

test("the workbook lists people by surname", async ({ server, company: { hr, employee, manager } }) => {
  await changePerson(hr, employee, { name: "Anna Zanetti" });
  await changePerson(hr, manager, { name: "Zoe Abate" });

  const { bytes } = await monthFile(server, hr, { format: "workbook" });

  const names = (await readSheet(bytes, "2027-03 Provisional")).map(([, name]) => name);
  expect(names.indexOf("Zoe Abate")).toBe(1);
  expect(names.at(-1)).toBe("Anna Zanetti");
});

test("the voucher order counts the days that earned one", async ({ server, company: { employee, consultant } }) => {
  await aWorkDay(server, employee, "2027-03-02");
  await aWorkDay(server, employee, "2027-03-03");
  await aWorkDay(server, employee, "2027-03-04", ["09:00", "12:00"]);

  const { bytes } = await monthFile(server, consultant, { format: "vouchers" });

  expect(await readSheet(bytes)).toEqual([
    ["Payroll number", "Name", "Site", "Meal vouchers", "Version"],
    [null, "Emma Employee", "Milan", 2, "Provisional"],
  ]);
});

test("the Zucchetti file has a movement for each day's time, and the month's vouchers", async ({ server, company }) => {
  await anApprovedLeave(company.employee, company.manager, { start: "2027-03-03" });
  await setUpZucchetti(company);
  await aWorkDay(server, company.employee, "2027-03-02", ["09:00", "16:05"]);

  const { bytes } = await monthFile(server, company.consultant, { format: "zucchetti" });

  expect(bytes.toString()).toBe(`<?xml version="1.0" encoding="UTF-8"?>
<Fornitura>
  <Dipendente CodAziendaUfficiale="000145" CodDipendenteUfficiale="0000123">
    <Movimenti GenerazioneAutomaticaDaTeorico="N">
      <Movimento>
        <CodGiustificativoUfficiale>01</CodGiustificativoUfficiale>
        <Data>2027-03-02</Data>
        <NumOre>07</NumOre>
        <NumMinuti>05</NumMinuti>
      </Movimento>
      <Movimento>
        <CodGiustificativoUfficiale>OM</CodGiustificativoUfficiale>
        <Data>2027-03-02</Data>
        <NumOre>00</NumOre>
        <NumMinuti>55</NumMinuti>
      </Movimento>
      <Movimento>
        <CodGiustificativoUfficiale>FE</CodGiustificativoUfficiale>
        <Data>2027-03-03</Data>
        <NumOre>08</NumOre>
      </Movimento>
    </Movimenti>
    <VociRetributive>
      <Voce>
        <CodVoceRilPres>BP</CodVoceRilPres>
        <DataElaborazione>2027-03-31</DataElaborazione>
        <CodTipoCedolino>50</CodTipoCedolino>
        <CodTipoVoce>G</CodTipoVoce>
        <Quantita>1</Quantita>
      </Voce>
    </VociRetributive>
  </Dipendente>
</Fornitura>`);
});

test("the Zucchetti file has movements for a holiday and an unexplained absence", async ({ server, company }) => {
  await setUpZucchetti(company, "2027-03-28", "2027-03-30");
  server.setTime(FIRST_OF_APRIL);

  const xml = (await monthFile(server, company.consultant, { format: "zucchetti" })).bytes.toString();

  const values = xml.match(/(?<=>)[\w-]+(?=<)/g);
  expect(values).toEqual(["FS", "2027-03-29", "08", "AI", "2027-03-30", "08"]);
});

test("missing numbers and codes are listed by person", async ({ server, company }) => {
  const { hr, employee, consultant } = company;
  await employOnly(company, "2027-03-02");
  await changeStandardRules(hr, { extraTime: "pay" });
  await changePayCodes(hr, { overtime: "" });
  await aWorkDay(server, employee, "2027-03-02", ["09:00", "19:00"]);

  const { items } = await consultant.send(`{ payrollGaps(selection: { month: "2027-03" }) { items { name what } } }`);

  expect(items).toEqual([
    { name: "Acme", what: "Company code" },
    { name: "Emma Employee", what: "Payroll number" },
    { name: "Emma Employee", what: "Pay code: Overtime" },
  ]);
});

test("no Zucchetti file is made while someone in it has no payroll number", async ({ server, company }) => {
  await setUpZucchetti(company);
  await changeStandardRules(company.hr, { extraTime: "pay" });
  await aWorkDay(server, company.colleague, "2027-03-02");

  const refusal = await refusalOf(monthFile(server, company.consultant, { format: "zucchetti" }));

  expect(refusal.code).toBe("PAYROLL_DETAILS_MISSING");
});

test("screen, CSV, Excel and XML agree to the minute", async ({ server, company }) => {
  const { hr, employee, consultant } = company;
  await setUpZucchetti(company);
  await aWorkDay(server, employee, "2027-03-02", ["09:00", "12:07"]);
  await aWorkDay(server, employee, "2027-03-03", ["09:00", "14:52"]);
  await closeMonth(hr, MARCH);

  const screen = await consultant.send(
    `{ payrollPeople(selection: { month: "2027-03" }, search: "Emma") { items { totals { minutes } } } }`,
  );
  const csv = readCsv(await monthFile(server, consultant));
  const excel = await readSheet((await monthFile(server, consultant, { format: "workbook" })).bytes, "Totals");
  const xml = (await monthFile(server, consultant, { format: "zucchetti" })).bytes.toString();
  const movements = [...xml.matchAll(/>01<.*?<NumOre>(\d+)<\/NumOre>\s*<NumMinuti>(\d+)/gs)];

  expect({
    screen: screen.items[0].totals[0].minutes,
    csv: Number(csv.totals.find(({ Name }) => Name === "Emma Employee")["Total minutes"]),
    excel: excel.find(([number]) => number === "0000123")[excel[0].indexOf("Total minutes")],
    xml: movements.reduce((sum, [, hours, minutes]) => sum + Number(hours) * 60 + Number(minutes), 0),
  }).toEqual({ screen: 539, csv: 539, excel: 539, xml: 539 });
});
