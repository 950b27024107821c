import { setup } from "xstate";
import { z } from "zod";
import { dateField } from "../input/fields.ts";
import { nextStatus } from "../lifecycle.ts";
import type { MinorUnits } from "../money/currency.ts";
import { Refusal } from "../refusals/refusal.ts";

export const PAYMENT_ROUTES = ["bank", "payroll"] as const;
export type PaymentRoute = (typeof PAYMENT_ROUTES)[number];

export const RUN_STATUSES = ["open", "paid", "cancelled"] as const;
export type RunStatus = (typeof RUN_STATUSES)[number];
export type RunEvent = "pay" | "cancel" | "reopen";

export const RUN_FILES = ["sepa", "cbi", "payrollCsv", "payrollXlsx", "journalCsv", "journalXlsx"] as const;
export type RunFile = (typeof RUN_FILES)[number];

const PAYING_FILES: Record<PaymentRoute, RunFile[]> = { bank: ["sepa", "cbi"], payroll: ["payrollCsv", "payrollXlsx"] };
const NAMES_IN_A_REFUSAL = 10;

export const runInput = z.object({
  route: z.enum(PAYMENT_ROUTES),
  date: dateField,
  /** Leaves those who lack an IBAN or a payroll number for a later run. */
  skipIncomplete: z.boolean(),
});
export type RunInput = z.output<typeof runInput>;

const runLifecycle = setup({}).createMachine({
  initial: "open",
  states: { open: { on: { pay: "paid", cancel: "cancelled" } }, paid: { on: { reopen: "open" } }, cancelled: {} },
});

export function nextRunStatus(status: RunStatus, event: RunEvent): RunStatus {
  const next = nextStatus(runLifecycle, status, { type: event });
  if (!next) throw new Refusal(event === "reopen" ? "RUN_NOT_PAID" : "RUN_HAS_ENDED");
  return next;
}

/** A run is paid one way, so it never has both a bank file and a payroll file. */
export function filesOf({
  route,
  status,
  total,
}: {
  route: PaymentRoute;
  status: RunStatus;
  total: MinorUnits;
}): RunFile[] {
  if (status === "cancelled") return [];
  // An advance may cover a whole run, and payroll still has to tax its taxable parts.
  return [...(total > 0 || route === "payroll" ? PAYING_FILES[route] : []), "journalCsv", "journalXlsx"];
}

export function isJournal(file: RunFile): boolean {
  return file === "journalCsv" || file === "journalXlsx";
}

interface Payee {
  name: string;
  amount: MinorUnits;
  iban: string | null;
  payrollNumber: string | null;
}

/** Someone who receives nothing needs no details. */
export function lacksDetails({ amount, iban, payrollNumber }: Payee, route: PaymentRoute): boolean {
  return amount > 0 && !(route === "bank" ? iban : payrollNumber);
}

export function checkPayees(payees: Payee[], route: PaymentRoute): void {
  if (payees.length === 0) throw new Refusal("NOTHING_TO_PAY");
  const lacking = payees.filter((payee) => lacksDetails(payee, route)).map(({ name }) => name);
  if (lacking.length === 0) return;

  const names = lacking.slice(0, NAMES_IN_A_REFUSAL).join(", ") + (lacking.length > NAMES_IN_A_REFUSAL ? ", …" : "");
  throw new Refusal(route === "bank" ? "PAYEES_WITHOUT_IBAN" : "PAYEES_WITHOUT_PAYROLL_NUMBER", { values: { names } });
}
