import { createContext, useEffect, useState } from "react";
import type { DurableStore } from "../device/device.ts";

/** A device is a kiosk for as long as it holds this record. */
export const KIOSK_KEY = "kiosk/state";

/** Switches between the kiosk and the usual app. */
export const SetKioskModeContext = createContext<((isKiosk: boolean) => void) | null>(null);

/** Undefined until the storage has been read. */
export function useKioskMode(storage: DurableStore): [boolean | undefined, (isKiosk: boolean) => void] {
  const [isKiosk, setIsKiosk] = useState<boolean>();
  useEffect(() => {
    storage.get(KIOSK_KEY).then(
      (record) => setIsKiosk(record !== null),
      () => setIsKiosk(false),
    );
  }, [storage]);
  return [isKiosk, setIsKiosk];
}
