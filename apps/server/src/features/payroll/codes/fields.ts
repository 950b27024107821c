import { parseInput } from "@hr/rules/input/parse-input";
import { CODE_GROUPS } from "@hr/rules/payroll/code-set";
import { codeSetInput } from "@hr/rules/payroll/inputs";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../../graphql/paging.ts";
import { sessionOf } from "../../accounts/deliver-token.ts";
import { ItemNameType } from "../settings-fields.ts";
import { consultantKeepsCodes, letConsultantKeepCodes } from "./access.ts";
import { listPayrollNumbers, loadCodeSet, loadCodeSetOfClient } from "./queries.ts";
import { saveCodes } from "./save-codes.ts";

const GroupType = builder.enumType("CodeGroup", { values: CODE_GROUPS });

const ItemType = builder.simpleObject("CodedItem", {
  fields: (t) => ({
    key: t.string(),
    group: t.field({ type: GroupType }),
    name: t.field({ type: ItemNameType }),
    code: t.string(),
  }),
});

const CodeSetType = builder.simpleObject("PayrollCodes", {
  fields: (t) => ({ companyCode: t.string(), items: t.field({ type: [ItemType] }) }),
});

const NumberType = builder.simpleObject("PayrollNumber", {
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string(), payrollNumber: t.string({ nullable: true }) }),
});

const CodeInput = builder.inputType("PayCodeInput", { fields: (t) => ({ key: t.string(), code: t.string() }) });

const NumberInput = builder.inputType("PayrollNumberInput", {
  fields: (t) => ({ memberId: t.field({ type: "Id" }), payrollNumber: t.string({ required: false }) }),
});

const CodeSetInput = builder.inputType("PayrollCodesInput", {
  description: "Whatever is not named stays as it is.",
  fields: (t) => ({
    companyCode: t.string({ required: false }),
    codes: t.field({ type: [CodeInput], defaultValue: [] }),
    numbers: t.field({ type: [NumberInput], defaultValue: [] }),
    month: t.field({ type: "Month", required: false, description: "A closed month that is to have them too." }),
  }),
});

builder.queryFields((t) => ({
  consultantKeepsCodes: t.boolean({ resolve: (_, _args, request) => asMember(request, consultantKeepsCodes) }),
  payrollCodes: t.field({ type: CodeSetType, resolve: (_, _args, request) => asMember(request, loadCodeSet) }),
  payrollCodesOfClient: t.field({
    type: CodeSetType,
    args: { memberId: t.arg({ type: "Id" }) },
    resolve: async (_, { memberId }, request) =>
      loadCodeSetOfClient(request.runtime, (await sessionOf(request)).accountId, memberId),
  }),
  payrollNumbers: t.field({
    type: pageType(NumberType),
    args: { month: t.arg({ type: "Month" }), search: t.arg.string({ defaultValue: "" }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, args, request) => asMember(request, (context) => listPayrollNumbers(context, args)),
  }),
}));

builder.mutationFields((t) => ({
  letConsultantKeepCodes: t.boolean({
    args: { allowed: t.arg.boolean() },
    resolve: (_, { allowed }, request) => asMember(request, (context) => letConsultantKeepCodes(context, allowed)),
  }),
  savePayrollCodes: t.int({
    nullable: true,
    description: "Gives the number of the month's new version, if it made one.",
    args: { input: t.arg({ type: CodeSetInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveCodes(context, parseInput(codeSetInput, input))),
  }),
}));
