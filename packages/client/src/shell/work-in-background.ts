import { createApi } from "../api/create-api.ts";
import type { Device } from "../device/device.ts";
import { renewReminders } from "../features/attendance/reminders/renew-reminders.ts";
import { bearer, sendOwedSignOut } from "../session/owed-sign-out.ts";
import { readStoredSession } from "../session/stored-session.ts";
import { createQueue } from "../sync/create-queue.ts";
import { commands } from "./commands.ts";

/** What a phone does when the system wakes it with no screen that is shown. It reads the session, and never changes it. */
export async function workInBackground(device: Device): Promise<void> {
  const signedIn = await readStoredSession(device);
  const workplace = signedIn?.viewer.workplace;
  if (!workplace) return sendOwedSignOut(device);

  const api = createApi(device, { headers: () => bearer(signedIn.token) });
  const queue = createQueue({ device, api, memberId: workplace.member.id, commands, showResults: null });
  const stop = queue.start();
  await queue.flush(() => true).finally(stop);
  if (!workplace.hasLeft) await renewReminders(device, api, workplace);
}
