import { isLapsedIn, workDateOf, type PunchKind, type PunchPlan } from "@hr/rules/attendance/punch";
import type { PunchSource } from "@hr/rules/attendance/stored-punch";
import { useDevice } from "../../../device/device-context.ts";
import { useSiteOffset } from "../../../session/use-site-clock.ts";
import { useQueuedWrites } from "../../../sync/queue-context.ts";
import type { QueuedWrite } from "../../../sync/queued-write.ts";
import { forgottenOutCommand, punchCommand } from "../commands.ts";
import type { ShownPunch } from "../shown-punch.ts";

interface QueuedTap {
  kind: PunchKind;
  at: string;
  forgottenOutAt?: string;
}

/** The loaded punches, followed by those still in the queue. */
export function useRecentPunches(loaded: ShownPunch[], plan: PunchPlan): ShownPunch[] {
  const { client } = useDevice().installation;
  const offsetOf = useSiteOffset();
  const writes: QueuedWrite<QueuedTap>[] = [...useQueuedWrites(punchCommand), ...useQueuedWrites(forgottenOutCommand)];
  const punches = [...loaded];

  function add(id: string, kind: PunchKind, at: Date, source: PunchSource): void {
    const tap = { kind, at, offsetMinutes: offsetOf(at) };
    const last = punches.at(-1) ?? null;
    const isHeld = source === "correction" || (kind === "out" && isLapsedIn(last, at));
    const state = isHeld ? "requested" : "recorded";
    punches.push({ ...tap, id, workDate: workDateOf(last, tap, plan), source, state, toBeVoided: false, queued: true });
  }

  for (const { id, state, payload } of writes.sort((one, other) => one.position - other.position)) {
    if (state === "refused" || punches.some((punch) => punch.id === id)) continue;
    if (payload.forgottenOutAt && punches.at(-1)?.kind === "in") {
      add(`${id} out`, "out", new Date(payload.forgottenOutAt), "correction");
    }
    add(id, payload.kind, new Date(payload.at), client);
  }
  return punches;
}
