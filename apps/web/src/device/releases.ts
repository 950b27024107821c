import type { Releases } from "@hr/client/device/device.ts";

/** Missing on a page that did not come by HTTPS. */
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

/** A new release's service worker downloads it and then waits, so that an open tab keeps the screens of its own. */
export const releases: Releases = {
  watch(onReady) {
    const watching = new AbortController();
    const { signal } = watching;
    void workers?.ready.then((registration) => {
      const report = (): void => (registration.waiting && !signal.aborted ? onReady() : undefined);
      const followDownload = (): void => registration.installing?.addEventListener("statechange", report, { signal });
      // Offline the check fails, and the next return to the tab repeats it.
      const check = (): void => void Promise.allSettled([registration.update()]);

      registration.addEventListener("updatefound", followDownload, { signal });
      window.addEventListener("focus", check, { signal });
      followDownload();
      report();
    });
    return () => watching.abort();
  },
  async reload() {
    const waiting = (await workers?.getRegistration())?.waiting;
    if (!waiting) return location.reload();
    workers?.addEventListener("controllerchange", () => location.reload());
    waiting.postMessage({ type: "SKIP_WAITING" });
  },
};
