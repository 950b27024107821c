import type { FastifyInstance } from "fastify";
import type { RunnerOptions } from "graphile-worker";
import { Piscina } from "piscina";
import { sessionTokens } from "./context/session-token.ts";
import { checkRowSecurity } from "./database/database.ts";
import type { Effects } from "./effects.ts";
import { expiryJob } from "./expiry/expiry-job.ts";
import { singleSignOnRoutes } from "./features/accounts/single-sign-on/routes.ts";
import { revokeOrphanedKeys } from "./features/api-keys/revoke-key.ts";
import { warnOfEndingKeysJob } from "./features/api-keys/warn-of-ending-keys.ts";
import { withdrawRequestsAfterLeaving } from "./features/approvals/after-leaving.ts";
import { approvalsJobs } from "./features/approvals/jobs.ts";
import { followNewManagers } from "./features/approvals/routing/follow-new-managers.ts";
import { followRightsChange } from "./features/approvals/routing/follow-rights-change.ts";
import { transferApprovals } from "./features/approvals/routing/transfer-approvals.ts";
import { addDefaultWorkflows } from "./features/approvals/workflows/default-workflows.ts";
import { keepRulesOfPastDays } from "./features/attendance/company-rules.ts";
import { countAheadJob } from "./features/attendance/counted-months/count-ahead-job.ts";
import { loadBankedDays } from "./features/attendance/extra-time/banked-time.ts";
import { followNewShifts } from "./features/attendance/reassign-work-days.ts";
import { settleAttendanceRequest } from "./features/attendance/settle-request.ts";
import { loadVoucherDates } from "./features/attendance/voucher-dates.ts";
import { reconcile } from "./features/cards/reconcile.ts";
import { remindHoldersJob } from "./features/cards/remind-holders.ts";
import { addDefaultExpenseCategories } from "./features/expenses/default-categories.ts";
import { fillFromReceipt } from "./features/expenses/fill-from-receipt.ts";
import { expensesJobs } from "./features/expenses/jobs.ts";
import { fetchRatesJob } from "./features/expenses/rates/fetch-rates.ts";
import { settleReport } from "./features/expenses/settle-report.ts";
import { addCountryHolidays } from "./features/holidays/country-holidays.ts";
import { openHoursBank } from "./features/leave/balances/hours-bank.ts";
import { changedAllowancesJob } from "./features/leave/balances/report-changed-allowances.ts";
import { feedRoutes } from "./features/leave/calendar/feed-routes.ts";
import { addDefaultAbsenceCategories } from "./features/leave/categories/default-categories.ts";
import { recountLeave } from "./features/leave/recount-leave.ts";
import { settleLeave } from "./features/leave/settle-leave.ts";
import { pushJobs } from "./features/notifications/push/jobs.ts";
import { organisationJobs } from "./features/organisation/jobs.ts";
import { withdrawRunTotals } from "./features/payroll/documents/run-totals.ts";
import { payrollJobs } from "./features/payroll/jobs.ts";
import { payslipsJobs } from "./features/payslips/jobs.ts";
import { moveToNewAddress } from "./features/people/change-email.ts";
import { deactivateLeaversJob } from "./features/people/deactivate-leavers.ts";
import { employFounder } from "./features/people/employments.ts";
import { personalDataExport } from "./features/people/personal-data/export-personal-data.ts";
import { auditSecondFactorChange } from "./features/people/second-factor/audit.ts";
import { statementExport } from "./features/recharge/export/export-statement.ts";
import { watchProjectBudgetsJob } from "./features/recharge/project-spend/watch-budgets.ts";
import { paymentRunExport } from "./features/reimbursements/export/export-run.ts";
import { saveImportedAccounts } from "./features/reimbursements/save-imported-accounts.ts";
import { reportExport } from "./features/reports/export-report.ts";
import { addStandardContract } from "./features/schedules/contracts/save-contract.ts";
import { addUsualHours } from "./features/schedules/usual-hours.ts";
import { loadWorkCalendars } from "./features/schedules/work-calendars.ts";
import { punchFileJobs } from "./features/terminals/files/jobs.ts";
import { settleUncorrectedDays } from "./features/terminals/files/settle-days.ts";
import { badgesExport } from "./features/terminals/kiosk/print-badges.ts";
import { timesheetsJobs } from "./features/timesheets/jobs.ts";
import { settleWeek } from "./features/timesheets/settle-week.ts";
import { freeAllowanceDay } from "./features/trips/allowance-days.ts";
import { settleTrip } from "./features/trips/settle-trip.ts";
import { watchBudget } from "./features/trips/watch-budget.ts";
import { removeFilesJob } from "./files/remove-files-job.ts";
import { fileRoutes } from "./files/routes.ts";
import { createReadLimit } from "./graphql/read-limit.ts";
import { graphqlRoutes } from "./graphql/routes.ts";
import { createApp } from "./http/create-app.ts";
import type { Job } from "./jobs/job.ts";
import { startWorkers } from "./jobs/start-workers.ts";
import { workerOptions } from "./jobs/worker.ts";
import { announceChange } from "./live/announce.ts";
import { startLiveUpdates } from "./live/live-updates.ts";
import { mailJob } from "./mail/mail-job.ts";
import type { Runtime, Services } from "./services.ts";

