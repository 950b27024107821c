import { parseInput } from "@hr/rules/input/parse-input";
import { payItemsInput, payrollSettingsInput } from "@hr/rules/payroll/inputs";
import { DEFAULT_PAYROLL_SETTINGS } from "@hr/rules/payroll/pay-codes";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { hasConsultant } from "./consultants.ts";
import { PayItemType } from "./month/types.ts";
import { listPayItems, loadPayrollSettings, savePayItems, savePayrollSettings } from "./settings.ts";

function settingFields<Field>(fieldFor: (defaultValue: string) => Field): Record<string, Field> {
  return Object.fromEntries(Object.entries(DEFAULT_PAYROLL_SETTINGS).map(([key, code]) => [key, fieldFor(code)]));
}

const SettingsType = builder.simpleObject("PayrollSettings", { fields: (t) => settingFields(() => t.string()) });
const SettingsInput = builder.inputType("PayrollSettingsInput", {
  fields: (t) => settingFields((defaultValue) => t.string({ defaultValue })),
});

builder.queryField("payrollSettings", (t) =>
  t.field({ type: SettingsType, resolve: (_, _args, request) => asMember(request, loadPayrollSettings) }),
);

builder.queryField("hasPayrollConsultant", (t) =>
  t.boolean({ resolve: (_, _args, request) => asMember(request, hasConsultant) }),
);

builder.mutationField("savePayrollSettings", (t) =>
  t.boolean({
    args: { input: t.arg({ type: SettingsInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => savePayrollSettings(context, parseInput(payrollSettingsInput, input))),
  }),
);

export const ItemNameType = builder.simpleObject("PayItemName", {
  fields: (t) => ({ en: t.string(), it: t.string() }),
});

export const PayItemRowType = builder.simpleObject("PayItemRow", {
  fields: (t) => ({
    key: t.string(),
    item: t.field({ type: PayItemType }),
    code: t.string(),
    name: t.field({ type: ItemNameType }),
  }),
});

const ItemNameInput = builder.inputType("PayItemNameInput", { fields: (t) => ({ en: t.string(), it: t.string() }) });

const ItemInput = builder.inputType("PayItemInput", {
  fields: (t) => ({
    key: t.string({ description: "For a new item, a UUID that the caller makes." }),
    item: t.field({ type: PayItemType }),
    code: t.string(),
    name: t.field({ type: ItemNameInput }),
  }),
});

const ItemsInput = builder.inputType("PayItemsInput", {
  fields: (t) => ({
    companyCode: t.string({ required: false }),
    items: t.field({ type: [ItemInput], defaultValue: [] }),
    deletedKeys: t.stringList({ defaultValue: [] }),
  }),
});

builder.queryField("payItems", (t) =>
  t.field({ type: [PayItemRowType], resolve: (_, _args, request) => asMember(request, listPayItems) }),
);

builder.mutationField("savePayItems", (t) =>
  t.boolean({
    description: "Whatever is not named stays as it is.",
    args: { input: t.arg({ type: ItemsInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => savePayItems(context, parseInput(payItemsInput, input))),
  }),
);
