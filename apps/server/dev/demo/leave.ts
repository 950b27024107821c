import { addDays, datesOf, monthOf, periodOfMonth, weekOf, yearOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { absenceCategoryInput, policyIn, type AbsenceCategory } from "@hr/rules/leave/category";
import { leaveInput, type LeaveInput } from "@hr/rules/leave/inputs";
import { isEmployedAs } from "@hr/rules/people/role-choice";
import { expectedMinutes, plannedDay } from "@hr/rules/schedules/planned-day";
import type { MemberContext } from "../../src/context/context.ts";
import { saveHoliday } from "../../src/features/holidays/save-holiday.ts";
import { adjustLeaveBalance } from "../../src/features/leave/balances/adjust-balance.ts";
import { saveOpeningBalances } from "../../src/features/leave/balances/opening-balances.ts";
import { setLeaveAllowance } from "../../src/features/leave/balances/set-allowance.ts";
import { selectCategories } from "../../src/features/leave/categories/category-queries.ts";
import { saveAbsenceCategory } from "../../src/features/leave/categories/save-category.ts";
import { requestLeave } from "../../src/features/leave/request-leave.ts";
import { bookShutdown } from "../../src/features/leave/shutdowns/book-shutdown.ts";
import { loadWorkCalendar } from "../../src/features/schedules/work-calendars.ts";
import { FOUNDER } from "./cast.ts";
import { decideRequest } from "./decide-request.ts";
import { act, localTime, personNamed, roll, type Demo } from "./demo.ts";

const PATRON_DAYS = [
  { city: "Milano", name: "Sant'Ambrogio", day: "12-07" },
  { city: "Roma", name: "Santi Pietro e Paolo", day: "06-29" },
  { city: "Torino", name: "San Giovanni Battista", day: "06-24" },
];

interface DemoLeave extends Partial<LeaveInput> {
  who: string;
  payCode?: string;
  /** It starts on the first working day from so many days after today. */
  from: number;
  workingDays?: number;
  waiting?: boolean;
  rejection?: string;
}

const LEAVE: DemoLeave[] = [
  { who: "Giulia Rossi", from: -16, workingDays: 3 },
  { who: "Giulia Rossi", from: -28, payCode: "ROL", startTime: "16:00", endTime: "18:00", note: "Dentist" },
  { who: "Giulia Rossi", from: 14, workingDays: 2 },
  { who: "Giulia Rossi", from: 39, workingDays: 5, note: "A week in the mountains", waiting: true },
  { who: "Luca Ferrari", from: 40, workingDays: 3 },
  { who: "Sara Colombo", from: -11, workingDays: 4 },
  { who: "Niccolò Villa", from: 13, workingDays: 3, note: "My sister's wedding", waiting: true },
  { who: "Amina El Idrissi", from: -2, workingDays: 3, payCode: "MA", certificate: "418276305" },
  { who: "Tommaso Riva", from: 21, workingDays: 5, rejection: "That is go-live week. Would the week after do?" },
  { who: "Mei Lin Zhou", from: 5, payCode: "ROL", halfStart: true, waiting: true },
  { who: "Irene Sala", from: 6, payCode: "L104" },
  { who: "Irene Sala", from: 12, payCode: "L104", startTime: "09:00", endTime: "11:00" },
  { who: "Marco Bianchi", from: 28, workingDays: 2 },
  { who: "Paolo Gallo", from: -10, workingDays: 3 },
  { who: "Davide Esposito", from: 0, workingDays: 5 },
  { who: "Davide Esposito", from: 0, workingDays: 2, payCode: "MA", certificate: "418551920" },
  { who: "Chiara De Luca", from: -21, workingDays: 4, payCode: "MA", certificate: "417903118" },
  { who: "Andrei Popescu", from: 18, workingDays: 8, waiting: true },
  { who: "Alice Giordano", from: -24, payCode: "PNR", note: "Moving house" },
  { who: "Hannah Weiß", from: -17, workingDays: 6 },
  { who: "Federico Bruno", from: 8, halfEnd: true },
];

export async function seedLeave(demo: Demo): Promise<void> {
  await act(demo, personNamed(demo, FOUNDER.name), localTime(demo.period.start, "07:00"), async (context) => {
    await seedPatronDays(context, yearOf(demo.period.start));
    await seedBalances(context, demo);
    await seedCareLeave(context, demo);
  });
  // Approved leave comes first, so that waiting requests are warned of their clashes.
  for (const leave of LEAVE.filter(({ waiting }) => !waiting)) await seedRequest(demo, leave);
  for (const leave of LEAVE.filter(({ waiting }) => waiting)) await seedRequest(demo, leave);
  await act(demo, personNamed(demo, FOUNDER.name), localTime(demo.period.start, "07:30"), (context) =>
    seedShutdown(context, demo.period.end),
  );
}

/** The week of Ferragosto, at least two months ahead. */
async function seedShutdown(context: MemberContext, today: CalendarDate): Promise<void> {
  const { start } = weekOf(`${yearOf(addDays(today, 210))}-08-15`);
  const { id: categoryId } = await categoryCoded(context, "FE");
  await bookShutdown(context, {
    siteId: null,
    categoryId,
    start,
    end: addDays(start, 4),
    note: "Ferragosto",
    allowOverdraft: true,
  });
}

async function seedPatronDays(context: MemberContext, year: number): Promise<void> {
  for (const { city, name, day } of PATRON_DAYS) {
    const site = await context.db.selectFrom("sites").select("id").where("city", "=", city).executeTakeFirstOrThrow();
    await saveHoliday(context, { kind: "patron", name, date: `${year}-${day}`, siteId: site.id, yearly: true });
  }
}

function categoryCoded({ db }: MemberContext, payCode: string): Promise<AbsenceCategory> {
  return selectCategories(db).where("payCode", "=", payCode).executeTakeFirstOrThrow();
}

async function seedBalances(context: MemberContext, demo: Demo): Promise<void> {
  const date = periodOfMonth(monthOf(demo.period.start)).start;
  const ferie = await categoryCoded(context, "FE");
  const rol = await categoryCoded(context, "ROL");
  const policy = { ...policyIn(rol.policies, yearOf(date)), accrual: "earnedMonthly" };
  await saveAbsenceCategory(context, absenceCategoryInput.parse({ ...rol, policy }));

  // The company came here with the balances of its last payslips.
  const monthsBefore = Number(date.slice(5, 7)) - 1;
  const since = { date, earnsFrom: date };
  const openings = demo.people.filter(isEmployedAs).flatMap(({ id: memberId, name }) => [
    {
      ...since,
      memberId,
      categoryId: ferie.id,
      amount: 4 + roll(6, name, "ferie") + 2 * monthsBefore,
      taken: 1.5 * monthsBefore,
    },
    { ...since, memberId, categoryId: rol.id, amount: 20 + roll(16, name, "rol"), taken: 0 },
  ]);
  await saveOpeningBalances(context.db, openings);
  await adjustLeaveBalance(context, {
    memberId: personNamed(demo, "Giulia Rossi").id,
    categoryId: ferie.id,
    amount: 1,
    date: addDays(demo.period.end, -2),
    reason: "Worked on a Saturday for the Alpina go-live",
  });
}

/** Only one person is entitled to L.104. */
async function seedCareLeave(context: MemberContext, demo: Demo): Promise<void> {
  const year = yearOf(demo.period.start);
  const care = await categoryCoded(context, "L104");
  await setLeaveAllowance(context, {
    memberId: personNamed(demo, "Irene Sala").id,
    categoryId: care.id,
    year,
    allowance: 3,
  });
}

async function seedRequest(demo: Demo, leave: DemoLeave): Promise<void> {
  const { who, payCode = "FE", from, workingDays = 1, waiting, rejection, ...details } = leave;
  const today = demo.period.end;
  const askedOn = addDays(today, Math.min(from, -1));
  const id = await act(demo, personNamed(demo, who), localTime(askedOn, "08:20"), async (context) => {
    const dates = (await workingDatesFrom(context, addDays(today, from))).slice(0, workingDays);
    const category = await categoryCoded(context, payCode);
    return requestLeave(
      context,
      leaveInput.parse({ ...details, categoryId: category.id, start: dates[0], end: dates.at(-1) }),
    );
  });
  if (!waiting) await decideRequest(demo, id, localTime(askedOn, "08:45"), rejection);
}

async function workingDatesFrom({ db, member }: MemberContext, start: CalendarDate): Promise<CalendarDate[]> {
  const period = { start, end: addDays(start, 30) };
  const calendar = await loadWorkCalendar(db, member.id, period);
  return datesOf(period).filter((date) => expectedMinutes(plannedDay(calendar, date)) > 0);
}
