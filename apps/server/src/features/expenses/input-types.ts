import { builder } from "../../graphql/builder.ts";
import { DocumentKindType, ExpenseStatusType, PaidByType, PaymentMethodType, SuggestedFieldType } from "./types.ts";

const JourneyInputType = builder.inputType("JourneyInput", {
  fields: (t) => ({ from: t.string(), to: t.string(), km: t.float(), vehicle: t.string(), roundTrip: t.boolean() }),
});

const VatLineInputType = builder.inputType("VatLineInput", {
  fields: (t) => ({
    rate: t.float({ required: false, description: "In percent." }),
    amount: t.field({ type: "MinorUnits" }),
  }),
});

const SplitInputType = builder.inputType("ExpenseSplitInput", {
  fields: (t) => ({
    amount: t.field({ type: "MinorUnits" }),
    categoryId: t.field({ type: "Id" }),
    projectId: t.field({ type: "Id", required: false, description: "Without it, that of the expense." }),
  }),
});

export const ExpenseInputType = builder.inputType("ExpenseInput", {
  description: "If `vatLines`, `vatCountry`, `documentKind` or `splits` is left out, what is stored stays.",
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    editedFrom: t.field({
      type: "Id",
      required: false,
      description: "The revision that was edited; null for a new expense.",
    }),
    date: t.field({ type: "Date" }),
    categoryId: t.field({ type: "Id", required: false }),
    amount: t.field({ type: "MinorUnits", required: false, description: "Below zero for a refund." }),
    currency: t.string(),
    vat: t.field({ type: "MinorUnits", required: false }),
    vatLines: t.field({ type: [VatLineInputType], required: false, description: "With any, `vat` is their sum." }),
    vatCountry: t.string({ required: false }),
    documentKind: t.field({ type: DocumentKindType, required: false }),
    splits: t.field({
      type: [SplitInputType],
      required: false,
      description: "The rest stays with the expense's category.",
    }),
    rateOverride: t.string({ required: false, description: "A decimal with a dot, as in 0.92." }),
    journey: t.field({ type: JourneyInputType, required: false, description: "For mileage, in place of an amount." }),
    merchant: t.string({ defaultValue: "" }),
    paymentMethod: t.field({ type: PaymentMethodType, defaultValue: "card" }),
    note: t.string({ defaultValue: "" }),
    projectId: t.field({ type: "Id", required: false }),
    customerId: t.field({ type: "Id", required: false }),
    tripId: t.field({ type: "Id", required: false }),
    rechargeable: t.boolean({ defaultValue: false }),
    prepaid: t.boolean({ defaultValue: false }),
    paidBy: t.field({
      type: PaidByType,
      required: false,
      description: "It wins over `prepaid`. Without either the employee paid, unless a company card is stored.",
    }),
    untouched: t.field({
      type: [SuggestedFieldType],
      defaultValue: [],
      description: "The fields that the person has not set. A receipt fills in these, and no other.",
    }),
  }),
});

export const ExpenseFilterType = builder.inputType("ExpenseFilter", {
  fields: (t) => ({
    search: t.string({ required: false }),
    status: t.field({ type: ExpenseStatusType, required: false }),
    categoryId: t.field({ type: "Id", required: false }),
    start: t.field({ type: "Date", required: false }),
    end: t.field({ type: "Date", required: false }),
  }),
});
