import { useRef, useState } from "react";
import { useFailureText } from "../refusals/use-failure-text.ts";
import { showToast } from "./toasts.tsx";

/** What a control does. If it returns a promise, the control waits for it and shows a failure as a toast. */
export type PressHandler = () => unknown;

/** A second press while the first is still running is ignored. */
export function usePress(onPress: PressHandler | undefined): { press: () => void; busy: boolean } {
  const failureText = useFailureText();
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
      showToast(failureText(failure), { tone: "bad" });
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { press: () => void run(), busy };
}
