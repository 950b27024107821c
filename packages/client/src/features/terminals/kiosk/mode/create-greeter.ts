import type { PunchKind } from "@hr/rules/attendance/punch";
import { isWithinAMinute } from "@hr/rules/attendance/second-read";
import { Refusal } from "@hr/rules/refusals/refusal";
import { laterPunch, proposedKind, type KnownPunch } from "@hr/rules/terminals/kiosk/propose-punch";
import type { Device } from "../../../../device/device.ts";
import { observable, type Observable } from "../../../../observable.ts";
import type { KioskPunch } from "./command.ts";
import type { KioskPerson } from "./pairing.ts";
import type { PunchLog } from "./punch-log.ts";

/** Unless the next person comes sooner. */
const GREETING_MS = 5000;

/** A badge that was read again this soon has not left the camera's view. */
const STILL_IN_VIEW_MS = 10_000;

export interface Greeting extends KnownPunch {
  person: KioskPerson;
  /** The punch whose direction can be changed. Null after a second read, which makes none. */
  open: KioskPunch | null;
}

export interface Greeter extends Observable<Greeting | null> {
  /** Punches for whoever is identified, with no sync in between. The greeting shows once the punch is on disk. */
  greet: (identify: () => Promise<KioskPerson | undefined>) => Promise<void>;
  changeDirection: (punch: KioskPunch, kind: PunchKind) => Promise<void>;
  /** Ends the greeting, and queues its punch. */
  finish: () => Promise<void>;
  stop: () => void;
}

export type WithKioskLock = <Result>(work: () => Promise<Result>) => Promise<Result>;

function known(punch: { kind: PunchKind; at: string } | null): KnownPunch | null {
  return punch && { kind: punch.kind, at: new Date(punch.at) };
}

export function createGreeter({ newId, haptics }: Device, log: PunchLog, withLock: WithKioskLock): Greeter {
  const greeting = observable<Greeting | null>(null);
  const lastReadAt = new Map<string, number>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function show(next: Greeting): void {
    greeting.set(next);
    clearTimeout(timer);
    // If the punch cannot be queued now, it stays on disk and goes before the next.
    timer = setTimeout(() => void Promise.allSettled([finish()]), GREETING_MS);
  }

  function finish(): Promise<void> {
    return withLock(() => {
      greeting.set(null);
      return log.close();
    });
  }

  async function save(person: KioskPerson, punch: KioskPunch): Promise<void> {
    await log.saveOpen(punch);
    show({ person, kind: punch.kind, at: new Date(punch.at), open: punch });
    haptics.confirm();
  }

  async function greet(person: KioskPerson | undefined): Promise<void> {
    if (!person) throw new Refusal("BADGE_UNKNOWN");
    const now = new Date();
    const isStillInView = Math.abs(now.getTime() - (lastReadAt.get(person.id) ?? 0)) < STILL_IN_VIEW_MS;
    const isBeingGreeted = isStillInView && greeting.get()?.person.id === person.id;
    if (!isBeingGreeted) await punchOrRepeat(person, now, isStillInView);
    lastReadAt.set(person.id, now.getTime());
  }

  async function punchOrRepeat(person: KioskPerson, now: Date, isStillInView: boolean): Promise<void> {
    const last = laterPunch(known(await log.latestOf(person.id)), known(person.lastPunch));
    if (last && (isStillInView || isWithinAMinute(last.at, now))) {
      await log.close();
      show({ person, ...last, open: null });
    } else {
      const { id: memberId, givenName } = person;
      await save(person, { id: newId(), memberId, givenName, kind: proposedKind(last, now), at: now.toISOString() });
    }
  }

  async function changeDirection(punch: KioskPunch, kind: PunchKind): Promise<void> {
    const shown = greeting.get();
    // The next person's badge may have been read just before the tap.
    if (shown?.open?.id === punch.id) await save(shown.person, { ...punch, kind });
  }

  return {
    get: greeting.get,
    subscribe: greeting.subscribe,
    greet: (identify) => withLock(() => identify().then(greet)),
    changeDirection: (punch, kind) => withLock(() => changeDirection(punch, kind)),
    finish,
    stop: () => clearTimeout(timer),
  };
}
