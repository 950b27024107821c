/** A browser lets go of the lock whenever the page is hidden. It offers none over plain HTTP, or on a low battery. */
export function keepAwake(): () => void {
  const keeping = new AbortController();
  const { signal } = keeping;

  async function takeLock(): Promise<void> {
    const lock = await navigator.wakeLock.request("screen");
    if (signal.aborted) await lock.release();
    else signal.addEventListener("abort", () => void lock.release());
  }

  const tryLock = (): void => void Promise.allSettled([takeLock()]);
  document.addEventListener("visibilitychange", tryLock, { signal });
  tryLock();
  return () => keeping.abort();
}
