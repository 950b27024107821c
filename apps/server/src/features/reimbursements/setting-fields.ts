import { parseInput } from "@hr/rules/input/parse-input";
import { bankAccountInput, bankAccountsInput } from "@hr/rules/reimbursements/bank-account";
import { paymentSettingsInput } from "@hr/rules/reimbursements/settings";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { loadBankAccount } from "./bank-accounts.ts";
import { confirmBankAccount, confirmBankAccounts } from "./confirm-bank-account.ts";
import { saveBankAccount } from "./save-bank-account.ts";
import { loadPaymentSettings, savePaymentSettings } from "./settings.ts";
import { listAccountsToConfirm } from "./unconfirmed-accounts.ts";

const BankAccountType = builder.simpleObject("BankAccount", {
  fields: (t) => ({
    name: t.string(),
    holder: t.string(),
    iban: t.string({ description: "Empty if there is none." }),
    proposedById: t.field({
      type: "Id",
      nullable: true,
      description: "Who entered it in its owner's place. Nothing is paid into it until someone else has confirmed it.",
    }),
    proposedByName: t.string({ nullable: true }),
  }),
});

const UnconfirmedAccountType = builder.simpleObject("UnconfirmedAccount", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    name: t.string(),
    holder: t.string(),
    iban: t.string(),
    proposedByName: t.string(),
    isShared: t.boolean({ description: "Someone else here has the same IBAN." }),
  }),
});

const BankAccountInput = builder.inputType("BankAccountInput", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    holder: t.string(),
    iban: t.string({ description: "Empty to remove the account." }),
  }),
});

const LedgerAccountType = builder.simpleObject("LedgerAccount", {
  fields: (t) => ({ key: t.string(), name: t.string(), code: t.string() }),
});

const LedgerAccountInput = builder.inputType("LedgerAccountInput", {
  fields: (t) => ({ key: t.string(), code: t.string() }),
});

const PartCodesType = builder.simpleObject("PartCodes", {
  description: "The pay code of each kind of reimbursement. An empty one stands for `payCode`.",
  fields: (t) => ({
    mileage: t.string(),
    allowanceHome: t.string(),
    allowanceAbroad: t.string(),
    aboveLimit: t.string(),
    untraceable: t.string(),
    offsets: t.string(),
  }),
});

const PartCodesInput = builder.inputType("PartCodesInput", {
  fields: (t) => ({
    mileage: t.string({ defaultValue: "" }),
    allowanceHome: t.string({ defaultValue: "" }),
    allowanceAbroad: t.string({ defaultValue: "" }),
    aboveLimit: t.string({ defaultValue: "" }),
    untraceable: t.string({ defaultValue: "" }),
    offsets: t.string({ defaultValue: "" }),
  }),
});

const SettingsType = builder.simpleObject("PaymentSettings", {
  fields: (t) => ({
    holder: t.string(),
    iban: t.string(),
    bic: t.string(),
    cuc: t.string(),
    payCode: t.string(),
    partCodes: t.field({ type: PartCodesType }),
    accounts: t.field({ type: [LedgerAccountType] }),
  }),
});

const SettingsInput = builder.inputType("PaymentSettingsInput", {
  fields: (t) => ({
    holder: t.string(),
    iban: t.string({ defaultValue: "" }),
    bic: t.string({ defaultValue: "" }),
    cuc: t.string({ defaultValue: "" }),
    payCode: t.string({ defaultValue: "" }),
    partCodes: t.field({ type: PartCodesInput, required: false, description: "Left out, they stay." }),
    accounts: t.field({ type: [LedgerAccountInput], defaultValue: [] }),
  }),
});

builder.queryFields((t) => ({
  bankAccount: t.field({
    type: BankAccountType,
    args: { memberId: t.arg({ type: "Id" }) },
    resolve: (_, { memberId }, request) => asMember(request, (context) => loadBankAccount(context, memberId)),
  }),
  accountsToConfirm: t.field({
    type: pageType(UnconfirmedAccountType),
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => listAccountsToConfirm(context, page)),
  }),
  paymentSettings: t.field({
    type: SettingsType,
    resolve: (_, _args, request) => asMember(request, loadPaymentSettings),
  }),
}));

builder.mutationFields((t) => ({
  saveBankAccount: t.field({
    type: "Id",
    args: { input: t.arg({ type: BankAccountInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveBankAccount(context, parseInput(bankAccountInput, input))),
  }),
  confirmBankAccount: t.field({
    type: "Id",
    args: {
      input: t.arg({ type: BankAccountInput, description: "As the caller saw it. Any other account is refused." }),
    },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => confirmBankAccount(context, parseInput(bankAccountInput, input))),
  }),
  confirmBankAccounts: t.int({
    description: "Confirms all or none, and gives how many had been waiting.",
    args: { accounts: t.arg({ type: [BankAccountInput], description: "As the caller saw them." }) },
    resolve: (_, args, request) =>
      asMember(request, (context) => confirmBankAccounts(context, parseInput(bankAccountsInput, args).accounts)),
  }),
  savePaymentSettings: t.boolean({
    args: { input: t.arg({ type: SettingsInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => savePaymentSettings(context, parseInput(paymentSettingsInput, input))),
  }),
}));
