import type { CalendarDate, CalendarMonth } from "@hr/rules/calendar/dates";
import type { StatementScope } from "@hr/rules/recharge/statement";
import type { ReportQuery } from "@hr/rules/reports/query";

type None = Record<never, never>;

/** A report's setup travels in its address, so that it can be reloaded, or sent to a colleague as a link. */
export type ReportParams = Partial<Record<keyof ReportQuery | "rolling", string>>;

export interface SelectionParams {
  month: CalendarMonth;
  version?: string;
  siteId?: string;
}

/** Every screen, with its parameters. They are its component's props and travel in its address, so each is a string. */
export interface ScreenParams {
  myProfile: None;
  devices: None;
  credits: None;
  password: None;
  secondFactor: None;
  organisations: None;

  newOrganisation: None;
  organisation: None;
  areas: None;
  signInSettings: None;
  sites: None;
  site: { id?: string };
  profiles: None;
  profile: { id?: string };
  customers: None;
  customer: { id?: string };
  importCustomers: None;
  projects: None;
  project: { id?: string };
  importProjects: None;
  billingRates: { projectId?: string };
  costRates: None;
  audit: None;

  people: None;
  invitePerson: { role?: string };
  importPeople: None;
  person: { id: string };
  personDetails: { id: string };
  personTerms: { id: string; from?: string };

  notices: None;
  clockReminders: None;
  noticePreferences: None;

  apiKeys: None;

  inbox: None;
  request: { subject: string; id: string; partId?: string };
  approvalSettings: None;
  teamWorkflow: { subject: string };
  workflows: None;
  workflow: { subject: string };

  holidays: None;
  holiday: { id?: string; siteId?: string };
  importHolidays: { country?: string };

  roster: { date?: CalendarDate };
  myShifts: { date?: CalendarDate };
  shifts: None;
  shift: { id?: string; from?: string };
  schedules: None;
  schedule: { id?: string; from?: string };
  contracts: None;
  contract: { id?: string; from?: string };
  assignTerms: None;

  leave: { memberId?: string };
  personLeave: { memberId?: string };
  newLeave: { memberId?: string; date?: string };
  leaveRequest: { id: string };
  leaveLedger: { memberId: string; categoryId: string };
  teamCalendar: { month?: string };
  calendarFeed: None;
  leaveBalances: None;
  importOpeningBalances: None;
  importBookedLeave: None;
  shutdowns: None;
  newShutdown: None;
  shutdown: { id: string };
  absenceCategories: None;
  absenceCategory: { id?: string };

  expenses: None;
  expense: { id?: string; tripId?: string };
  amendExpense: { id: string };
  expenseReports: None;
  expenseReport: { id: string };
  editExpenseReport: { id?: string; tripId?: string };
  expenseCategories: None;
  expensePolicies: None;
  mileageRates: None;
  currencyRates: None;

  trips: None;
  trip: { id: string };
  tripRequest: { id?: string };
  tripAllowances: { tripId: string };
  budgets: None;
  allowanceRates: None;

  cardStatements: { view?: string };
  cardStatement: { id: string };
  importCardStatement: None;
  myCharges: None;
  cardCharge: { id: string };
  companyCards: None;

  clock: None;
  attendance: { memberId?: string; month?: CalendarMonth };
  attendanceDay: { memberId?: string; date?: CalendarDate };
  attendanceCorrection: { memberId?: string; date?: CalendarDate };
  teamAttendance: { month?: CalendarMonth; view?: string; siteId?: string };
  personAttendance: { memberId?: string; month?: CalendarMonth };
  extraTime: { weekStart?: CalendarDate; view?: string };
  personExtraTime: { memberId: string; month: CalendarMonth };
  attendanceSettings: None;
  smartWorkingAllowances: None;
  kiosks: None;

  timesheet: { weekStart?: string };
  timeEntry: { id?: string; date?: string; tripId?: string };
  importTrackerWeek: { weekStart?: string };
  importHours: None;
  teamTimesheets: { weekStart?: string };
  teamTimesheet: { id: string };
  timeTracker: None;
  trackerConnection: None;

  punchFiles: None;
  importPunches: None;
  waitingPunches: { month?: CalendarMonth };

  payments: { view?: string };
  newPaymentRun: None;
  paymentRun: { id: string };
  paymentSettings: None;
  taxFreeLimits: None;
  bankAccount: { memberId?: string };
  accountsToConfirm: None;
  reimbursements: None;
  reimbursement: { id: string };

  recharge: { view?: string };
  draftStatement: StatementScope;
  billedStatement: { id: string };
  followedProjects: None;
  projectSpend: { id: string };

  monthClose: { month?: CalendarMonth; view?: string; siteId?: string };
  payroll: { month?: CalendarMonth };
  payrollPerson: SelectionParams & { id: string };
  payrollFiles: SelectionParams;
  payrollChanges: { month: CalendarMonth; version: string; since?: string };
  payrollCodes: { month: CalendarMonth };
  payrollLayout: { month: CalendarMonth; id?: string };
  documents: None;
  clients: None;
  payCodes: None;
  documentSettings: None;

  myDocuments: None;
  payslips: None;
  delivery: { id: string };

  retention: None;
  erasePerson: { id: string };

  reports: ReportParams & { savedId?: string };
  reportRecords: ReportParams;

  home: None;
  editHome: None;

  settings: None;
  more: None;
  sync: None;
  notFound: None;
}

export type ScreenName = keyof ScreenParams;
