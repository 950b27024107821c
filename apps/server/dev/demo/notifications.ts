import { addDays } from "@hr/rules/calendar/dates";
import { markNoticesRead } from "../../src/features/notifications/mark-read.ts";
import { act, localTime, type Demo } from "./demo.ts";

/** Leaves only the last few days' notices unread. */
export async function readOldNotices(demo: Demo): Promise<void> {
  const lastLook = localTime(addDays(demo.period.end, -4), "18:00");
  for (const person of demo.people) await act(demo, person, lastLook, (context) => markNoticesRead(context, lastLook));
}
