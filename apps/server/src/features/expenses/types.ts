import {
  CATEGORY_KINDS,
  DOCUMENT_KINDS_OF_EXPENSE,
  PAID_BY,
  PAYMENT_METHODS,
  SUGGESTED_FIELDS,
  type SuggestedField,
} from "@hr/rules/expenses/expense";
import { EXPENSE_STATUSES } from "@hr/rules/expenses/lifecycle";
import { WARNING_KINDS } from "@hr/rules/expenses/review";
import { builder } from "../../graphql/builder.ts";
import { pageType } from "../../graphql/paging.ts";
import { RoundStatusType } from "../approvals/types.ts";
import { ReceiptType } from "../receipts/types.ts";
import type { Amendment } from "./select-expenses.ts";

export const ExpenseStatusType = builder.enumType("ExpenseStatus", { values: EXPENSE_STATUSES });
export const PaymentMethodType = builder.enumType("PaymentMethod", { values: PAYMENT_METHODS });
export const PaidByType = builder.enumType("PaidBy", { values: PAID_BY });
export const CategoryKindType = builder.enumType("ExpenseCategoryKind", { values: CATEGORY_KINDS });
export const SuggestedFieldType = builder.enumType("SuggestedField", { values: SUGGESTED_FIELDS });
const WarningKindType = builder.enumType("ExpenseWarningKind", { values: WARNING_KINDS });

export const ExpenseLinkType = builder.simpleObject("ExpenseLink", {
  description: "The project or customer that an expense is booked to.",
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string() }),
});

const CategoryOfExpenseType = builder.simpleObject("CategoryOfExpense", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    kind: t.field({ type: CategoryKindType }),
    needsTraceablePayment: t.boolean(),
  }),
});

const TripOfExpenseType = builder.simpleObject("TripOfExpense", {
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string(), abroad: t.boolean() }),
});

const JourneyType = builder.simpleObject("Journey", {
  fields: (t) => ({
    from: t.string(),
    to: t.string(),
    km: t.float({ description: "One way." }),
    vehicle: t.string(),
    roundTrip: t.boolean(),
  }),
});

const ChargeOfExpenseType = builder.simpleObject("ChargeOfExpense", {
  description: "What the company card was charged, in the accounting currency. It replaces any exchange rate.",
  fields: (t) => ({ id: t.field({ type: "Id" }), amount: t.field({ type: "MinorUnits" }) }),
});

export const DocumentKindType = builder.enumType("ExpenseDocumentKind", { values: DOCUMENT_KINDS_OF_EXPENSE });

const VatLineType = builder.simpleObject("VatLine", {
  fields: (t) => ({
    rate: t.float({ nullable: true, description: "In percent." }),
    amount: t.field({ type: "MinorUnits" }),
  }),
});

const SplitType = builder.simpleObject("ExpenseSplit", {
  description: "A part of an expense's amount. With no project, it has the project and customer of its expense.",
  fields: (t) => ({
    amount: t.field({ type: "MinorUnits" }),
    category: t.field({ type: CategoryOfExpenseType }),
    project: t.field({ type: ExpenseLinkType, nullable: true }),
    customer: t.field({ type: ExpenseLinkType, nullable: true }),
  }),
});

const WarningType = builder.simpleObject("ExpenseWarning", {
  fields: (t) => ({ kind: t.field({ type: WarningKindType }), limit: t.field({ type: "MinorUnits", nullable: true }) }),
});

