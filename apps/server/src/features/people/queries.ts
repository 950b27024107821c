import { rolesWith, type Rights } from "@hr/rules/accounts/access";
import type { Role } from "@hr/rules/accounts/roles";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { Language } from "@hr/rules/language";
import type { Employment } from "@hr/rules/people/employment";
import { FAILED_MAIL, type MailStatus } from "@hr/rules/people/mail-status";
import type { Names } from "@hr/rules/people/names";
import { rolesManagedBy } from "@hr/rules/people/role-choice";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { SortKeys } from "@hr/rules/tables/sort-keys";
import { sql } from "kysely";
import type { MemberContext, OrganisationContext } from "../../context/context.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import { hasRole, inScope, termsOnDate } from "../../context/scopes.ts";
import { alphabetical, byPayrollNumber, bySurname } from "../../database/orders.ts";
import { containsWords } from "../../database/search.ts";
import { anyOf } from "../../database/sql.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";
import { loadTable, sortedBy, type Orders, type Sums, type TablePage } from "../../graphql/tables.ts";
import { STORED_EMPLOYMENTS } from "./employments.ts";
import { fitsFilter, type PeopleTableRequest } from "./people-filter.ts";

export const PERSON_STATUSES = ["notInvited", "invited", "joined", "deactivated"] as const;
type PersonStatus = (typeof PERSON_STATUSES)[number];

export interface Person extends Rights, Names {
  id: string;
  /** Empty for someone who has no address. */
  email: string;
  /** The address that HR has entered and that no code has proved yet. */
  pendingEmail: string | null;
  department: string | null;
  codiceFiscale: string | null;
  /** The names of the sites in `managedSiteIds`, as one text. */
  managedSites: string | null;
  language: Language;
  status: PersonStatus;
  mailStatus: MailStatus | null;
  managerId: string | null;
  managerName: string | null;
  profileId: string | null;
  profileName: string | null;
  payrollNumber: string | null;
  badgeNumber: string | null;
  employments: Employment[];
  /** These two are the latest employment's. With none, the hire date is the day on which they were added. */
  hireDate: CalendarDate;
  leavingDate: CalendarDate | null;
  /** These four are from today's terms. */
  siteName: string | null;
  scheduleName: string | null;
  contractName: string | null;
  exemptFromClocking: boolean | null;
  teamSize: number;
  /** Who takes over after their last day, as long as that person can lead a team. */
  successorId: string | null;
  successorName: string | null;
  isFallbackApprover: boolean;
  erasedAt: Date | null;
}

interface PeopleRequest extends PeopleTableRequest {
  search: string;
  statuses: PersonStatus[];
  mailFailed: boolean;
}

interface DirectoryFilter {
  search: string;
  /** By default, whoever is employed. */
  roles?: Role[] | null;
  /** Only those whose leave the member may see. */
  inSight: boolean;
  page: PageRequest;
}

const INVITATION_FAILED = sql<boolean>`exists (
  select from unsent_mail
  where address = members.email and is_invitation and status in (${sql.join(FAILED_MAIL.map((each) => sql.lit(each)))})
)`;

export const STATUS = sql<PersonStatus>`case
  when not members.active then 'deactivated'
  when members.account_id is not null then 'joined'
  when members.invited_at is not null and not ${INVITATION_FAILED} then 'invited'
  else 'notInvited' end`;

/** Under row-level security, `coalesce` would keep a look-up from using its index. */
const LATEST_ADDRESS = sql`case when members.pending_email is null then members.email else members.pending_email end`;

/** An invitation matters until its reader has joined, and an address until HR has entered a new one. */
export const MAIL_STATUS = sql<MailStatus | null>`(
  select status from unsent_mail
  where members.active and address = ${LATEST_ADDRESS}
    and (members.account_id is null or not is_invitation)
  order by is_invitation desc limit 1
)`;

const TEAM_SIZE = sql<number>`(select count(*)::int from members as team where team.manager_id = members.id and team.active)`;

const MANAGED_SITES = sql<string | null>`(
  select string_agg(sites.name, ', ' order by sites.name) from sites where sites.id = any(members.managed_site_ids)
)`;

const IS_FALLBACK_APPROVER = sql<boolean>`exists (select from approval_settings where fallback_id = members.id)`;

