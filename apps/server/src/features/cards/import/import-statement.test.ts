import { refusalOf } from "@hr/testing/api-user";
import { aCard, cardStatements, chargesOf, importStatement } from "@hr/testing/cards";
import { aCurrencyRate } from "@hr/testing/expenses";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

const REVOLUT = `Date started (UTC),ID,Type,State,Description,Card number,Orig currency,Orig amount,Payment currency,Amount,Fee
2027-02-04,d,CARD_PAYMENT,PENDING,Radio Taxi,0001,EUR,18.00,EUR,-18.00,0.00
2027-02-03,c,TRANSFER,COMPLETED,Office rent,,EUR,900.00,EUR,-900.00,0.00
2027-02-02,b,CARD_PAYMENT,COMPLETED,The Red Lion,0001,GBP,42.00,EUR,-49.27,-0.49
2027-02-01,a,CARD_REFUND,COMPLETED,Ferrovie Veloci,0001,EUR,22.25,EUR,22.25,0.00`;

const OFX = `OFXHEADER:100
CHARSET:1252

<OFX><CREDITCARDMSGSRSV1><CCSTMTTRNRS><CCSTMTRS><CURDEF>EUR<CCACCTFROM><ACCTID>4000111122220001</CCACCTFROM>
<BANKTRANLIST><STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20270203120000[+1:CET]<MEMO><TRNAMT>-7,50<FITID>77
<NAME>Caffè &amp; Città
</STMTTRN></BANKTRANLIST></CCSTMTRS></CCSTMTTRNRS></CREDITCARDMSGSRSV1></OFX>`;

const bankFile = (...rows) => ["Giorno;Negozio;Euro;Carta", ...rows].join("\n");
const BANK_ANSWERS = {
  mapping: [
    { key: "date", position: 0 },
    { key: "merchant", position: 1 },
    { key: "amount", position: 2 },
  ],
  dateOrder: "dayFirst",
  purchaseSign: "positive",
};
const TAXI_ROW = "01/02/2027;Radio Taxi;18,00;*0001";

test("a Revolut file gives its completed card rows, with their fees", async ({ company }) => {
  await aCard(company);

  await importStatement(company.hr, REVOLUT);

  expect(await chargesOf(company.employee, "merchant amount originalAmount")).toEqual([
    { merchant: "The Red Lion", amount: 49_76, originalAmount: 42_00 },
    { merchant: "Ferrovie Veloci", amount: -22_25, originalAmount: -22_25 },
  ]);
});

test("a Wise file has the day first", async ({ company }) => {
  await aCard(company);

  await importStatement(
    company.hr,
    "TransferWise ID,Date,Amount,Currency,Merchant,Card Last Four Digits\nCARD-7,01-02-2027,-18.00,EUR,Radio Taxi,1",
  );

  expect(await chargesOf(company.employee, "date amount")).toEqual([{ date: "2027-02-01", amount: 18_00 }]);
});

test("an OFX file of version 1 is read, with its accents", async ({ company }) => {
  await aCard(company);

  await importStatement(company.hr, Buffer.from(OFX, "latin1"));

  expect(await chargesOf(company.employee, "date merchant amount")).toEqual([
    { date: "2027-02-03", merchant: "Caffè & Città", amount: 7_50 },
  ]);
});

test("an OFX file that is cut short is refused", async ({ company }) => {
  expect((await refusalOf(importStatement(company.hr, OFX.slice(0, -30)))).code).toBe("OFX_UNREADABLE");
});

test("an unknown layout asks for its sign and its card", async ({ company }) => {
  const report = await importStatement(company.hr, "Date,Description,Amount\n2027-02-01,Radio Taxi,18.00");

  expect(report).toMatchObject({ status: "unsettled", questions: [{ name: "purchaseSign" }, { name: "card" }] });
});

test("the next file with the same headings is read by the saved mapping", async ({ company }) => {
  await aCard(company);
  await importStatement(company.hr, bankFile(TAXI_ROW), BANK_ANSWERS);

  await importStatement(company.hr, bankFile("03/02/2027;Bar Stazione;4,20;*0001"));

  expect(await chargesOf(company.employee, "date amount")).toContainEqual({ date: "2027-02-03", amount: 4_20 });
});

test("an overlapping statement adds only its second equal charge", async ({ company }) => {
  await aCard(company);
  await importStatement(company.hr, bankFile(TAXI_ROW), BANK_ANSWERS);

  expect(await importStatement(company.hr, bankFile(TAXI_ROW, TAXI_ROW))).toMatchObject({ added: 1, unchanged: 1 });
});

test("a file that is imported twice at once is stored once", async ({ company }) => {
  await aCard(company);

  await Promise.all([importStatement(company.hr, REVOLUT), importStatement(company.hr, REVOLUT)]);

  expect(await cardStatements(company.hr, "charges")).toEqual([{ charges: 2 }]);
});

test("an unknown card is named by its last four digits only", async ({ company }) => {
  const report = await importStatement(
    company.hr,
    bankFile("01/02/2027;Radio Taxi;18,00;4000 1111 2222 0009"),
    BANK_ANSWERS,
  );

  expect(report.problems).toEqual([{ line: 2, cell: "0009", code: "CARD_UNKNOWN" }]);
  expect(JSON.stringify(report)).not.toContain("2222");
});

test("the holder's name tells two cards with the same digits apart", async ({ company }) => {
  await aCard(company);
  await aCard(company, { memberId: company.colleague.id });

  await importStatement(
    company.hr,
    "Date,Merchant,Amount,Card,Card holder\n2027-02-01,Radio Taxi,18,0001,EMPLOYEE EMMA",
    { purchaseSign: "positive" },
  );

  expect(await chargesOf(company.employee, "amount")).toEqual([{ amount: 18_00 }]);
});

test("a card that is billed in another currency is converted by the table", async ({ company }) => {
  await aCard(company);
  await aCurrencyRate(company.hr, { date: "2027-02-01" });

  await importStatement(company.hr, OFX.replace("EUR", "USD"));

  expect(await chargesOf(company.employee, "amount amountBase")).toEqual([{ amount: 7_50, amountBase: 6_90 }]);
});
