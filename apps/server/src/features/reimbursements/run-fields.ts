import { parseInput } from "@hr/rules/input/parse-input";
import { correctionReason } from "@hr/rules/money/correction";
import { ACCOUNT_FLAGS } from "@hr/rules/reimbursements/bank-account";
import { RUN_FILES, runInput } from "@hr/rules/reimbursements/run";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { RowCountType, TABLE_ARGUMENTS, tableType } from "../../graphql/tables.ts";
import { cancelRun } from "./cancel-run.ts";
import { correctRunDate } from "./correct-run-date.ts";
import { loadNextRun } from "./due-payments.ts";
import { exportRun } from "./export/export-run.ts";
import { listFlaggedAccounts } from "./flagged-accounts.ts";
import { markRunPaid } from "./mark-run-paid.ts";
import { reopenRun } from "./reopen-run.ts";
import { listRuns, loadRun } from "./run-queries.ts";
import { startRun } from "./start-run.ts";
import { RouteType, RunType } from "./types.ts";

const RunFileType = builder.enumType("PaymentRunFile", { values: RUN_FILES });

const NextRunType = builder.simpleObject("NextPaymentRun", {
  fields: (t) => ({
    total: t.field({ type: "MinorUnits" }),
    people: t.int(),
    payees: t.int({ description: "Those of the people who get money. The others only owe some, or are even." }),
    companyPaidExpenses: t.int(),
    heldReports: t.int({ description: "Approved reports that wait, since a company card may have paid a claim." }),
  }),
});

const AccountFlagType = builder.enumType("AccountFlag", { values: ACCOUNT_FLAGS });

const FlaggedAccountType = builder.simpleObject("FlaggedAccount", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    name: t.string(),
    iban: t.string({ description: "The one that the run pays." }),
    amount: t.field({ type: "MinorUnits" }),
    flags: t.field({ type: [AccountFlagType] }),
  }),
});

const RunInput = builder.inputType("PaymentRunInput", {
  fields: (t) => ({
    route: t.field({ type: RouteType }),
    date: t.field({ type: "Date" }),
    skipIncomplete: t.boolean({
      defaultValue: false,
      description: "Leaves those who lack an IBAN or a payroll number for a later run.",
    }),
  }),
});

builder.queryFields((t) => ({
  nextPaymentRun: t.field({
    type: NextRunType,
    args: {
      completeFor: t.arg({ type: RouteType, required: false, description: "Only those who can be paid this way." }),
    },
    resolve: (_, { completeFor }, request) => asMember(request, (context) => loadNextRun(context, completeFor)),
  }),
  paymentRuns: t.field({
    type: tableType(RunType, RowCountType),
    args: TABLE_ARGUMENTS,
    resolve: (_, args, request) => asMember(request, (context) => listRuns(context, args)),
  }),
  paymentRun: t.field({
    type: RunType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadRun(context, id)),
  }),
  flaggedAccounts: t.field({
    type: pageType(FlaggedAccountType),
    description: "The accounts of a run that have changed since it began, are shared, or are paid for the first time.",
    args: { runId: t.arg({ type: "Id" }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { runId, page }, request) => asMember(request, (context) => listFlaggedAccounts(context, runId, page)),
  }),
}));

builder.mutationFields((t) => ({
  startPaymentRun: t.field({
    type: "Id",
    args: { input: t.arg({ type: RunInput }) },
    resolve: (_, { input }, request) => asMember(request, (context) => startRun(context, parseInput(runInput, input))),
  }),
  markPaymentRunPaid: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), date: t.arg({ type: "Date" }) },
    resolve: (_, { id, date }, request) => asMember(request, (context) => markRunPaid(context, id, date)),
  }),
  correctPaymentRunDate: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), date: t.arg({ type: "Date" }), reason: t.arg.string() },
    resolve: (_, { id, date, ...input }, request) =>
      asMember(request, (context) => correctRunDate(context, id, date, parseInput(correctionReason, input).reason)),
  }),
  reopenPaymentRun: t.field({
    type: "Id",
    description: "Takes back `markPaymentRunPaid`.",
    args: { id: t.arg({ type: "Id" }), reason: t.arg.string() },
    resolve: (_, { id, ...input }, request) =>
      asMember(request, (context) => reopenRun(context, id, parseInput(correctionReason, input).reason)),
  }),
  cancelPaymentRun: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => cancelRun(context, id)),
  }),
  exportPaymentRun: t.field({
    type: "Id",
    description: "Starts making one of the run's files. Follow it with `export`. The run stays as it is.",
    args: { id: t.arg({ type: "Id" }), file: t.arg({ type: RunFileType }) },
    resolve: (_, args, request) => asMember(request, (context) => exportRun(context, args)),
  }),
}));