export function selectPeople({ db, now, organisation }: OrganisationContext) {
  const todaysTerms = termsOnDate(sql.ref("members.id"), sql.val(dateInZone(now, organisation.timeZone)));
  return db
    .selectFrom("members")
    .leftJoin("members as manager", "manager.id", "members.managerId")
    .leftJoin("members as successor", (join) =>
      join
        .onRef("successor.id", "=", "members.successorId")
        .on("successor.active", "=", true)
        .on(hasRole("successor", rolesWith("team.lead"))),
    )
    .leftJoin("profiles", "profiles.id", "members.profileId")
    .leftJoinLateral(todaysTerms.as("today"), (join) => join.onTrue())
    .leftJoin("sites as site", "site.id", "today.siteId")
    .leftJoin("schedules", "schedules.id", "today.scheduleId")
    .leftJoin("contracts", "contracts.id", "today.contractId")
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom("employments")
          .select(["hireDate", "leavingDate"])
          .whereRef("employments.memberId", "=", "members.id")
          .orderBy("hireDate", "desc")
          .limit(1)
          .as("latest"),
      (join) => join.onTrue(),
    )
    .select(["members.id", "members.name", "members.language", "members.payrollNumber", "members.badgeNumber"])
    .select(sql<string>`coalesce(members.email, '')`.as("email"))
    .select(["members.legalName", "members.givenName", "members.surname", "members.codiceFiscale"])
    .select(["members.department", "members.pendingEmail", IS_FALLBACK_APPROVER.as("isFallbackApprover")])
    .select(["successor.id as successorId", "successor.name as successorName", "members.erasedAt"])
    .select(["members.role", "members.employed", "members.managedSiteIds", MANAGED_SITES.as("managedSites")])
    .select(["members.managerId", "manager.name as managerName", "members.profileId", "profiles.name as profileName"])
    .select(({ fn }) => fn.coalesce("latest.hireDate", "members.addedOn").as("hireDate"))
    .select(["latest.leavingDate", STORED_EMPLOYMENTS.as("employments")])
    .select([STATUS.as("status"), TEAM_SIZE.as("teamSize"), "site.name as siteName", "today.exemptFromClocking"])
    .select(MAIL_STATUS.as("mailStatus"))
    .select(["schedules.name as scheduleName", "contracts.name as contractName"]);
}

const ORDERS: Orders<SortKeys["people"]> = {
  name: bySurname(),
  payrollNumber: byPayrollNumber("members.payrollNumber"),
  role: sql.ref("members.role"),
  managerName: bySurname("manager"),
  department: alphabetical("members.department"),
  siteName: alphabetical(sql`case when members.employed then site.name end`),
  status: STATUS,
};

export function listPeople(
  context: MemberContext,
  { search, statuses, mailFailed, ...request }: PeopleRequest,
): Promise<TablePage<Person, Sums>> {
  requirePermission(context.member, "people.manage");
  const query = selectPeople(context)
    .where(inScope(context, "people.manage", "members.id"))
    .where(STATUS, "=", anyOf(statuses))
    .$if(mailFailed, (failed) => failed.where(MAIL_STATUS, "in", FAILED_MAIL))
    .where("members.erasedAt", "is", null)
    .where(
      containsWords(
        search,
        "members.name",
        "members.legalName",
        "members.email",
        "members.payrollNumber",
        "members.badgeNumber",
      ),
    )
    .where(fitsFilter(context, request))
    .$call(sortedBy(request, ORDERS, ORDERS.name))
    .orderBy("members.name")
    .orderBy("members.id");
  return loadTable(context.db, query, request);
}

/** Counts the people whom the member manages by the status of their mail. */
export async function countUnsentMail(context: MemberContext): Promise<Record<MailStatus, number>> {
  requirePermission(context.member, "people.manage");
  const people = await context.db
    .selectFrom("members")
    .select(MAIL_STATUS.as("status"))
    .where(inScope(context, "people.manage", "members.id"))
    .where(MAIL_STATUS, "is not", null)
    .execute();

  const counts = { waiting: 0, delayed: 0, refused: 0, undelivered: 0 };
  for (const { status } of people) if (status) counts[status]++;
  return counts;
}

export function loadPerson(context: MemberContext, id: string): Promise<Person> {
  return selectPeople(context)
    .where("members.id", "=", id)
    .where(inScope(context, "people.manage", "members.id"))
    .executeTakeFirstOrThrow(notAllowed);
}

export async function loadPersonToChange(context: MemberContext, id: string): Promise<Person> {
  const person = await loadPerson(context, id);
  if (!rolesManagedBy(context.member).includes(person.role)) throw notAllowed();
  if (person.erasedAt) throw new Refusal("PERSON_ERASED");
  return person;
}

/** The names of active colleagues, for pickers. */
export function listDirectory(
  context: MemberContext,
  { search, roles, inSight, page }: DirectoryFilter,
): Promise<Page<{ id: string; name: string }>> {
  requirePermission(context.member, "directory.view");
  const query = context.db
    .selectFrom("members")
    .select(["id", "name"])
    .where("active", "=", true)
    .where((eb) => (roles ? eb("role", "=", anyOf(roles)) : eb("employed", "=", true)))
    .where(containsWords(search, "name"))
    .$if(inSight, (visible) => visible.where(inScope(context, "leave.view", "members.id")))
    .orderBy("name")
    .orderBy("id");
  return loadPage(query, page);
}
