import { parseInput } from "@hr/rules/input/parse-input";
import { LEAVE_UNITS } from "@hr/rules/leave/amounts";
import { ABSENCE_KINDS, absenceCategoryInput, ACCRUALS } from "@hr/rules/leave/category";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { listCategories, showCategory } from "./category-queries.ts";
import { saveAbsenceCategory } from "./save-category.ts";

export const LeaveUnitType = builder.enumType("LeaveUnit", { values: LEAVE_UNITS });
export const AbsenceKindType = builder.enumType("AbsenceKind", { values: ABSENCE_KINDS });
const AccrualType = builder.enumType("Accrual", { values: ACCRUALS });

export const BalancePolicyType = builder.simpleObject("BalancePolicy", {
  fields: (t) => ({
    accrual: t.field({ type: AccrualType }),
    allowance: t.float(),
    carryOverLimit: t.float({ nullable: true }),
    expiryMonth: t.int({ nullable: true }),
  }),
});

const AbsenceCategoryType = builder.simpleObject("AbsenceCategory", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    payCode: t.string(),
    kind: t.field({ type: AbsenceKindType }),
    unit: t.field({ type: LeaveUnitType }),
    byTheHour: t.boolean({ description: "It counts in days, but can also be taken by the hour." }),
    deducts: t.boolean(),
    policy: t.field({ type: BalancePolicyType, description: "That of the current year." }),
    countsCalendarDays: t.boolean(),
    needsApproval: t.boolean(),
    needsCertificate: t.boolean(),
    active: t.boolean(),
  }),
});

const BalancePolicyInput = builder.inputType("BalancePolicyInput", {
  description: "Holds from the current year on. Earlier years keep the policy that they had.",
  fields: (t) => ({
    accrual: t.field({ type: AccrualType, defaultValue: "grantedYearly" }),
    allowance: t.float(),
    carryOverLimit: t.float({ required: false }),
    expiryMonth: t.int({ required: false }),
  }),
});

const AbsenceCategoryInput = builder.inputType("AbsenceCategoryInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    name: t.string(),
    payCode: t.string({ defaultValue: "" }),
    unit: t.field({ type: LeaveUnitType, defaultValue: "days" }),
    kind: t.field({ type: AbsenceKindType, required: false, description: "Without it, it stays as it is." }),
    byTheHour: t.boolean({ required: false, description: "Without it, it stays as it is." }),
    deducts: t.boolean({ defaultValue: true }),
    policy: t.field({ type: BalancePolicyInput }),
    countsCalendarDays: t.boolean({ defaultValue: false }),
    needsApproval: t.boolean({ defaultValue: true }),
    needsCertificate: t.boolean({ defaultValue: false }),
    active: t.boolean({ defaultValue: true }),
  }),
});

builder.queryFields((t) => ({
  absenceCategories: t.field({
    type: [AbsenceCategoryType],
    args: { includeArchived: t.arg.boolean({ defaultValue: false }) },
    resolve: (_, { includeArchived }, request) =>
      asMember(request, (context) => listCategories(context, includeArchived)),
  }),
  absenceCategory: t.field({
    type: AbsenceCategoryType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => showCategory(context, id)),
  }),
}));

builder.mutationField("saveAbsenceCategory", (t) =>
  t.field({
    type: "Id",
    args: { input: t.arg({ type: AbsenceCategoryInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveAbsenceCategory(context, parseInput(absenceCategoryInput, input))),
  }),
);
