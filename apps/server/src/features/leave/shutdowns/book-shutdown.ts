import { withNeighbours } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { AbsenceCategory } from "@hr/rules/leave/category";
import { checkSpan } from "@hr/rules/leave/check-request";
import type { ShutdownInput } from "@hr/rules/leave/inputs";
import { shortfallOf } from "@hr/rules/leave/overdraft";
import { holdsItsTime } from "@hr/rules/leave/recount";
import {
  checkShutdownCategory,
  leaveToBook,
  MAX_SHUTDOWN_DAYS,
  mayShutDown,
  type PersonalShutdown,
} from "@hr/rules/leave/shutdown";
import { checkLength, wholeDays } from "@hr/rules/leave/span";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { lockMembers } from "../../../context/lock-member.ts";
import { lockOrganisation } from "../../../context/lock-organisation.ts";
import { notAllowed } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { translatedPeriod } from "../../../translated.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import { calendarOf, loadWorkCalendars } from "../../schedules/work-calendars.ts";
import { loadAccounts, type MemberAccount } from "../balances/accounts.ts";
import { loadCategory } from "../categories/category-queries.ts";
import { insertLeave, loadBookedLeave, type NewLeave } from "../leave-records.ts";
import { notifyOfLeave } from "../notices.ts";
import { asNewLeave, leaveOut, loadShutdowns, loadStaffOf, saveExceptions, type Shutdown } from "./shutdown-records.ts";

interface BookedShutdown {
  booked: number;
  /** The names of those who have too little left, and were skipped. */
  short: string[];
}

interface PersonalPlan {
  account: MemberAccount;
  leave: NewLeave[];
}

/** Adds a shutdown to the calendar. Within the dates of one that is there already, it covers those who were left out. */
export async function bookShutdown(context: MemberContext, input: ShutdownInput): Promise<BookedShutdown> {
  const { db, member, now } = context;
  if (!mayShutDown(member, input.siteId)) throw notAllowed();
  const place = await loadPlace(context, input.siteId);
  const category = await loadCategory(db, input.categoryId);
  const today = dateInZone(now, place.timeZone);
  checkShutdownCategory(category);
  checkLength(input, MAX_SHUTDOWN_DAYS);
  checkSpan(wholeDays(input), category, today);

  // Nobody must be added between reading the staff and saving the shutdown.
  await lockOrganisation(db);
  const memberIds = await loadStaffOf(db, input);
  await lockMembers(db, memberIds);
  const existing = await findShutdownAround(db, input);
  const id = existing?.id ?? (await insertShutdown(db, input));
  const plans = await planShutdown(context, memberIds, { ...input, id, category });
  if (existing && plans.length === 0) throw new Refusal("SHUTDOWN_BOOKS_NOTHING", { field: "end" });

  const { covered = [], short = [] } = Object.groupBy(plans, ({ account, leave }) => {
    const days = leave.flatMap((stretch) => stretch.days);
    return input.allowOverdraft || shortfallOf(account, days, today) === 0 ? "covered" : "short";
  });
  const leave = covered.flatMap((plan) => plan.leave);
  await insertLeave(db, leave);
  await leaveOut(db, id, idsOf(short));
  if (existing?.start === input.start && existing.end === input.end) {
    await saveExceptions(db, { shutdownId: id, categoryId: category.id }, idsOf(covered));
  }
  if (!existing || leave.length > 0) await reportShutdown(context, place.name, input, leave);
  return { booked: covered.length, short: short.map(({ account }) => account.memberName).toSorted() };
}

async function loadPlace(
  { db, organisation }: MemberContext,
  siteId: string | null,
): Promise<{ name: string; timeZone: string }> {
  if (siteId === null) return organisation;
  return db
    .selectFrom("sites")
    .select(["name", "timeZone"])
    .where("id", "=", siteId)
    .executeTakeFirstOrThrow(notAllowed);
}

async function findShutdownAround(db: Db, { siteId, start, end }: ShutdownInput): Promise<Shutdown | undefined> {
  const [first] = await loadShutdowns(
    db,
    sql`(site_id is null or site_id = ${siteId}) and start_date <= ${start} and end_date >= ${end}`,
  );
  return first;
}

async function insertShutdown(db: Db, { siteId, categoryId, start, end, note }: ShutdownInput): Promise<string> {
  const { id } = await db
    .insertInto("shutdowns")
    .values({ siteId, categoryId, startDate: start, endDate: end, note })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

async function planShutdown(
  context: MemberContext,
  memberIds: string[],
  shutdown: PersonalShutdown & { category: AbsenceCategory },
): Promise<PersonalPlan[]> {
  const { db } = context;
  const accounts = await loadAccounts(context, memberIds, [shutdown.category]);
  const calendars = await loadWorkCalendars(db, memberIds, withNeighbours(shutdown));
  const booked = (await loadBookedLeave(db, memberIds, withNeighbours(shutdown))).filter(holdsItsTime);
  const byPerson = Map.groupBy(booked, ({ memberId }) => memberId);

  return accounts.flatMap((account) => {
    const { memberId } = account;
    const scope = { calendar: calendarOf(calendars, memberId), isOpen: () => true };
    const leave = leaveToBook(shutdown, byPerson.get(memberId) ?? [], scope);
    return leave.length === 0 ? [] : { account, leave: leave.map((stretch) => asNewLeave(memberId, stretch)) };
  });
}

function idsOf(plans: PersonalPlan[]): string[] {
  return plans.map(({ account }) => account.memberId);
}

async function reportShutdown(
  context: MemberContext,
  place: string,
  input: ShutdownInput,
  leave: NewLeave[],
): Promise<void> {
  const dates = translatedPeriod(input);
  await notifyOfLeave(context, leave, {
    en: `${place} is closed for ${dates.en}, and leave was booked for you`,
    it: `Chiusura di ${place} (${dates.it}): l'assenza è già stata inserita per te`,
  });
  await recordAudit(context, {
    topic: "corrections",
    summary: {
      en: `Booked a shutdown of ${place} for ${dates.en}`,
      it: `Ha inserito una chiusura di ${place}: ${dates.it}`,
    },
  });
}
