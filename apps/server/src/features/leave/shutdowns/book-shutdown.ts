import { randomUUID } from "node:crypto";
import { canAtSite } from "@hr/rules/accounts/access";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { AbsenceCategory } from "@hr/rules/leave/category";
import { checkSpan } from "@hr/rules/leave/check-request";
import { countLeaveDays } from "@hr/rules/leave/count-days";
import type { ShutdownInput } from "@hr/rules/leave/inputs";
import { shortfallOf } from "@hr/rules/leave/overdraft";
import { MAX_SHUTDOWN_DAYS, stretchesToBook } from "@hr/rules/leave/shutdown";
import { checkLength, wholeDays } from "@hr/rules/leave/span";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { lockMembers } from "../../../context/lock-member.ts";
import { notAllowed } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { translatedPeriod } from "../../../translated.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import { loadWorkCalendars } from "../../schedules/work-calendars.ts";
import { loadAccounts, type MemberAccount } from "../balances/accounts.ts";
import { loadCategory } from "../categories/category-queries.ts";
import { insertLeave, loadBookedLeave, type NewLeave } from "../leave-records.ts";
import { notifyOfLeave } from "../notices.ts";

interface BookedShutdown {
  booked: number;
  /** The names of those who have too little left, and were skipped. */
  short: string[];
}

interface PersonalPlan {
  account: MemberAccount;
  leave: NewLeave[];
}

export async function bookShutdown(context: MemberContext, input: ShutdownInput): Promise<BookedShutdown> {
  const { db, member, now } = context;
  if (!canAtSite(member, "leave.manage", input.siteId)) throw notAllowed();
  const site = await db
    .selectFrom("sites")
    .select(["name", "timeZone"])
    .where("id", "=", input.siteId)
    .executeTakeFirstOrThrow(notAllowed);
  const category = await loadCategory(db, input.categoryId);
  const today = dateInZone(now, site.timeZone);
  checkLength(input, MAX_SHUTDOWN_DAYS);
  checkSpan(wholeDays(input), category, today);

  const memberIds = await loadActiveStaffIds(db, input.siteId);
  await lockMembers(db, memberIds);
  const plans = await planShutdown(context, memberIds, input, category);
  if (plans.length === 0) throw new Refusal("SHUTDOWN_BOOKS_NOTHING", { field: "end" });

  const { covered = [], short = [] } = Object.groupBy(plans, ({ account, leave }) => {
    const days = leave.flatMap((stretch) => stretch.days);
    return input.allowOverdraft || shortfallOf(account, days, today) === 0 ? "covered" : "short";
  });
  const leave = covered.flatMap((plan) => plan.leave);
  if (leave.length > 0) {
    await insertLeave(db, leave);
    await reportShutdown(context, site.name, input, leave);
  }
  return { booked: covered.length, short: short.map(({ account }) => account.memberName).toSorted() };
}

/** Everyone who has ever had terms at the site. Their calendars tell on which days they belong to it. */
async function loadActiveStaffIds(db: Db, siteId: string): Promise<string[]> {
  const staff = await db
    .selectFrom("members")
    .select("id")
    .where("active", "=", true)
    .where("id", "in", db.selectFrom("terms").select("memberId").where("siteId", "=", siteId))
    .execute();
  return staff.map(({ id }) => id);
}

async function planShutdown(
  context: MemberContext,
  memberIds: string[],
  input: ShutdownInput,
  category: AbsenceCategory,
): Promise<PersonalPlan[]> {
  const { db } = context;
  const accounts = await loadAccounts(context, memberIds, [category]);
  const calendars = await loadWorkCalendars(db, memberIds, input);
  const booked = Map.groupBy(await loadBookedLeave(db, memberIds, input), ({ memberId }) => memberId);
  const shared = { shutdownId: randomUUID(), categoryId: category.id, note: input.note, certificate: "" };

  return accounts.flatMap((account) => {
    const { memberId } = account;
    const calendar = calendars.get(memberId);
    if (!calendar) return [];
    const leave = stretchesToBook(input, booked.get(memberId) ?? [], calendar).flatMap((span): NewLeave[] => {
      const days = countLeaveDays(span, category, calendar);
      return days.length === 0 ? [] : [{ ...span, ...shared, id: randomUUID(), memberId, status: "approved", days }];
    });
    return leave.length === 0 ? [] : { account, leave };
  });
}

async function reportShutdown(
  context: MemberContext,
  siteName: string,
  input: ShutdownInput,
  leave: NewLeave[],
): Promise<void> {
  const dates = translatedPeriod(input);
  await notifyOfLeave(context, leave, {
    en: `${siteName} is closed for ${dates.en}, and leave was booked for you`,
    it: `La sede ${siteName} resta chiusa (${dates.it}): l'assenza è già stata inserita per te`,
  });
  await recordAudit(context, {
    topic: "corrections",
    summary: {
      en: `Booked a shutdown of ${siteName} for ${dates.en}`,
      it: `Ha inserito una chiusura della sede ${siteName}: ${dates.it}`,
    },
  });
}
