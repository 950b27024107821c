import { addDays } from "@hr/rules/calendar/dates";
import { markRunPaid } from "../../src/features/reimbursements/mark-run-paid.ts";
import { saveBankAccount } from "../../src/features/reimbursements/save-bank-account.ts";
import { loadPaymentSettings, savePaymentSettings } from "../../src/features/reimbursements/settings.ts";
import { startRun } from "../../src/features/reimbursements/start-run.ts";
import { FOUNDER } from "./cast.ts";
import { act, localTime, personNamed, type Demo } from "./demo.ts";

// The bank code 99999 is made up.
const COMPANY_IBAN = "IT33Z9999901600000000104200";
const IBANS = {
  "Elena Conti": "IT14C9999901600000000111519",
  "Marco Bianchi": "IT95E9999901600000000118838",
  "Giulia Rossi": "IT58Z9999901600000000126157",
  "Luca Ferrari": "IT30Y9999901600000000133476",
  "Sara Colombo": "IT10Z9999901600000000140795",
  "Federico Bruno": "IT43P9999901600000000148114",
};

// He has expenses to be paid.
const UNCONFIRMED = { holder: "Davide Esposito", iban: "IT35T9999901600000000155433" };
const FIXED_CODES: Record<string, string> = {
  vat: "18.20",
  foreignVat: "18.25",
  advances: "18.45",
  owed: "18.46",
  bank: "24.05",
  payroll: "52.10",
  companyCard: "52.40",
  prepaid: "52.45",
};

const PART_CODES = {
  mileage: "0421",
  allowanceHome: "0430",
  allowanceAbroad: "0431",
  aboveLimit: "0435",
  untraceable: "0425",
  offsets: "0890",
};

/** Sets payments up, and pays all that has been approved so far. */
export async function seedFirstPaymentRun(demo: Demo): Promise<void> {
  const date = addDays(demo.period.end, -24);
  for (const [holder, iban] of Object.entries(IBANS)) {
    await act(demo, personNamed(demo, holder), localTime(date, "10:30"), (context) =>
      saveBankAccount(context, { memberId: context.member.id, holder, iban }),
    );
  }

  await act(demo, personNamed(demo, FOUNDER.name), localTime(date, "11:00"), async (context) => {
    const settings = await loadPaymentSettings(context);
    const accounts = settings.accounts.map(({ key }, index) => ({ key, code: FIXED_CODES[key] ?? `68.${10 + index}` }));
    await savePaymentSettings(context, {
      ...settings,
      iban: COMPANY_IBAN,
      cuc: "0012345A",
      payCode: "0420",
      partCodes: PART_CODES,
      accounts,
    });

    await markRunPaid(context, await startRun(context, { route: "bank", date, skipIncomplete: false }), date);
    await saveBankAccount(context, { memberId: personNamed(demo, UNCONFIRMED.holder).id, ...UNCONFIRMED });
  });
}
