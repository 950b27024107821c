import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "kiosk";

/** On Android both calls fail once the app's window has gone, and there is then no screen to keep on. */
export function keepAwake(): () => void {
  // After such a failure Android still holds the tag, and would do nothing for the new window until it is released.
  void Promise.allSettled([deactivateKeepAwake(TAG), activateKeepAwakeAsync(TAG)]);
  return () => void Promise.allSettled([deactivateKeepAwake(TAG)]);
}
