import { expenseCategoryInput, policyInput, PROVISIONS } from "@hr/rules/expenses/settings";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { listCategories, saveCategory } from "./categories.ts";
import { listPolicies } from "./policies.ts";
import { deletePolicy, savePolicy } from "./save-policy.ts";
import { CategoryKindType } from "./types.ts";

const ProvisionType = builder.enumType("Provision", { values: PROVISIONS });

export const ExpenseCategoryType = builder.simpleObject("ExpenseCategory", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    active: t.boolean(),
    kind: t.field({ type: CategoryKindType }),
    needsTraceablePayment: t.boolean(),
    provides: t.field({ type: ProvisionType, nullable: true, description: "Its expenses lower a daily allowance." }),
  }),
});

const CategoryInputType = builder.inputType("ExpenseCategoryInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    name: t.string(),
    isMileage: t.boolean({ defaultValue: false, description: "Read only for a new category." }),
    needsTraceablePayment: t.boolean({ defaultValue: false }),
    provides: t.field({ type: ProvisionType, required: false, description: "Left out, it stays as it is." }),
    active: t.boolean({ defaultValue: true }),
  }),
});

export const ExpensePolicyType = builder.simpleObject("ExpensePolicy", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    profileId: t.field({ type: "Id", nullable: true }),
    profileName: t.string({ nullable: true }),
    categoryId: t.field({ type: "Id", nullable: true }),
    categoryName: t.string({ nullable: true }),
    itemLimit: t.field({ type: "MinorUnits", nullable: true }),
    dailyLimit: t.field({ type: "MinorUnits", nullable: true }),
    monthlyCap: t.field({ type: "MinorUnits", nullable: true }),
    receiptRequiredAbove: t.field({ type: "MinorUnits", nullable: true }),
  }),
});

const PolicyInputType = builder.inputType("ExpensePolicyInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    profileId: t.field({ type: "Id", required: false, description: "Null is everyone." }),
    categoryId: t.field({ type: "Id", required: false, description: "Null is every category." }),
    itemLimit: t.field({ type: "MinorUnits", required: false }),
    dailyLimit: t.field({ type: "MinorUnits", required: false, description: "Left out, it stays as it is." }),
    monthlyCap: t.field({ type: "MinorUnits", required: false }),
    receiptRequiredAbove: t.field({ type: "MinorUnits", required: false }),
  }),
});

builder.queryFields((t) => ({
  expenseCategories: t.field({
    type: [ExpenseCategoryType],
    resolve: (_, _args, request) => asMember(request, listCategories),
  }),
  expensePolicies: t.field({
    type: pageType(ExpensePolicyType),
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => listPolicies(context, page)),
  }),
}));

builder.mutationFields((t) => ({
  saveExpenseCategory: t.field({
    type: "Id",
    args: { input: t.arg({ type: CategoryInputType }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveCategory(context, parseInput(expenseCategoryInput, input))),
  }),
  saveExpensePolicy: t.field({
    type: "Id",
    args: { input: t.arg({ type: PolicyInputType }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => savePolicy(context, parseInput(policyInput, input))),
  }),
  deleteExpensePolicy: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => deletePolicy(context, id)),
  }),
}));
