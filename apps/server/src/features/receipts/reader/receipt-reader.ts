import { fork, type ChildProcess } from "node:child_process";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { Findings } from "@hr/rules/receipts/findings";
import type { ReadingRequest } from "./reader-process.ts";

export interface ReceiptReader {
  /** Takes one stored photo at a time. No date after `today` is believed. */
  read: (photo: Uint8Array, today: CalendarDate) => Promise<Findings>;
  /** Between readings: gives its memory back now. */
  rest: () => void;
}

const TIME_LIMIT_MS = 60_000;
const IDLE_MS = 30_000;

function startProcess(): ChildProcess {
  const child = fork(new URL("reader-process.ts", import.meta.url), {
    serialization: "advanced",
    // Both make it give back the memory of a picture soon after its use.
    execArgv: ["--max-semi-space-size=2"],
    env: { ...process.env, MALLOC_MMAP_THRESHOLD_: "131072" },
  });
  child.unref();
  child.channel?.unref();
  return child;
}

function ask(child: ChildProcess, request: ReadingRequest): Promise<Findings> {
  const { promise, resolve, reject } = Promise.withResolvers<Findings>();
  const onExit = (): void => reject(new Error("The receipt reader failed or ran out of time."));
  child.on("message", resolve).on("error", reject).on("exit", onExit).send(request);
  return promise.finally(() => child.off("message", resolve).off("error", reject).off("exit", onExit));
}

/** Reads in a process that is ended when idle or over its time limit. An ended thread would not give its memory back. */
export function tesseractReader(): ReceiptReader {
  let child: ChildProcess | undefined;
  let ending: NodeJS.Timeout | undefined;

  function endAfter(ms: number): NodeJS.Timeout {
    clearTimeout(ending);
    ending = setTimeout(() => child?.kill("SIGKILL"), ms);
    return ending;
  }

  return {
    async read(photo, today) {
      if (!child?.connected || child.killed) child = startProcess();
      endAfter(TIME_LIMIT_MS);
      return ask(child, { photo, today }).finally(() => endAfter(IDLE_MS).unref());
    },
    rest: () => void child?.kill("SIGKILL"),
  };
}
