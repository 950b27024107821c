import { describe, expect, test } from "vitest";
import { findingsIn, linesInDoubt } from "./findings.ts";

const TODAY = "2027-03-01";

/** Lines are parted by " | ". */
const transcriptOf = (lines) => lines.split(" | ").map((text) => ({ text, confidence: 80 }));
const read = (...tries) => findingsIn(tries.map(transcriptOf), TODAY);

describe("the total", () => {
  test.for([
    ["is not the cash or the change", "TOTALE COMPLESSIVO 12,50 | di cui IVA 1,14 | Contanti 20,00 | Resto 7,50"],
    ["is not the subtotal", "SUBTOTALE 14,00 | Sconto -1,50 | TOTALE EURO 12,50"],
    ["is not the sum of a tax table", "zu zahlen 12,50 | Bar 20,00 | Summe 0,82 11,68 12,50"],
    ["includes the tax", "Total excl. VAT 10.42 | Total VAT 2.08 | Total incl. VAT 12.50"],
    ["is the rounded one", "Total 12.52 | Rounding -0.02 | Total 12.50"],
    ["is worked out from cash and change", "T#?@L 1?.5? | Cash 20.00 | Change 7.50"],
    ["may stand below its label", "TOTALE | € 12,50"],
    ["survives misread letters", "T0TAL 12.5O"],
    ["survives a misspelt label", "Sunme 12,50"],
    ["is not a count of items", "Total 12.50 | Total Qty 3.00 | Total Items 2.00"],
    ["is not the savings", "Total 12.50 | Total Savings 4.10"],
    ["is not the total of a tax summary", "Total 12.50 | GST Summary | SR 6% 11.79 0.71 | Total 11.79"],
    ["is not the tax under a bare Total", "Total 12.50 | Cash 20.00 | VAT A 20% | Total 2.08"],
    ["is not a total that tax is added to", "Net Total 10.42 | VAT 20% 2.08 | Total 12.50"],
    ["comes after a discount", "Total 14.50 | Discount 2.00 | Total 12.50"],
    ["includes the service charge", "Soup 5.00 | Fish 6.50 | Subtotal 11.50 | Service charge 1.00 | Total 12.50"],
    ["includes the tip", "Amount due 10.00 | Tip 2.50 | Total 12.50"],
    ["is not a suggested tip", "Total 12.50 | Suggested gratuity | 20% Tip 2.50 Total 15.00"],
    ["includes bottle deposits", "Bier 13,00 | Pfand 1,00 | Leergut -1,50 | Summe 12,50"],
    ["is not what remains after a deposit", "Total 12.50 | Deposit paid 5.00 | Balance due 7.50"],
    ["is not a settled balance", "Total 12.50 | Visa 12.50 | Balance due 0.00"],
    ["is not one part of a split payment", "Total 12.50 | Cash 5.00 | Visa 7.50 | Change 0.00"],
    ["leaves out cash that was drawn", "Summe 12,50 | Girocard 62,50 | Auszahlung 50,00"],
    ["is not an item named like a label", "Colgate Total 3.40 | Shampoo 9.10 | Total 12.50"],
    ["is not an item named like a payment", "CARTA A4 9,50 | Reparto BAR 3,00 | TOTALE 12,50"],
    [
      "is found on a documento commerciale",
      "TOTALE COMPLESSIVO 12,50 | di cui IVA 1,14 | Pagamento contante 20,00 | Pagamento elettronico 0,00 | Non riscosso 0,00 | Resto 7,50 | Importo pagato 12,50",
    ],
    ["is found on a card slip", "ACQUISTO | PAGOBANCOMAT | IMPORTO EUR 12,50"],
    ["is fixed by the items and the tax table", "Tee 4,00 | Brot 8,50 | Summe 72,50 | EC 12,50 | 7% 11,68 0,82 12,50"],
  ])("%s", ([, receipt]) => {
    expect(read(receipt).total).toBe("12.50");
  });

  test("may be grouped in thousands", () => {
    expect(read("Gesamtbetrag 1.234,56 EUR").total).toBe("1234.56");
  });

  test.for([
    ["Total JPY 1,280", "1280"],
    ["Total KWD 3.250", "3.250"],
  ])("has its currency's decimals in %s", ([receipt, total]) => {
    expect(read(receipt).total).toBe(total);
  });

  test("is left empty when the amount to pay is illegible", () => {
    expect(read("Total food 9.00 | Total drinks 3.50 | Amount due ##").total).toBeNull();
  });

  test("is left empty when the payment contradicts it", () => {
    expect(read("Total 72.50 | Cash 20.00 | Change 7.50").total).toBeNull();
  });

  test("is left empty when net and tax show a misread digit", () => {
    expect(read("Subtotal 50.00 | VAT 10% 5.00 | Total 65.00").total).toBeNull();
  });

  test("is left empty when every try repeats a disagreement", () => {
    expect(read("Summe 19,16 | Karte 19,46", "Summe 19,16 | Karte 19,46").total).toBeNull();
  });

  test("is never just the largest amount", () => {
    expect(read("Pizza 9,00 | Birra 5,00").total).toBeNull();
  });

  test("that three tries agree on wins over a fourth", () => {
    expect(read("To pay 72.50", "To pay 12.50", "To pay 12.50", "To pay 12.50").total).toBe("12.50");
  });
});

