import { hash } from "node:crypto";
import { addDays } from "@hr/rules/calendar/dates";
import type { Language } from "@hr/rules/language";
import ical, { ICalEventTransparency, type ICalEventData } from "ical-generator";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { loadToday } from "../../../context/time-zone.ts";
import { selectAbsentPeople, shownAbsences, type Absence, type AbsentPerson } from "./absences.ts";
import { inTeamOf } from "./team-calendar.ts";

const DAYS_BACK = 90;
const DAYS_AHEAD = 365;
const REFRESH_SECONDS = 3600;

const WORDS = {
  title: { en: "Who is away", it: "Chi è assente" },
  away: { en: "away", it: "assente" },
  fromMidday: { en: "from midday", it: "da metà giornata" },
  untilMidday: { en: "until midday", it: "fino a metà giornata" },
};

/** The team's approved absences as iCalendar. It ends up with an outside service, so it never says why. */
export async function writeFeed(context: MemberContext): Promise<string> {
  const { member, organisation } = context;
  requirePermission(member, "calendar.view");
  const today = await loadToday(context, member.id);
  const people = await selectAbsentPeople(context, {
    start: addDays(today, -DAYS_BACK),
    end: addDays(today, DAYS_AHEAD),
  })
    .where(inTeamOf(member))
    .where("pending", "=", false)
    .execute();

  return ical({
    // The library escapes the text of events, but not the calendar's name.
    name: `${WORDS.title[member.language]} · ${organisation.name.replace(/\s+/g, " ")}`,
    ttl: REFRESH_SECONDS,
    events: people.flatMap((person) => shownAbsences(person).map((absence) => eventOf(context, person, absence))),
  }).toString();
}

function eventOf({ member, now }: MemberContext, person: AbsentPerson, absence: Absence): ICalEventData {
  const summary = [`${person.name}:`, WORDS.away[member.language], ...partOfDay(absence, member.language)].join(" ");
  return {
    id: hash("sha256", [person.id, absence.start, absence.end, summary].join()),
    stamp: now,
    summary,
    allDay: true,
    start: new Date(absence.start),
    // iCalendar names the first day that is no longer part of the event.
    end: new Date(addDays(absence.end, 1)),
    transparency: ICalEventTransparency.TRANSPARENT,
  };
}

function partOfDay({ halfStart, halfEnd, startTime, endTime }: Absence, language: Language): string[] {
  if (startTime) return [`${startTime}–${endTime}`];
  return [...(halfStart ? [WORDS.fromMidday[language]] : []), ...(halfEnd ? [WORDS.untilMidday[language]] : [])];
}
