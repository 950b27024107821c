import type { SystemDialog } from "@hr/client/device/device.ts";
import { Alert } from "react-native";

export const systemDialog: SystemDialog = {
  confirm: ({ title, message, action, destructive }, cancelLabel) =>
    new Promise((answer) =>
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: "cancel", onPress: () => answer(false) },
          { text: action, style: destructive ? "destructive" : "default", onPress: () => answer(true) },
        ],
        { cancelable: true, onDismiss: () => answer(false) },
      ),
    ),
};
