import { useEffect, useState, useSyncExternalStore } from "react";
import { useDevice } from "../../../../device/device-context.ts";
import { SetKioskModeContext } from "../../../../session/kiosk-mode.ts";
import { useProvided } from "../../../../use-provided.ts";
import type { Greeting } from "./create-greeter.ts";
import { createKiosk, type Kiosk, type KioskStatus } from "./create-kiosk.ts";
import type { Pairing } from "./pairing.ts";

const FAILURE_MS = 4000;

interface RunningKiosk extends KioskStatus {
  kiosk: Kiosk;
  greeting: Greeting | null;
  /** Why the last try made no punch. */
  failure: unknown;
  /** Shows how a try to punch ends. */
  follow: (attempt: Promise<void>) => void;
}

/** Runs the kiosk for as long as its screen is shown. */
export function useKiosk(pairing: Pairing): RunningKiosk {
  const device = useDevice();
  const setKioskMode = useProvided(SetKioskModeContext);
  const [kiosk] = useState(() => createKiosk(device, pairing));
  const status = useSyncExternalStore(kiosk.subscribe, kiosk.get);
  const greeting = useSyncExternalStore(kiosk.greeter.subscribe, kiosk.greeter.get);
  const [failure, setFailure] = useState<unknown>(null);

  useEffect(() => kiosk.start(), [kiosk]);
  useEffect(() => device.keepAwake(), [device]);
  useEffect(() => (status.isRevoked ? setKioskMode(false) : undefined), [status.isRevoked, setKioskMode]);
  useEffect(() => {
    if (failure === null) return undefined;
    const timer = setTimeout(() => setFailure(null), FAILURE_MS);
    return () => clearTimeout(timer);
  }, [failure]);

  return {
    ...status,
    kiosk,
    greeting,
    failure,
    follow: (attempt) => void attempt.then(() => setFailure(null), setFailure),
  };
}