const effects: Effects = {
  async organisationCreated(context, founderHireDate, usualHours) {
    await addStandardContract(context);
    if (usualHours) await addUsualHours(context, usualHours);
    await employFounder(context, founderHireDate);
    await addDefaultWorkflows(context);
    await addCountryHolidays(context);
    await addDefaultAbsenceCategories(context);
    await addDefaultExpenseCategories(context);
    await fetchRatesJob.enqueue(context, null);
  },
  beforeOrganisationChanges: keepRulesOfPastDays,
  siteSaved: addCountryHolidays,
  calendarChanged: recountLeave,
  async shiftsChanged(context, memberIds, from) {
    await recountLeave(context, memberIds);
    await followNewShifts(context, memberIds, from);
    await announceChange(context.db, memberIds);
  },
  approversLeft: transferApprovals,
  async peopleLeft(context, memberIds) {
    await withdrawRequestsAfterLeaving(context, memberIds);
    await revokeOrphanedKeys(context);
  },
  managersChanged: followNewManagers,
  addressProved: moveToNewAddress,
  secondFactorChanged: auditSecondFactorChange,
  accountsImported: saveImportedAccounts,
  async rightsChanged(context, memberId) {
    await followRightsChange(context, memberId);
    await revokeOrphanedKeys(context);
  },
  loadWorkCalendars,
  hoursBankNeeded: openHoursBank,
  loadBankedDays,
  loadVoucherDates,
  correctionsUndone: settleUncorrectedDays,
  receiptRead: fillFromReceipt,
  tripSpendChanged: watchBudget,
  expensesChanged: (context, memberId) => reconcile(context, [memberId]),
  expenseVoided: freeAllowanceDay,
  paymentRunCancelled: withdrawRunTotals,
  approvalEnded: {
    timesheet: settleWeek,
    expense: settleReport,
    leave: settleLeave,
    trip: settleTrip,
    attendance: settleAttendanceRequest,
  },
};

const jobs: Job[] = [
  mailJob,
  expiryJob,
  removeFilesJob,
  ...pushJobs,
  ...organisationJobs,
  personalDataExport,
  deactivateLeaversJob,
  warnOfEndingKeysJob,
  ...approvalsJobs,
  changedAllowancesJob,
  ...expensesJobs,
  countAheadJob,
  ...punchFileJobs,
  badgesExport,
  remindHoldersJob,
  ...timesheetsJobs,
  paymentRunExport,
  statementExport,
  watchProjectBudgetsJob,
  ...payrollJobs,
  ...payslipsJobs,
  reportExport,
];

export interface Server {
  app: FastifyInstance;
  runtime: Runtime;
  worker: RunnerOptions;
  startJobs: () => Promise<void>;
  /** Finishes what is under way, then closes everything, the database too. */
  close: () => Promise<void>;
}

export async function createServer(services: Services): Promise<Server> {
  const { database, log } = services;
  await checkRowSecurity(database);
  const runtime: Runtime = {
    ...services,
    effects,
    live: await startLiveUpdates(database.ownerPool.options, log),
    readLimit: createReadLimit(database.requestConnections),
    // A thread keeps the memory of its largest export until it ends.
    threads: new Piscina({ minThreads: 0, maxThreads: 2, idleTimeout: 60_000 }),
    tokens: await sessionTokens(services),
  };

  const app = await createApp(services);
  for (const routes of [graphqlRoutes, fileRoutes, feedRoutes, singleSignOnRoutes]) {
    await app.register((scope) => routes(scope, runtime));
  }

  let stopJobs: (() => Promise<void>) | undefined;
  return {
    app,
    runtime,
    worker: workerOptions(runtime, jobs),
    async startJobs() {
      stopJobs = await startWorkers(runtime, jobs);
    },
    async close() {
      await Promise.all([app.close(), stopJobs?.()]);
      await Promise.all([runtime.live.close(), runtime.threads.destroy()]);
      await database.close();
    },
  };
}
