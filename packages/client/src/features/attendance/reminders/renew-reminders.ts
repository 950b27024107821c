import type { Api } from "../../../api/create-api.ts";
import { graphql } from "../../../api/graphql.ts";
import type { Device } from "../../../device/device.ts";
import type { Workplace } from "../../../session/viewer.ts";
import { readReminderTimes, remindersFor, wantsReminders } from "./reminders.ts";

const DAYS_AHEAD = graphql(`
  query DaysToRemindOn {
    clock {
      punches {
        workDate
      }
      days {
        date
        expected {
          morning
          afternoon
        }
        leave {
          minutes
        }
        trip
        exemptFromClocking
      }
    }
  }
`);

/** While the app stays closed, this takes in new leave and punches from other devices, and plans another week. */
export async function renewReminders(
  { storage, notifications }: Device,
  api: Api,
  workplace: Workplace,
): Promise<void> {
  const times = await readReminderTimes(storage, workplace.member.id);
  if (!wantsReminders(times)) return;
  const { clock } = await api.request(DAYS_AHEAD, {});
  await notifications?.schedule(remindersFor(workplace, times, clock));
}
