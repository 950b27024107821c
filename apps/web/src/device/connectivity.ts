import type { Connectivity } from "@hr/client/device/device.ts";

export const connectivity: Connectivity = {
  watch(onChange) {
    const report = (): void => onChange(navigator.onLine);
    const watching = new AbortController();
    window.addEventListener("online", report, { signal: watching.signal });
    window.addEventListener("offline", report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};
