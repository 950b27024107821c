"""
Leave or a trip. Which of the two, and why, is told only to those who may see the person's records.
"""
type Absence implements LeaveSpan {
  categoryName: String
  destination: String
  end: Date!
  endTime: String
  halfEnd: Boolean!
  halfStart: Boolean!
  leaveId: Id
  pending: Boolean!
  start: Date!
  startTime: String
}

type AbsenceCategory {
  active: Boolean!

  """It counts in days, but can also be taken by the hour."""
  byTheHour: Boolean!
  countsCalendarDays: Boolean!
  deducts: Boolean!
  id: Id!
  kind: AbsenceKind!
  name: String!
  needsApproval: Boolean!
  needsCertificate: Boolean!
  payCode: String!

  """That of the current year."""
  policy: BalancePolicy!
  unit: LeaveUnit!
}

input AbsenceCategoryInput {
  active: Boolean! = true

  """Without it, it stays as it is."""
  byTheHour: Boolean
  countsCalendarDays: Boolean! = false
  deducts: Boolean! = true
  id: Id

  """Without it, it stays as it is."""
  kind: AbsenceKind
  name: String!
  needsApproval: Boolean! = true
  needsCertificate: Boolean! = false
  payCode: String! = ""
  policy: BalancePolicyInput!
  unit: LeaveUnit! = days
}

type AbsenceCount {
  count: Int!
  date: Date!
}

enum AbsenceKind {
  paid
  sickness
  unpaid
}

type AbsentPerson {
  absences: [Absence!]!
  id: Id!
  name: String!
}

type AbsentPersonPage {
  items: [AbsentPerson!]!
  nextOffset: Int
}

enum AccountFlag {
  changed
  new
  shared
}

enum Accrual {
  earnedMonthly
  grantedYearly
  lapsesMonthly
}

"""
A member who was given this account's address, and who moves to it with `confirmAddressChange`.
"""
type AddressChange {
  memberId: Id!
  organisationName: String!
}

enum AdvanceStatus {
  due
  none
  paid
  waived
}

type AllowanceClaim {
  amount: MinorUnits!
  cover: AllowanceCover!
  submitted: Boolean!
}

enum AllowanceCover {
  both
  lodging
  meals
  nothing
}

type AllowanceDay {
  changeable: Boolean!
  claim: AllowanceClaim
  date: Date!

  """Zero where no allowance is paid."""
  fullRate: MinorUnits!

  """
  By the traveller's expenses and, if they ask themselves, their meal voucher.
  """
  provided: AllowanceCover!
}

input AllowanceDayInput {
  cover: AllowanceCover!
  date: Date!
}

type AllowanceRate {
  abroad: MinorUnits!
  home: MinorUnits!
  id: Id!
  validFrom: Date!
}

input AllowanceRateInput {
  abroad: MinorUnits!
  home: MinorUnits!
  id: Id
  validFrom: Date!
}

type AllowanceRatePage {
  items: [AllowanceRate!]!
  nextOffset: Int
}

type AmountTotals {
  amount: MinorUnits!
  rows: Int!
}

type ApiKey {
  """The last characters of its token."""
  ending: String!
  expiresOn: Date!
  id: Id!

  """That date, or its maker's leaving date if that comes first."""
  lastDay: Date!

  """To within a minute."""
  lastUsedAt: Instant
  madeAt: Instant!
  madeByName: String!
  name: String!
  permissions: [ApiKeyPermission!]!
  status: ApiKeyStatus!
}

type ApiKeyPage {
  items: [ApiKey!]!
  nextOffset: Int
}

enum ApiKeyPermission {
  """
  Opens teamPresence, teamAttendance, attendanceMonth, attendanceDay, teamCalendar, leaveRequests, leaveBalances, teamLeaveBalances.
  """
  readAttendance

  """
  Opens expenseReports, expenseReport, expense, receiptLink, expenseCategories.
  """
  readExpenses

  """
  Opens payrollMonth, payrollPeople, payrollPerson, exportAttendance, export.
  """
  readPayroll

  """Opens people, person, sites, departments."""
  readPeople

  """
  Opens teamWeeks, timesheetReview, projects, project, customers, customer.
  """
  readTimesheets

  """
  Opens saveProject, saveCustomer, projects, project, customers, customer.
  """
  saveProjects

  """Opens sendPunches."""
  sendPunches
}

enum ApiKeyStatus {
  active
  expired
  revoked
}

type ApprovalHistory {
  """Newest first. A record never submitted has none."""
  rounds: [ApprovalRound!]!

  """
  False for an approver from outside the team once the record has changed.
  """
  seesRecord: Boolean!

  """The waiting step, if the caller may decide it."""
  stepToDecide: Id

  """The waiting step, if the caller may give it to someone else."""
  stepToReassign: Id
}

type ApprovalRound implements Submission {
  amount: MinorUnits
  days: Float
  end: Date!
  endedAt: Instant
  id: Id!
  minutes: Int

  """The HR member whose amendment started the round."""
  raisedByName: String
  requesterId: Id!
  requesterName: String!
  start: Date!
  status: ApprovalRoundStatus!
  steps: [ApprovalStep!]!
  subject: Subject!
  subjectId: Id!
  submittedAt: Instant!
  title: String!
  warnings: Int!
}

enum ApprovalRoundStatus {
  approved
  rejected
  waiting
  withdrawn
}

type ApprovalStep {
  """Null when it is for anyone in HR."""
  approverName: String
  comment: String!
  decidedAt: Instant
  decidedByName: String

  """Who stands in for the approver today."""
  delegateName: String

  """It waits, and there is nobody who may decide it."""
  hasNobody: Boolean!
  id: Id!
  onBehalfOfName: String
  projectMinutes: Int

  """Whose hours the step is about. Empty for the whole request."""
  projectNames: [String!]!
  reachedAt: Instant
  reassignedByName: String
  status: ApprovalStepStatus!
}

enum ApprovalStepStatus {
  approved
  dropped
  rejected
  upcoming
  waiting
}

enum ApproverKind {
  hr
  lead
  manager
  person
}

enum Area {
  cards
  clocking
  expenses
  payslips
  recharge
  shifts
  terminals
  timesheets
  trips
}

input AssignedGroupInput {
  """A date on which they are on the cycle's first day."""
  cycleStart: Date
  memberIds: [Id!]!
}

input AssignmentInput {
  contractId: Id
  groups: [AssignedGroupInput!]!

  """Left out, it stays. Null gives people their own hours."""
  scheduleId: Id
  validFrom: Date!
}

input AttendanceCorrectionInput {
  date: Date!
  memberId: Id
  punches: [TypedPunchInput!]!
  reason: String!

  """The punches that the typed ones stand in for."""
  replacesIds: [Id!]! = []
}

type AttendanceDay implements AttendanceMinutes {
  """The time between punches."""
  clockedMinutes: Int!
  completeness: Completeness!

  """What payroll counts of that: ordinary and extra time."""
  countedMinutes: Int!
  creditedMinutes: Int!
  date: Date!

  """Expected by the plan, less leave. None on a day that is not tracked."""
  dueMinutes: Int!
  explanation: [ExplanationLine!]!
  extraTime: ExtraTime!
  findings: [Finding!]!
  holiday: String
  leave: [AttendanceLeave!]!
  leaveMinutes: Int!
  nightMinutes: Int!
  ordinaryMinutes: Int!

  """Extra time on a working day, whatever becomes of it."""
  overtimeMinutes: Int!
  plan: PlannedDay!
  punches: [Punch!]!
  requests: [AttendanceRequest!]!

  """The same on a day off."""
  restDayOvertimeMinutes: Int!

  """For `correctDays`."""
  revision: String!
  shortMinutes: Int!
  smartWorking: Boolean!
  trip: Boolean!
  unexplainedMinutes: Int!
  voucher: Boolean!

  """Clocked and credited together."""
  workedMinutes: Int!
}

type AttendanceDayRecord {
  day: AttendanceDay!
  person: AttendancePerson!
  smartWorking: SmartWorkingBalance!
}

type AttendanceLeave {
  categoryId: Id!
  categoryName: String!
  minutes: Int!
  payCode: String!
}

interface AttendanceMinutes {
  """The time between punches."""
  clockedMinutes: Int!

  """What payroll counts of that: ordinary and extra time."""
  countedMinutes: Int!
  creditedMinutes: Int!

  """Expected by the plan, less leave. None on a day that is not tracked."""
  dueMinutes: Int!
  extraTime: ExtraTime!
  leaveMinutes: Int!
  nightMinutes: Int!
  ordinaryMinutes: Int!

  """Extra time on a working day, whatever becomes of it."""
  overtimeMinutes: Int!

  """The same on a day off."""
  restDayOvertimeMinutes: Int!
  shortMinutes: Int!
  unexplainedMinutes: Int!

  """Clocked and credited together."""
  workedMinutes: Int!
}

type AttendanceMonthRecord {
  days: [AttendanceDay!]!
  person: AttendancePerson!
  smartWorking: SmartWorkingBalance!
  totals: AttendanceTotals!
}

type AttendancePerson {
  id: Id!
  name: String!
}

type AttendanceRequest {
  cause: AttendanceRequestCause!
  date: Date!

  """It asks for a day of smart working to be taken back."""
  endsSmartWorking: Boolean!
  id: Id!
  reason: String!

  """It asks for the day to be smart working."""
  smartWorking: Boolean!
  status: AttendanceRequestStatus!
}

enum AttendanceRequestCause {
  correction
  forgottenOut
  lateOut
  otherSite
  outOfTurn
  outsideEmployment
  smartWorking
  wrongClock
}

type AttendanceRequestDetail {
  after: [Punch!]!
  before: [Punch!]!
  cause: AttendanceRequestCause!
  date: Date!
  endsSmartWorking: Boolean!
  memberId: Id!
  raisedByName: String
  reason: String!
  smartWorking: Boolean!
  status: AttendanceRequestStatus!
}

enum AttendanceRequestStatus {
  approved
  rejected
  replaced
  submitted
  withdrawn
}

type AttendanceRules {
  clocksPerDay: Int!
  overtimeToleranceMinutes: Int!
  voucherMinutes: Int
}

type AttendanceSettings {
  overtimeToleranceMinutes: Int!
  smartWorkingDays: Int!

  """Without it, the day on which each person was added."""
  trackedFrom: Date
  tripsEarnVouchers: Boolean!
  voucherHours: Float!
}

input AttendanceSettingsInput {
  overtimeToleranceMinutes: Int!
  smartWorkingDays: Int!
  trackedFrom: Date
  tripsEarnVouchers: Boolean
  voucherHours: Float!
}

type AttendanceTotals implements AttendanceMinutes {
  """The time between punches."""
  clockedMinutes: Int!

  """What payroll counts of that: ordinary and extra time."""
  countedMinutes: Int!
  creditedMinutes: Int!
  daysToCorrect: Int!
  daysToMend: Int! @deprecated(reason: "Use daysToCorrect.")

  """Expected by the plan, less leave. None on a day that is not tracked."""
  dueMinutes: Int!
  extraTime: ExtraTime!
  leaveMinutes: Int!
  nightMinutes: Int!
  ordinaryMinutes: Int!

  """Extra time on a working day, whatever becomes of it."""
  overtimeMinutes: Int!

  """The same on a day off."""
  restDayOvertimeMinutes: Int!
  shortMinutes: Int!
  smartWorkingDays: Int!
  unexplainedMinutes: Int!
  vouchers: Int!

  """Clocked and credited together."""
  workedMinutes: Int!
}

type AuditChange {
  after: String
  before: String
  label: String!
}

type AuditEntry {
  actorName: String!
  at: Instant!

  """If so, the caller is the key, and the actor is the person who made it."""
  byApiKey: Boolean!

  """
  The device that acted for them. Empty if it is unknown, or was the server.
  """
  callerName: String!
  changes: [AuditChange!]!
  id: String!
  summary: String!
}

