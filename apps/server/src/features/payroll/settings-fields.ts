import { parseInput } from "@hr/rules/input/parse-input";
import { payrollSettingsInput } from "@hr/rules/payroll/inputs";
import { DEFAULT_PAYROLL_SETTINGS } from "@hr/rules/payroll/pay-codes";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { loadPayrollSettings, savePayrollSettings } from "./settings.ts";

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

builder.mutationField("savePayrollSettings", (t) =>
  t.boolean({
    args: { input: t.arg({ type: SettingsInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => savePayrollSettings(context, parseInput(payrollSettingsInput, input))),
  }),
);
