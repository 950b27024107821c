import type { Notifications, Reminder } from "@hr/client/device/device.ts";
import { chooseLocale } from "@hr/client/text/locale.ts";
import { PUSH_CHANNEL } from "@hr/rules/notifications/topics";
import * as System from "expo-notifications";
import pLimit from "p-limit";
import { region } from "./region.ts";
import { storage } from "./storage.ts";

const ASKED = "notifications-asked";
const REMINDER_CHANNEL = "reminders";
const CHANNEL_NAMES = {
  [PUSH_CHANNEL]: { en: "Requests and decisions", it: "Richieste e decisioni" },
  [REMINDER_CHANNEL]: { en: "Clocking reminders", it: "Promemoria di timbratura" },
};

// An open app shows its own toast, so the system only lists the notification.
System.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android wants them before it asks for permission or gives a token. On iOS this does nothing. */
async function createChannels(): Promise<void> {
  const { language } = chooseLocale(region.languageTag);
  try {
    for (const [id, name] of Object.entries(CHANNEL_NAMES)) {
      await System.setNotificationChannelAsync(id, { name: name[language], importance: System.AndroidImportance.HIGH });
    }
  } catch (failure) {
    // Expo Go may refuse. A notification whose channel is missing is shown in a general one.
    console.warn("The notification channels could not be created.", failure);
  }
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await createChannels();
  await System.cancelAllScheduledNotificationsAsync();
  for (const { at, title, body, path } of reminders) {
    await System.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { path } },
      trigger: { type: System.SchedulableTriggerInputTypes.DATE, date: at, channelId: REMINDER_CHANNEL },
    });
  }
}

const withLock = pLimit(1);

export const notifications: Notifications = {
  async permission() {
    // From Android 13 on, `granted` ignores whether the system has the app's notifications switched off.
    const { status, canAskAgain } = await System.getPermissionsAsync();
    if (status === System.PermissionStatus.GRANTED) return "granted";
    // Android does not tell a first "no" from a question that was never put.
    return canAskAgain && (await storage.get(ASKED)) === null ? "unasked" : "denied";
  },
  async ask() {
    await createChannels();
    await System.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    await storage.set(ASKED, "yes");
  },
  async pushToken() {
    await createChannels();
    return (await System.getExpoPushTokenAsync()).data;
  },
  watchTaps(onTap) {
    function open(response: System.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      System.clearLastNotificationResponse();
      if (typeof path === "string") onTap(path);
    }
    const taps = System.addNotificationResponseReceivedListener(open);
    open(System.getLastNotificationResponse());
    return () => taps.remove();
  },
  schedule: (reminders) => withLock(() => replaceReminders(reminders)),
  async clear() {
    await withLock(System.cancelAllScheduledNotificationsAsync);
    await System.dismissAllNotificationsAsync();
  },
};