describe("the date", () => {
  test.for(["05-02-2027", "5/2/27 13:05", "05. 02. 2027", "2027-02-05", "5 febbraio 2027", "Feb 5, 2027"])(
    "%s is the fifth of February",
    (printed) => {
      expect(read(`Total 9.00 | ${printed}`).date).toBe("2027-02-05");
    },
  );

  test("is read month first in the United States", () => {
    expect(read("Boston, MA 02110 | Total $9.00 | 02/01/2027").date).toBe("2027-02-01");
  });

  test.for([
    ["in the future", "05/02/2028"],
    ["that does not exist", "30.02.2027"],
    ["of a voucher", "Buono valido fino al 28/02/2027"],
  ])("%s is left out", ([, printed]) => {
    expect(read(`Total 9.00 | ${printed}`).date).toBeNull();
  });
});

test.for([
  ["Total CHF 9.00", "CHF"],
  ["Total £9.00", "GBP"],
  ["TOTALE COMPLESSIVO 9,00", "EUR"],
  ["Total $9.00", null],
])("the currency of %s is %s", ([receipt, currency]) => {
  expect(read(receipt).currency).toBe(currency);
});

describe("the merchant", () => {
  test("is the company in the heading, without its legal form", () => {
    expect(read("Buon appetito | LA BREZZA S.R.L. | Via Roma 1 | Totale 9,00").merchant).toBe("LA BREZZA");
  });

  test("is otherwise the name above the address", () => {
    expect(read("Willkommen | Bäckerei Huber | 80331 München | Summe 9,00").merchant).toBe("Bäckerei Huber");
  });

  test("is spelt as most tries read it", () => {
    const tries = ["OSTERTA DEL BORGO", "OSTERIA DEL BORGO", "OSTERIA DEL BORGO"];
    expect(read(...tries.map((name) => `${name} | Via Roma 1 | Totale 9,00`)).merchant).toBe("OSTERIA DEL BORGO");
  });

  test("is not the street", () => {
    expect(read("Lange StraBe 12 | 80331 München | Summe 9,00").merchant).toBeNull();
  });

  test("is left empty when only a logo names it", () => {
    expect(read("=%/ [m] | Via Roma 1 | Totale 9,00").merchant).toBeNull();
  });
});

test("a letter is not a receipt", () => {
  expect(read("Acme Ltd | 5 February 2027 | Dear Sir")).toEqual({
    total: null,
    currency: null,
    date: null,
    merchant: null,
    vat: null,
    paymentMethod: null,
    vatNumber: null,
  });
});

test("only the lines of a value that nothing bears out are read again", () => {
  const first = ["Da Mario", "Via Roma 1", "Total 12.50", "05/02/2027 13:05"].map((text) => ({ text, confidence: 95 }));

  expect(linesInDoubt(first, [], TODAY)).toEqual([{ text: "Total 12.50", confidence: 95 }]);
});

test("of a long receipt, only the sums and the last items are read again", () => {
  const lines = transcriptOf(`Shop Ltd | Via Roma 1 | ${"Milk 1.00 | ".repeat(60)}Total 8?.?? | Cash 90.00`);

  const inDoubt = linesInDoubt(lines, [], TODAY);

  expect(inDoubt).toEqual(lines.slice(-18));
});