const ExpenseFactsType = builder.simpleInterface("ExpenseFacts", {
  fields: (t) => ({
    date: t.field({ type: "Date" }),
    category: t.field({ type: CategoryOfExpenseType, nullable: true }),
    amount: t.field({ type: "MinorUnits", nullable: true }),
    currency: t.string(),
    vat: t.field({ type: "MinorUnits", nullable: true }),
    vatLines: t.field({ type: [VatLineType], description: "`vat` by rate, if that was entered." }),
    vatCountry: t.string({ nullable: true }),
    documentKind: t.field({ type: DocumentKindType, nullable: true }),
    splits: t.field({ type: [SplitType] }),
    tableRate: t.string({ nullable: true }),
    rateOverride: t.string({ nullable: true }),
    amountBase: t.field({
      type: "MinorUnits",
      nullable: true,
      description: "In the accounting currency. Null while the amount or the rate is missing.",
    }),
    journey: t.field({ type: JourneyType, nullable: true }),
    perKm: t.string({ nullable: true }),
    merchant: t.string(),
    paymentMethod: t.field({ type: PaymentMethodType }),
    note: t.string(),
    project: t.field({ type: ExpenseLinkType, nullable: true }),
    customer: t.field({ type: ExpenseLinkType, nullable: true }),
    trip: t.field({ type: TripOfExpenseType, nullable: true }),
    rechargeable: t.boolean(),
    paidBy: t.field({ type: PaidByType }),
    charge: t.field({ type: ChargeOfExpenseType, nullable: true }),
  }),
});

builder.interfaceField(ExpenseFactsType, "prepaid", (t) =>
  t.boolean({ resolve: ({ paidBy }) => paidBy === "prepaid" }),
);

const ExpenseVersionType = builder.simpleObject("ExpenseVersion", {
  interfaces: [ExpenseFactsType],
  fields: () => ({}),
});

const AmendmentType = builder.objectRef<Amendment>("ExpenseAmendment").implement({
  fields: (t) => ({
    at: t.field({ type: "Instant", resolve: ({ at }) => new Date(at) }),
    amendedByName: t.exposeString("amendedByName"),
    reason: t.exposeString("reason"),
    approval: t.expose("approval", {
      type: RoundStatusType,
      nullable: true,
      description: "An increase of an approved expense counts only once approved. Null for what took effect at once.",
    }),
    before: t.expose("before", { type: ExpenseVersionType }),
    after: t.expose("after", { type: ExpenseVersionType }),
    oldReceipt: t.expose("oldReceipt", { type: ReceiptType, nullable: true }),
    newReceiptId: t.expose("newReceiptId", { type: "Id", nullable: true }),
  }),
});

const FillableType = builder.interfaceRef<{ untouched: SuggestedField[] }>("Fillable").implement({
  fields: (t) => ({
    untouchedFields: t.expose("untouched", {
      type: [SuggestedFieldType],
      description: "The fields that its owner has not set.",
    }),
    untouched: t.field({
      type: [SuggestedFieldType],
      deprecationReason: "Use `untouchedFields`, which also has `vat` and `paymentMethod`.",
      resolve: ({ untouched }) => untouched.filter((field) => field !== "vat" && field !== "paymentMethod"),
    }),
  }),
});

export const ExpenseType = builder.simpleObject("Expense", {
  interfaces: [ExpenseFactsType, FillableType],
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    memberId: t.field({ type: "Id" }),
    revision: t.field({ type: "Id" }),
    status: t.field({ type: ExpenseStatusType }),
    reportId: t.field({ type: "Id", nullable: true }),
    setByTrip: t.boolean({ description: "A trip's prepaid item or daily allowance." }),
    keptByTrip: t.boolean({ description: "A prepaid item of a trip that was not cancelled. It cannot be deleted." }),
    offeredChargeId: t.field({ type: "Id", nullable: true, description: "A card's charge that may be this payment." }),
    missedTrip: t.boolean({ description: "It arrived for a trip that had been closed meanwhile." }),
    voided: t.boolean({ description: "Its last amendment set it to nothing, for good." }),
    warnings: t.field({ type: [WarningType], description: "As they stood at submission." }),
    receipts: t.field({ type: [ReceiptType] }),
    amendments: t.field({ type: [AmendmentType] }),
  }),
});

export const ExpensePageType = pageType(ExpenseType);
