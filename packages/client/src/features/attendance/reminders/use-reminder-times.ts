import type { ReminderTimes } from "@hr/rules/notifications/clock-reminders";
import { useQuery } from "@tanstack/react-query";
import { useDevice } from "../../../device/device-context.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { usePermission } from "../../notifications/phone/use-permission.ts";
import { readReminderTimes, storeReminderTimes, wantsReminders } from "./reminders.ts";

export function useReminderTimes(): {
  times: ReminderTimes | undefined;
  save: (times: ReminderTimes) => Promise<void>;
} {
  const { storage } = useDevice();
  const { member } = useWorkplace();
  const { permission, ask } = usePermission();
  const { data, refetch } = useQuery({
    queryKey: ["reminderTimes"],
    queryFn: () => readReminderTimes(storage, member.id),
    networkMode: "always",
  });

  async function save(times: ReminderTimes): Promise<void> {
    await storeReminderTimes(storage, member.id, times);
    await refetch();
    if (wantsReminders(times) && permission === "unasked") await ask();
  }

  return { times: data, save };
}
