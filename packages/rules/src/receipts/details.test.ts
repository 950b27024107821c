import { describe, expect, test } from "vitest";
import { findingsIn, findingsInText } from "./findings.ts";

const TODAY = "2027-03-01";

/** Lines are parted by " | ". */
const read = (lines) => findingsIn([lines.split(" | ").map((text) => ({ text, confidence: 90 }))], TODAY);
const readInvoice = (lines) => findingsInText(lines.replaceAll(" | ", "\r\n"), TODAY, "Aurora Meccanica");

describe("an Italian shop's name", () => {
  test.for([
    ["the proprietor", "LA BREZZA | di Rossi Mario & C. s.n.c. | Via Roma 1"],
    ["the proprietor on the same line", "LA BREZZA di Rossi Mario | Via Roma 1"],
    ["the partners", "LA BREZZA DI ROSSI M. & C. SAS | Via Roma 1"],
    ["a street without a number", "LA BREZZA | Via del Porto snc | 17021 Alassio"],
  ])("is not %s", ([, heading]) => {
    expect(read(`${heading} | Totale 9,00`).merchant).toBe("LA BREZZA");
  });

  test("is the one over the door, and not the company behind it", () => {
    expect(read("EFFEGI SRL | PIZZERIA IL FARO | Via Roma 1 | Totale 9,00").merchant).toBe("PIZZERIA IL FARO");
  });

  test.for([
    "ALASSIO (SV)",
    "DOCUMENTO COMMERCIALE | di vendita o prestazione",
    "DESCRIZIONE IVA Prezzo",
    "C.so Italia",
  ])("is left empty rather than %s", (heading) => {
    expect(read(`${heading} | Totale 9,00`).merchant).toBeNull();
  });
});

test("two letters in brackets within a company's name are no province", () => {
  expect(read("HARBOUR FOODS (UK) LTD | 1 High Street | Total 9.00").merchant).toBe("HARBOUR FOODS (UK)");
});

test.for([
  ["P.IVA 01234567897", "IT01234567897"],
  ["C.F./P.I. O1234567897", "IT01234567897"],
  ["USt-IdNr. DE 123 456 788", "DE123456788"],
  ["P.IVA 01234567898", null],
  ["Tel. 01234567897", null],
  ["P.IVA 01234567897 | P.IVA 12345678903", null],
])("the VAT number in %s is %s", ([line, vatNumber]) => {
  expect(read(`${line} | Totale 9,00`).vatNumber).toBe(vatNumber);
});

test.for([
  ["TOTALE COMPLESSIVO 23,20 | di cui IVA 3,20", "3.20"],
  ["Total 12.00 | VAT 20% 2.00", "2.00"],
  ["Imponibile 20,00 | IVA 10% 1,00 | IVA 22% 2,20 | Totale 23,20", "3.20"],
  ["Summe 22,60 | MwSt Netto Brutto | 7% 0,70 10,00 10,70 | 19% 1,90 10,00 11,90", "2.60"],
  ["Summe 22,60 | MwSt Netto Brutto | 7% 0,70 10,00 10,70", null],
  ["Total 12.00 | VAT 20% 2.08", null],
  ["Subtotal 10.00 | Sales tax 0.80 | Total 10.80", null],
  ["Imponibile 100,00 | IVA 10% 10,00 | Imposta di soggiorno 4,00 | Totale 114,00", "10.00"],
])("the VAT in %s is %s", ([receipt, vat]) => {
  expect(read(receipt).vat).toBe(vat);
});

test.for([
  ["Totale 9,00 | Pagamento contante 10,00 | Pagamento elettronico 0,00 | Resto 1,00", "cash"],
  ["Totale 9,00 | Pagamento contante 0,00 | Pagamento elettronico 9,00", "card"],
  ["Summe 9,00 | electronic cash 9,00", "card"],
  ["Totale 9,00 | Modalità di pagamento: bonifico", "transfer"],
  ["Total 9.00 | Cash 4.00 | Visa 5.00", null],
  ["Reparto BAR 9,00 | Totale 9,00", null],
  ["Total 9.00 | We accept Visa", null],
])("the payment in %s is %s", ([receipt, method]) => {
  expect(read(receipt).paymentMethod).toBe(method);
});

describe("a PDF's text", () => {
  test("gives the seller, though the buyer stands first", () => {
    const buyer = "Aurora Meccanica S.r.l. | Via Verdi 2 | 20121 Milano | P.IVA 12345678903";
    const seller = "Ferrovie Azzurre S.p.A. | Via Roma 1 | P.IVA 01234567897";

    expect(readInvoice(`${buyer} | ${seller} | Totale 49,90 €`)).toMatchObject({
      merchant: "Ferrovie Azzurre",
      vatNumber: "IT01234567897",
      total: "49.90",
    });
  });

  test("does not give the buyer's VAT number for a seller who prints none", () => {
    expect(readInvoice("Harbour Inn Ltd | Bill to | Aurora | VAT IT12345678903 | Total £80.00").vatNumber).toBeNull();
  });

  test("of several dates, gives that of its issue", () => {
    expect(readInvoice("Data prenotazione 02/02/2027 | Data emissione 20/02/2027 | Totale 9,00").date).toBe(
      "2027-02-20",
    );
  });
});
