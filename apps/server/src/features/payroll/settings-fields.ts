import { parseInput } from "@hr/rules/input/parse-input";
import { payrollSettingsInput } from "@hr/rules/payroll/inputs";
import type { PayrollSettings } from "@hr/rules/payroll/pay-codes";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { loadPayrollSettingsToEdit, savePayrollSettings } from "./settings.ts";

function settingFields<Field>(text: () => Field): Record<keyof PayrollSettings, Field> {
  return {
    companyCode: text(),
    ordinary: text(),
    overtime: text(),
    restDayOvertime: text(),
    night: text(),
    trip: text(),
    smartWorking: text(),
    voucher: text(),
  };
}

const SettingsType = builder.simpleObject("PayrollSettings", { fields: (t) => settingFields(() => t.string()) });
const SettingsInput = builder.inputType("PayrollSettingsInput", { fields: (t) => settingFields(() => t.string()) });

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
