import { expectedKind, placePunch, workDateOf, type Punch, type PunchKind } from "@hr/rules/attendance/punch";
import { clockedMinutes } from "@hr/rules/attendance/worked-time";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { minutesBetween } from "@hr/rules/calendar/instants";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { useDevice } from "../../device/device-context.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useMinute, useSiteOffset } from "../../session/use-site-clock.ts";
import { useQueue, useQueuedWrites } from "../../sync/queue-context.ts";
import type { WriteState } from "../../sync/queued-write.ts";
import { punchCommand } from "./commands.ts";

const RECENT_PUNCHES = graphql(`
  query RecentPunches {
    recentPunches {
      id
      kind
      at
      offsetMinutes
      workDate
      source
    }
  }
`);

export interface ShownPunch extends Punch {
  id: string;
  source: "mobile" | "web" | "import" | "correction";
  state: WriteState;
}

interface Clock {
  workDate: CalendarDate;
  punches: ShownPunch[];
  expected: PunchKind;
  workedMinutes: number;
  complete: boolean;
  punch: (kind: PunchKind) => Promise<void>;
}

/** The recorded punches, followed by those still in the queue. */
function usePunches(): { punches: ShownPunch[]; known: boolean } {
  const { client } = useDevice().installation;
  const offsetOf = useSiteOffset();
  const recorded = useApiQuery(RECENT_PUNCHES, {}).data?.recentPunches;
  const punches: ShownPunch[] = (recorded ?? []).map((punch) => ({ ...punch, at: new Date(punch.at), state: "sent" }));

  for (const { id, state, payload } of useQueuedWrites(punchCommand)) {
    if (state === "refused" || punches.some((punch) => punch.id === id)) continue;
    const at = new Date(payload.at);
    const tap = { kind: payload.kind, at, offsetMinutes: offsetOf(at) };
    punches.push({ ...tap, id, state, source: client, workDate: workDateOf(punches.at(-1) ?? null, tap) });
  }
  return { punches, known: recorded !== undefined };
}

export function useClock(): Clock {
  const { clocksPerDay } = useWorkplace().organisation;
  const { haptics } = useDevice();
  const queue = useQueue();
  const offsetOf = useSiteOffset();
  const minute = useMinute();
  const { punches: recent, known } = usePunches();

  const last = recent.at(-1) ?? null;
  const now = { at: minute, offsetMinutes: offsetOf(minute) };
  const expected = expectedKind(last, now, clocksPerDay);
  const workDate = workDateOf(last, { ...now, kind: expected });
  const punches = recent.filter((candidate) => candidate.workDate === workDate);
  const running = last && expected === "out" ? Math.max(0, minutesBetween(last.at, minute)) : 0;

  async function punch(kind: PunchKind): Promise<void> {
    const at = new Date();
    // A device that has never loaded the punches cannot judge, and leaves that to the server.
    if (known || last) placePunch(last, { kind, at, offsetMinutes: offsetOf(at) }, clocksPerDay);
    await queue.add(punchCommand, { kind, at: at.toISOString() });
    haptics.confirm();
  }

  return {
    workDate,
    punches,
    expected,
    workedMinutes: clockedMinutes(punches) + running,
    complete: punches.length === clocksPerDay,
    punch,
  };
}
