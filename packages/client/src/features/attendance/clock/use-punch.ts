import { turnFault, workDateOf, type PunchKind, type Tap } from "@hr/rules/attendance/punch";
import { Refusal } from "@hr/rules/refusals/refusal";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useDevice } from "../../../device/device-context.ts";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useSiteOffset } from "../../../session/use-site-clock.ts";
import { useQueue } from "../../../sync/queue-context.ts";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { forgottenOutCommand, punchCommand } from "../commands.ts";
import { useClockText } from "./text.ts";
import type { Clock } from "./use-clock.ts";

const DOUBLE_TAP_MS = 1200;

interface Punching {
  punch: (kind: PunchKind) => Promise<void>;
  /** Clocks in, and asks for the Out that was forgotten. */
  clockInAfter: (forgottenOutAt: Date) => Promise<void>;
  /** The punch just made, for as long as another tap would be an accident. */
  justMade: Tap | null;
}

export function usePunch({ last, loaded, plan, isUnreachable }: Clock): Punching {
  const t = useClockText();
  const failureText = useFailureText();
  const { haptics } = useDevice();
  const confirm = useConfirm();
  const queue = useQueue();
  const queryClient = useQueryClient();
  const offsetOf = useSiteOffset();
  const [justMade, setJustMade] = useState<Tap | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setJustMade(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [justMade]);

  /** What was last loaded may be out of date, so the next tap is judged afresh. */
  function refuse(refusal: Refusal): never {
    void queryClient.invalidateQueries();
    throw refusal;
  }

  function tapNow(kind: PunchKind): Tap {
    const at = new Date();
    const tap = { kind, at, offsetMinutes: offsetOf(at) };
    const workDate = workDateOf(last, tap, plan);
    if (loaded?.days.some(({ date, employed }) => date === workDate && !employed)) {
      refuse(new Refusal("DAY_OUTSIDE_EMPLOYMENT"));
    }
    return tap;
  }

  async function mayPunch(tap: Tap): Promise<boolean> {
    // A device that knows of no punches cannot judge, and leaves that to the server.
    const fault = loaded || last ? turnFault(last, tap, plan) : null;
    if (!fault) return true;

    const refusal = new Refusal(fault);
    // The missing punch may have been made on another device since this one last loaded.
    if (isUnreachable && !last?.queued) {
      return confirm({ title: t("otherDevice"), message: failureText(refusal), action: t("punchAnyway") });
    }
    return refuse(refusal);
  }

  function acknowledge(tap: Tap): void {
    setJustMade(tap);
    haptics.confirm();
  }

  async function punch(kind: PunchKind): Promise<void> {
    const tap = tapNow(kind);
    if (!(await mayPunch(tap))) return;
    await queue.add(punchCommand, { kind, at: tap.at.toISOString() });
    acknowledge(tap);
  }

  async function clockInAfter(outAt: Date): Promise<void> {
    const tap = tapNow("in");
    await queue.add(forgottenOutCommand, { kind: "in", at: tap.at.toISOString(), forgottenOutAt: outAt.toISOString() });
    acknowledge(tap);
  }

  return { punch, clockInAfter, justMade };
}
