import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "kiosk";

/** On Android both calls fail once the app's window has gone, and there is then no screen to keep on. */
export function keepAwake(): () => void {
  void Promise.allSettled([activateKeepAwakeAsync(TAG)]);
  return () => void Promise.allSettled([deactivateKeepAwake(TAG)]);
}
