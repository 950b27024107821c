import type { Device } from "@hr/client/device/device.ts";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

export const haptics: Device["haptics"] = {
  confirm: () => void notificationAsync(NotificationFeedbackType.Success),
};
