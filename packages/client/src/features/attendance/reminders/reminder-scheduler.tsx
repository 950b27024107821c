import { can } from "@hr/rules/accounts/access";
import type { ReminderTimes } from "@hr/rules/notifications/clock-reminders";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useDevice } from "../../../device/device-context.ts";
import type { Reminder } from "../../../device/device.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useClock } from "../clock/use-clock.ts";
import { remindersFor, wantsReminders } from "./reminders.ts";
import { useReminderTimes } from "./use-reminder-times.ts";

/** Draws nothing. It keeps the phone's reminders in step with the member's days. */
export function ReminderScheduler(): ReactNode {
  const { times } = useReminderTimes();
  const { member, flags } = useWorkplace();
  const clocks = flags.areas.includes("clocking") && can(member, "attendance.clock");

  if (!times) return null;
  return clocks && wantsReminders(times) ? <ClockReminders times={times} /> : <Scheduled reminders={[]} />;
}

function ClockReminders({ times }: { times: ReminderTimes }): ReactNode {
  const workplace = useWorkplace();
  const { loaded, punches } = useClock();
  if (!loaded) return null;

  const unsent = punches.filter(({ queued }) => queued);
  return <Scheduled reminders={remindersFor(workplace, times, loaded, unsent)} />;
}

function Scheduled({ reminders }: { reminders: Reminder[] }): ReactNode {
  const { notifications } = useDevice();
  const schedule = useEffectEvent(() => void notifications?.schedule(reminders));
  const plan = JSON.stringify(reminders);
  useEffect(() => schedule(), [plan]);
  return null;
}
