import * as fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "../calendar/dates.ts";
import { matchCharges } from "./match.ts";

function aCharge({ amount = 49_00, ...charge } = {}) {
  return {
    id: "charge",
    date: "2027-03-03",
    merchant: "DA GINO MILANO",
    amount,
    currency: "EUR",
    originalAmount: null,
    originalCurrency: null,
    amountBase: amount,
    isOpen: true,
    dismissedIds: [],
    ...charge,
  };
}

function aPurchase({ amount = 49_00, ...expense } = {}) {
  return {
    id: "expense",
    date: "2027-03-01",
    merchant: "Trattoria da Gino",
    amount,
    currency: "EUR",
    amountBase: amount,
    paidBy: "companyCard",
    status: "draft",
    ...expense,
  };
}

function outcome(charges, expenses) {
  const { matches, offers } = matchCharges(charges, expenses);
  const named = (verb, pairs) => pairs.map(({ charge, expense }) => `${verb} ${charge.id} ${expense.id}`);
  return [...named("match", matches), ...named("offer", offers)];
}

const POUNDS = { currency: "GBP", amount: 42_00, amountBase: 48_30 };

test.each([
  ["the same amount and merchant", {}, {}],
  ["a tip", { amount: 55_00 }, {}],
  ["the same amount and no merchant", {}, { merchant: "" }],
  [
    "the statement's own foreign amount",
    { originalAmount: 42_00, originalCurrency: "GBP" },
    { ...POUNDS, amountBase: null },
  ],
  ["a foreign amount near the table's rate", {}, POUNDS],
  ["a name that is cut short", { merchant: "SUMUP *AUTOGRI BRIANZA" }, { merchant: "Autogrill" }],
])("a match is made on %s", (_, charge, expense) => {
  expect(outcome([aCharge(charge)], [aPurchase(expense)])).toEqual(["match charge expense"]);
});

test.each([
  ["another merchant", {}, { merchant: "Osteria Verde" }],
  ["only the town in common", {}, { merchant: "Hotel Milano" }],
  ["a tip and no merchant", { amount: 55_00 }, { merchant: "" }],
  ["dates that are nine days apart", { date: "2027-03-10" }, {}],
  ["an expense that the employee says they paid", {}, { paidBy: "employee" }],
  ["a claim for a charge that has its expense", { isOpen: false }, { paidBy: "employee" }],
])("a match is only offered on %s", (_, charge, expense) => {
  expect(outcome([aCharge(charge)], [aPurchase(expense)])).toEqual(["offer charge expense"]);
});

test.each([
  ["a refund of the same amount", { amount: -49_00 }, {}],
  ["a charge below the receipt", { amount: 45_00 }, {}],
  ["next month's charge", { date: "2027-04-01" }, {}],
  ["a purchase in a third currency", { originalAmount: 46_00, originalCurrency: "CHF" }, POUNDS],
  ["an offer that was dismissed", { dismissedIds: ["expense"] }, {}],
])("nothing is offered for %s", (_, charge, expense) => {
  expect(outcome([aCharge(charge)], [aPurchase(expense)])).toEqual([]);
});

test("equal charges are matched with equal expenses in order of date", () => {
  const charges = [aCharge({ id: "4th", date: "2027-03-04" }), aCharge({ id: "3rd" })];
  const expenses = [aPurchase({ id: "1st" }), aPurchase({ id: "2nd", date: "2027-03-02" })];

  expect(outcome(charges, expenses)).toEqual(["match 3rd 1st", "match 4th 2nd"]);
});

test("a tipped charge that fits two expenses is offered to both", () => {
  const expenses = [aPurchase({ id: "lunch", amount: 45_00 }), aPurchase({ id: "dinner", amount: 47_00 })];

  expect(outcome([aCharge()], expenses)).toEqual(["offer charge lunch", "offer charge dinner"]);
});

const SHOPS = [
  ["Trattoria da Gino", "SUMUP *DA GINO"],
  ["Osteria Verde", "OSTERIA VERDE SNC MILANO"],
  ["Autogrill", "AUTOGRILL 0423 BRIANZA"],
  ["Hotel Due Torri", "HOTEL DUE TORRI VERONA"],
  ["Radiotaxi Capitale", "RADIOTAXI CAPITA"],
  ["Ferrovie Veloci", "FERROVIEVELOCI WEB"],
  ["Caffè Termini", "CAFFE TERMINI ROMA"],
  ["Gasthaus zur Post", "GASTHAUS POST MUENCHEN"],
  ["The Red Lion", "ZETTLE_*RED LION"],
  ["Parcheggio Centro", "PARCHEGGIO CENTRO"],
  ["Alpen Air", "ALPENAIR 2204471"],
  ["Bar Stazione", "BAR STAZIONE DI ROSSI"],
];

const anyPayment = fc.noBias(
  fc.record({
    shop: fc.constantFrom(...SHOPS),
    day: fc.nat(29),
    daysLater: fc.nat(3),
    amount: fc.integer({ min: 10, max: 400 }).map((halves) => halves * 50),
    tip: fc.constantFrom(0, 0, 0, 0, 0.1, 0.2),
    place: fc.constantFrom("home", "home", "home", "home", "abroad", "abroad, billed amount only"),
    hasExpense: fc.nat(9).map((tenth) => tenth > 0),
    hasCharge: fc.nat(9).map((tenth) => tenth > 0),
  }),
);

/** A charge and its expense, which share an id. The card's rate is 2% worse than the table's. */
function bothSidesOf({ shop: [name, billedName], day, daysLater, amount, tip, place, hasExpense, hasCharge }, id) {
  const date = addDays("2027-03-01", day);
  const [currency, tableRate, cardRate] = place === "home" ? ["EUR", 1, 1] : ["GBP", 1.15, 1.173];
  const paid = Math.round(amount * (1 + tip));
  const original = place === "abroad" && { originalAmount: paid, originalCurrency: currency };
  return {
    hasExpense,
    hasCharge,
    charge: aCharge({
      id,
      date: addDays(date, daysLater),
      merchant: billedName,
      amount: Math.round(paid * cardRate),
      ...original,
    }),
    expense: aPurchase({ id, date, merchant: name, amount, currency, amountBase: Math.round(amount * tableRate) }),
  };
}

// The manual quotes these figures. Each wrong match is a charge with no expense that looks like a tip on another visit.
test("in 1,000 people's months, 15,943 of 16,190 pairs are matched, and 6 matches are wrong", async () => {
  const sample = await fc.sample(fc.array(anyPayment, { minLength: 20, maxLength: 20 }), { seed: 1, numRuns: 1000 });
  const months = sample.map((payments) => payments.map(bothSidesOf));

  const matches = months.flatMap((month) => {
    const charges = month.filter(({ hasCharge }) => hasCharge).map(({ charge }) => charge);
    const expenses = month.filter(({ hasExpense }) => hasExpense).map(({ expense }) => expense);
    return matchCharges(charges, expenses).matches;
  });

  expect({
    pairs: months.flat().filter(({ hasCharge, hasExpense }) => hasCharge && hasExpense).length,
    right: matches.filter(({ charge, expense }) => charge.id === expense.id).length,
    wrong: matches.filter(({ charge, expense }) => charge.id !== expense.id).length,
  }).toEqual({ pairs: 16_190, right: 15_943, wrong: 6 });
});
