import { useEffect, useEffectEvent } from "react";

const IDLE_MS = 20_000;

/** Closes what someone has walked away from. The wait starts again whenever `activity` changes. */
export function useIdleTimeout(onIdle: () => void, activity: string | number): void {
  const close = useEffectEvent(onIdle);
  useEffect(() => {
    const timer = setTimeout(() => close(), IDLE_MS);
    return () => clearTimeout(timer);
  }, [activity]);
}
