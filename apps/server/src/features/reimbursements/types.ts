import { LINE_KINDS } from "@hr/rules/reimbursements/payment";
import { PAYMENT_ROUTES, RUN_STATUSES } from "@hr/rules/reimbursements/run";
import { builder } from "../../graphql/builder.ts";

export const RouteType = builder.enumType("PaymentRoute", { values: PAYMENT_ROUTES });
const RunStatusType = builder.enumType("PaymentRunStatus", { values: RUN_STATUSES });
const LineKindType = builder.enumType("PaymentLineKind", { values: LINE_KINDS });

const SettlementType = builder.simpleInterface("Settlement", {
  description: "What one person is paid, and why. The five sums are in their favour, so advances are negative.",
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    name: t.string(),
    iban: t.string({ nullable: true }),
    payrollNumber: t.string({ nullable: true }),
    expenses: t.field({ type: "MinorUnits" }),
    corrections: t.field({ type: "MinorUnits" }),
    advances: t.field({ type: "MinorUnits" }),
    repayments: t.field({ type: "MinorUnits" }),
    privateCharges: t.field({ type: "MinorUnits" }),
    owedBefore: t.field({ type: "MinorUnits" }),
    amount: t.field({ type: "MinorUnits" }),
    owedAfter: t.field({ type: "MinorUnits" }),
  }),
});

const RunStageType = builder.simpleInterface("PaymentStage", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    route: t.field({ type: RouteType }),
    status: t.field({ type: RunStatusType }),
    date: t.field({ type: "Date", description: "When it is to be paid, and then when it was." }),
  }),
});

export const DuePaymentType = builder.simpleObject("DuePayment", {
  interfaces: [SettlementType],
  fields: (t) => ({
    accountUnconfirmed: t.boolean({ description: "Their account waits to be confirmed, so `iban` is null." }),
  }),
});

export const PaymentType = builder.simpleObject("Payment", {
  interfaces: [SettlementType, RunStageType],
  fields: () => ({}),
});

export const RunType = builder.simpleObject("PaymentRun", {
  interfaces: [RunStageType],
  fields: (t) => ({
    number: t.int(),
    startedOn: t.field({ type: "Date" }),
    total: t.field({ type: "MinorUnits" }),
    people: t.int(),
    companyPaidExpenses: t.int({ description: "How many expenses it only takes into its journal." }),
  }),
});

export const PaymentLineType = builder.simpleObject("PaymentLine", {
  fields: (t) => ({
    id: t.id(),
    kind: t.field({ type: LineKindType }),
    sourceId: t.field({
      type: "Id",
      description: "The expense, the trip of the advance, the repayment or the card's charge.",
    }),
    date: t.field({ type: "Date" }),
    description: t.string(),
    amount: t.field({ type: "MinorUnits" }),
  }),
});
