import {
  anOpenRun,
  aPaidAdvance,
  approvedExpenses,
  CANCEL_RUN,
  CONFIRM_BANK_ACCOUNT,
  CONFIRM_BANK_ACCOUNTS,
  CORRECT_RUN_DATE,
  EXPORT_RUN,
  IBAN,
  MARK_RUN_PAID,
  NEW_RUN,
  payBack,
  PAYER,
  paymentsOfRun,
  RECORD_REPAYMENT,
  REOPEN_RUN,
  SAVE_BANK_ACCOUNT,
  SAVE_PAYMENT_SETTINGS,
  setUpPayments,
  START_RUN,
  UNDO_REPAYMENT,
} from "@hr/testing/reimbursements";
import { PAST_DAYS } from "@hr/testing/trips";
import { ANY_EMPLOYEE, ANY_HR_OR_FINANCE, only, withFinance } from "../answers.ts";

const aRunId = async (company) => ({ id: await anOpenRun(company) });
const aPaymentId = async (company) => (await paymentsOfRun(company.hr, await anOpenRun(company), "id"))[0];

const aPaidRunId = async (company) => ({ id: await company.hr.send(MARK_RUN_PAID, await aRunId(company)) });

async function aRepaymentId(company) {
  await aPaidAdvance(company, 100_00, PAST_DAYS);
  return { id: await payBack(company, 100_00) };
}

async function somethingDue(company) {
  await setUpPayments(company);
  await approvedExpenses(company, {});
  return { input: NEW_RUN };
}

export const operations = {
  bankAccount: {
    answers: only("owner", "hr", "finance"),
    document: "query ($id: Id!) { bankAccount(memberId: $id) { iban } }",
    arrange: ({ employee }) => ({ id: employee.id }),
  },
  saveBankAccount: {
    answers: only("owner", "hr", "finance"),
    document: SAVE_BANK_ACCOUNT,
    arrange: ({ employee }) => ({ input: { memberId: employee.id, holder: employee.name, iban: IBAN } }),
  },
  confirmBankAccount: {
    answers: { ...only("owner", "finance"), hr: "ACCOUNT_ENTERED_BY_YOU" },
    document: CONFIRM_BANK_ACCOUNT,
    async arrange({ hr, employee }) {
      const input = { memberId: employee.id, holder: employee.name, iban: IBAN };
      await hr.send(SAVE_BANK_ACCOUNT, { input });
      return { input };
    },
  },
  accountsToConfirm: {
    answers: ANY_HR_OR_FINANCE,
    document: "{ accountsToConfirm { items { memberId } } }",
    async arrange({ hr, employee }) {
      await hr.send(SAVE_BANK_ACCOUNT, { input: { memberId: employee.id, holder: employee.name, iban: IBAN } });
    },
  },
  confirmBankAccounts: {
    answers: { ...only("finance"), hr: "ACCOUNT_ENTERED_BY_YOU" },
    document: CONFIRM_BANK_ACCOUNTS,
    async arrange({ hr, employee, colleague }) {
      const accounts = [employee, colleague].map(({ id, name }) => ({ memberId: id, holder: name, iban: IBAN }));
      for (const input of accounts) await hr.send(SAVE_BANK_ACCOUNT, { input });
      return { accounts };
    },
  },
  paymentSettings: {
    answers: ANY_HR_OR_FINANCE,
    document: "{ paymentSettings { holder iban } }",
    arrange: somethingDue,
  },
  savePaymentSettings: {
    answers: ANY_HR_OR_FINANCE,
    document: SAVE_PAYMENT_SETTINGS,
    arrange: () => ({ input: PAYER }),
  },
  nextPaymentRun: { answers: ANY_HR_OR_FINANCE, document: "{ nextPaymentRun { total } }" },
  duePayments: {
    answers: ANY_HR_OR_FINANCE,
    document: "{ duePayments { items { memberId } } }",
    arrange: somethingDue,
  },
  paymentRuns: { answers: ANY_HR_OR_FINANCE, document: "{ paymentRuns { items { id } } }" },
  paymentRun: {
    answers: only("hr", "finance"),
    document: "query ($id: Id!) { paymentRun(id: $id) { total } }",
    arrange: aRunId,
  },
  paymentsOfRun: {
    answers: only("hr", "finance"),
    document: "query ($id: Id!) { paymentsOfRun(runId: $id) { items { iban } } }",
    arrange: aRunId,
  },
  flaggedAccounts: {
    answers: only("hr", "finance"),
    document: "query ($id: Id!) { flaggedAccounts(runId: $id) { items { iban } } }",
    arrange: aRunId,
  },
  repayments: { answers: ANY_HR_OR_FINANCE, document: "{ repayments { items { memberId } } }", arrange: aRepaymentId },
  myDebt: { answers: withFinance(ANY_EMPLOYEE), document: "{ myDebt }" },
  myPayments: { answers: withFinance(ANY_EMPLOYEE), document: "{ myPayments { items { memberId } } }" },
  payment: {
    answers: only("owner", "hr", "finance"),
    document: "query ($id: Id!) { payment(id: $id) { iban } }",
    arrange: aPaymentId,
  },
  paymentLines: {
    answers: only("owner", "hr", "finance"),
    document: "query ($id: Id!) { paymentLines(paymentId: $id) { items { amount } } }",
    arrange: aPaymentId,
  },
  // The outsider starts a run of their own company, which is not set up for one.
  startPaymentRun: {
    answers: { ...only("hr", "finance"), outsider: "COMPANY_IBAN_MISSING" },
    document: START_RUN,
    arrange: somethingDue,
  },
  markPaymentRunPaid: { answers: only("hr", "finance"), document: MARK_RUN_PAID, arrange: aRunId },
  correctPaymentRunDate: { answers: only("hr", "finance"), document: CORRECT_RUN_DATE, arrange: aPaidRunId },
  reopenPaymentRun: { answers: only("hr", "finance"), document: REOPEN_RUN, arrange: aPaidRunId },
  cancelPaymentRun: { answers: only("hr", "finance"), document: CANCEL_RUN, arrange: aRunId },
  exportPaymentRun: {
    answers: only("hr", "finance"),
    document: EXPORT_RUN,
    arrange: async (company) => ({ id: await anOpenRun(company), file: "sepa" }),
  },
  undoRepayment: { answers: only("hr", "finance"), document: UNDO_REPAYMENT, arrange: aRepaymentId },
  recordRepayment: {
    answers: only("hr", "finance"),
    document: RECORD_REPAYMENT,
    async arrange(company) {
      await aPaidAdvance(company, 100_00, PAST_DAYS);
      return { input: { memberId: company.employee.id, date: "2027-03-01", amount: 100_00 } };
    },
  },
};
