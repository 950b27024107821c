import { atChosenServer } from "@hr/client/session/chosen-server.ts";
import { workInBackground } from "@hr/client/shell/work-in-background.ts";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { phone } from "./device/phone.ts";

const TASK = "sync";
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: the system may start the app for this task alone, and then draws no component. */
export function startBackgroundTask(): void {
  defineTask(TASK, async () => {
    try {
      await workInBackground(await atChosenServer(phone));
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  void registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
}
