import type { Punch, PunchKind } from "@hr/rules/attendance/punch";
import type { Translated } from "@hr/rules/language";
import { clockReminders, type ReminderTimes } from "@hr/rules/notifications/clock-reminders";
import { memberLink } from "@hr/rules/notifications/member-link";
import type { DurableStore, Reminder } from "../../../device/device.ts";
import { zoneOf, type Workplace } from "../../../session/viewer.ts";
import type { LoadedClock } from "../clock/use-clock.ts";
import { readPunch } from "../shown-punch.ts";

const TITLES: Record<PunchKind, Translated> = {
  in: { en: "Time to clock in", it: "È ora di timbrare l'entrata" },
  out: { en: "Time to clock out", it: "È ora di timbrare l'uscita" },
};

const keyOf = (memberId: string): string => `reminders/${memberId}`;

export async function readReminderTimes(storage: DurableStore, memberId: string): Promise<ReminderTimes> {
  const stored = await storage.get(keyOf(memberId));
  return stored === null ? { in: null, out: null } : JSON.parse(stored);
}

export function storeReminderTimes(storage: DurableStore, memberId: string, times: ReminderTimes): Promise<void> {
  return storage.set(keyOf(memberId), JSON.stringify(times));
}

export function wantsReminders(times: ReminderTimes): boolean {
  return times.in !== null || times.out !== null;
}

export function remindersFor(
  workplace: Workplace,
  times: ReminderTimes,
  { days, punches }: LoadedClock,
  queued: Punch[] = [],
): Reminder[] {
  const { member, organisation } = workplace;
  const facts = {
    days: days.map((day) => ({ ...day, zone: zoneOf(day) })),
    punches: [...punches.map(readPunch), ...queued],
  };
  return clockReminders(times, facts, new Date()).map(({ kind, at }) => ({
    at,
    title: TITLES[kind][member.language],
    body: organisation.name,
    path: memberLink("/clock", member.id),
  }));
}