type AuditEntryPage {
  items: [AuditEntry!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: RowCount
}

enum AuditTopic {
  corrections
  decisions
  payments
  payroll
  people
  settings
}

"""Each field answers the report's question of the same name."""
input BalanceAnswersInput {
  """When the figures stand. By default 1 January."""
  date: Date
  hourFraction: HourFraction
  meaning: BalanceMeaning
}

enum BalanceMeaning {
  earlierYears
  earnedSoFar
  wholeYear
}

type BalancePolicy {
  accrual: Accrual!
  allowance: Float!
  carryOverLimit: Float
  expiryMonth: Int
}

"""
Holds from the current year on. Earlier years keep the policy that they had.
"""
input BalancePolicyInput {
  accrual: Accrual! = grantedYearly
  allowance: Float!
  carryOverLimit: Float
  expiryMonth: Int
}

type BalanceTotals {
  """In the order of each person's balances."""
  left: [Float!]!
  rows: Int!
}

enum BandDay {
  dayOff
  free
  holiday
  rest
  saturday
  sunday
  weekday
}

enum BandTime {
  extra
  ordinary
  overtime
  supplementary
}

type BankAccount {
  holder: String!

  """Empty if there is none."""
  iban: String!
  name: String!

  """
  Who entered it in its owner's place. Nothing is paid into it until someone else has confirmed it.
  """
  proposedById: Id
  proposedByName: String
}

input BankAccountInput {
  holder: String!

  """Empty to remove the account."""
  iban: String!
  memberId: Id!
}

type BillableProjectHours {
  """The part of `minutes` from periods that were billed before."""
  earlierMinutes: Int!

  """Of the hours that have a rate. Null if none has."""
  hoursAmount: MinorUnits
  minutes: Int!
  projectCode: String!
  projectId: Id!
  projectName: String!

  """
  The hours without a rate. Zero where no rates are used, or may be seen.
  """
  unpricedMinutes: Int!
}

type BilledHeading implements RechargeHeading {
  customerId: Id!
  customerName: String!
  end: Date!

  """`total` and `hoursAmount` together."""
  grandTotal: MinorUnits!

  """Of the hours that have a rate. Null if none has."""
  hoursAmount: MinorUnits
  hoursOnly: Boolean!
  id: Id!
  invoiceReference: String!
  start: Date!

  """Of the expenses."""
  total: MinorUnits!
  undo: StatementUndo

  """
  The hours without a rate. Zero where no rates are used, or may be seen.
  """
  unpricedMinutes: Int!
}

type BilledHeadingPage {
  items: [BilledHeading!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: RowCount
}

type BillingRate implements HourlyRate {
  customerId: Id
  customerName: String
  id: Id!
  memberId: Id
  memberName: String
  perHour: MinorUnits!
  projectId: Id
  projectName: String
  validFrom: Date!

  """The day before the next rate of its kind."""
  validUntil: Date
}

"""
It names a customer, a project, or a project and a person. The most specific rate of a day applies.
"""
input BillingRateInput {
  customerId: Id
  id: Id
  memberId: Id
  perHour: MinorUnits!
  projectId: Id
  validFrom: Date!
}

type BillingRatePage {
  items: [BillingRate!]!
  nextOffset: Int
}

type BookedShutdown {
  """For how many people leave was booked."""
  booked: Int!

  """Who was skipped, because they have too little left."""
  short: [String!]!
}

"""
In minor units if the budget is in money and there are rates to measure it with. Otherwise in minutes.
"""
type BudgetSpend {
  budget: Float
  spent: Float!
  unit: SpendUnit!
}

"""Of the trips that are approved and not yet closed."""
type BudgetTotals {
  """Those of closed and cancelled trips too."""
  advancesDue: Int!
  budget: MinorUnits!
  overBudget: Int!
  spent: MinorUnits!
}

enum BudgetView {
  advances
  closed
  open
  over
}

type BulkChange {
  field: BulkField!
  id: Id!
  madeAt: Instant!
  people: Int!
  valueName: String
}

"""
Give the value that goes with `field`. Null takes a manager, department or profile away.
"""
input BulkChangeInput {
  department: String
  field: BulkField!
  managerId: Id
  memberIds: [Id!]!
  profileId: Id
  siteId: Id

  """The first day at the site."""
  validFrom: Date
}

enum BulkField {
  department
  manager
  profile
  site
}

type BulkUndo {
  """
  People who have been changed again, or whose former manager can no longer lead.
  """
  kept: Int!
  restored: Int!
}

type CalendarHoliday {
  date: Date!
  name: String!
}

type CalendarRow {
  absences: [Absence!]!
  holidays: [CalendarHoliday!]!
  id: Id!
  name: String!
}

type CalendarRowPage {
  items: [CalendarRow!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: CalendarTotals
}

type CalendarTotals {
  away: [AbsenceCount!]!
  rows: Int!
}

type CardCharge implements ChargeOutline {
  """As billed. A refund is negative."""
  amount: MinorUnits!
  amountBase: MinorUnits!
  currency: String!
  date: Date!
  expense: Expense
  holderName: String!
  id: Id!

  """It has no expense, or only a draft that nobody has touched."""
  isOpen: Boolean!

  """A payment run or a repayment has counted on its being private."""
  isSettled: Boolean!
  lastFour: String!
  memberId: Id!
  merchant: String!

  """The expenses that may be this payment."""
  offers: [Expense!]!
  originalAmount: MinorUnits
  originalCurrency: String

  """Why it was set aside."""
  reason: String!
  state: ChargeState!
}

"""Its amounts are in the accounting currency."""
type CardStatement {
  charges: Int!
  end: Date!

  """The first of its holders, by name."""
  holderName: String!
  holders: Int!
  id: Id!
  importedAt: Instant!
  start: Date!
  total: MinorUnits!
  unexplained: MinorUnits!
  unexplainedCharges: Int!
}

type CardStatementPage {
  items: [CardStatement!]!
  nextOffset: Int
}

type CategoryOfExpense {
  id: Id!
  kind: ExpenseCategoryKind!
  name: String!
  needsTraceablePayment: Boolean!
}

enum ChangeTopic {
  attendance
  expense
  leave
  notices
  punch
  timesheet
  trip
}

type ChangedFilePunch {
  isWaiting: Boolean!
  outcome: FilePunchOutcome!
  pressed: PunchKind
  time: String!
}

"""
What the company card was charged, in the accounting currency. It replaces any exchange rate.
"""
type ChargeOfExpense {
  amount: MinorUnits!
  id: Id!
}

interface ChargeOutline {
  """As billed. A refund is negative."""
  amount: MinorUnits!
  amountBase: MinorUnits!
  currency: String!
  date: Date!
  holderName: String!
  id: Id!
  lastFour: String!
  memberId: Id!
  merchant: String!
  originalAmount: MinorUnits
  originalCurrency: String
  state: ChargeState!
}

enum ChargeState {
  private
  setAside
  submitted
  toCheck
  toSubmit
}

type ChargeSummary implements ChargeOutline {
  """As billed. A refund is negative."""
  amount: MinorUnits!
  amountBase: MinorUnits!
  currency: String!
  date: Date!
  holderName: String!
  id: Id!
  lastFour: String!
  memberId: Id!
  merchant: String!
  originalAmount: MinorUnits
  originalCurrency: String
  state: ChargeState!
}

type ChargeSummaryPage {
  items: [ChargeSummary!]!
  nextOffset: Int
}

enum Client {
  mobile
  web
}

type Clock {
  datesToCorrect: [Date!]!
  datesToMend: [Date!]! @deprecated(reason: "Use datesToCorrect.")
  days: [ClockDay!]!
  punches: [Punch!]!
  rules: AttendanceRules!
  smartWorking: SmartWorkingBalance!

  """Earned this month."""
  vouchers: Int!
  waitingRequests: [AttendanceRequest!]!
}

type ClockDay {
  counting: CountingRules!
  date: Date!
  employed: Boolean!
  exemptFromClocking: Boolean!
  expected: ExpectedMinutes!
  holiday: String
  holidayMinutes: Int!
  hours: ShiftHours!
  intervals: [Stretch!]!
  kind: DayKind!
  leave: [AttendanceLeave!]!
  leaveIntervals: [Stretch!]!
  rules: AttendanceRules!
  shift: ShiftName
  siteId: Id!
  smartWorking: Boolean!
  tracked: Boolean!
  trip: Boolean!
  zone: Zone!
}

"""Minutes from the day's midnight, so 22:00 to 06:00 is 1320 to 1800."""
type ClockRange {
  end: Int!
  start: Int!
}

input ClockRangeInput {
  end: Int!
  start: Int!
}

enum CodeGroup {
  absences
  reimbursements
  time
}

type CodedItem {
  code: String!
  group: CodeGroup!
  key: String!
  name: PayItemName!
}

type Colleague {
  id: Id!
  name: String!
}

type ColleaguePage {
  items: [Colleague!]!
  nextOffset: Int
}

type ColumnMapping {
  key: String!
  position: Int
}

input ColumnMappingInput {
  key: String!
  position: Int
}

type CompanyCard {
  active: Boolean!
  holderName: String!
  id: Id!
  label: String!
  lastFour: String!
  memberId: Id!
}

input CompanyCardInput {
  active: Boolean! = true
  id: Id
  label: String! = ""
  lastFour: String!
  memberId: Id!
}

type CompanyCardPage {
  items: [CompanyCard!]!
  nextOffset: Int
}

enum Completeness {
  complete
  dayOff
  exempt
  extraPunches
  leave
  missingPunches
  notOver
  notTracked
  trip
}

type Contract {
  active: Boolean!
  id: Id!
  isDefault: Boolean!
  name: String!
  versions: [ContractVersion!]!
}

type ContractAllowance {
  allowance: Float!
  categoryId: Id!
}

input ContractAllowanceInput {
  allowance: Float!
  categoryId: Id!
}

input ContractInput {
  active: Boolean! = true

  """
  Whatever starts later takes over each changed value, until one has a value of its own.
  """
  carryForward: Boolean! = false
  id: Id
  isDefault: Boolean! = false
  name: String!

  """Left out, the versions stay."""
  rules: ContractRulesInput
  validFrom: Date!
}

type ContractRules {
  allowances: [ContractAllowance!]!
  averageWeekMinutes: Int
  averagedWeeks: Int!
  bands: [PayBand!]!
  countedBy: CountingPeriod!
  creditsPunchedTrips: Boolean!
  creditsSmartWorking: Boolean!
  dailyRestMinutes: Int
  edgeMinutes: Int!
  extraTime: ExtraTimePolicy!
  fullTimeDayMinutes: Int!
  fullTimeWeekMinutes: Int!
  graceMinutes: Int!
  lateSmartWorkingNeedsApproval: Boolean!
  leavePartMonth: PartMonthRule!
  lunchMinutes: Int!
  premiumsOnExtraTime: Boolean!
  sixDayLeaveWeek: Boolean!
  smartWorkingOnDaysOff: Boolean!
  weeklyRestMinutes: Int
  yearlyOvertimeMinutes: Int
}

input ContractRulesInput {
  allowances: [ContractAllowanceInput!]!
  averageWeekMinutes: Int
  averagedWeeks: Int!
  bands: [PayBandInput!]!
  countedBy: CountingPeriod!
  creditsPunchedTrips: Boolean!
  creditsSmartWorking: Boolean!
  dailyRestMinutes: Int
  edgeMinutes: Int!
  extraTime: ExtraTimePolicy!
  fullTimeDayMinutes: Int!
  fullTimeWeekMinutes: Int!
  graceMinutes: Int!
  lateSmartWorkingNeedsApproval: Boolean!
  leavePartMonth: PartMonthRule! = byDays
  lunchMinutes: Int!
  premiumsOnExtraTime: Boolean!
  sixDayLeaveWeek: Boolean! = false
  smartWorkingOnDaysOff: Boolean! = false
  weeklyRestMinutes: Int
  yearlyOvertimeMinutes: Int
}

type ContractVersion {
  rules: ContractRules!
  validFrom: Date!
}

input CorrectedDayInput {
  date: Date!
  memberId: Id!

  """The whole day as it should be."""
  punches: [TypedPunchInput!]!
  revision: String!
}

type CostRate implements HourlyRate {
  id: Id!
  memberId: Id!
  memberName: String!
  perHour: MinorUnits!
  validFrom: Date!

  """The day before the next rate of its kind."""
  validUntil: Date
}

input CostRateInput {
  id: Id
  memberId: Id!
  perHour: MinorUnits!
  validFrom: Date!
}

type CostRatePage {
  items: [CostRate!]!
  nextOffset: Int
}

type CountedExpense {
  amountBase: MinorUnits
  id: Id!
}

enum CountingPeriod {
  day
  week
}

type CountingRules {
  creditsPunchedTrips: Boolean!
  creditsSmartWorking: Boolean!
  edgeMinutes: Int!
  graceMinutes: Int!
  lateSmartWorkingNeedsApproval: Boolean!
  lunchMinutes: Int!
}

type Country {
  code: String!
  name: String!
  timeZones: [String!]!
}

type Currency {
  code: String!
  name: String!
}

type CurrencyRate {
  currency: String!
  date: Date!
  id: Id!

  """
  What one unit is worth in the accounting currency, as a decimal with a dot.
  """
  rate: String!
}

input CurrencyRateInput {
  currency: String!
  date: Date!
  id: Id
  rate: String!
}

type CurrencyRatePage {
  items: [CurrencyRate!]!
  nextOffset: Int
}

input CycleInput {
  days: [String!]!
  worksHolidays: Boolean! = false
}

"""A nullable field is null when its widget is not shown."""
type Dashboard {
  approvals: [InboxCount!]!
  balances: [LeaveBalance!]
  clock: Clock!
  expenses: [ExpenseGroup!]
  rejections: [Rejection!]!
  returnedWeeks: [ReturnedWeek!]!

  """This month's and the next, for someone who works shifts."""
  shifts: [RosterDay!]!

  """At the member's site. The week and the month are those of this day."""
  today: Date!
  trips: TripSummaryPage
  vouchers: Int
  week: TimesheetWeek!
  weekDays: [TimesheetDay!]
  widgets: [Widget!]!
}

"""A calendar date, as in 2027-03-01."""
scalar Date

enum DateOrder {
  dayFirst
  monthFirst
}

type DayBatch implements DayBatchHeading {
  days: Int!
  end: Date!

  """The name of the first of its people."""
  firstName: String!
  id: Id!
  kind: DayBatchKind!
  madeAt: Instant!
  madeByName: String!
  people: Int!
  reason: String!
  start: Date!
  undoneAt: Instant
}

interface DayBatchHeading {
  id: Id!
  kind: DayBatchKind!
  madeAt: Instant!
  madeByName: String!
  reason: String!
}

enum DayBatchKind {
  acceptance
  extraTime
  leave
  punches
  shift
}

type DayBatchPage {
  items: [DayBatch!]!
  nextOffset: Int
}

type DayBatchUndo {
  """Days that have changed again, or that the caller may not change."""
  kept: Int!
  undone: Int!
}

type DayChange implements DayBatchHeading {
  id: Id!
  kind: DayBatchKind!
  madeAt: Instant!
  madeByName: String!
  reason: String!
}

type DayCover {
  away: Int!
  date: Date!
  holidays: [String!]!
  shifts: [ShiftCover!]!
  shortRests: Int!
}

enum DayKind {
  free
  rest
  work
}

"""The minutes expected in each half of a day."""
type DayPattern {
  afternoon: Int!
  morning: Int!
}

input DayPatternInput {
  afternoon: Int!
  morning: Int!
}

type DayPayLine {
  code: String!
  key: String!

  """Null for an item that is counted in days."""
  minutes: Int
  name: String!

  """Its minutes are a part of the other lines' minutes."""
  premium: Boolean!
}

enum DayProblem {
  absence
  byContract
  extraTime
  finding
  missingPunch
  request
  short
}

enum DecimalMark {
  comma
  dot
}

enum Decision {
  approved
  rejected
}

type Delegation {
  delegateName: String!
  end: Date!
  id: Id!
  start: Date!
}

input DelegationInput {
  delegateId: Id!
  end: Date!
  start: Date!
}

"""One uploaded PDF, which is split into personal documents."""
type Delivery {
  counts: DeliveryCounts!
  failure: SplitFailure
  id: Id!

  """A codice fiscale has changed since, so it must be split again."""
  isOutdated: Boolean!
  progress: Float!
  revision: Int!
  status: DeliveryStatus!
  title: String!
}

type DeliveryCounts {
  doubtful: Int!

  """Doubtful pages that were given to nobody."""
  leftOut: Int!
  missing: Int!
  opened: Int!
  recipients: Int!

  """
  Recipients who already have these very pages, and will not get them again.
  """
  repeats: Int!
  toPrint: Int!
}

input DeliveryInput {
  kind: DeliveryKind!

  """Of payslips, as `YYYY-MM`."""
  month: String

  """Gives another document whole to one person."""
  recipientId: Id

  """Of another document."""
  title: String

  """The year whose income a tax statement gives."""
  year: Int
}

enum DeliveryKind {
  other
  payslip
  taxStatement
}

type DeliveryLine {
  documentId: Id

  """Whom a doubtful page names: people, or codes that are nobody's."""
  named: [String!]!
  openedAt: Instant
  pages: [Int!]!
  person: DeliveryLinePerson
  state: DeliveryLineState!
}

type DeliveryLinePage {
  items: [DeliveryLine!]!
  nextOffset: Int
}

type DeliveryLinePerson {
  id: Id!
  name: String!
}

enum DeliveryLineState {
  given
  noCode
  noPage
  nobody
  opened
  ready
  sameFile
  sameTitle
  several
  someoneElse
  stranger
  toPrint
  unopened
}

type DeliveryRecipient {
  codiceFiscale: String
  id: Id!
  name: String!
}

type DeliveryRecipientPage {
  items: [DeliveryRecipient!]!
  nextOffset: Int
}

enum DeliveryStatus {
  draft
  failed
  published
  splitting
}

enum DeliveryView {
  doubtful
  missing
  recipients
}

input DeviceInput {
  client: Client!
  name: String!
}

type DirectionPlace {
  from: Int!
  inValues: [String!]!
  outValues: [String!]!
  to: Int!
}

input DirectionPlaceInput {
  from: Int!
  inValues: [String!]!
  outValues: [String!]!
  to: Int!
}

type Document {
  addedAt: Instant!
  fileName: String!
  id: Id!
  sharedWithPayroll: Boolean!
  title: String!
}

input DocumentInput {
  sharedWithPayroll: Boolean! = false
  title: String!
}

type DocumentPage {
  items: [Document!]!
  nextOffset: Int
}

type Download {
  """A path that gives the file for 15 minutes."""
  link: String!
  name: String!
}

type DuePayment implements Settlement {
  """Their account waits to be confirmed, so `iban` is null."""
  accountUnconfirmed: Boolean!
  advances: MinorUnits!
  amount: MinorUnits!
  corrections: MinorUnits!
  expenses: MinorUnits!
  iban: String
  memberId: Id!
  name: String!
  owedAfter: MinorUnits!
  owedBefore: MinorUnits!
  payrollNumber: String
  privateCharges: MinorUnits!
  repayments: MinorUnits!
}

type DuePaymentPage {
  items: [DuePayment!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: PaymentTotals
}

type Employment {
  hireDate: Date!
  leavingDate: Date
}

type EncodingChoice {
  encoding: FileEncoding!
  example: String!
}

enum EntryKind {
  travel
  work
}

enum EntrySource {
  import
  manual
}

enum ErasureBlocker {
  draftDelivery
  hasAccess
  namedDocument
  owedByThem
  owedToThem
  retention
  unpaidRun
  waitingRequest
}

type ErasureCheck {
  blockers: [ErasureBlocker!]!
  erasedAt: Instant

  """If so, their name stays in records that are not about them."""
  hasNamesake: Boolean!

  """Null while they have access."""
  keptUntil: Date
  name: String!

  """The titles of the company's documents that name them."""
  namedDocuments: [String!]!
}

type ExpectedMinutes {
  afternoon: Int!
  morning: Int!
}

type Expense implements ExpenseFacts & Fillable {
  amendments: [ExpenseAmendment!]!
  amount: MinorUnits

  """
  In the accounting currency. Null while the amount or the rate is missing.
  """
  amountBase: MinorUnits
  category: CategoryOfExpense
  charge: ChargeOfExpense
  currency: String!
  customer: ExpenseLink
  date: Date!
  documentKind: ExpenseDocumentKind
  id: Id!
  journey: Journey

  """A prepaid item of a trip that was not cancelled. It cannot be deleted."""
  keptByTrip: Boolean!
  memberId: Id!
  merchant: String!

  """It arrived for a trip that had been closed meanwhile."""
  missedTrip: Boolean!
  note: String!

  """A card's charge that may be this payment."""
  offeredChargeId: Id
  paidBy: PaidBy!
  paymentMethod: PaymentMethod!
  perKm: String
  prepaid: Boolean!
  project: ExpenseLink
  rateOverride: String
  receipts: [Receipt!]!
  rechargeable: Boolean!
  reportId: Id
  revision: Id!

  """A trip's prepaid item or daily allowance."""
  setByTrip: Boolean!
  splits: [ExpenseSplit!]!
  status: ExpenseStatus!
  tableRate: String
  trip: TripOfExpense
  untouched: [SuggestedField!]! @deprecated(reason: "Use `untouchedFields`, which also has `vat` and `paymentMethod`.")

  """The fields that its owner has not set."""
  untouchedFields: [SuggestedField!]!
  vat: MinorUnits
  vatCountry: String

  """`vat` by rate, if that was entered."""
  vatLines: [VatLine!]!

  """Its last amendment set it to nothing, for good."""
  voided: Boolean!

  """As they stood at submission."""
  warnings: [ExpenseWarning!]!
}

type ExpenseAmendment {
  after: ExpenseVersion!
  amendedByName: String!

  """
  An increase of an approved expense counts only once approved. Null for what took effect at once.
  """
  approval: ApprovalRoundStatus
  at: Instant!
  before: ExpenseVersion!
  newReceiptId: Id
  oldReceipt: Receipt
  reason: String!
}

type ExpenseCategory {
  active: Boolean!
  id: Id!
  kind: ExpenseCategoryKind!
  name: String!
  needsTraceablePayment: Boolean!

  """Its expenses lower a daily allowance."""
  provides: Provision
}

input ExpenseCategoryInput {
  active: Boolean! = true
  id: Id

  """Read only for a new category."""
  isMileage: Boolean! = false
  name: String!
  needsTraceablePayment: Boolean! = false

  """Left out, it stays as it is."""
  provides: Provision
}

enum ExpenseCategoryKind {
  allowance
  mileage
  purchase
}

enum ExpenseDocumentKind {
  invoice
  receipt
}

interface ExpenseFacts {
  amount: MinorUnits

  """
  In the accounting currency. Null while the amount or the rate is missing.
  """
  amountBase: MinorUnits
  category: CategoryOfExpense
  charge: ChargeOfExpense
  currency: String!
  customer: ExpenseLink
  date: Date!
  documentKind: ExpenseDocumentKind
  journey: Journey
  merchant: String!
  note: String!
  paidBy: PaidBy!
  paymentMethod: PaymentMethod!
  perKm: String
  prepaid: Boolean!
  project: ExpenseLink
  rateOverride: String
  rechargeable: Boolean!
  splits: [ExpenseSplit!]!
  tableRate: String
  trip: TripOfExpense
  vat: MinorUnits
  vatCountry: String

  """`vat` by rate, if that was entered."""
  vatLines: [VatLine!]!
}

input ExpenseFilter {
  categoryId: Id
  end: Date
  search: String
  start: Date
  status: ExpenseStatus
}

type ExpenseGroup {
  """The part of the total that a device may have changed while offline."""
  editable: [CountedExpense!]!

  """
  A month or an id. Empty for expenses with no project, customer or trip.
  """
  key: String!
  total: MinorUnits!
}

enum ExpenseGrouping {
  customer
  month
  project
  trip
}

"""
If `vatLines`, `vatCountry`, `documentKind` or `splits` is left out, what is stored stays.
"""
input ExpenseInput {
  """Below zero for a refund."""
  amount: MinorUnits
  categoryId: Id
  currency: String!
  customerId: Id
  date: Date!
  documentKind: ExpenseDocumentKind

  """The revision that was edited; null for a new expense."""
  editedFrom: Id
  id: Id!

  """For mileage, in place of an amount."""
  journey: JourneyInput
  merchant: String! = ""
  note: String! = ""

  """
  It wins over `prepaid`. Without either the employee paid, unless a company card is stored.
  """
  paidBy: PaidBy
  paymentMethod: PaymentMethod! = card
  prepaid: Boolean! = false
  projectId: Id

  """A decimal with a dot, as in 0.92."""
  rateOverride: String
  rechargeable: Boolean! = false

  """The rest stays with the expense's category."""
  splits: [ExpenseSplitInput!]
  tripId: Id

  """
  The fields that the person has not set. A receipt fills in these, and no other.
  """
  untouched: [SuggestedField!]! = []
  vat: MinorUnits
  vatCountry: String

  """With any, `vat` is their sum."""
  vatLines: [VatLineInput!]
}

"""The project or customer that an expense is booked to."""
type ExpenseLink {
  id: Id!
  name: String!
}

type ExpenseOptions {
  categories: [ExpenseCategory!]!
  currencyRates: [LatestRate!]!
  hasCompanyCard: Boolean!
  mileageRates: [MileageRate!]!

  """Those that apply to the member."""
  policies: [ExpensePolicy!]!

  """The member's trips that take expenses."""
  trips: [ExpenseTripOption!]!
}

type ExpensePage {
  items: [Expense!]!
  nextOffset: Int
}

type ExpensePolicy {
  categoryId: Id
  categoryName: String
  dailyLimit: MinorUnits
  id: Id!
  itemLimit: MinorUnits
  monthlyCap: MinorUnits
  profileId: Id
  profileName: String
  receiptRequiredAbove: MinorUnits
}

input ExpensePolicyInput {
  """Null is every category."""
  categoryId: Id

  """Left out, it stays as it is."""
  dailyLimit: MinorUnits
  id: Id
  itemLimit: MinorUnits
  monthlyCap: MinorUnits

  """Null is everyone."""
  profileId: Id
  receiptRequiredAbove: MinorUnits
}

type ExpensePolicyPage {
  items: [ExpensePolicy!]!
  nextOffset: Int
}

type ExpenseReport implements ExpenseReportHeading {
  """The total, less what the company paid itself."""
  due: MinorUnits!
  id: Id!
  lines: [Expense!]!
  memberId: Id!
  memberName: String!
  status: ExpenseStatus!
  title: String!
  total: MinorUnits!
}

enum ExpenseReportFormat {
  pdf
  xlsx
}

interface ExpenseReportHeading {
  id: Id!
  memberId: Id!
  memberName: String!
  status: ExpenseStatus!
  title: String!
  total: MinorUnits!
}

input ExpenseReportInput {
  expenseIds: [Id!]!
  id: Id
  title: String!
}

type ExpenseReportSummary implements ExpenseReportHeading {
  count: Int!
  end: Date
  id: Id!
  memberId: Id!
  memberName: String!
  start: Date
  status: ExpenseStatus!
  title: String!
  total: MinorUnits!
}

type ExpenseReportSummaryPage {
  items: [ExpenseReportSummary!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: ExpenseReportTotals
}

type ExpenseReportTotals {
  count: Int!
  rows: Int!
  total: MinorUnits!
}

"""
A part of an expense's amount. With no project, it has the project and customer of its expense.
"""
type ExpenseSplit {
  amount: MinorUnits!
  category: CategoryOfExpense!
  customer: ExpenseLink
  project: ExpenseLink
}

input ExpenseSplitInput {
  amount: MinorUnits!
  categoryId: Id!

  """Without it, that of the expense."""
  projectId: Id
}

enum ExpenseStatus {
  approved
  draft
  reimbursed
  rejected
  submitted
}

type ExpenseTripOption {
  abroad: Boolean!
  customer: ExpenseLink
  end: Date!
  id: Id!
  name: String!
  project: ExpenseLink
  start: Date!
}

type ExpenseVersion implements ExpenseFacts {
  amount: MinorUnits

  """
  In the accounting currency. Null while the amount or the rate is missing.
  """
  amountBase: MinorUnits
  category: CategoryOfExpense
  charge: ChargeOfExpense
  currency: String!
  customer: ExpenseLink
  date: Date!
  documentKind: ExpenseDocumentKind
  journey: Journey
  merchant: String!
  note: String!
  paidBy: PaidBy!
  paymentMethod: PaymentMethod!
  perKm: String
  prepaid: Boolean!
  project: ExpenseLink
  rateOverride: String
  rechargeable: Boolean!
  splits: [ExpenseSplit!]!
  tableRate: String
  trip: TripOfExpense
  vat: MinorUnits
  vatCountry: String

  """`vat` by rate, if that was entered."""
  vatLines: [VatLine!]!
}

type ExpenseWarning {
  kind: ExpenseWarningKind!
  limit: MinorUnits
}

enum ExpenseWarningKind {
  allowanceTooHigh
  allowanceWithVoucher
  amendmentUndone
  besideAllowance
  futureDate
  likelyCardCharge
  likelyDuplicate
  oldDate
  outsideTrip
  overCategoryCap
  overCategoryDailyLimit
  overDailyLimit
  overItemLimit
  overMonthlyCap
  paidInCash
}

enum ExplanationKind {
  clockChange
  edgeIn
  edgeOut
  entryWindow
  exemptCredit
  extraMoved
  graceIn
  graceOut
  loneInCredit
  openIn
  paidBreak
  roundedIn
  roundedOut
  shortMoved
  smartWorkingCredit
  tolerance
  tripCredit
  unpaidBreak
  weekExtra
  weekMadeUp
  weekOrdinary
}

"""What one step of the counting did to a day."""
type ExplanationLine {
  """The day that the minutes pass to, or come from."""
  date: Date

  """`HH:MM`: a punch, or the start of a break, a credit or the plan."""
  from: String
  kind: ExplanationKind!

  """Below zero for time that is taken off."""
  minutes: Int!

  """`HH:MM`: the time that the punch counts as, or that end."""
  to: String
}

type Export {
  file: Download
  progress: Float!
  status: ExportStatus!
}

enum ExportStatus {
  failed
  ready
  running
}

"""
Time beyond what is due, and what becomes of it. The four parts add up to `minutes`.
"""
type ExtraTime {
  bankedMinutes: Int!
  minutes: Int!
  paidMinutes: Int!
  refusedMinutes: Int!
  undecidedMinutes: Int!
}

type ExtraTimeDay {
  """
  What the contract makes of minutes that nobody decides. Without it, they wait.
  """
  contractOutcome: ExtraTimeOutcome
  date: Date!

  """Those for whom undecided minutes wait."""
  deciderNames: [String!]!
  decision: ExtraTimeDecision
  extraTime: ExtraTime!
  findings: [Finding!]!
  mayDecide: Boolean!

  """False for an approver from outside the team, who gets no findings."""
  mayViewDay: Boolean!
  memberId: Id!
  minutesByContract: Int!
  name: String!
  reason: String!
}

type ExtraTimeDecision {
  decidedAt: Instant!
  decidedByName: String!
  id: Id!
}

"""
The day's whole decision. With no minutes at all, it takes the decision back.
"""
input ExtraTimeDecisionInput {
  bankedMinutes: Int! = 0
  date: Date!
  memberId: Id!
  paidMinutes: Int! = 0
  refusedMinutes: Int! = 0

  """The day's decision so far, if it has one."""
  replacesId: Id
}

type ExtraTimeInboxWeek {
  """Counted for this week and the last only."""
  findings: Int!
  undecidedDays: Int!
  undecidedMinutes: Int!
  weekStart: Date!
}

enum ExtraTimeOutcome {
  banked
  paid
  refused
}

type ExtraTimePersonWeek {
  days: [ExtraTimeDay!]!
}

type ExtraTimePersonWeekPage {
  items: [ExtraTimePersonWeek!]!
  nextOffset: Int
}

enum ExtraTimePolicy {
  bank
  pay
  refuse
  wait
}

type FallbackApprover {
  id: Id!
  name: String!
}

type FileColumn {
  example: String!
  heading: String!
}

enum FileEncoding {
  macWestern
  windowsCentralEuropean
  windowsWestern
}

enum FilePunchOutcome {
  clockChange
  dayCorrected
  doubleTap
  future
  leftOut
  matched
  outOfTurn
  outsideEmployment
  recorded
  reversed
  unknownCode
}

type FileTap {
  pressed: PunchKind
  time: String!
}

interface Fillable {
  untouched: [SuggestedField!]! @deprecated(reason: "Use `untouchedFields`, which also has `vat` and `paymentMethod`.")

  """The fields that its owner has not set."""
  untouchedFields: [SuggestedField!]!
}

type FilterChoice {
  id: Id!
  name: String!
}

"""Something about a day that the manager and HR should know."""
type Finding {
  kind: FindingKind!

  """
  How late, how short, how long the rest, the average week, the year's overtime or the time clocked. Otherwise zero.
  """
  minutes: Int!
}

enum FindingKind {
  late
  leftEarly
  noWeeklyRest
  overAverageWeek
  overYearlyOvertime
  short
  shortRest
  smartWorkingOnLeave
  smartWorkingOnTrip
  tripOnLeave
  workOnLeave
  workOutsideEmployment
}

type FixOffer {
  count: Int!
  kind: FixOfferKind!
}

enum FixOfferKind {
  absence
  extraTime
  missingBreak
  missingOut
}

type FlaggedAccount {
  amount: MinorUnits!
  flags: [AccountFlag!]!

  """The one that the run pays."""
  iban: String!
  memberId: Id!
  name: String!
}

type FlaggedAccountPage {
  items: [FlaggedAccount!]!
  nextOffset: Int
}

type Flags {
  areas: [Area!]!

  """Payslips are in use, and the member may upload them."""
  deliversPayslips: Boolean!

  """The member has personal documents, or can expect some."""
  getsDocuments: Boolean!

  """It works shifts, and the member has a schedule or a day in the roster."""
  hasOwnShifts: Boolean!

  """By the member's terms of today."""
  keepsTimesheet: Boolean!

  """The member leads an active project."""
  leadsProjects: Boolean!
  mealVouchersEnabled: Boolean!

  """The organisation has billing rates, and the member may see them."""
  seesRevenue: Boolean!
  smartWorkingEnabled: Boolean!

  """The organisation has more than one active shift."""
  worksShifts: Boolean!
}

input FlagsInput {
  areas: [Area!]!
  mealVouchersEnabled: Boolean!
  smartWorkingEnabled: Boolean!
}

interface FollowedProject {
  active: Boolean!
  budgetAmount: MinorUnits
  code: String!
  customerName: String
  id: Id!
  leadName: String

  """Billable or not, and drafts too."""
  loggedMinutes: Int!
  name: String!
  spend: BudgetSpend!
}

"""
An organisation that the account has left, and in which it has personal documents.
"""
type FormerMembership {
  memberId: Id!
  organisationName: String!
}

type GridDay {
  """The batches that suit it, and that the caller may make."""
  actions: [DayBatchKind!]!
  countedMinutes: Int!
  date: Date!

  """Without the average week and the year's overtime."""
  findings: [Finding!]!
  isAccepted: Boolean!
  isDayOff: Boolean!
  leave: [AttendanceLeave!]!
  memberId: Id!
  name: String!

  """Those that are not accepted, the most pressing first."""
  problems: [DayProblem!]!

  """A waiting request that may explain the day."""
  request: GridRequest

  """A batch names it, and is refused if the day has changed since."""
  revision: String!

  """The day with planned times for the punches that it lacks."""
  suggestion: [SuggestedPair!]!

  """The punches, as in `09:00–13:00, 14:00–…`."""
  times: String!
  undecidedMinutes: Int!
}

type GridPlace {
  date: Date!

  """The person's offset in `monthGrid`."""
  row: Int!
}

type GridRequest {
  id: Id!
  subject: Subject!
}

type GridRow {
  days: [GridDay!]!
  id: Id!
  name: String!
  totals: AttendanceTotals!
}

"""A holiday that HR entered."""
type Holiday {
  date: Date!
  id: Id!
  kind: HolidayKind!
  name: String!
  siteId: Id
  siteName: String
  yearly: Boolean!
}

input HolidayEditInput {
  country: String!
  date: Date!
  name: String!
  original: Date!
  removed: Boolean! = false
}

input HolidayImportInput {
  country: String!
  region: String

  """Without it, all of the country's sites."""
  siteId: Id
}

input HolidayInput {
  date: Date!
  id: Id
  kind: HolidayKind!
  name: String!

  """Without it, the holiday holds at every site."""
  siteId: Id

  """A patron saint's day always is."""
  yearly: Boolean! = false
}

enum HolidayKind {
  patron
  public
}

type HolidayRegion {
  code: String!
  name: String!
}

type HolidayYear {
  country: String!
  holidays: [SiteHoliday!]!
  region: HolidayRegion
}

enum HourFraction {
  decimals
  minutes
}

interface HourlyRate {
  id: Id!
  perHour: MinorUnits!
  validFrom: Date!

  """The day before the next rate of its kind."""
  validUntil: Date
}

"""A UUID."""
scalar Id

input ImportInput {
  """False for a preview."""
  apply: Boolean!
  dateOrder: DateOrder
  decimalMark: DecimalMark

  """For a text file that is not UTF-8."""
  encoding: FileEncoding
  hourFraction: HourFraction
  mapping: [ColumnMappingInput!]
  uploadId: Id!
}

type ImportItem {
  detail: String!
  outcome: ImportOutcome!
  title: String!
}

enum ImportOutcome {
  added
  changed
  unchanged
}

type ImportProblem {
  cell: String!
  code: String!
  column: String

  """The row's number in a spreadsheet program."""
  line: Int!

  """Counts only the rows that hold data."""
  row: Int!

  """The refusal's values, as JSON."""
  values: String!
}

type ImportQuestion {
  """The heading or cell that raised it."""
  example: String!

  """The import is unsettled until it is answered."""
  isOpen: Boolean!
  name: String!
}

type ImportReport {
  added: Int!
  ambiguousDate: String
  ambiguousHours: String
  ambiguousNumber: String
  changed: Int!

  """None unless the file needs `encoding`."""
  encodingChoices: [EncodingChoice!]!
  fileColumns: [FileColumn!]!

  """Null while it needs an answer."""
  hourFraction: HourFraction

  """The first 2,000."""
  items: [ImportItem!]!
  mapping: [ColumnMapping!]!
  notes: [String!]!
  problemCount: Int!

  """The first 50."""
  problems: [ImportProblem!]!
  questions: [ImportQuestion!]!
  status: ImportStatus!
  unchanged: Int!
}

enum ImportStatus {
  applied
  faulty
  ready
  unsettled
}

type ImportedLine {
  billable: Boolean!
  date: Date!
  minutes: Int!
  note: String!
  projectName: String
}

type InboxCount {
  count: Int!
  subject: Subject!
}

type InboxItem implements Submission {
  amount: MinorUnits

  """Null when it waits for anyone in HR."""
  approverId: Id
  approverName: String
  days: Float
  end: Date!

  """
  It is about a week's hours on the projects in its title, and not the whole week.
  """
  isPart: Boolean!
  minutes: Int
  requesterId: Id!
  requesterName: String!
  start: Date!
  stepId: Id!
  subject: Subject!
  subjectId: Id!
  submittedAt: Instant!
  title: String!
  warnings: Int!
}

type InboxItemPage {
  items: [InboxItem!]!
  nextOffset: Int
}

enum InboxScope {
  anyone
  me
  others
}

"""A moment with its offset, as in 2027-03-01T08:30:00Z."""
scalar Instant

input InvitationInput {
  badgeNumber: String
  codiceFiscale: String
  department: String

  """
  Empty for someone who has none. They need a payrollNumber or a codiceFiscale.
  """
  email: String!

  """For Finance. By default true."""
  employed: Boolean
  givenName: String
  hireDate: Date
  language: Language!

  """For site HR."""
  managedSiteIds: [Id!]
  managerId: Id

  """The whole name, if givenName and surname are not known."""
  name: String
  payrollNumber: String
  profileId: Id
  role: Role!
  siteId: Id
  surname: String
}

type Journey {
  from: String!

  """One way."""
  km: Float!
  roundTrip: Boolean!
  to: String!
  vehicle: String!
}

input JourneyInput {
  from: String!
  km: Float!
  roundTrip: Boolean!
  to: String!
  vehicle: String!
}

type Kiosk {
  id: Id!
  name: String!

  """How many it holds that the server has refused."""
  refusedPunches: Int!
  siteName: String!

  """Null while it waits to be paired."""
  syncedAt: Instant
}

type KioskCredentials {
  badgeIssuedAt: Instant
  pinIssuedAt: Instant
}

type KioskLastPunch {
  at: Instant!
  kind: PunchKind!
}

type KioskPage {
  items: [Kiosk!]!
  nextOffset: Int
}

type KioskPerson {
  badgeHash: String
  cardHash: String
  givenName: String!
  id: Id!
  lastPunch: KioskLastPunch
  numberHash: String
  pinHash: String
}

type KioskPin {
  number: String!
  pin: String!
}

type KioskState {
  id: Id!
  name: String!
  now: Instant!
  people: [KioskPerson!]!
  siteId: Id!
  zone: Zone!
}

enum Language {
  en
  it
}

type LastPunch {
  at: Instant!
  kind: PunchKind!
  offsetMinutes: Int!
  workDate: Date!
}

type LatestRate {
  currency: String!
  date: Date!
  rate: String!
  source: RateSource!
}

type LayoutColumn {
  field: LayoutField!
  padding: LayoutPadding!
  text: String!
  width: Int!
}

input LayoutColumnInput {
  field: LayoutField!
  padding: LayoutPadding! = spacesAfter

  """What the field `text` writes."""
  text: String! = ""
  width: Int! = 10
}

enum LayoutDateFormat {
  dayFirst
  dayFirstShort
  dots
  iso
  slashes
  yearFirst
}

enum LayoutEncoding {
  latin1
  utf8
}

enum LayoutExtension {
  csv
  dat
  txt
}

enum LayoutField {
  certificate
  codiceFiscale
  companyCode
  date
  day
  days
  description
  hours
  month
  name
  payCode
  payrollNumber
  quantity
  site
  text
  unit
  year
}

enum LayoutHoursFormat {
  clock
  clockDigits
  decimalComma
  decimalPoint
  hundredths
  minutes
}

enum LayoutKind {
  delimited
  fixedWidth
}

enum LayoutPadding {
  spacesAfter
  spacesBefore
  zerosBefore
}

enum LayoutRows {
  daily
  monthly
}

enum LayoutSeparator {
  bar
  comma
  semicolon
  tab
}

type Leave implements LeaveSpan {
  categoryName: String!
  certificate: String!
  counted: Float!
  end: Date!
  endTime: String
  halfEnd: Boolean!
  halfStart: Boolean!
  id: Id!
  kind: AbsenceKind!
  memberId: Id!
  memberName: String!
  note: String!
  shutdownId: Id
  start: Date!
  startTime: String
  status: LeaveStatus!
  unit: LeaveUnit!
}

input LeaveAdjustmentInput {
  amount: Float!
  categoryId: Id!
  date: Date!
  memberId: Id!
  reason: String!
}

input LeaveAllowanceInput {
  """Without it, the usual one applies again."""
  allowance: Float
  categoryId: Id!
  memberId: Id!
  year: Int!
}

"""
The parts, from `carried` to `pending`, have their sign and add up to `left`.
"""
type LeaveBalance {
  adjusted: Float!
  carried: Float!
  categoryId: Id!
  categoryName: String!
  expired: Float!

  """What will be left at the year's end, if nothing more is booked."""
  forecast: Float!
  granted: Float!
  left: Float!
  nextExpiry: LeaveExpiry
  pending: Float!
  taken: Float!
  unit: LeaveUnit!
}

type LeaveCalendarDay {
  date: Date!
  holiday: String
  leave: LeaveStatus
  working: Boolean!
}

"""
Something that happened to leave outside its approval. The dates are those that it had before.
"""
type LeaveChange {
  actorName: String!
  at: Instant!
  end: Date!
  kind: LeaveChangeKind!
  start: Date!
}

enum LeaveChangeKind {
  cancelled
  corrected
  entered
  shortened
}

"""
What leave takes from one year's balance, and what is left once it has been taken.
"""
type LeaveCharge {
  amount: Float!
  left: Float!
  year: Int!
}

type LeaveDetail {
  changes: [LeaveChange!]!
  charges: [LeaveCharge!]!
  clashes: [AbsentPerson!]!
  leave: Leave!
  mayCancel: Boolean!
  mayCorrectCertificate: Boolean!

  """Where a waiting sickness would take the place of other leave."""
  replaced: [Date!]!
  trips: [TripDuringLeave!]!
}

type LeaveExpiry {
  amount: Float!
  date: Date!
}

input LeaveInput {
  categoryId: Id!
  certificate: String! = ""
  end: Date!
  endTime: String

  """It ends at midday."""
  halfEnd: Boolean! = false

  """It begins at midday."""
  halfStart: Boolean! = false

  """For HR, entering someone else's leave."""
  memberId: Id
  note: String! = ""
  start: Date!

  """HH:MM, for a range of hours on one day."""
  startTime: String
}

type LeaveLedger {
  balance: LeaveBalance!
  firstYear: Int!
  lines: [LedgerLine!]!
  memberName: String!
  personalAllowance: Float
  policy: BalancePolicy!

  """
  What the category or the contract gives, for the person's working week.
  """
  usualAllowance: Float!
  year: Int!
}

type LeavePage {
  items: [Leave!]!
  nextOffset: Int
}

type LeavePreview {
  charges: [LeaveCharge!]!
  counted: Float!

  """The dates on which a sickness takes the place of other leave."""
  replaced: [Date!]!
  trips: [TripDuringLeave!]!
  unit: LeaveUnit!

  """It is a sickness that HR has to confirm."""
  waitsForHr: Boolean!
}

interface LeaveSpan {
  end: Date!
  endTime: String
  halfEnd: Boolean!
  halfStart: Boolean!
  start: Date!
  startTime: String
}

enum LeaveStatus {
  approved
  cancelled
  rejected
  submitted
}

enum LeaveUnit {
  days
  hours
}

type LedgerAccount {
  code: String!
  key: String!
  name: String!
}

input LedgerAccountInput {
  code: String!
  key: String!
}

type LedgerLine {
  amount: Float!
  date: Date!
  end: Date!
  kind: LedgerLineKind!
  reason: String
  requestId: Id

  """In the forecast, and not yet in the balance."""
  upcoming: Boolean!
}

enum LedgerLineKind {
  adjustment
  alreadyTaken
  banked
  carryOver
  earned
  expiry
  grant
  opening
  pending
  taken
}

type LeftOutPerson {
  id: Id!
  name: String!
}

"""
Counts columns from 1, or characters if there is no separator. Both ends are included.
"""
type LinePlace {
  from: Int!
  to: Int!
}

"""
Counts columns from 1, or characters if there is no separator. Both ends are included.
"""
input LinePlaceInput {
  from: Int!
  to: Int!
}

type ListedDelivery {
  id: Id!
  opened: Int!
  people: Int!
  recipientName: String
  status: DeliveryStatus!
  title: String!
  uploadedAt: Instant!
  uploaderName: String!
}

type ListedDeliveryPage {
  items: [ListedDelivery!]!
  nextOffset: Int
}

type LiveChange {
  """Nothing has changed for at least this long."""
  ageMs: Float!

  """Null if anything may have changed."""
  topics: [ChangeTopic!]
}

type Logo {
  dataUri: String!
  height: Int!
  width: Int!
}

enum MailStatus {
  delayed
  refused
  undelivered
  waiting
}

type Member {
  employed: Boolean!
  id: Id!
  language: Language!
  managedSiteIds: [Id!]!
  name: String!
  role: Role!
}

type Membership {
  memberId: Id!
  organisationName: String!
  role: Role!
}

type MileageRate {
  id: Id!

  """In the accounting currency, as a decimal with a dot."""
  perKm: String!
  validFrom: Date!
  vehicle: String!
}

input MileageRateInput {
  id: Id
  perKm: String!
  validFrom: Date!
  vehicle: String!
}

type MileageRatePage {
  items: [MileageRate!]!
  nextOffset: Int
}

"""A whole number of a currency's smallest unit, such as cents."""
scalar MinorUnits

"""A calendar month, as in 2027-03."""
scalar Month

type MonthBoard {
  counts: [MonthLineCount!]!

  """The three for whose decision the most lines wait."""
  deciders: [MonthDecider!]!
  items: [MonthLine!]!
  nextOffset: Int
  peopleToRemind: Int!
  remindedAt: Instant
}

type MonthDecider {
  count: Int!
  name: String!
}

type MonthGrid {
  count: Int!
  items: [GridRow!]!
  nextOffset: Int
}

input MonthGridView {
  department: String
  managerId: Id
  month: Month!
  search: String! = ""
  siteId: Id
}

type MonthLine {
  change: PayrollChange
  date: Date

  """For a line about working time. Days of findings have no minutes."""
  days: [MonthLineDay!]
  findings: [Finding!]
  gap: PayrollGap
  kind: MonthLineKind!
  name: String!

  """Who must act. With nobody, it is HR's."""
  owners: [String!]!
  personId: Id
  request: MonthRequest
}

type MonthLineCount {
  count: Int!
  kind: MonthLineKind!
  minutes: Int!
}

type MonthLineDay {
  date: Date!
  minutes: Int!
}

enum MonthLineKind {
  absence
  byContract
  difference
  extraTime
  filePunch
  finding
  gap
  missingPunch
  request
  short
  week
}

type MonthProblems {
  count: Int!

  """Each person's first day to fix."""
  firstOfRows: [GridPlace!]!
  items: [GridDay!]!
  nextOffset: Int

  """The days that the caller can fix together."""
  offers: [FixOffer!]!
}

type MonthRequest {
  end: Date!
  id: Id!
  start: Date!
  subject: Subject!
}

"""
Without a version it means the newest, or the provisional figures of an open month.
"""
input MonthSelection {
  month: Month!
  siteId: Id
  version: Int
}

enum MonthState {
  changed
  closed
  downloaded
  open
}

type MonthVersion {
  closedAt: Instant!
  closedBy: String!
  differenceCount: Int!

  """The version that the caller had before this one."""
  downloadedBefore: Int

  """The ways in which it is incomplete."""
  notes: [String!]!

  """Who gave the figures of the version before other codes."""
  recodedBy: String
  version: Int!
}

type Mutation {
  """
  Takes these days' problems off the lists until the days change. No figure changes.
  """
  acceptDays(
    days: [SeenDayInput!]!

    """Leaves the days' other problems open."""
    only: DayProblem
    reason: String!
  ): Id!

  """Starts to split an uploaded PDF. Follow it with `delivery`."""
  addDelivery(input: DeliveryInput!, uploadId: Id!): Id!
  addDocument(fileName: String!, input: DocumentInput!, uploadId: Id!): Id!
  addKiosk(name: String!, siteId: Id!): NewKiosk!
  adjustLeaveBalance(input: LeaveAdjustmentInput!): Id!
  amendExpense(input: ExpenseInput!, reason: String!, receipt: ReceiptChangeInput): Id!

  """
  Gives many people a schedule or a contract. Answers for how many of them something changed.
  """
  assignTerms(input: AssignmentInput!): Int!

  """The write's id becomes the receipt's."""
  attachReceipt(expenseId: Id!, uploadId: Id!, write: WriteInput!): Id!
  billStatement(
    """The same for what the hours come to, or zero if none has a rate."""
    hoursAmount: MinorUnits
    invoiceReference: String!

    """The same for its hours. Without it, they are not compared."""
    minutes: Int
    scope: RechargeScope!

    """As the caller saw it. Any other total is refused."""
    total: MinorUnits!
  ): Id!
  bookShutdown(input: ShutdownInput!): BookedShutdown!
  cancelEmailChange(id: Id!): Boolean!
  cancelLeave(id: Id!): Id!
  cancelPaymentRun(id: Id!): Id!
  cancelShutdown(id: Id!): Id!
  cancelTrip(id: Id!): Id!

  """Gives for how many of them the value was new."""
  changePeople(input: BulkChangeInput!): Int!
  changeRole(
    """For Finance. By default it stays as it is."""
    employed: Boolean
    id: Id!

    """For site HR."""
    managedSiteIds: [Id!]
    role: Role!

    """
    Takes over the team and waiting approvals of someone who can no longer approve. With nobody, HR does.
    """
    successorId: Id
  ): Boolean!
  changeShiftOnDays(
    days: [SeenDayInput!]!

    """A shift's id, `free`, `rest` or `usual`."""
    entry: String!
  ): Id!

  """
  Starts a job that settles them again, with today's badges, dates of employment and shifts.
  """
  checkWaitingPunches: Boolean!

  """An area stays off unless the one that it needs is chosen too."""
  chooseAreas(areas: [Area!]!): Boolean!
  chooseEmailTopics(topics: [NoticeTopic!]!): [NoticeTopic!]!

  """Sets the usual file of each of these clients."""
  chooseFileOfClients(
    format: PayrollFormat!

    """For the format `ownLayout`."""
    layoutId: Id
    memberIds: [Id!]!
  ): Boolean!

  """Sets the file that the caller takes from this organisation each month."""
  chooseUsualPayrollFile(
    format: PayrollFormat!

    """For the format `ownLayout`."""
    layoutId: Id
  ): Boolean!
  chooseWidgets(widgets: [Widget!]!): Boolean!

  """Replaces the trip's daily allowances with these."""
  claimAllowances(days: [AllowanceDayInput!]!, tripId: Id!): Id!

  """Gives the number of the new version."""
  closeMonth(month: Month!): Int!
  closeTrip(id: Id!, lastDay: Date!): Id!

  """
  Moves one of the viewer's `addressChanges` to this account, with a code of the old account's factor.
  """
  confirmAddressChange(code: String!, memberId: Id!): Boolean!
  confirmBankAccount(
    """As the caller saw it. Any other account is refused."""
    input: BankAccountInput!
  ): Id!

  """Confirms all or none, and gives how many had been waiting."""
  confirmBankAccounts(
    """As the caller saw them."""
    accounts: [BankAccountInput!]!
  ): Int!

  """
  Answers `CONFIRM_IDENTITY` with a code of the second factor, or an e-mailed one if there is none.
  """
  confirmIdentity(code: String!): Boolean!
  confirmMatch(chargeId: Id!, expenseId: Id!): Id!
  confirmTrackerNames(matches: [TrackerNameMatchInput!]!): Boolean!

  """Gives the minutes that were added."""
  copyLastWeek(weekStart: Date!): Int!

  """
  Drafts the days of the view as a copy of those that start at `from`. Gives the number of drafts.
  """
  copyRoster(from: Date!, view: RosterViewInput!): Int!
  correctCertificate(certificate: String!, id: Id!): Id!

  """Corrects other people's punches at once, with no request."""
  correctDays(days: [CorrectedDayInput!]!, reason: String!): Id!
  correctInvoiceReference(id: Id!, invoiceReference: String!): Id!
  correctPaymentRunDate(date: Date!, id: Id!, reason: String!): Id!
  createApiKey(
    """It works today and for so many more days, at most 730."""
    days: Int!
    name: String!
    permissions: [ApiKeyPermission!]!
  ): NewApiKey!
  createCalendarFeed: String
  createImportTemplate(columns: [TemplateColumnInput!]!, name: String!): Download!
  createOrganisation(input: NewOrganisationInput!): SignedIn!
  createUpload: Upload!
  deactivatePerson(
    id: Id!
    leavingDate: Date

    """Leaves them out of attendance and payroll."""
    neverStarted: Boolean! = false

    """
    Takes over the team and waiting approvals of someone who can no longer approve. With nobody, HR does.
    """
    successorId: Id
  ): Boolean!
  decide(comment: String! = "", decision: Decision!, stepId: Id!): Id!

  """Decides all of these days, or none. Gives how many changed."""
  decideExtraTime(decisions: [ExtraTimeDecisionInput!]!): Int!
  decideExtraTimeOnDays(days: [SeenDayInput!]!, outcome: ExtraTimeOutcome!): Id!

  """
  Gives whether the day now is smart working. A late change waits for approval.
  """
  declareSmartWorking(date: Date!, declared: Boolean! = true, memberId: Id): Boolean!

  """
  Erases the caller's sign-in, confirmed by its address. The employers' records stay.
  """
  deleteAccount(email: String!): Boolean!
  deleteAllowanceRate(id: Id!): Id!
  deleteBillingRate(id: Id!): Id!
  deleteCardStatement(id: Id!, reason: String!): Id!
  deleteCostRate(id: Id!): Id!
  deleteCurrencyRate(id: Id!): Id!
  deleteDelivery(id: Id!): Boolean!
  deleteDocument(id: Id!): Boolean!
  deleteExpense(id: Id!, write: WriteInput!): Id!
  deleteExpensePolicy(id: Id!): Id!
  deleteExpenseReport(id: Id!): Id!
  deleteMileageRate(id: Id!): Id!
  deletePayrollLayout(id: Id!): Id!
  deletePunchLayout(id: Id!): Id!
  deleteSavedReport(id: Id!): Id!
  deleteSmartWorkingAllowance(fromMonth: Month!, memberId: Id!): Boolean!
  deleteTaxFreeLimit(id: Id!): Id!
  discardRosterDrafts(revision: String!, view: RosterViewInput!): Int!
  discardTimer(id: Id!, write: WriteInput!): Id!
  disconnectTracker: Boolean!
  dismissOffer(chargeId: Id!, expenseId: Id!): Id!
  downloadDocument(id: Id!): Download!

  """Gives how many of these days now differ from what is published."""
  draftRoster(changes: [RosterChangeInput!]!): Int!
  editImportedHoliday(input: HolidayEditInput!): Date!
  endDelegation(id: Id!): Id!

  """
  Exchanges the token for one that names this membership and lasts another 30 days.
  """
  enterOrganisation(memberId: Id!): SignedIn!

  """
  Erases a leaver's personal data for good. Gives the alias under which their figures stay.
  """
  erasePerson(
    id: Id!

    """Their name, as a confirmation."""
    typedName: String!
  ): String!

  """The caller's own reason for a day. An empty one removes it."""
  explainExtraTime(date: Date!, reason: String!): Boolean!
  exportAttendance(
    format: PayrollFormat!

    """For the format `ownLayout`."""
    layoutId: Id
    selection: MonthSelection!
  ): Id!
  exportAttendanceSheet(memberId: Id!, selection: MonthSelection!): Id!
  exportBilledStatement(format: RechargeFormat!, id: Id!): Id!

  """
  One ZIP with the usual file of each of these clients, for every month that is new or has changed.
  """
  exportClients(memberIds: [Id!]!): Id!
  exportDeliveryForPrint(id: Id!): Id!
  exportDeliveryPage(id: Id!, page: Int!): Id!
  exportDraftStatement(format: RechargeFormat!, scope: RechargeScope!): Id!

  """
  Starts making the file, in the caller's language. Follow it with `export`.
  """
  exportExpenseReport(format: ExpenseReportFormat!, id: Id!): Id!

  """
  Starts making one of the run's files. Follow it with `export`. The run stays as it is.
  """
  exportPaymentRun(file: PaymentRunFile!, id: Id!): Id!

  """
  Starts the export of all that is held about one person, and gives the export's id.
  """
  exportPersonalData(id: Id!): Id!

  """Gives the id with which to follow `export`."""
  exportReport(format: ReportFileFormat!, query: ReportQueryInput!): Id!
  extendTrip(end: Date!, id: Id!): Id!

  """Gives the minutes that were added."""
  fillFromPunches(billable: Boolean! = false, projectId: Id, taskId: Id, weekStart: Date!): Int!

  """Also signs the account out everywhere else."""
  finishSecondFactorSetup(code: String!, id: Id!): Boolean!
  finishSingleSignOn(answer: String!, device: DeviceInput!, ticket: String!): SignedIn!

  """
  Gives a doubtful page to a person, or with no person leaves it out again.
  """
  giveDeliveryPage(id: Id!, memberId: Id, page: Int!): Boolean!
  hideSetup(
    """False brings the checklist back."""
    hidden: Boolean! = true
  ): Boolean!
  importBookedLeave(input: ImportInput!): ImportReport!
  importCardStatement(
    """Answers the question `card`."""
    cardId: Id
    input: ImportInput!

    """Answers the question of that name."""
    purchaseSign: PurchaseSign
    withSavedMapping: Boolean! = true
  ): ImportReport!
  importCustomers(input: ImportInput!): ImportReport!
  importHolidays(input: HolidayImportInput!): Int!
  importHours(input: ImportInput!): ImportReport!
  importOpeningBalances(answers: BalanceAnswersInput! = {}, input: ImportInput!): ImportReport!
  importPeople(input: ImportInput!): ImportReport!
  importProjects(input: ImportInput!): ImportReport!

  """
  Starts a job, which `punchImports` follows. Lines that cannot be read are counted and left out.
  """
  importPunchFile(
    fileName: String!

    """Earlier punches are not read."""
    from: Date
    layoutId: String!
    uploadId: Id!
  ): Id!

  """Gives the minutes that were imported."""
  importTrackerWeek(pullId: Id!, weekStart: Date!): Int!

  """Covers someone who was left out, whatever their balance."""
  includeInShutdown(input: ShutdownInclusionInput!): Id!
  inspectPersonalDocument(id: Id!): Download!
  inviteAgain(id: Id!): Boolean!

  """Invites all who have never been invited, and gives their number."""
  inviteEveryone: Int!
  invitePerson(input: InvitationInput!): Id!

  """
  Replaces the person's PIN. No query shows it again, and a repeat gives another.
  """
  issuePin(memberId: Id!): KioskPin!
  leaveOutPunches(input: WaitingPunchesInput!): Int!
  letConsultantKeepCodes(allowed: Boolean!): Boolean!

  """
  A code that takes the place of a lost second factor, once and for 24 hours.
  """
  makeResetCode(memberId: Id!): String!
  markAdvancePaid(
    """By default, today."""
    date: Date
    tripId: Id!
  ): Id!
  markChargePrivate(chargeId: Id!): Id!
  markNoticeRead(id: Id!): Id!
  markNoticesRead(upTo: Instant!): Int!
  markPaymentRunPaid(date: Date!, id: Id!): Id!

  """
  Gives the punches of an unknown badge or name to a person, and says how many they are.
  """
  matchPunchCode(
    code: String!
    codeKind: PunchCodeKind!

    """It becomes their badge number."""
    keepsBadge: Boolean!
    memberId: Id!
  ): Int!
  matchTrackerName(ignored: Boolean! = false, kind: TrackerNameKind!, name: String!, targetId: Id): Boolean!
  nameDelegate(input: DelegationInput!): Id!
  openOwnDocument(
    """
    One of the viewer's `formerMemberships`. Without it, the signed-in member.
    """
    formerMemberId: Id
    id: Id!
  ): Download!

  """
  Gives the token of a kiosk, which is good for `syncKiosk` and `punchAtKiosk` only.
  """
  pairKiosk(
    code: String!

    """A UUID that the device makes, and repeats if it asks again."""
    pairingId: Id!
  ): String!

  """Changes nothing."""
  previewPunchFile(
    """Earlier punches are not read."""
    from: Date

    """By default, whichever fits the file."""
    layoutId: String
    uploadId: Id!
  ): PunchFilePreview!

  """Starts making a PDF of one person's badge. Follow it with `export`."""
  printBadge(memberId: Id!): Id!

  """
  Starts making a PDF of the badges of all who work at a site. Follow it with `export`.
  """
  printSiteBadges(siteId: Id!): Id!
  publishDelivery(
    id: Id!

    """Of the preview that was checked."""
    revision: Int!
  ): Boolean!
  publishRoster(revision: String!, view: RosterViewInput!): Int!

  """
  Starts a reading for `trackerPreview`. False if no tracker is connected.
  """
  pullTrackerWeek(again: Boolean! = false, weekStart: Date!): Boolean!
  punch(
    at: Instant!

    """
    With an In: asks for an Out at this time for the In that is still open.
    """
    forgottenOutAt: Instant
    kind: PunchKind!
    sentAt: Instant!
    write: WriteInput!
  ): Id!
  punchAtKiosk(at: Instant!, kind: PunchKind!, sentAt: Instant!, write: WriteInput!): Id!
  reactivatePerson(
    """
    The first day of a new employment. By default today, if the last one is over.
    """
    hireDate: Date
    id: Id!

    """Their last employment goes on instead."""
    sameEmployment: Boolean! = false
  ): Boolean!
  reassignStep(approverId: Id!, stepId: Id!): Id!
  recordLeaveOnDays(categoryId: Id!, certificate: String! = "", days: [SeenDayInput!]!): Id!
  recordRepayment(input: RepaymentInput!): Id!

  """
  Sends the account's approvals and decisions to this phone, until its session ends.
  """
  registerPushToken(token: String!): Boolean!

  """Gives how many people were told."""
  remindAboutMonth(month: Month!): Int!

  """
  Reminds one person, several, or all who have not submitted the week. Gives how many were told.
  """
  remindToSubmit(memberId: Id, memberIds: [Id!], weekStart: Date!): Int!
  removeContractVersion(id: Id!, validFrom: Date!): Id!
  removeHoliday(id: Id!): Id!
  removeImportedHours(weekStart: Date!): Id!

  """
  Takes back the latest of several employments. It is refused unless that one has these dates.
  """
  removeLatestEmployment(
    hireDate: Date!
    id: Id!
    leavingDate: Date

    """The one before it goes on in its place."""
    neverLeft: Boolean! = false
  ): Boolean!

  """False if there was none."""
  removeLogo: Boolean!
  removeReceipt(expenseId: Id!, id: Id!, write: WriteInput!): Id!
  removeScheduleVersion(id: Id!, validFrom: Date!): Id!
  removeShiftVersion(id: Id!, validFrom: Date!): Id!
  removeTerms(memberId: Id!, validFrom: Date!): Boolean!
  removeTimeEntry(date: Date!, editedFrom: Id, id: Id!, write: WriteInput!): Id!

  """Takes back `markChargePrivate` or `setChargeAside`."""
  reopenCharge(chargeId: Id!): Id!

  """Takes back `markPaymentRunPaid`."""
  reopenPaymentRun(id: Id!, reason: String!): Id!
  reopenTrip(id: Id!): Id!
  reopenWeek(weekStart: Date!): Id!
  replaceBadge(memberId: Id!): Boolean!
  requestAttendanceCorrection(input: AttendanceCorrectionInput!): Id!
  requestLeave(input: LeaveInput!): Id!
  requestTrip(input: TripInput!): Id!
  requestTripChange(id: Id!, input: TripChangeInput!): Id!

  """
  Writes again to someone whose mail was given up, at the same address or at a corrected one.
  """
  resendMail(email: String!, id: Id!): Boolean!
  resubmitTrip(id: Id!, input: TripInput!): Id!
  returnWeek(id: Id!, reason: String!): Id!
  reviewRechargeLines(
    expenseIds: [Id!]!

    """
    The `revision` of each line as the caller saw it, in the same order. Any other is refused.
    """
    revisions: [Id!]
  ): Int!
  revokeApiKey(id: Id!): Id!
  revokeCalendarFeed: Boolean!
  revokeKiosk(id: Id!): Boolean!
  saveAbsenceCategory(input: AbsenceCategoryInput!): Id!
  saveAllowanceRate(input: AllowanceRateInput!): Id!
  saveAttendanceSettings(input: AttendanceSettingsInput!): Boolean!
  saveBankAccount(input: BankAccountInput!): Id!
  saveBillingRate(input: BillingRateInput!): Id!
  saveCompanyCard(input: CompanyCardInput!): Id!
  saveContract(input: ContractInput!): Id!
  saveCostRate(input: CostRateInput!): Id!
  saveCurrencyRate(input: CurrencyRateInput!): Id!
  saveCustomer(input: NamedRecordInput!): Id!
  saveDocument(id: Id!, input: DocumentInput!): Boolean!
  saveExpense(input: ExpenseInput!, write: WriteInput!): Id!
  saveExpenseCategory(input: ExpenseCategoryInput!): Id!
  saveExpensePolicy(input: ExpensePolicyInput!): Id!
  saveExpenseReport(input: ExpenseReportInput!): Id!
  saveHoliday(input: HolidayInput!): Id!
  saveMileageRate(input: MileageRateInput!): Id!
  saveOrganisation(input: OrganisationInput!): Boolean!
  saveOwnDetails(language: Language!, name: String!): Boolean!

  """Whatever is not named stays as it is."""
  savePayItems(input: PayItemsInput!): Boolean!
  savePaymentSettings(input: PaymentSettingsInput!): Boolean!

  """Gives the number of the month's new version, if it made one."""
  savePayrollCodes(input: PayrollCodesInput!): Int
  savePayrollLayout(id: Id, input: PayrollLayoutInput!): Id!
  savePayrollSettings(input: PayrollSettingsInput!): Boolean!
  savePerson(input: PersonInput!): Boolean!
  saveProfile(input: NamedRecordInput!): Id!
  saveProject(input: ProjectInput!): Id!
  savePunchLayout(input: PunchLayoutInput!): Id!
  saveReport(input: SavedReportInput!): Id!
  saveRetentionYears(years: Int!): Int!
  saveSchedule(input: ScheduleInput!): Id!
  saveShift(input: ShiftInput!): Id!
  saveSite(input: SiteInput!): Id!
  saveSmartWorkingAllowance(days: Int!, fromMonth: Month!, memberId: Id!): Boolean!
  saveTaxFreeLimit(input: TaxFreeLimitInput!): Id!
  saveTerms(input: TermsInput!): Boolean!
  saveTimeEntry(input: TimeEntryInput!, write: WriteInput!): Id!
  saveTracker(input: TrackerInput!): Boolean!
  saveWorkflow(input: WorkflowInput!): Subject!

  """
  Approves a report's step without these lines. Gives the id of the rejected report that holds them.
  """
  sendBackExpenses(comment: String!, expenseIds: [Id!]!, stepId: Id!): Id!
  sendCode(email: String!, language: Language!): Boolean!

  """
  For an API key only. Takes up to 500 punches in any order, and answers each. A repeat changes nothing.
  """
  sendPunches(punches: [SentPunchInput!]!): [SentPunchResult!]!
  setChargeAside(chargeId: Id!, reason: String!): Id!
  setFallbackApprover(approverId: Id): Id
  setLeaveAllowance(input: LeaveAllowanceInput!): Id!

  """Takes a PNG, JPEG or WebP picture."""
  setLogo(uploadId: Id!): Id!
  setPassword(currentPassword: String, password: String!): Boolean!
  setSignInRequirement(required: Boolean!, requirement: SignInRequirement!): Boolean!

  """
  Shares what a payment run adds to each payslip, and gives the document's id.
  """
  shareRunTotals(runId: Id!): Id!
  shortenLeave(input: ShorterLeaveInput!): Id!
  signInWithCode(code: String!, device: DeviceInput!, email: String!): SignedIn!
  signInWithPassword(device: DeviceInput!, email: String!, password: String!): SignedIn!

  """
  Finishes a sign-in that was refused with `SECOND_FACTOR_NEEDED`, whose values hold the ticket.
  """
  signInWithSecondFactor(code: String!, device: DeviceInput!, ticket: String!): SignedIn!
  signOut: Boolean!
  signOutDevice(id: Id!): Boolean!
  splitDeliveryAgain(id: Id!): Boolean!
  startPaymentRun(input: PaymentRunInput!): Id!
  startSecondFactorSetup: SecondFactorSetup!
  startSingleSignOn(client: Client!): SingleSignOnStart!

  """It stops no other run. To switch project, call `stopTimer` first."""
  startTimer(input: TimerStartInput!, write: WriteInput!): Id!
  stopTimer(
    """
    The revision of the entry that the hours are added to. If it is current, the write's id follows it.
    """
    editedFrom: Id
    id: Id!
    stoppedAt: Instant!

    """
    What to book in place of the measured time. A timer that was left running needs it.
    """
    typed: TypedRunInput
    write: WriteInput!
  ): Id!

  """
  Submits the expense's report, which is made for a lone expense. Gives the report's id.
  """
  submitExpense(id: Id!): Id!
  submitExpenseReport(id: Id!): Id!
  submitWeek(weekStart: Date!): Id!
  switchConsultantDelivery(on: Boolean!): Boolean!
  switchRateFeed(enabled: Boolean!): Boolean!
  syncKiosk(refusedPunches: Int! = 0): KioskState!
  tryTracker(input: TrackerInput!): TrackerTrial!
  turnOffSecondFactor: Boolean!
  undoAdvancePayment(reason: String!, tripId: Id!): Id!
  undoBulkChange(id: Id!): BulkUndo!
  undoDayBatch(id: Id!): DayBatchUndo!
  undoMatch(chargeId: Id!): Id!
  undoPunchImport(id: Id!): Id!
  undoRepayment(id: Id!, reason: String!): Id!
  undoStatement(id: Id!, reason: String!): Id!

  """
  Sets an approved or paid expense to nothing. The next run and the next statement take back what was paid or billed.
  """
  voidExpense(id: Id!, reason: String!): Id!

  """For an advance that was never paid, and will not be."""
  waiveAdvance(reason: String!, tripId: Id!): Id!
  withdrawDelivery(id: Id!): Boolean!
  withdrawPersonalDocument(id: Id!): Boolean!
  withdrawRequest(subjectId: Id!): Id!
}

"""A customer or a profile."""
type NamedRecord {
  active: Boolean!
  id: Id!
  name: String!
}

input NamedRecordInput {
  active: Boolean! = true
  id: Id
  name: String!
}

type NamedRecordPage {
  items: [NamedRecord!]!
  nextOffset: Int
}

type NewApiKey {
  id: Id!

  """For the header `Authorization: Bearer`. No query shows it again."""
  token: String!
}

type NewKiosk {
  """For `pairKiosk`. It works on one device, for 10 minutes."""
  code: String!
  id: Id!
}

input NewOrganisationInput {
  clocksPerDay: Int!
  country: String!
  currency: String!

  """Without them, all is on but terminals, cards and payslips."""
  flags: FlagsInput
  founderHireDate: Date
  founderName: String!
  language: Language!
  name: String!
  sites: [NewSiteInput!]!
  timeZone: String!

  """
  From Monday to Friday. Without them, people work a flexible 4 + 4 hours.
  """
  usualHours: [TimeRangeInput!]
}

input NewSiteInput {
  city: String!
  name: String!
}

type NextPaymentRun {
  companyPaidExpenses: Int!

  """
  Approved reports that wait, since a company card may have paid a claim.
  """
  heldReports: Int!

  """
  Those of the people who get money. The others only owe some, or are even.
  """
  payees: Int!
  people: Int!
  total: MinorUnits!
}

type Notice {
  createdAt: Instant!
  id: Id!
  path: String!
  read: Boolean!

  """In the reader's language."""
  text: String!
  topic: NoticeTopic!
}

type NoticePage {
  items: [Notice!]!
  nextOffset: Int
}

type NoticeSummary {
  latest: Notice
  unread: Int!
}

enum NoticeTopic {
  approvals
  changes
  decisions
  reminders
}

type OffsetChange {
  at: Instant!
  offsetMinutes: Int!
}

type Organisation {
  clocksPerDay: Int!
  country: String!
  currency: String!
  id: Id!
  name: String!
  timeZone: String!
}

input OrganisationInput {
  clocksPerDay: Int!
  country: String!
  currency: String!
  mealVouchersEnabled: Boolean!
  name: String!
  smartWorkingEnabled: Boolean!
  timeZone: String!
}

type OrganisationSettings {
  clocksPerDay: Int!
  country: String!
  currency: String!
  currencyLocked: Boolean!
  mealVouchersEnabled: Boolean!
  name: String!
  smartWorkingEnabled: Boolean!
  timeZone: String!
}

type OwnDocument {
  id: Id!
  openedAt: Instant
  publishedAt: Instant!
  title: String!
}

type OwnDocumentPage {
  items: [OwnDocument!]!
  nextOffset: Int
}

type OwnEmployment {
  codiceFiscale: String
  department: String
  hireDate: Date!
  legalName: String!
  managerName: String
  payrollNumber: String
  scheduleName: String
  siteName: String

  """With a schedule, the average over its cycle."""
  weeklyMinutes: Int!
}

input PageInput {
  limit: Int! = 50
  offset: Int! = 0
}

enum PaidBy {
  companyCard
  employee
  prepaid
}

"""
The pay code of each kind of reimbursement. An empty one stands for `payCode`.
"""
type PartCodes {
  aboveLimit: String!
  allowanceAbroad: String!
  allowanceHome: String!
  mileage: String!
  offsets: String!
  untraceable: String!
}

input PartCodesInput {
  aboveLimit: String! = ""
  allowanceAbroad: String! = ""
  allowanceHome: String! = ""
  mileage: String! = ""
  offsets: String! = ""
  untraceable: String! = ""
}

enum PartMonthRule {
  byDays
  fromFifteenDays
  overFifteenDays
}

type PayBand {
  afterMinutes: Int!
  clock: ClockRange
  days: [BandDay!]!
  itemKey: String!
  time: BandTime!
  within: CountingPeriod!
}

input PayBandInput {
  afterMinutes: Int! = 0
  clock: ClockRangeInput
  days: [BandDay!]! = []
  itemKey: String!
  time: BandTime!
  within: CountingPeriod! = day
}

input PayCodeInput {
  code: String!
  key: String!
}

enum PayItem {
  absence
  banked
  credited
  holiday
  night
  ordinary
  overtime
  premium
  restDayOvertime
  shortfall
  smartWorking
  supplementary
  trip
  undecided
  unexplained
  voucher
}

input PayItemInput {
  code: String!
  item: PayItem!

  """For a new item, a UUID that the caller makes."""
  key: String!
  name: PayItemNameInput!
}

type PayItemName {
  en: String!
  it: String!
}

input PayItemNameInput {
  en: String!
  it: String!
}

type PayItemRow {
  code: String!
  item: PayItem!
  key: String!
  name: PayItemName!
}

type PayItemSum {
  code: String!
  days: Int!
  item: PayItem!
  key: String!
  minutes: Int!
  name: String!
}

input PayItemsInput {
  companyCode: String
  deletedKeys: [String!]! = []
  items: [PayItemInput!]! = []
}

type PayLine {
  date: Date!
  minutes: Int!
}

type PayMove {
  """Minutes, or days for trips, smart working and meal vouchers."""
  amount: Int!

  """Empty for what was not counted."""
  from: PayItemRow
  people: Int!

  """Empty for what would no longer count."""
  to: PayItemRow
}

type PayTotal {
  code: String!
  days: Int!
  item: PayItem!
  key: String!
  lines: [PayLine!]!
  minutes: Int!
  name: String!
}

type Payment implements PaymentStage & Settlement {
  advances: MinorUnits!
  amount: MinorUnits!
  corrections: MinorUnits!

  """When it is to be paid, and then when it was."""
  date: Date!
  expenses: MinorUnits!
  iban: String
  id: Id!
  memberId: Id!
  name: String!
  owedAfter: MinorUnits!
  owedBefore: MinorUnits!
  payrollNumber: String
  privateCharges: MinorUnits!
  repayments: MinorUnits!
  route: PaymentRoute!
  status: PaymentRunStatus!
}

type PaymentLine {
  amount: MinorUnits!
  date: Date!
  description: String!
  id: ID!
  kind: PaymentLineKind!

  """
  The expense, the trip of the advance, the repayment or the card's charge.
  """
  sourceId: Id!
}

enum PaymentLineKind {
  advance
  correction
  expense
  privateCharge
  repayment
  reversal
}

type PaymentLinePage {
  items: [PaymentLine!]!
  nextOffset: Int
}

enum PaymentMethod {
  card
  cash
  transfer
}

type PaymentPage {
  items: [Payment!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: PaymentTotals
}

enum PaymentRoute {
  bank
  payroll
}

type PaymentRun implements PaymentStage {
  """How many expenses it only takes into its journal."""
  companyPaidExpenses: Int!

  """When it is to be paid, and then when it was."""
  date: Date!
  id: Id!
  number: Int!
  people: Int!
  route: PaymentRoute!
  startedOn: Date!
  status: PaymentRunStatus!
  total: MinorUnits!
}

enum PaymentRunFile {
  cbi
  journalCsv
  journalXlsx
  payrollCsv
  payrollXlsx
  sepa
}

input PaymentRunInput {
  date: Date!
  route: PaymentRoute!

  """Leaves those who lack an IBAN or a payroll number for a later run."""
  skipIncomplete: Boolean! = false
}

type PaymentRunPage {
  items: [PaymentRun!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: RowCount
}

enum PaymentRunStatus {
  cancelled
  open
  paid
}

type PaymentSettings {
  accounts: [LedgerAccount!]!
  bic: String!
  cuc: String!
  holder: String!
  iban: String!
  partCodes: PartCodes!
  payCode: String!
}

input PaymentSettingsInput {
  accounts: [LedgerAccountInput!]! = []
  bic: String! = ""
  cuc: String! = ""
  holder: String!
  iban: String! = ""

  """Left out, they stay."""
  partCodes: PartCodesInput
  payCode: String! = ""
}

interface PaymentStage {
  """When it is to be paid, and then when it was."""
  date: Date!
  id: Id!
  route: PaymentRoute!
  status: PaymentRunStatus!
}

type PaymentTotals {
  advances: MinorUnits!
  amount: MinorUnits!
  corrections: MinorUnits!
  expenses: MinorUnits!
  owedBefore: MinorUnits!
  privateCharges: MinorUnits!
  repayments: MinorUnits!
  rows: Int!
}

type PayrollChange {
  after: String
  before: String
  what: String!
}

type PayrollClient {
  """The month is closed, but the usual file cannot be made."""
  lacksCodes: Boolean!
  memberId: Id!
  month: Month!
  name: String!

  """The ways in which the month is incomplete."""
  notes: [String!]!
  state: MonthState!
  usualFile: PayrollFile!
}

type PayrollCodes {
  companyCode: String!
  items: [CodedItem!]!
}

"""Whatever is not named stays as it is."""
input PayrollCodesInput {
  codes: [PayCodeInput!]! = []
  companyCode: String

  """A closed month that is to have them too."""
  month: Month
  numbers: [PayrollNumberInput!]! = []
}

type PayrollDifference {
  change: PayrollChange!
  date: Date
  name: String!
  personId: Id
}

type PayrollDifferencePage {
  items: [PayrollDifference!]!
  nextOffset: Int
}

type PayrollFile {
  format: PayrollFormat!
  layout: PayrollLayout
}

enum PayrollFormat {
  centroPaghe
  csv
  italianCsv
  ownLayout
  sheets
  vouchers
  workbook
  zucchetti
}

type PayrollGap {
  kind: PayrollGapKind!
  name: String!
  personId: Id
  what: String!
}

enum PayrollGapKind {
  certificate
  codiceFiscale
  companyCode
  payCode
  payrollNumber
}

type PayrollGapPage {
  items: [PayrollGap!]!
  nextOffset: Int
}

type PayrollLayout {
  columns: [LayoutColumn!]!
  dateFormat: LayoutDateFormat!
  encoding: LayoutEncoding!
  extension: LayoutExtension!
  hasHeadings: Boolean!
  hoursFormat: LayoutHoursFormat!
  id: Id!
  kind: LayoutKind!
  name: String!
  rows: LayoutRows!
  separator: LayoutSeparator!
}

input PayrollLayoutInput {
  columns: [LayoutColumnInput!]!
  dateFormat: LayoutDateFormat! = slashes
  encoding: LayoutEncoding! = utf8
  extension: LayoutExtension! = txt
  hasHeadings: Boolean! = false
  hoursFormat: LayoutHoursFormat! = decimalComma
  kind: LayoutKind! = delimited
  name: String!
  rows: LayoutRows! = daily
  separator: LayoutSeparator! = semicolon
}

type PayrollMonth {
  hasVouchers: Boolean!

  """The month is closed, but the usual file cannot be made."""
  lacksCodes: Boolean!
  mayKeepCodes: Boolean!
  month: Month!

  """
  People who were employed in the month before their attendance was tracked.
  """
  partlyTrackedCount: Int!
  sites: [PayrollSite!]!
  state: MonthState!
  usualFile: PayrollFile!

  """Newest first."""
  versions: [MonthVersion!]!
}

type PayrollNumber {
  id: Id!
  name: String!
  payrollNumber: String
}

input PayrollNumberInput {
  memberId: Id!
  payrollNumber: String
}

type PayrollNumberPage {
  items: [PayrollNumber!]!
  nextOffset: Int
}

type PayrollPerson {
  id: Id!
  name: String!
  payrollNumber: String
  totals: [PayTotal!]!
}

type PayrollPersonPage {
  items: [PayrollPerson!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: PayrollTotals
}

type PayrollSettings {
  companyCode: String!
  holiday: String!
  night: String!
  ordinary: String!
  overtime: String!
  restDayOvertime: String!
  shortfall: String!
  smartWorking: String!
  trip: String!
  unexplained: String!
  voucher: String!
}

input PayrollSettingsInput {
  companyCode: String! = ""
  holiday: String! = "FS"
  night: String! = "MN"
  ordinary: String! = "01"
  overtime: String! = "ST"
  restDayOvertime: String! = "SF"
  shortfall: String! = "OM"
  smartWorking: String! = "SW"
  trip: String! = "TR"
  unexplained: String! = "AI"
  voucher: String! = "BP"
}

type PayrollSite {
  id: Id!
  name: String!
}

type PayrollTotals {
  """Those that anyone has."""
  items: [PayItemSum!]!
  rows: Int!
}

"""
Keeps the rows of those who have this site, department and manager today.
"""
input PeopleFilter {
  department: String
  managerId: Id
  siteId: Id
}

type PeopleFilterChoices {
  departments: [String!]!
  managers: [FilterChoice!]!
  sites: [FilterChoice!]!
}

type Person {
  badgeNumber: String
  codiceFiscale: String
  contractName: String
  department: String

  """Empty for someone who has no address."""
  email: String!

  """False for someone from outside the company, such as a consultant."""
  employed: Boolean!

  """In order of date."""
  employments: [Employment!]!

  """`people` leaves out those who are erased."""
  erasedAt: Instant

  """Null if the legal name was entered as one text."""
  givenName: String

  """Of the latest employment, or with none the day they were added."""
  hireDate: Date!
  id: Id!
  isFallbackApprover: Boolean!
  language: Language!
  leavingDate: Date

  """What payroll gets."""
  legalName: String!

  """
  Of an invitation that has not been sent, or of an address that the mail server has refused.
  """
  mailStatus: MailStatus
  managedSiteIds: [Id!]!

  """Their names, as one text."""
  managedSites: String
  managerId: Id
  managerName: String

  """What colleagues see. The person may choose it."""
  name: String!
  payrollNumber: String

  """A new address that no code has proved yet."""
  pendingEmail: String
  profileId: Id
  profileName: String
  role: Role!
  scheduleName: String
  siteName: String
  status: PersonStatus!

  """Who takes over after their last day."""
  successorId: Id
  successorName: String
  surname: String
  teamSize: Int!
}

type PersonAttendance {
  id: Id!
  name: String!
  totals: AttendanceTotals!
}

type PersonAttendancePage {
  items: [PersonAttendance!]!
  nextOffset: Int
}

type PersonBalances {
  balances: [LeaveBalance!]!
  id: Id!
  name: String!
}

type PersonBalancesPage {
  items: [PersonBalances!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: BalanceTotals
}

"""
If left out, givenName, surname, codiceFiscale, badgeNumber, department and successorId stay as they are.
"""
input PersonInput {
  badgeNumber: String
  codiceFiscale: String
  department: String

  """
  Empty for none. For someone who has signed in, a new one counts once a code has proved it.
  """
  email: String!
  givenName: String
  hireDate: Date!
  id: Id!
  language: Language!
  leavingDate: Date
  managerId: Id

  """To a new manager. By default true."""
  moveWaitingRequests: Boolean

  """Without givenName and surname, a new name is the legal name too."""
  name: String!
  payrollNumber: String
  profileId: Id

  """Who takes over after the leaving date."""
  successorId: Id
  surname: String
}

type PersonPage {
  items: [Person!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: RowCount
}

enum PersonStatus {
  deactivated
  invited
  joined
  notInvited
}

type PlannedDay {
  date: Date!
  holiday: String

  """
  The hours that a holiday takes the place of. Zero if the holiday is worked.
  """
  holidayMinutes: Int!
  hours: ShiftHours!
  kind: DayKind!

  """Empty on a day off, and for a person's own hours."""
  shift: ShiftName
}

type PrepaidItem {
  amount: MinorUnits!
  categoryId: Id!
  categoryName: String!
  description: String!
}

input PrepaidItemInput {
  amount: MinorUnits!
  categoryId: Id!
  description: String!
}

enum Presence {
  away
  exempt
  in
  notIn
  remote
}

type PresenceCount {
  people: Int!
  presence: Presence!
}

type PreviewedPunch {
  code: String!
  date: Date!
  name: String
  pressed: PunchKind
  time: String!
}

type PricedHours {
  """Of the hours that have a rate. Null if none has."""
  hoursAmount: MinorUnits
  minutes: Int!

  """
  The hours without a rate. Zero where no rates are used, or may be seen.
  """
  unpricedMinutes: Int!
}

type Project {
  active: Boolean!

  """Whether the caller may book new hours to it."""
  bookable: Boolean!

  """Null also for anyone but HR, Finance and the project's lead."""
  budgetAmount: MinorUnits

  """Null also for anyone but HR, Finance and the project's lead."""
  budgetMinutes: Int
  code: String!
  customerId: Id
  customerName: String
  id: Id!
  leadId: Id
  leadName: String

  """With none, everyone may book hours to the project."""
  members: [ProjectMember!]!
  name: String!
  tasks: [ProjectTask!]!
}

type ProjectCharges {
  expensesToBill: MinorUnits!

  """Of the hours that have a rate. Null if none has."""
  hoursAmount: MinorUnits

  """The approved rechargeable expenses, billed or not."""
  recharged: MinorUnits!
  unpricedMinutes: Int!
}

type ProjectCosts {
  """All that are approved, rechargeable or not."""
  expenses: MinorUnits!

  """Null if no hour has a cost rate."""
  hoursCost: MinorUnits

  """Null while any hour lacks a rate."""
  margin: MinorUnits
  uncostedMinutes: Int!

  """Up to ten of the people whose hours lack a cost rate."""
  uncostedNames: [String!]!
}

"""
The lead, the members, the tasks and the budget stay as they are when they are left out.
"""
input ProjectInput {
  active: Boolean! = true
  budgetAmount: MinorUnits
  budgetMinutes: Int
  code: String!
  customerId: Id
  id: Id
  leadId: Id
  memberIds: [Id!]
  name: String!

  """
  All that are in use. Any other is archived, or deleted if it was never used.
  """
  tasks: [ProjectTaskInput!]
}

type ProjectMember {
  id: Id!
  name: String!
}

type ProjectPage {
  items: [Project!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: RowCount
}

type ProjectSpend implements FollowedProject {
  active: Boolean!
  billed: PricedHours!
  budgetAmount: MinorUnits

  """Null without billing rates."""
  charges: ProjectCharges
  code: String!

  """Null without cost rates that the caller may see."""
  costs: ProjectCosts
  customerName: String
  history: SpendHistory!
  id: Id!
  leadName: String

  """Billable or not, and drafts too."""
  loggedMinutes: Int!
  name: String!
  spend: BudgetSpend!
  toBill: PricedHours!
  unapproved: PricedHours!
}

type ProjectSpendSummary implements FollowedProject {
  active: Boolean!
  budgetAmount: MinorUnits
  code: String!
  customerName: String
  id: Id!
  leadName: String

  """Billable or not, and drafts too."""
  loggedMinutes: Int!
  name: String!
  spend: BudgetSpend!

  """The hours without a rate, if the budget is in money."""
  unpricedMinutes: Int!
}

type ProjectSpendSummaryPage {
  items: [ProjectSpendSummary!]!
  nextOffset: Int
}

type ProjectTask {
  active: Boolean!
  id: Id!
  name: String!
}

input ProjectTaskInput {
  """Without one, a task is known by its name."""
  id: Id
  name: String!
}

enum Provision {
  lodging
  meals
}

type Punch {
  at: Instant!

  """The organisation's, when it was tapped."""
  clocksPerDay: Int

  """What the device's clock said, if it was wrong."""
  deviceAt: Instant
  id: Id!
  kind: PunchKind!
  offsetMinutes: Int!
  source: PunchSource!
  state: PunchState!
  syncedLate: Boolean!

  """A waiting request would mark it as corrected."""
  toBeVoided: Boolean!
  workDate: Date!
}

"""
A file names a person by their badge, or else by their payroll number, address or name.
"""
enum PunchCodeKind {
  badge
  person
}

enum PunchDateOrder {
  dayFirst
  monthFirst
  yearFirst
}

type PunchFilePreview {
  end: Date

  """One of the file's lines, split by each separator."""
  examples: [SplitExample!]!

  """The punches that an earlier file had."""
  knownCount: Int!

  """Null if no layout reads the file."""
  layoutId: String
  newCount: Int!
  peopleCount: Int!

  """The first 8."""
  punches: [PreviewedPunch!]!

  """Of the new punches."""
  start: Date

  """The first 10."""
  unknownCodes: [String!]!
  unknownCount: Int!

  """The first 10."""
  unreadable: [UnreadableLine!]!
  unreadableCount: Int!
}

enum PunchFileSeparator {
  bar
  comma
  none
  semicolon
  spaces
  tab
}

type PunchImport {
  """The punches that no earlier file had, whatever became of them."""
  added: Int!
  doubleTaps: Int!
  fileName: String!
  id: Id!

  """From 0 to 1."""
  progress: Float!
  reversed: Int!
  startedAt: Instant!
  startedByName: String!
  status: PunchImportStatus!
  unreadableLines: Int!
}

type PunchImportPage {
  items: [PunchImport!]!
  nextOffset: Int
}

enum PunchImportStatus {
  failed
  imported
  importing
  undoing
  undone
}

enum PunchKind {
  in
  out
}

type PunchLayout {
  code: LinePlace!
  codeKind: PunchCodeKind!
  date: LinePlace!
  dateOrder: PunchDateOrder!
  direction: DirectionPlace

  """The built-in one's is `zkteco`."""
  id: String!
  name: String!
  separator: PunchFileSeparator!
  times: [LinePlace!]!
}

input PunchLayoutInput {
  code: LinePlaceInput!
  codeKind: PunchCodeKind!
  date: LinePlaceInput!
  dateOrder: PunchDateOrder!
  direction: DirectionPlaceInput
  id: Id
  name: String!
  separator: PunchFileSeparator!

  """Several are In, Out, In, Out, and need no direction."""
  times: [LinePlaceInput!]!
}

enum PunchSource {
  correction
  import
  kiosk
  mobile
  web
}

enum PunchState {
  corrected
  declined
  recorded
  requested
}

enum PunchWaitingReason {
  clockChange
  dayCorrected
  future
  matched
  outOfTurn
  outsideEmployment
  unknownCode
}

enum PurchaseSign {
  negative
  positive
}

type Query {
  absenceCategories(includeArchived: Boolean! = false): [AbsenceCategory!]!
  absenceCategory(id: Id!): AbsenceCategory!
  absenceCounts(everyone: Boolean! = false, month: Month!): [AbsenceCount!]!
  absentPeople(date: Date, everyone: Boolean! = false, month: Month!, page: PageInput! = {limit: 50, offset: 0}): AbsentPersonPage!
  accountsToConfirm(page: PageInput! = {limit: 50, offset: 0}): UnconfirmedAccountPage!
  allowanceDays(tripId: Id!): [AllowanceDay!]!
  allowanceRates(page: PageInput! = {limit: 50, offset: 0}): AllowanceRatePage!
  apiKeys(page: PageInput! = {limit: 50, offset: 0}): ApiKeyPage!
  approvalHistory(
    """The step to decide or reassign, where several wait."""
    stepId: Id
    subjectId: Id!
  ): ApprovalHistory!
  attendanceDay(date: Date!, memberId: Id): AttendanceDayRecord!
  attendanceMonth(memberId: Id, month: Month!): AttendanceMonthRecord!
  attendanceRequest(id: Id!): AttendanceRequestDetail!
  attendanceSettings: AttendanceSettings!
  auditEntries(page: PageInput! = {limit: 50, offset: 0}, search: String! = "", table: TableInput, topics: [AuditTopic!]! = [settings, people, decisions, corrections, payments, payroll]): AuditEntryPage!
  bankAccount(memberId: Id!): BankAccount!
  billedStatement(id: Id!): RechargeStatement!
  billedStatementHours(id: Id!, page: PageInput! = {limit: 50, offset: 0}, projectId: Id): RechargeHourLinePage!
  billedStatementLines(id: Id!, page: PageInput! = {limit: 50, offset: 0}, table: TableInput): RechargeLinePage!
  billedStatements(page: PageInput! = {limit: 50, offset: 0}, table: TableInput): BilledHeadingPage!
  billingRates(
    page: PageInput! = {limit: 50, offset: 0}

    """Only its rates, and its customer's."""
    projectId: Id
    search: String! = ""
  ): BillingRatePage!

  """What the caller did with `changePeople` and can still undo."""
  bulkChanges: [BulkChange!]!
  calendarFeed: String
  cardCharge(id: Id!): CardCharge!
  cardStatement(id: Id!): CardStatement!
  cardStatements(page: PageInput! = {limit: 50, offset: 0}): CardStatementPage!

  """The punches of a day that do not count as their file gave them."""
  changedFilePunches(date: Date!, memberId: Id!): [ChangedFilePunch!]!
  chargesOfStatement(id: Id!, page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): ChargeSummaryPage!
  chargesToCheck(page: PageInput! = {limit: 50, offset: 0}): ChargeSummaryPage!
  clock: Clock!
  companyCards(page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): CompanyCardPage!
  consultantDelivers: Boolean!
  consultantKeepsCodes: Boolean!
  contracts: [Contract!]!
  costRates(page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): CostRatePage!

  """HR's own rates."""
  currencyRates(page: PageInput! = {limit: 50, offset: 0}): CurrencyRatePage!
  customer(id: Id!): NamedRecord!
  customers(includeArchived: Boolean! = false, page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): NamedRecordPage!
  dashboard: Dashboard!

  """The caller's batches of a month, newest first. HR gets everyone's."""
  dayBatches(month: Month!, page: PageInput! = {limit: 50, offset: 0}): DayBatchPage!

  """The batches that changed a day and were not undone, newest first."""
  dayChanges(date: Date!, memberId: Id!): [DayChange!]!

  """What payroll gets for a work day as it stands now."""
  dayPayLines(date: Date!, memberId: Id): [DayPayLine!]!

  """The caller's own delegations that have not ended."""
  delegations: [Delegation!]!
  deliveries(page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): ListedDeliveryPage!
  delivery(id: Id!): Delivery!
  deliveryLines(id: Id!, page: PageInput! = {limit: 50, offset: 0}, search: String! = "", view: DeliveryView!): DeliveryLinePage!

  """Everyone who can be given a document, leavers too."""
  deliveryRecipients(page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): DeliveryRecipientPage!
  departments: [String!]!
  devices(page: PageInput! = {limit: 50, offset: 0}): SignedInDevicePage!
  directory(
    inSight: Boolean! = false
    page: PageInput! = {limit: 50, offset: 0}

    """By default, whoever is employed."""
    roles: [Role!]
    search: String! = ""
  ): ColleaguePage!
  documents(page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): DocumentPage!
  draftStatement(scope: RechargeScope!): RechargeStatement!
  draftStatementHours(page: PageInput! = {limit: 50, offset: 0}, projectId: Id, scope: RechargeScope!): RechargeHourLinePage!
  draftStatementLines(page: PageInput! = {limit: 50, offset: 0}, scope: RechargeScope!, table: TableInput): RechargeLinePage!

  """
  What a run would pay now, and who owes. People in an unpaid run are left out.
  """
  duePayments(
    filter: PeopleFilter

    """Only those who cannot be paid this way."""
    incompleteFor: PaymentRoute
    page: PageInput! = {limit: 50, offset: 0}
    table: TableInput
  ): DuePaymentPage!

  """The topics that the member also gets by e-mail."""
  emailTopics: [NoticeTopic!]!
  erasureCheck(id: Id!): ErasureCheck!

  """The rate that an expense of this currency and date would get."""
  exchangeRate(currency: String!, date: Date!): String
  expense(id: Id!): Expense!
  expenseCategories: [ExpenseCategory!]!

  """
  The totals of `expenses` over all its pages, in the accounting currency.
  """
  expenseGroups(filter: ExpenseFilter! = {}, groupBy: ExpenseGrouping! = month): [ExpenseGroup!]!

  """All that the expense form needs to work offline."""
  expenseOptions: ExpenseOptions!
  expensePolicies(page: PageInput! = {limit: 50, offset: 0}): ExpensePolicyPage!
  expenseReport(id: Id!): ExpenseReport!
  expenseReports(
    filter: PeopleFilter

    """For a manager their team's, for HR everyone's."""
    ofOthers: Boolean! = false
    page: PageInput! = {limit: 50, offset: 0}
    search: String! = ""
    status: ExpenseStatus
    table: TableInput
  ): ExpenseReportSummaryPage!

  """The member's own, group by group."""
  expenses(filter: ExpenseFilter! = {}, groupBy: ExpenseGrouping! = month, page: PageInput! = {limit: 50, offset: 0}): ExpensePage!
  export(id: Id!): Export!

  """
  The weeks since the start of last month in which extra time waits for the caller.
  """
  extraTimeCount: Int!
  extraTimeDay(date: Date!, memberId: Id!): ExtraTimeDay!
  extraTimeInbox: [ExtraTimeInboxWeek!]!

  """A person's days that have extra time, a reason or a finding."""
  extraTimeMonth(memberId: Id!, month: Month!): [ExtraTimeDay!]!

  """
  The same for those whose extra time waits for the caller, or for everyone for whom they may decide.
  """
  extraTimeWeek(everyone: Boolean! = false, page: PageInput! = {limit: 50, offset: 0}, weekStart: Date!): ExtraTimePersonWeekPage!
  fallbackApprover: FallbackApprover

  """
  The accounts of a run that have changed since it began, are shared, or are paid for the first time.
  """
  flaggedAccounts(page: PageInput! = {limit: 50, offset: 0}, runId: Id!): FlaggedAccountPage!

  """
  Every project for HR and Finance, and for anyone else those that they lead.
  """
  followedProjects(page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): ProjectSpendSummaryPage!

  """One person's row of `monthGrid`."""
  gridDays(memberId: Id!, month: Month!): [GridDay!]!
  hasPayrollConsultant: Boolean!
  hasSecondFactor(memberId: Id!): Boolean!
  holiday(id: Id!): Holiday!
  holidayRegions(country: String!): [HolidayRegion!]!
  holidayYear(siteId: Id!, year: Int!): HolidayYear!

  """Null on a server without single sign-on."""
  identityProviderName: String

  """
  What the caller may decide now. For HR that includes what waits for others.
  """
  inbox(page: PageInput! = {limit: 50, offset: 0}, subject: Subject, waitingFor: InboxScope! = anyone): InboxItemPage!
  inboxCounts(waitingFor: InboxScope! = anyone): [InboxCount!]!
  kioskCredentials(memberId: Id!): KioskCredentials!
  kiosks(page: PageInput! = {limit: 50, offset: 0}): KioskPage!
  leaveBalances(memberId: Id!): PersonBalances!
  leaveCalendar(memberId: Id!, month: Month!): [LeaveCalendarDay!]!
  leaveLedger(categoryId: Id!, memberId: Id!, year: Int): LeaveLedger!

  """
  Counts a request without making it. It is refused as the request would be.
  """
  leavePreview(input: LeaveInput!): LeavePreview!
  leaveRequest(id: Id!): LeaveDetail!
  leaveRequests(memberId: Id!, page: PageInput! = {limit: 50, offset: 0}): LeavePage!
  logo: Logo
  mileageRates(page: PageInput! = {limit: 50, offset: 0}): MileageRatePage!
  monthBoard(
    kind: MonthLineKind
    month: Month!
    page: PageInput! = {limit: 50, offset: 0}

    """
    False leaves out unsubmitted and waiting weeks, which hold up billing and not payroll.
    """
    withTimesheets: Boolean! = true

    """
    Also gives the kinds filePunch, extraTime, byContract, short and finding.
    """
    withWorkingTime: Boolean! = false
  ): MonthBoard!

  """The caller's people by the days of a month, as the records stand now."""
  monthGrid(page: PageInput! = {limit: 50, offset: 0}, view: MonthGridView!): MonthGrid!

  """
  The days of `monthGrid` with a missing punch, an unexplained absence or extra time to decide.
  """
  monthProblems(offer: FixOfferKind, page: PageInput! = {limit: 50, offset: 0}, view: MonthGridView!): MonthProblems!
  myCharges(page: PageInput! = {limit: 50, offset: 0}): ChargeSummaryPage!
  myDebt: MinorUnits!
  myPayments(page: PageInput! = {limit: 50, offset: 0}, reportId: Id): PaymentPage!
  myShifts(month: Month!): [RosterDay!]!
  nextPaymentRun(
    """Only those who can be paid this way."""
    completeFor: PaymentRoute
  ): NextPaymentRun!
  noticeSummary: NoticeSummary!
  notices(page: PageInput! = {limit: 50, offset: 0}): NoticePage!
  organisationSettings: OrganisationSettings!
  ownDocuments(
    """
    One of the viewer's `formerMemberships`. Without it, the signed-in member.
    """
    formerMemberId: Id
    page: PageInput! = {limit: 50, offset: 0}
  ): OwnDocumentPage!
  ownEmployment: OwnEmployment!
  payItems: [PayItemRow!]!
  payment(id: Id!): Payment!
  paymentLines(page: PageInput! = {limit: 50, offset: 0}, paymentId: Id!): PaymentLinePage!
  paymentRun(id: Id!): PaymentRun!
  paymentRuns(page: PageInput! = {limit: 50, offset: 0}, table: TableInput): PaymentRunPage!
  paymentSettings: PaymentSettings!
  paymentsOfRun(filter: PeopleFilter, page: PageInput! = {limit: 50, offset: 0}, runId: Id!, table: TableInput): PaymentPage!
  payrollClients: [PayrollClient!]!
  payrollCodes: PayrollCodes!
  payrollCodesOfClient(memberId: Id!): PayrollCodes!
  payrollDifferences(
    month: Month!
    page: PageInput! = {limit: 50, offset: 0}

    """An earlier version. By default, the one before."""
    since: Int
    version: Int!
  ): PayrollDifferencePage!
  payrollGaps(
    format: PayrollFormat! = zucchetti

    """For the format `ownLayout`."""
    layoutId: Id
    page: PageInput! = {limit: 50, offset: 0}
    selection: MonthSelection!
  ): PayrollGapPage!
  payrollLayout(id: Id!): PayrollLayout!

  """The caller's own. They are the same in each of their organisations."""
  payrollLayouts: [PayrollLayout!]!
  payrollMonth(
    """By default, the one to look at first."""
    month: Month
  ): PayrollMonth!
  payrollNumbers(month: Month!, page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): PayrollNumberPage!
  payrollPeople(filter: PeopleFilter, page: PageInput! = {limit: 50, offset: 0}, search: String! = "", selection: MonthSelection!, table: TableInput): PayrollPersonPage!
  payrollPerson(id: Id!, selection: MonthSelection!): PayrollPerson!
  payrollSettings: PayrollSettings!
  people(
    filter: PeopleFilter

    """Keeps those whose mail was given up."""
    mailFailed: Boolean! = false
    page: PageInput! = {limit: 50, offset: 0}
    search: String! = ""
    statuses: [PersonStatus!]! = [notInvited, invited, joined, deactivated]
    table: TableInput
  ): PersonPage!
  peopleFilterChoices: PeopleFilterChoices!

  """What the caller may do with one person's records."""
  permissionsOver(memberId: Id!): [String!]!
  person(id: Id!): Person!
  presenceCounts: [PresenceCount!]!
  previewAssignment(input: AssignmentInput!): RulePreview!
  previewContract(input: ContractInput!): RulePreview!

  """The first lines of the month's file."""
  previewPayrollLayout(input: PayrollLayoutInput!, month: Month!): [String!]!
  previewSchedule(input: ScheduleInput!): RulePreview!
  previewShift(input: ShiftInput!): RulePreview!
  previewTerms(input: TermsInput!): RulePreview!
  profile(id: Id!): NamedRecord!
  profiles(includeArchived: Boolean! = false, page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): NamedRecordPage!
  project(id: Id!): Project!
  projectSpend(id: Id!): ProjectSpend!
  projects(bookableFirst: Boolean! = false, includeArchived: Boolean! = false, page: PageInput! = {limit: 50, offset: 0}, search: String! = "", table: TableInput): ProjectPage!
  punchImports(page: PageInput! = {limit: 50, offset: 0}): PunchImportPage!
  punchLayouts: [PunchLayout!]!
  rateFeedEnabled: Boolean!

  """A path that gives the receipt's file for 15 minutes."""
  receiptLink(id: Id!): String!

  """A photo, or one page of a PDF, as a JPEG picture."""
  receiptPage(id: Id!, number: Int! = 1): ReceiptPage!

  """
  The member's editable expenses and those of the last three months, the last entered first.
  """
  recentExpenses: [Expense!]!
  regions(language: Language!): Regions!

  """The money that people have paid back, the latest first."""
  repayments(filter: PeopleFilter, page: PageInput! = {limit: 50, offset: 0}, table: TableInput): RepaymentPage!
  report(query: ReportQueryInput!): Report!

  """What a filter names, if the caller may see it."""
  reportChoice(dimension: ReportDimension!, id: Id!, type: ReportType!): ReportChoice

  """What the caller may filter a report by."""
  reportChoices(dimension: ReportDimension!, page: PageInput! = {limit: 50, offset: 0}, search: String! = "", type: ReportType!): ReportChoicePage!
  reportRecords(page: PageInput! = {limit: 50, offset: 0}, query: ReportQueryInput!, table: TableInput): ReportRecordPage!

  """
  Those who have left and are not erased, by the end of their retention period.
  """
  retainedLeavers(page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): RetainedLeaverPage!
  retentionYears: Int!

  """
  For the header `X-Revision`, which keeps a save from overwriting a newer one.
  """
  revision: Int!
  roster(page: PageInput! = {limit: 50, offset: 0}, view: RosterViewInput!): RosterPersonPage!
  rosterCover(view: RosterViewInput!): [DayCover!]!
  rosterDrafts(view: RosterViewInput!): RosterDrafts!
  routePreview(amount: MinorUnits! = 0, draft: WorkflowInput!, requesterId: Id!): [RouteStop!]!
  savedReports: [SavedReport!]!
  schedules: [Schedule!]!
  secondFactor: SecondFactor!
  setup: Setup!
  shifts: [Shift!]!
  shutdown(id: Id!): Shutdown!
  shutdowns(page: PageInput! = {limit: 50, offset: 0}, siteId: Id): ShutdownPage!
  signInSettings: SignInSettings!
  site(id: Id!): Site!

  """How many people work at the site now, or are due to."""
  siteStaffCount(id: Id!): Int!
  sites(includeArchived: Boolean! = false, page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): SitePage!
  smartWorkingAllowances(page: PageInput! = {limit: 50, offset: 0}): SmartWorkingAllowancePage!
  taxFreeLimits(page: PageInput! = {limit: 50, offset: 0}): TaxFreeLimitPage!
  teamAttendance(month: Month!, page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): PersonAttendancePage!

  """Everyone who is employed in the month, away or not."""
  teamCalendar(everyone: Boolean! = false, filter: PeopleFilter, month: Month!, page: PageInput! = {limit: 50, offset: 0}, search: String! = "", table: TableInput): CalendarRowPage!
  teamLeaveBalances(filter: PeopleFilter, page: PageInput! = {limit: 50, offset: 0}, search: String! = "", table: TableInput): PersonBalancesPage!
  teamPresence(page: PageInput! = {limit: 50, offset: 0}, presence: Presence, search: String! = ""): WhereaboutsPage!
  teamWeekCount(weekStart: Date!): TeamWeekCount!
  teamWeeks(filter: PeopleFilter, page: PageInput! = {limit: 50, offset: 0}, search: String! = "", table: TableInput, weekStart: Date!): TeamWeekPage!
  terms(memberId: Id!): [Terms!]!
  timeTracker: TimeTracker
  timesheetHints(weekStart: Date!): TimesheetHints!
  timesheetReview(id: Id!): TimesheetReview!
  timesheetWeek(weekStart: Date!): TimesheetWeek!

  """The first 200."""
  trackerNameSuggestions: [TrackerNameSuggestion!]!
  trackerNames(page: PageInput! = {limit: 50, offset: 0}): TrackerNamePage!
  trackerPreview(weekStart: Date!): TrackerPreview
  trip(id: Id!): Trip!
  tripBudgetTotals: BudgetTotals!
  tripBudgets(filter: PeopleFilter, page: PageInput! = {limit: 50, offset: 0}, search: String! = "", table: TableInput, view: BudgetView! = open): TripSummaryPage!
  tripExpenses(page: PageInput! = {limit: 50, offset: 0}, tripId: Id!): ExpensePage!
  tripForHours(id: Id!): TripForHours!
  tripStatement(tripId: Id!): TripStatement!
  trips(onlyOpen: Boolean! = false, page: PageInput! = {limit: 50, offset: 0}): TripSummaryPage!

  """
  The billable hours that a draft statement lacks until their weeks are submitted and approved.
  """
  unapprovedHours(scope: RechargeScope!): UnapprovedHours!
  unbilledCustomers(page: PageInput! = {limit: 50, offset: 0}, table: TableInput): UnbilledCustomerPage!
  uninvitedCount: Int!
  unsentMail: UnsentMail!
  viewer: Viewer!
  waitingPunches(month: Month, page: PageInput! = {limit: 50, offset: 0}): WaitingPunchesPage!
  workflows: [Workflow!]!
}

enum RateSource {
  centralBank
  hr
}

type Receipt {
  dateRead: Date
  id: Id!
  mediaType: String!

  """Null if it is not to be read."""
  reading: ReceiptReading

  """A path that works for 15 minutes. Null for a PDF."""
  thumbnailLink: String
}

input ReceiptChangeInput {
  """It is kept as the original. Null adds the file."""
  oldReceiptId: Id
  uploadId: Id!
}

type ReceiptPage {
  dataUri: String!
  pageCount: Int!
}

enum ReceiptReading {
  no_total
  pending
  read
  unreadable
}

enum RechargeFormat {
  pdf
  xlsx
}

interface RechargeHeading {
  customerId: Id!
  customerName: String!
  end: Date!

  """`total` and `hoursAmount` together."""
  grandTotal: MinorUnits!

  """Of the hours that have a rate. Null if none has."""
  hoursAmount: MinorUnits
  start: Date!

  """Of the expenses."""
  total: MinorUnits!

  """
  The hours without a rate. Zero where no rates are used, or may be seen.
  """
  unpricedMinutes: Int!
}

"""A person's hours on a project, at one rate and within one month."""
type RechargeHourLine {
  """Null without a rate."""
  amount: MinorUnits

  """Its days are in a period that was billed before."""
  earlier: Boolean!
  end: Date!
  memberId: Id!
  memberName: String!
  minutes: Int!
  projectCode: String!
  projectName: String!

  """For an hour."""
  rate: MinorUnits
  start: Date!
}

type RechargeHourLinePage {
  items: [RechargeHourLine!]!
  nextOffset: Int
}

type RechargeLine {
  amount: MinorUnits!
  date: Date!
  description: String!
  expenseId: Id!
  memberId: Id!
  memberName: String!
  projectName: String!
  reviewerName: String

  """Of the expense. Null once it is billed or deleted."""
  revision: Id

  """Above zero, the amount is a difference from what was billed before."""
  timesBilled: Int!
}

type RechargeLinePage {
  items: [RechargeLine!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: AmountTotals
}

input RechargeScope {
  customerId: Id!
  end: Date!
  start: Date!
}

type RechargeStatement implements RechargeHeading {
  customerId: Id!
  customerName: String!
  end: Date!

  """`total` and `hoursAmount` together."""
  grandTotal: MinorUnits!

  """
  Approved billable hours that no other statement has. They are not part of `total`.
  """
  hours: [BillableProjectHours!]!

  """Of the hours that have a rate. Null if none has."""
  hoursAmount: MinorUnits
  invoiceReference: String
  start: Date!

  """Of the expenses."""
  total: MinorUnits!
  undo: StatementUndo

  """
  The hours without a rate. Zero where no rates are used, or may be seen.
  """
  unpricedMinutes: Int!
}

type Regions {
  countries: [Country!]!
  currencies: [Currency!]!
}

type Rejection {
  comment: String!
  end: Date!
  start: Date!
  subject: Subject!
  subjectId: Id!
}

type Repayment {
  amount: MinorUnits!
  date: Date!
  id: Id!
  memberId: Id!
  name: String!
}

input RepaymentInput {
  amount: MinorUnits!
  date: Date!
  memberId: Id!
}

type RepaymentPage {
  items: [Repayment!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: AmountTotals
}

type Report {
  """
  In minutes, minor units or plain numbers. Hours: logged, billable. Expenses: amount, prepaid.
  Recharge: amount. Attendance: worked, due, overtime, vouchers, smart-working days. Leave: time away, days.
  Utilisation: billable, available, logged. Revenue: revenue, billable, billable without a rate.
  """
  figures: [Float!]!
  groups: [ReportGroup!]!
}

type ReportChoice {
  active: Boolean!

  """A project's code, or a trip's first day."""
  detail: String
  id: Id!
  name: String!
}

type ReportChoicePage {
  items: [ReportChoice!]!
  nextOffset: Int
}

enum ReportDimension {
  category
  customer
  person
  project
  site
  team
  trip
}

enum ReportFileFormat {
  csv
  xlsx
}

type ReportFilter {
  dimension: ReportDimension!
  id: Id
}

input ReportFilterInput {
  dimension: ReportDimension!

  """Left out, it matches the records that name nothing."""
  id: Id
}

type ReportGroup implements ReportLine {
  """
  In minutes, minor units or plain numbers. Hours: logged, billable. Expenses: amount, prepaid.
  Recharge: amount. Attendance: worked, due, overtime, vouchers, smart-working days. Leave: time away, days.
  Utilisation: billable, available, logged. Revenue: revenue, billable, billable without a rate.
  """
  figures: [Float!]!

  """An id, or the first day of a week or month."""
  key: String
  name: String

  """By the second grouping."""
  parts: [ReportPart!]!
}

enum ReportGrouping {
  category
  customer
  month
  person
  project
  site
  team
  trip
  week
}

interface ReportLine {
  """
  In minutes, minor units or plain numbers. Hours: logged, billable. Expenses: amount, prepaid.
  Recharge: amount. Attendance: worked, due, overtime, vouchers, smart-working days. Leave: time away, days.
  Utilisation: billable, available, logged. Revenue: revenue, billable, billable without a rate.
  """
  figures: [Float!]!

  """An id, or the first day of a week or month."""
  key: String
  name: String
}

type ReportPart implements ReportLine {
  """
  In minutes, minor units or plain numbers. Hours: logged, billable. Expenses: amount, prepaid.
  Recharge: amount. Attendance: worked, due, overtime, vouchers, smart-working days. Leave: time away, days.
  Utilisation: billable, available, logged. Revenue: revenue, billable, billable without a rate.
  """
  figures: [Float!]!

  """An id, or the first day of a week or month."""
  key: String
  name: String
}

type ReportQuery {
  approvedOnly: Boolean!
  billableOnly: Boolean!
  end: Date!
  filters: [ReportFilter!]!
  groupBy: ReportGrouping!
  start: Date!
  thenBy: ReportGrouping
  type: ReportType!
}

input ReportQueryInput {
  approvedOnly: Boolean! = false
  billableOnly: Boolean! = false
  end: Date!
  filters: [ReportFilterInput!]! = []
  groupBy: ReportGrouping!
  start: Date!
  thenBy: ReportGrouping
  type: ReportType!
}

type ReportRecord {
  date: Date!
  description: String!

  """
  In minutes, minor units or plain numbers. Hours: logged, billable. Expenses: amount, prepaid.
  Recharge: amount. Attendance: worked, due, overtime, vouchers, smart-working days. Leave: time away, days.
  Utilisation: billable, available, logged. Revenue: revenue, billable, billable without a rate.
  """
  figures: [Float!]!
  id: String!
  personName: String!

  """Its timesheet week, expense or leave request, or a day's person."""
  subjectId: Id!
}

type ReportRecordPage {
  items: [ReportRecord!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: RowCount
}

enum ReportType {
  attendance
  expenses
  hours
  leave
  recharge
  revenue
  utilisation
}

type RetainedLeaver {
  id: Id!

  """The last day of their retention period."""
  keptUntil: Date!
  name: String!
}

type RetainedLeaverPage {
  items: [RetainedLeaver!]!
  nextOffset: Int
}

type ReturnedWeek {
  reason: String!
  weekStart: Date!
}

enum Role {
  employee
  finance
  hr
  manager
  payroll
  siteHr
}

enum RollingPeriod {
  last30Days
  lastMonth
  lastQuarter
  lastWeek
  lastYear
  thisMonth
  thisQuarter
  thisWeek
  thisYear
}

enum RosterAbsence {
  leave
  partLeave
  requestedLeave
  trip
}

input RosterChangeInput {
  date: Date!

  """
  A shift's id, `free`, `rest`, or `usual` for what the person's schedule says.
  """
  entry: String!
  memberId: Id!
}

type RosterDay {
  absence: RosterAbsence
  date: Date!
  employed: Boolean!
  expectedMinutes: Int!
  holiday: String
  kind: DayKind!
  shift: ShiftName

  """
  The rest before or after this shift, if it is shorter than the contract allows.
  """
  shortRestMinutes: Int
  state: RosterState!
  times: [ClockRange!]!
}

type RosterDrafts {
  count: Int!

  """The first date outside the view on which its people have a draft."""
  otherDate: Date
  people: Int!

  """Names exactly these drafts, to publish or discard them."""
  revision: String!
}

type RosterPerson {
  days: [RosterDay!]!
  id: Id!
  name: String!
}

type RosterPersonPage {
  items: [RosterPerson!]!
  nextOffset: Int
}

enum RosterState {
  changed
  draft
  usual
}

input RosterViewInput {
  end: Date!
  search: String! = ""
  siteId: Id
  start: Date!
}

type RouteStop {
  """Null for anyone in HR."""
  approverName: String
  hasNobody: Boolean!

  """Stops of the same position are asked at the same time."""
  position: Int!

  """Whose hours are decided here. Empty for the whole request."""
  projectNames: [String!]!
}

type RowCount {
  rows: Int!
}

"""What a change would have done to last month, had it been in force."""
type RulePreview {
  month: Month!
  moves: [PayMove!]!

  """How many people's totals would differ."""
  people: Int!
}

"""
All that was spent until the end of a week or a month, in the unit of `spend`.
"""
type RunningSpend {
  spent: Float!
  start: Date!
}

type SavedReport {
  id: Id!
  name: String!
  query: ReportQuery!

  """If set, it replaces the query's dates."""
  rolling: RollingPeriod
}

input SavedReportInput {
  id: Id
  name: String!
  query: ReportQueryInput!
  rolling: RollingPeriod
}

type Schedule {
  active: Boolean!
  id: Id!
  isDefault: Boolean!
  name: String!
  versions: [ScheduleVersion!]!
}

input ScheduleInput {
  active: Boolean! = true

  """
  Whatever starts later takes over each changed value, until one has a value of its own.
  """
  carryForward: Boolean! = false

  """Left out, the versions stay."""
  cycle: CycleInput
  id: Id
  isDefault: Boolean! = false
  name: String!
  validFrom: Date!
}

type ScheduleVersion {
  """
  Each is a shift's id, `free` or `rest`. A cycle of seven starts on Monday.
  """
  days: [String!]!
  validFrom: Date!
  worksHolidays: Boolean!
}

type SecondFactor {
  isOn: Boolean!
  recoveryCodesLeft: Int!

  """The name of an organisation that requires it."""
  requiredBy: String

  """No new sign-in works until it is set up again or turned off."""
  wasReset: Boolean!
}

type SecondFactorSetup {
  id: Id!

  """Adds the secret to an authenticator app on the same device."""
  link: String!

  """The link as a QR code, with 1 for a dark square and 0 for a light one."""
  qrRows: [String!]!
  recoveryCodes: [String!]!
  secret: String!
}

"""
A day of a batch. A batch changes all of its days or none, and gives its id.
"""
input SeenDayInput {
  date: Date!
  memberId: Id!
  revision: String!
}

"""
Names its person in exactly one way. Every value is text, so that a wrong one spoils only its own punch.
"""
input SentPunchInput {
  """Needed. A moment with its offset, as in 2027-03-01T08:30:00+01:00."""
  at: String
  badgeNumber: String

  """`in` or `out`. Without it, the person's day decides."""
  kind: String
  memberId: String
  payrollNumber: String
}

type SentPunchResult {
  """The value at fault in a refused punch."""
  field: String

  """A refusal's code, or else a `FilePunchOutcome`."""
  reason: String

  """Only a refused punch is not stored. HR resolves a waiting one."""
  status: SentPunchStatus!
}

enum SentPunchStatus {
  recorded
  refused
  repeated
  waiting
}

"""
What one person is paid, and why. The five sums are in their favour, so advances are negative.
"""
interface Settlement {
  advances: MinorUnits!
  amount: MinorUnits!
  corrections: MinorUnits!
  expenses: MinorUnits!
  iban: String
  memberId: Id!
  name: String!
  owedAfter: MinorUnits!
  owedBefore: MinorUnits!
  payrollNumber: String
  privateCharges: MinorUnits!
  repayments: MinorUnits!
}

type Setup {
  hasApprover: Boolean!
  hasConsultant: Boolean!
  hasLocalHoliday: Boolean!
  hasMileageRate: Boolean!
  hasPeople: Boolean!
  hasProject: Boolean!
  hidden: Boolean!
}

type Shift {
  active: Boolean!
  colour: ShiftColour!
  id: Id!
  label: String!
  name: String!

  """In order of date. The first is from 1900-01-01."""
  versions: [ShiftVersion!]!
}

enum ShiftColour {
  amber
  blue
  green
  grey
  pink
  purple
  red
  teal
}

type ShiftCover {
  people: Int!
  shift: ShiftName!
}

"""
A timed shift has intervals. A flexible one has only the minutes of its two halves.
"""
type ShiftHours {
  afternoon: Int!
  clocksPerDay: Int
  entryWindow: ClockRange
  graceMinutes: Int
  intervals: [ClockRange!]!
  morning: Int!
  paidBreakMinutes: Int!
  roundingMinutes: Int!
}

input ShiftHoursInput {
  afternoon: Int! = 0
  clocksPerDay: Int
  entryWindow: ClockRangeInput
  graceMinutes: Int
  intervals: [ClockRangeInput!]! = []
  morning: Int! = 0
  paidBreakMinutes: Int! = 0
  roundingMinutes: Int! = 0
}

input ShiftInput {
  active: Boolean! = true

  """
  Whatever starts later takes over each changed value, until one has a value of its own.
  """
  carryForward: Boolean! = false
  colour: ShiftColour!

  """Left out, the versions stay."""
  hours: ShiftHoursInput
  id: Id
  label: String!
  name: String!
  validFrom: Date!
}

type ShiftName {
  colour: ShiftColour!
  id: Id!
  label: String!
  name: String!
}

type ShiftVersion {
  hours: ShiftHours!
  validFrom: Date!
}

input ShorterLeaveInput {
  end: Date!
  halfEnd: Boolean! = false
  halfStart: Boolean! = false
  id: Id!
  start: Date!
}

type Shutdown {
  cancelled: Boolean!
  categoryId: Id!

  """For how many people it has booked leave."""
  covered: Int!
  end: Date!
  id: Id!

  """Those who were skipped, or whose part HR cancelled or shortened."""
  leftOut: [LeftOutPerson!]!
  note: String!

  """Null for all sites."""
  siteId: Id
  siteName: String
  start: Date!
}

input ShutdownInclusionInput {
  categoryId: Id!
  memberId: Id!
  shutdownId: Id!
}

input ShutdownInput {
  allowOverdraft: Boolean! = false
  categoryId: Id!
  end: Date!
  note: String! = ""

  """Without it, all sites close."""
  siteId: Id
  start: Date!
}

type ShutdownPage {
  items: [Shutdown!]!
  nextOffset: Int
}

enum SignInRequirement {
  secondFactor
  singleSignOn
}

type SignInRequirements {
  secondFactor: Boolean!
  singleSignOn: Boolean!
}

type SignInSettings {
  """By the caller's own session."""
  met: SignInRequirements!

  """Employees whose address single sign-on refuses."""
  outsideDomains: SomePeople!
  required: SignInRequirements!

  """Out of those who see pay or bank details."""
  withoutSecondFactor: SomePeople!
}

type SignedIn {
  """Null for the web client, which gets an HttpOnly cookie."""
  token: String
  viewer: Viewer!
}

type SignedInDevice {
  client: Client!
  current: Boolean!
  id: Id!
  name: String!
  startedAt: Instant!
}

type SignedInDevicePage {
  items: [SignedInDevice!]!
  nextOffset: Int
}

type SingleSignOnStart {
  """Stays on the device until `finishSingleSignOn`."""
  ticket: String!

  """The provider's page, for the system's browser."""
  url: String!
}

type Site {
  active: Boolean!
  city: String!
  country: String!
  id: Id!
  name: String!
  timeZone: String!
}

type SiteHoliday {
  date: Date!

  """Set for a holiday that HR entered."""
  id: Id
  kind: HolidayKind!
  name: String!

  """Set for an imported one: its bundled date."""
  original: Date
  removed: Boolean!
}

input SiteInput {
  active: Boolean! = true
  city: String!
  country: String!
  id: Id
  name: String!
  timeZone: String!
}

type SitePage {
  items: [Site!]!
  nextOffset: Int
}

type SmartWorkingAllowance {
  days: Int!
  fromMonth: Month!
  memberId: Id!
  name: String!
}

type SmartWorkingAllowancePage {
  items: [SmartWorkingAllowance!]!
  nextOffset: Int
}

type SmartWorkingBalance {
  allowedDays: Int!
  month: Month!
  usedDays: Int!
}

type SomePeople {
  count: Int!

  """The first 20."""
  names: [String!]!
}

type SpendHistory {
  """Otherwise by month."""
  byWeek: Boolean!
  totals: [RunningSpend!]!
}

enum SpendUnit {
  minutes
  money
}

type SplitExample {
  columns: [String!]!
  separator: PunchFileSeparator!
}

enum SplitFailure {
  PDF_BROKEN
  PDF_LOCKED
  PDF_TOO_COMPLEX
  PDF_TOO_MANY_PAGES
  PDF_WITHOUT_TEXT
  SPLIT_INTERRUPTED
}

type StatementUndo {
  at: Instant!
  byName: String!
  reason: String!
}

"""Two instants, in whole minutes since 1970."""
type Stretch {
  end: Int!
  start: Int!
}

enum Subject {
  attendance
  expense
  leave
  timesheet
  trip
}

interface Submission {
  amount: MinorUnits
  days: Float
  end: Date!
  minutes: Int
  requesterId: Id!
  requesterName: String!
  start: Date!
  subject: Subject!
  subjectId: Id!
  submittedAt: Instant!
  title: String!
  warnings: Int!
}

type Subscription {
  """
  Fires once when it starts, then whenever the member's inbox, notices or records change.
  """
  changes: Instant!

  """The same events, with what they are about."""
  changesByTopic: LiveChange!
}

enum SuggestedField {
  amount
  categoryId
  currency
  date
  merchant
  paymentMethod
  vat
}

"""`HH:MM` at the person's site."""
type SuggestedPair {
  in: String!
  out: String!
}

input TableInput {
  descending: Boolean! = false

  """A field of the rows. A person's name sorts by surname."""
  sortBy: String
  withTotals: Boolean! = false
}

"""The most of a day's allowance that is free of tax."""
type TaxFreeLimit {
  abroad: MinorUnits!
  home: MinorUnits!
  id: Id!
  validFrom: Date!
}

input TaxFreeLimitInput {
  abroad: MinorUnits!
  home: MinorUnits!
  id: Id
  validFrom: Date!
}

type TaxFreeLimitPage {
  items: [TaxFreeLimit!]!
  nextOffset: Int
}

type TeamWeek {
  """Expected, less leave."""
  dueMinutes: Int!
  memberId: Id!
  minutes: Int!
  name: String!
  remindedAt: Instant
  status: WeekStatus!
  weekId: Id
}

type TeamWeekCount {
  people: Int!
  submitted: Int!
}

type TeamWeekPage {
  items: [TeamWeek!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: TeamWeekTotals
}

type TeamWeekTotals {
  dueMinutes: Int!
  minutes: Int!
  rows: Int!
}

input TemplateColumnInput {
  heading: String!
  isText: Boolean!
}

type Terms {
  contractId: Id!
  contractName: String!

  """A date on which the person is on the first day of the cycle."""
  cycleStart: Date!
  exemptFromClocking: Boolean!
  keepsTimesheet: Boolean!

  """Seven days, Monday first. With a schedule, its first seven."""
  pattern: [DayPattern!]!
  scheduleId: Id
  scheduleName: String
  siteId: Id!
  siteName: String!

  """1900-01-01 for a person's first terms."""
  validFrom: Date!
}

input TermsInput {
  """
  Whatever starts later takes over each changed value, until one has a value of its own.
  """
  carryForward: Boolean! = false
  contractId: Id
  cycleStart: Date
  exemptFromClocking: Boolean! = false

  """Left out, it stays."""
  keepsTimesheet: Boolean
  memberId: Id!
  pattern: [DayPatternInput!]

  """Left out, it stays unless the pattern changes."""
  scheduleId: Id
  siteId: Id!
  validFrom: Date!
}

type TimeEntry {
  billable: Boolean!
  date: Date!
  id: Id!
  kind: EntryKind!
  minutes: Int!
  note: String!
  projectId: Id
  projectName: String
  revision: Id!
  source: EntrySource!
  taskId: Id
  taskName: String
  tripDestination: String
  tripId: Id
}

input TimeEntryInput {
  billable: Boolean! = false
  date: Date!

  """The revision that was edited; null for a new entry."""
  editedFrom: Id
  id: Id!
  kind: EntryKind! = work
  minutes: Int!
  note: String! = ""

  """Without one, a trip's hours take its project."""
  projectId: Id

  """If left out, an entry keeps its task while it keeps its project."""
  taskId: Id
  tripId: Id
}

"""
Which of the two is meant, when the clocks go back and show a time twice.
"""
enum TimeOccurrence {
  first
  second
}

"""Two times of day, as in 09:00."""
input TimeRangeInput {
  end: String!
  start: String!
}

type TimeTracker {
  address: String!
  lastPull: TrackerPull
  nightly: Boolean!
  service: TrackerService!
  workspace: String!
}

type TimerRun {
  billable: Boolean!

  """The day on which it started, at the person's site."""
  date: Date!
  id: Id!
  projectId: Id
  projectName: String

  """
  Null while it runs. Zero if it was discarded, or if hours were typed in its place.
  """
  seconds: Int
  startedAt: Instant!
  taskId: Id
  taskName: String
}

input TimerStartInput {
  billable: Boolean! = false
  id: Id!
  projectId: Id
  startedAt: Instant!
  taskId: Id
}

type TimesheetDay {
  """What counts of that. An unpaid break does not."""
  countedMinutes: Int!
  creditedMinutes: Int!
  date: Date!
  expectedMinutes: Int!
  holiday: String
  leaveMinutes: Int!

  """Clocked or credited."""
  workedMinutes: Int!
}

type TimesheetHints {
  days: [TimesheetDay!]!

  """What the person last booked hours on."""
  usualLines: [TimesheetLine!]!
}

type TimesheetLine {
  billable: Boolean!
  kind: EntryKind!
  projectId: Id
  projectName: String
  taskId: Id
  taskName: String
}

type TimesheetReview {
  days: [TimesheetDay!]!

  """
  The caller is a project lead, and gets only their projects' hours and no days.
  """
  isPart: Boolean!
  memberId: Id!
  memberName: String!
  week: TimesheetWeek!
}

type TimesheetWeek {
  """The projects of its entries that take no new hours."""
  archivedProjectIds: [Id!]!

  """The tasks of its entries that take no new hours."""
  archivedTaskIds: [Id!]!
  entries: [TimeEntry!]!
  everSubmitted: Boolean!

  """Null until something is stored for the week."""
  id: Id

  """The projects of its entries whose members are other people."""
  othersProjectIds: [Id!]!

  """Why HR returned the week to draft."""
  returnReason: String
  status: WeekStatus!

  """The week's, and those of any week that still run. Empty in a review."""
  timerRuns: [TimerRun!]!
  weekStart: Date!
}

input TrackerInput {
  address: String! = ""
  nightly: Boolean! = false
  service: TrackerService!

  """Empty to keep the stored one."""
  token: String! = ""
  workspace: String! = ""
}

"""What a time tracker or a file calls a person or a project."""
type TrackerName {
  kind: TrackerNameKind!
  name: String!
  state: TrackerNameState!
  targetId: Id
  targetName: String
}

enum TrackerNameKind {
  person
  project
}

input TrackerNameMatchInput {
  name: String!
  targetId: Id!
}

type TrackerNamePage {
  items: [TrackerName!]!
  nextOffset: Int
}

enum TrackerNameState {
  ignored
  matched
  unknown
}

"""An unmatched name, and the one person here who bears it."""
type TrackerNameSuggestion {
  email: String!
  name: String!
  targetId: Id!
}

type TrackerPreview {
  changes: Boolean!

  """Typed by hand, or from a file."""
  keptMinutes: Int!
  lines: [ImportedLine!]!

  """What blocks it: each a code and its values, as JSON."""
  problems: [String!]!
  pull: TrackerPull!

  """Imported earlier."""
  replacedMinutes: Int!
}

"""One reading of a week from the time tracker."""
type TrackerPull {
  id: Id!

  """Why it failed: a code and its values, as JSON."""
  refusal: String
  requestedAt: Instant!
  state: TrackerPullState!
}

enum TrackerPullState {
  failed
  ready
  running
}

enum TrackerService {
  clockify
  harvest
  kimai
  toggl
}

type TrackerTrial {
  entries: Int!
  people: Int!
}

type Trip implements TripOutline {
  abroad: Boolean!
  advance: MinorUnits!

  """When the payment was recorded."""
  advancePaidAt: Instant
  advancePaidOn: Date
  advanceStatus: AdvanceStatus!
  budget: MinorUnits!
  customerId: Id
  customerName: String
  destination: String!
  end: Date!
  id: Id!
  managerId: Id
  memberId: Id!

  """On the dates of its waiting change, if it has one."""
  overlapsAnother: Boolean!
  prepaidItems: [PrepaidItem!]!
  projectId: Id
  projectName: String
  purpose: String!
  start: Date!
  status: TripStatus!

  """At the traveller's site."""
  today: Date!
  travellerName: String!
  waitingChange: TripChange
}

type TripChange {
  budget: MinorUnits!
  end: Date!
  reason: String!
  start: Date!
}

"""
The whole trip as it is to be. It keeps all of its days, and at least its budget.
"""
input TripChangeInput {
  budget: MinorUnits!
  end: Date!
  reason: String!
  start: Date!
}

type TripDuringLeave {
  end: Date!
  start: Date!
}

type TripForHours {
  destination: String!
  projectCustomerId: Id
  projectId: Id
  projectName: String
}

"""Amounts are in the accounting currency."""
input TripInput {
  abroad: Boolean! = false
  advance: MinorUnits! = 0
  budget: MinorUnits!
  customerId: Id
  destination: String!
  end: Date!
  prepaidItems: [PrepaidItemInput!]! = []
  projectId: Id
  purpose: String!
  start: Date!
}

type TripOfExpense {
  abroad: Boolean!
  id: Id!
  name: String!
}

interface TripOutline {
  advance: MinorUnits!
  budget: MinorUnits!
  destination: String!
  end: Date!
  id: Id!
  purpose: String!
  start: Date!
  status: TripStatus!
  travellerName: String!
}

"""Rejected expenses are in none of its amounts."""
type TripStatement {
  advanceDeducted: Boolean!

  """The days so far for which an allowance can be claimed."""
  allowanceDays: Int!

  """
  What is still to be settled, in the traveller's favour. Below zero, they owe it.
  """
  balance: MinorUnits!
  claimedAllowanceDays: Int!
  companyCard: MinorUnits!
  expenseCount: Int!
  notYetApproved: MinorUnits!
  paidAdvance: MinorUnits!
  prepaid: MinorUnits!
  reimbursed: Boolean!

  """By paid runs: its expenses, less what they deducted of its advance."""
  settled: MinorUnits!
  spent: MinorUnits!
  travelMinutes: Int!

  """How many expenses lack an amount or a rate."""
  unpriced: Int!
  workMinutes: Int!
}

enum TripStatus {
  approved
  cancelled
  closed
  in_progress
  rejected
  requested
  withdrawn
}

type TripSummary implements TripOutline {
  advance: MinorUnits!
  budget: MinorUnits!
  destination: String!
  end: Date!
  id: Id!
  purpose: String!
  spent: MinorUnits!
  start: Date!
  status: TripStatus!
  travellerName: String!
}

type TripSummaryPage {
  items: [TripSummary!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: TripTotals
}

type TripTotals {
  budget: MinorUnits!
  rows: Int!
  spent: MinorUnits!
}

input TypedPunchInput {
  kind: PunchKind!
  occurrence: TimeOccurrence

  """`HH:MM` at the person's site."""
  time: String!
}

input TypedRunInput {
  billable: Boolean! = false
  date: Date!
  minutes: Int!
  projectId: Id
  taskId: Id
}

type UnapprovedHours {
  minutes: Int!
  weeks: Int!
}

type UnbilledCustomer implements RechargeHeading {
  customerId: Id!
  customerName: String!
  end: Date!

  """`total` and `hoursAmount` together."""
  grandTotal: MinorUnits!

  """Of the hours that have a rate. Null if none has."""
  hoursAmount: MinorUnits
  hoursOnly: Boolean!
  start: Date!

  """Of the expenses."""
  total: MinorUnits!

  """
  The hours without a rate. Zero where no rates are used, or may be seen.
  """
  unpricedMinutes: Int!
}

type UnbilledCustomerPage {
  items: [UnbilledCustomer!]!
  nextOffset: Int

  """Over all pages. The first page has them, if `withTotals` is set."""
  totals: UnbilledTotals
}

type UnbilledTotals {
  grandTotal: MinorUnits!
  rows: Int!
  total: MinorUnits!
}

type UnconfirmedAccount {
  holder: String!
  iban: String!

  """Someone else here has the same IBAN."""
  isShared: Boolean!
  memberId: Id!
  name: String!
  proposedByName: String!
}

type UnconfirmedAccountPage {
  items: [UnconfirmedAccount!]!
  nextOffset: Int
}

"""
An organisation refuses a session that lacks what it requires, with `SESSION_LAPSED`.
"""
type UnmetRequirement {
  kind: SignInRequirement!
  organisationName: String
}

type UnreadableLine {
  code: String!
  line: Int!
  text: String!

  """The refusal's values, as JSON."""
  values: String!
}

"""How many people have each mailStatus."""
type UnsentMail {
  delayed: Int!
  refused: Int!
  undelivered: Int!
  waiting: Int!
}

type Upload {
  id: Id!

  """A path that takes the file by PUT for 15 minutes."""
  link: String!
}

type VatLine {
  amount: MinorUnits!

  """In percent."""
  rate: Float
}

input VatLineInput {
  amount: MinorUnits!

  """In percent."""
  rate: Float
}

type Viewer {
  addressChanges: [AddressChange!]!

  """Such a session is not renewed, so that the provider is asked again."""
  bySingleSignOn: Boolean!
  email: String!
  expiresAt: Instant!
  formerMemberships: [FormerMembership!]!
  hasPassword: Boolean!
  mayCreateOrganisation: Boolean!
  memberships: [Membership!]!
  needsCurrentPassword: Boolean!
  unmetRequirement: UnmetRequirement
  workplace: Workplace
}

type WaitingPunches {
  code: String!
  codeKind: PunchCodeKind!
  count: Int!
  end: Date!
  memberId: Id
  name: String
  reason: PunchWaitingReason!
  start: Date!

  """Only where the reason concerns one day."""
  taps: [FileTap!]!
}

"""An item of `waitingPunches`, as the caller saw it."""
input WaitingPunchesInput {
  code: String!
  codeKind: PunchCodeKind!
  count: Int!
  end: Date!
  memberId: Id
  reason: PunchWaitingReason!
  start: Date!
}

type WaitingPunchesPage {
  items: [WaitingPunches!]!
  nextOffset: Int
}

enum WeekStatus {
  approved
  draft
  rejected
  submitted
}

type Whereabouts {
  id: Id!
  lastPunch: LastPunch
  name: String!
  presence: Presence!
}

type WhereaboutsPage {
  items: [Whereabouts!]!
  nextOffset: Int
}

enum Widget {
  approvals
  clock
  expenses
  leave
  smartWorking
  trips
  vouchers
  week
}

type Workflow {
  organisationSteps: [WorkflowStep!]!
  subject: Subject!

  """Added by the caller for their own team. They run first."""
  teamSteps: [WorkflowStep!]!
}

input WorkflowInput {
  scope: WorkflowScope!
  steps: [WorkflowStepInput!]!
  subject: Subject!
}

enum WorkflowScope {
  organisation
  team
}

type WorkflowStep {
  amountOver: MinorUnits
  kind: ApproverKind!
  personId: Id

  """What to call an approver other than the manager or HR."""
  personName: String
}

input WorkflowStepInput {
  """The step is skipped below this."""
  amountOver: MinorUnits
  kind: ApproverKind!
  personId: Id
}

type Workplace {
  flags: Flags!

  """Their last day is over. This session can only deliver queued writes."""
  hasLeft: Boolean!

  """Changes with the picture that `logo` gives."""
  logoId: Id
  member: Member!
  organisation: Organisation!
  zone: Zone!
}

"""
Identifies a write that a device may send more than once. A repeat changes nothing.
"""
input WriteInput {
  id: Id!
  memberId: Id!
}

"""The UTC offset of the member's site, now and after its next change."""
type Zone {
  nextChange: OffsetChange
  offsetMinutes: Int!
}
