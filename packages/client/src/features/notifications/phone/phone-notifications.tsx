import type { ReminderTimes } from "@hr/rules/notifications/clock-reminders";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useDevice } from "../../../device/device-context.ts";
import type { Reminder } from "../../../device/device.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useClock } from "../../attendance/clock/use-clock.ts";
import { remindersFor, wantsReminders } from "./reminders.ts";
import { usePermission } from "./use-permission.ts";
import { usePushToken } from "./use-push-token.ts";
import { useReminderTimes } from "./use-reminder-times.ts";

/** Draws nothing. It keeps the phone's push token on the server, and its reminders in step with the member's days. */
export default function PhoneNotifications(): ReactNode {
  const allowed = usePermission().permission === "granted";
  const { times } = useReminderTimes();
  const clocks = useWorkplace().member.role !== "payroll";
  usePushToken(allowed);

  if (!allowed || !times) return null;
  return clocks && wantsReminders(times) ? <ClockReminders times={times} /> : <Scheduled reminders={[]} />;
}

function ClockReminders({ times }: { times: ReminderTimes }): ReactNode {
  const workplace = useWorkplace();
  const { loaded, punches } = useClock();
  if (!loaded) return null;

  const known = [...loaded.punches, ...punches.filter(({ queued }) => queued)];
  return <Scheduled reminders={remindersFor(workplace, times, { days: loaded.days, punches: known })} />;
}

function Scheduled({ reminders }: { reminders: Reminder[] }): ReactNode {
  const { notifications } = useDevice();
  const schedule = useEffectEvent(() => void notifications?.schedule(reminders));
  const plan = JSON.stringify(reminders);
  useEffect(() => schedule(), [plan]);
  return null;
}
