export const MEALS = { id: "meals", name: "Meals", kind: "purchase", needsTraceablePayment: true };
export const BOOKS = { id: "books", name: "Books", kind: "purchase", needsTraceablePayment: false };
export const MILEAGE = { id: "mileage", name: "Mileage", kind: "mileage", needsTraceablePayment: false };
export const JOURNEY = { from: "Milan", to: "Parma", km: 120, vehicle: "Car", roundTrip: true };

/** A draft for a meal, paid in euros by card. */
export function aLine({ amount = 1840, ...line } = {}) {
  return {
    id: "line",
    status: "draft",
    reportId: null,
    setByTrip: false,
    date: "2027-03-10",
    category: MEALS,
    amount,
    amountBase: amount,
    currency: "EUR",
    rateOverride: null,
    journey: null,
    vatLines: [],
    splits: [],
    paymentMethod: "card",
    note: "",
    customer: null,
    trip: null,
    rechargeable: false,
    paidBy: "employee",
    receipts: [],
    ...line,
  };
}
