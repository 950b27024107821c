import { useRef, useState } from "react";
import { useShowFailure } from "./overlays/use-show-failure.ts";

/** What a control does. If it returns a promise, the control waits for it and shows a failure as a toast. */
export type PressHandler = () => unknown;

/** A second press while the first is still running is ignored. */
export function usePress(onPress: PressHandler | undefined): { press: () => void; busy: boolean } {
  const showFailure = useShowFailure();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(): Promise<void> {
    if (running.current) return;
    running.current = true;
    try {
      const result = onPress?.();
      if (result instanceof Promise) {
        setBusy(true);
        await result;
      }
    } catch (failure) {
      showFailure(failure);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { press: () => void run(), busy };
}
