type AbsenceCategory {
  active: Boolean!
  countsCalendarDays: Boolean!
  deducts: Boolean!
  id: Id!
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
  countsCalendarDays: Boolean! = false
  deducts: Boolean! = true
  id: Id
  name: String!
  needsApproval: Boolean! = true
  needsCertificate: Boolean! = false
  payCode: String! = ""
  policy: BalancePolicyInput!
  unit: LeaveUnit! = days
}

enum Accrual {
  earnedMonthly
  grantedYearly
  lapsesMonthly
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

enum Client {
  mobile
  web
}

type Colleague {
  id: Id!
  name: String!
}

type ColleaguePage {
  items: [Colleague!]!
  nextOffset: Int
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

"""A calendar date, as in 2027-03-01."""
scalar Date

"""The minutes expected in each half of a day."""
type DayPattern {
  afternoon: Int!
  morning: Int!
}

input DayPatternInput {
  afternoon: Int!
  morning: Int!
}

enum Decision {
  approved
  rejected
}

input DeviceInput {
  client: Client!
  name: String!
}

type Download {
  """A path that gives the file for 15 minutes."""
  link: String!
  name: String!
}

enum EntryKind {
  travel
  work
}

enum EntrySource {
  import
  manual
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

type Flags {
  mealVouchersEnabled: Boolean!
  smartWorkingEnabled: Boolean!
}

"""A UUID."""
scalar Id

type InboxItem {
  requesterName: String!
  stepId: Id!
  subject: Subject!
  subjectId: Id!
}

type InboxItemPage {
  items: [InboxItem!]!
  nextOffset: Int
}

"""A moment with its offset, as in 2027-03-01T08:30:00Z."""
scalar Instant

input InvitationInput {
  email: String!
  hireDate: Date
  language: Language!
  managerId: Id
  name: String!
  payrollNumber: String
  profileId: Id
  role: Role!
  siteId: Id
}

enum Language {
  en
  it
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

enum LeaveUnit {
  days
  hours
}

type Member {
  id: Id!
  language: Language!
  name: String!
  role: Role!
}

type Membership {
  memberId: Id!
  organisationName: String!
  role: Role!
}

"""A whole number of a currency's smallest unit, such as cents."""
scalar MinorUnits

"""A calendar month, as in 2027-03."""
scalar Month

type Mutation {
  changeRole(
    id: Id!
    role: Role!

    """
    Takes over the team and waiting approvals of someone who can no longer approve. By default HR does.
    """
    successorId: Id
  ): Boolean!

  """Gives the minutes that were added."""
  copyLastWeek(weekStart: Date!): Int!
  createOrganisation(input: NewOrganisationInput!): SignedIn!
  createUpload: Upload!
  deactivatePerson(
    id: Id!

    """
    Takes over the team and waiting approvals of someone who can no longer approve. By default HR does.
    """
    successorId: Id
  ): Boolean!
  decide(comment: String! = "", decision: Decision!, stepId: Id!): Id!

  """
  Exchanges the token for one that names this membership and lasts another 30 days.
  """
  enterOrganisation(memberId: Id!): SignedIn!
  exportAttendance(month: Month!): Id!

  """Gives the minutes that were added."""
  fillFromPunches(billable: Boolean! = false, projectId: Id, weekStart: Date!): Int!
  invitePerson(input: InvitationInput!): Id!
  punch(at: Instant!, kind: PunchKind!, sentAt: Instant!, write: WriteInput!): Id!
  reactivatePerson(id: Id!): Boolean!
  removeTerms(memberId: Id!, validFrom: Date!): Boolean!
  removeTimeEntry(date: Date!, editedFrom: Id, id: Id!, write: WriteInput!): Id!
  reopenWeek(weekStart: Date!): Id!
  requestLeave(input: LeaveInput!): Id!
  requestTrip(input: TripInput!): Id!
  returnWeek(id: Id!, reason: String!): Id!
  saveAbsenceCategory(input: AbsenceCategoryInput!): Id!
  saveCustomer(input: NamedRecordInput!): Id!
  saveOrganisation(input: OrganisationInput!): Boolean!
  saveOwnDetails(language: Language!, name: String!): Boolean!
  savePerson(input: PersonInput!): Boolean!
  saveProfile(input: NamedRecordInput!): Id!
  saveProject(input: ProjectInput!): Id!
  saveSite(input: SiteInput!): Id!
  saveTerms(input: TermsInput!): Boolean!
  saveTimeEntry(input: TimeEntryInput!, write: WriteInput!): Id!
  sendCode(email: String!, language: Language!): Boolean!
  setPassword(currentPassword: String, password: String!): Boolean!
  signInWithCode(code: String!, device: DeviceInput!, email: String!): SignedIn!
  signInWithPassword(device: DeviceInput!, email: String!, password: String!): SignedIn!
  signOut: Boolean!
  submitWeek(weekStart: Date!): Id!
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

input NewOrganisationInput {
  clocksPerDay: Int!
  country: String!
  currency: String!
  founderName: String!
  language: Language!
  name: String!
  sites: [NewSiteInput!]!
  timeZone: String!
}

input NewSiteInput {
  city: String!
  name: String!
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

input PageInput {
  limit: Int! = 50
  offset: Int! = 0
}

type Person {
  email: String!
  hireDate: Date!
  id: Id!
  language: Language!
  leavingDate: Date
  managerId: Id
  managerName: String
  name: String!
  payrollNumber: String
  profileId: Id
  profileName: String
  role: Role!
  siteName: String
  status: PersonStatus!
  teamSize: Int!
}

input PersonInput {
  email: String!
  hireDate: Date!
  id: Id!
  language: Language!
  leavingDate: Date
  managerId: Id
  name: String!
  payrollNumber: String
  profileId: Id
}

type PersonPage {
  items: [Person!]!
  nextOffset: Int
}

enum PersonStatus {
  deactivated
  invited
  joined
  notInvited
}

type Project {
  active: Boolean!
  code: String!
  customerId: Id
  customerName: String
  id: Id!
  name: String!
}

input ProjectInput {
  active: Boolean! = true
  code: String!
  customerId: Id
  id: Id
  name: String!
}

type ProjectPage {
  items: [Project!]!
  nextOffset: Int
}

type Punch {
  at: Instant!
  id: Id!
  kind: PunchKind!
  offsetMinutes: Int!
  source: PunchSource!
  workDate: Date!
}

enum PunchKind {
  in
  out
}

enum PunchSource {
  correction
  import
  mobile
  web
}

type Query {
  absenceCategories(includeArchived: Boolean! = false): [AbsenceCategory!]!
  absenceCategory(id: Id!): AbsenceCategory!
  currencyLocked: Boolean!
  customer(id: Id!): NamedRecord!
  customers(includeArchived: Boolean! = false, page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): NamedRecordPage!
  directory(inSight: Boolean! = false, page: PageInput! = {limit: 50, offset: 0}, roles: [Role!]! = [employee, manager, hr], search: String! = ""): ColleaguePage!
  export(id: Id!): Export!
  inbox(page: PageInput! = {limit: 50, offset: 0}): InboxItemPage!
  people(page: PageInput! = {limit: 50, offset: 0}, search: String! = "", statuses: [PersonStatus!]! = [notInvited, invited, joined, deactivated]): PersonPage!
  person(id: Id!): Person!
  profile(id: Id!): NamedRecord!
  profiles(includeArchived: Boolean! = false, page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): NamedRecordPage!
  project(id: Id!): Project!
  projects(includeArchived: Boolean! = false, page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): ProjectPage!
  recentPunches: [Punch!]!
  regions(language: Language!): Regions!
  site(id: Id!): Site!
  sites(includeArchived: Boolean! = false, page: PageInput! = {limit: 50, offset: 0}, search: String! = ""): SitePage!
  terms(memberId: Id!): [Terms!]!
  timesheetHints(weekStart: Date!): TimesheetHints!
  timesheetReview(id: Id!): TimesheetReview!
  timesheetWeek(weekStart: Date!): TimesheetWeek!
  tripForHours(id: Id!): TripForHours!
  viewer: Viewer!
}

type Regions {
  countries: [Country!]!
  currencies: [Currency!]!
}

enum Role {
  employee
  hr
  manager
  payroll
}

type SignedIn {
  """Null for the web client, which gets an HttpOnly cookie."""
  token: String
  viewer: Viewer!
}

type Site {
  active: Boolean!
  city: String!
  country: String!
  id: Id!
  name: String!
  timeZone: String!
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

enum Subject {
  attendance
  expense
  leave
  timesheet
  trip
}

type Subscription {
  """
  Fires once when it starts, then whenever the member's inbox, notices or records change.
  """
  changes: Instant!
}

type Terms {
  """Seven days, Monday first."""
  pattern: [DayPattern!]!
  siteId: Id!
  siteName: String!

  """1900-01-01 for a person's first terms."""
  validFrom: Date!
}

input TermsInput {
  memberId: Id!
  pattern: [DayPatternInput!]!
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
  tripId: Id
}

type TimesheetDay {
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
}

type TimesheetReview {
  days: [TimesheetDay!]!
  memberName: String!
  week: TimesheetWeek!
}

type TimesheetWeek {
  entries: [TimeEntry!]!
  everSubmitted: Boolean!

  """Null until something is stored for the week."""
  id: Id

  """Why HR returned the week to draft."""
  returnReason: String
  status: WeekStatus!
  weekStart: Date!
}

type TripForHours {
  destination: String!
  projectId: Id
  projectName: String
}

input TripInput {
  abroad: Boolean! = false
  advance: MinorUnits! = 0
  budget: MinorUnits!
  customerId: Id
  destination: String!
  end: Date!
  projectId: Id
  purpose: String!
  start: Date!
}

type Upload {
  id: Id!

  """A path that takes the file by PUT for 15 minutes."""
  link: String!
}

type Viewer {
  email: String!
  expiresAt: Instant!
  hasPassword: Boolean!
  mayCreateOrganisation: Boolean!
  memberships: [Membership!]!
  needsCurrentPassword: Boolean!
  workplace: Workplace
}

enum WeekStatus {
  approved
  draft
  rejected
  submitted
}

type Workplace {
  flags: Flags!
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
