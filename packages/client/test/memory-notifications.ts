import { randomUUID } from "node:crypto";

/** A phone's notifications, switched off until a test sets `state`. */
export function memoryNotifications() {
  let onTap = null;
  let tapAtStart = null;

  const notifications = {
    state: "denied",
    /** What the person says to the system's question. */
    answer: "granted",
    scheduled: [],
    /** Taps a notification, whether or not the app is running. */
    tap: (path) => (onTap ? onTap(path) : (tapAtStart = path)),

    permission: async () => notifications.state,
    ask: async () => void (notifications.state = notifications.answer),
    pushToken: async () => notifications.token,
    token: `ExponentPushToken[${randomUUID()}]`,
    watchTaps(listener) {
      onTap = listener;
      if (tapAtStart) listener(tapAtStart);
      tapAtStart = null;
      return () => (onTap = null);
    },
    schedule: async (reminders) => void (notifications.scheduled = reminders),
    clear: () => notifications.schedule([]),
  };
  return notifications;
}
