import type { Api } from "../../../api/create-api.ts";
import type { Device } from "../../../device/device.ts";
import type { Workplace } from "../../../session/viewer.ts";
import { CLOCK } from "../clock/use-clock.ts";
import { readReminderTimes, remindersFor, wantsReminders } from "./reminders.ts";

/** While the app stays closed, this takes in new shifts, leave and punches, and plans another week. */
export async function renewReminders(
  { storage, notifications }: Device,
  api: Api,
  workplace: Workplace,
): Promise<void> {
  const times = await readReminderTimes(storage, workplace.member.id);
  if (!wantsReminders(times)) return;
  const { clock } = await api.request(CLOCK, {});
  await notifications?.schedule(remindersFor(workplace, times, clock));
}
