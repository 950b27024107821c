import { parseInput } from "@hr/rules/input/parse-input";
import { correctionReason } from "@hr/rules/money/correction";
import { repaymentInput } from "@hr/rules/reimbursements/payment";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { AmountTotalsType, tableType } from "../../graphql/tables.ts";
import { PEOPLE_TABLE_ARGUMENTS } from "../people/filter-fields.ts";
import { listDuePayments, loadOwnDebt } from "./due-payments.ts";
import { listOwnPayments, listPaymentLines, listPaymentsOfRun, loadPayment } from "./payment-queries.ts";
import { recordRepayment } from "./record-repayment.ts";
import { listRepayments } from "./repayment-queries.ts";
import { DuePaymentType, PaymentLineType, PaymentType, RouteType } from "./types.ts";
import { undoRepayment } from "./undo-repayment.ts";

const PaymentTotalsType = builder.simpleObject("PaymentTotals", {
  fields: (t) => ({
    rows: t.int(),
    expenses: t.field({ type: "MinorUnits" }),
    corrections: t.field({ type: "MinorUnits" }),
    advances: t.field({ type: "MinorUnits" }),
    repayments: t.field({ type: "MinorUnits" }),
    privateCharges: t.field({ type: "MinorUnits" }),
    owedBefore: t.field({ type: "MinorUnits" }),
    amount: t.field({ type: "MinorUnits" }),
  }),
});

const PaymentPageType = tableType(PaymentType, PaymentTotalsType);

const RepaymentType = builder.simpleObject("Repayment", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    memberId: t.field({ type: "Id" }),
    name: t.string(),
    date: t.field({ type: "Date" }),
    amount: t.field({ type: "MinorUnits" }),
  }),
});

const RepaymentInput = builder.inputType("RepaymentInput", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    date: t.field({ type: "Date" }),
    amount: t.field({ type: "MinorUnits" }),
  }),
});

builder.queryFields((t) => ({
  duePayments: t.field({
    type: tableType(DuePaymentType, PaymentTotalsType),
    description: "What a run would pay now, and who owes. People in an unpaid run are left out.",
    args: {
      incompleteFor: t.arg({
        type: RouteType,
        required: false,
        description: "Only those who cannot be paid this way.",
      }),
      ...PEOPLE_TABLE_ARGUMENTS,
    },
    resolve: (_, args, request) => asMember(request, (context) => listDuePayments(context, args)),
  }),
  paymentsOfRun: t.field({
    type: PaymentPageType,
    args: { runId: t.arg({ type: "Id" }), ...PEOPLE_TABLE_ARGUMENTS },
    resolve: (_, { runId, ...args }, request) =>
      asMember(request, (context) => listPaymentsOfRun(context, runId, args)),
  }),
  myPayments: t.field({
    type: PaymentPageType,
    args: { reportId: t.arg({ type: "Id", required: false }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, args, request) => asMember(request, (context) => listOwnPayments(context, args)),
  }),
  repayments: t.field({
    type: tableType(RepaymentType, AmountTotalsType),
    description: "The money that people have paid back, the latest first.",
    args: PEOPLE_TABLE_ARGUMENTS,
    resolve: (_, args, request) => asMember(request, (context) => listRepayments(context, args)),
  }),
  myDebt: t.field({ type: "MinorUnits", resolve: (_, _args, request) => asMember(request, loadOwnDebt) }),
  payment: t.field({
    type: PaymentType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadPayment(context, id)),
  }),
  paymentLines: t.field({
    type: pageType(PaymentLineType),
    args: { paymentId: t.arg({ type: "Id" }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { paymentId, page }, request) =>
      asMember(request, (context) => listPaymentLines(context, paymentId, page)),
  }),
}));

builder.mutationField("recordRepayment", (t) =>
  t.field({
    type: "Id",
    args: { input: t.arg({ type: RepaymentInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => recordRepayment(context, parseInput(repaymentInput, input))),
  }),
);

builder.mutationField("undoRepayment", (t) =>
  t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), reason: t.arg.string() },
    resolve: (_, { id, ...input }, request) =>
      asMember(request, (context) => undoRepayment(context, id, parseInput(correctionReason, input).reason)),
  }),
);
