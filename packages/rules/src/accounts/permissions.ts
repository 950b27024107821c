export const PERMISSIONS = [
  /** Change the settings, sites, holidays, categories, policies, rates, workflows, projects and customers. */
  "organisation.manage",
  /** Pick from the lists of colleagues, sites, projects, customers and expense categories. */
  "directory.view",
  "audit.view",
  /** Make and revoke API keys. A key stops when its maker loses this. */
  "apiKeys.manage",
  "home.view",
  "files.upload",

  /** Invite, edit and deactivate people, and set their terms and role. */
  "people.manage",
  "people.import",
  /** Export all that is held about a person. */
  "people.export",
  /** Set the retention period, and erase a leaver's personal data. */
  "people.erase",
  /** Be somebody's manager, and add approval steps for that team. */
  "team.lead",

  /** Have an inbox, be named as an approver or a delegate, and withdraw a request of one's own. */
  "approvals.takePart",
  /** Get the steps that are for HR, and decide or reassign any other step. */
  "approvals.decideAny",

  "attendance.clock",
  "attendance.view",
  /** Ask for a correction of a day, and declare smart working. */
  "attendance.correct",
  /** Correct or accept others' days at once, set smart-working allowances, and take back a past day of smart working. */
  "attendance.manage",
  /** Import files of punches, and resolve the punches that wait. */
  "attendance.import",
  /** Pair and revoke kiosks, print badges and give PINs. */
  "kiosks.manage",

  /** Decide what becomes of other people's extra time. */
  "extraTime.decide",
  /** Change and publish other people's shifts. */
  "roster.plan",

  "timesheets.enter",
  "timesheets.view",
  "timesheets.import",
  /** Return an approved week to draft. */
  "timesheets.manage",

  /** See that colleagues are away, but not why. */
  "calendar.view",
  "leave.request",
  "leave.view",
  /** Cancel or shorten any leave, change balances, and book shutdowns. */
  "leave.manage",

  "expenses.claim",
  "expenses.view",
  "expenses.amend",

  "trips.request",
  "trips.view",
  /** Extend, cancel, close and reopen trips. */
  "trips.manage",

  "payments.view",
  /** Start and end payment runs, pay advances, record repayments, and keep the company's bank account and cards. */
  "payments.manage",
  "bankAccounts.manage",

  "recharge.review",
  "recharge.bill",
  /** Keep the billing rates, and see what hours earn: on statements, in reports and on every project's page. */
  "billingRates.manage",
  /** Keep people's cost rates, and see projects' costs and margins. */
  "costRates.manage",
  /** A report also needs the permission to view its records. */
  "reports.run",

  /** Read and download payroll months, and the documents that are shared with payroll. */
  "payroll.view",
  /** Close months, and keep the pay codes and the documents. */
  "payroll.manage",
  /** Have the company as a client, and be told when a month or a document is ready. */
  "payroll.receive",

  /** Upload, publish and withdraw personal documents. Without the next one, only one's own uploads, if HR allows it. */
  "payslips.deliver",
  /** See every upload, and decide whether consultants may deliver. */
  "payslips.manage",
] as const;

export type Permission = (typeof PERMISSIONS)[number];

/**
 * Whom a permission is over: its holder, those who report to them, those of their team who have no e-mail address,
 * those who work at the sites that they were given, or everyone.
 */
export const SCOPES = ["self", "team", "teamWithoutEmail", "sites", "everyone"] as const;

export type Scope = (typeof SCOPES)[number];
