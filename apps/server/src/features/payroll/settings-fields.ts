import { parseInput } from "@hr/rules/input/parse-input";
import { payrollSettingsInput } from "@hr/rules/payroll/inputs";
import { DEFAULT_PAYROLL_SETTINGS, type PayrollSettings } from "@hr/rules/payroll/pay-codes";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { loadPayrollSettingsToEdit, savePayrollSettings } from "./settings.ts";

function settingFields<Field>(text: (key: keyof PayrollSettings) => Field): Record<keyof PayrollSettings, Field> {
  return {
    companyCode: text("companyCode"),
    ordinary: text("ordinary"),
    overtime: text("overtime"),
    restDayOvertime: text("restDayOvertime"),
    holiday: text("holiday"),
    unexplained: text("unexplained"),
    shortfall: text("shortfall"),
    night: text("night"),
    trip: text("trip"),
    smartWorking: text("smartWorking"),
    voucher: text("voucher"),
  };
}

const SettingsType = builder.simpleObject("PayrollSettings", { fields: (t) => settingFields(() => t.string()) });
const SettingsInput = builder.inputType("PayrollSettingsInput", {
  fields: (t) => settingFields((key) => t.string({ defaultValue: DEFAULT_PAYROLL_SETTINGS[key] })),
});

builder.queryField("payrollSettings", (t) =>
  t.field({ type: SettingsType, resolve: (_, _args, request) => asMember(request, loadPayrollSettingsToEdit) }),
);

builder.mutationField("savePayrollSettings", (t) =>
  t.boolean({
    args: { input: t.arg({ type: SettingsInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => savePayrollSettings(context, parseInput(payrollSettingsInput, input))),
  }),
);
