import { joinTopics, type Topics } from "@hr/rules/change-topics";

/** A screen spends at most a sixteenth of the time on loading what others change. */
const PAUSE_PER_LOAD = 15;
const LONGEST_PAUSE_MS = 3000;

/** Reloads at once after a quiet time. In a burst, it pauses the longer the more a reload costs. */
export function mergeBursts(reload: (topics: Topics) => Promise<unknown>): (topics: Topics) => void {
  let waiting: { topics: Topics } | null = null;
  let isBusy = false;

  async function reloadWaiting(): Promise<void> {
    isBusy = waiting !== null;
    if (!waiting) return;
    const { topics } = waiting;
    waiting = null;

    const start = Date.now();
    await Promise.allSettled([reload(topics)]);
    setTimeout(() => void reloadWaiting(), Math.min(LONGEST_PAUSE_MS, PAUSE_PER_LOAD * (Date.now() - start)));
  }

  return (topics) => {
    waiting = { topics: waiting ? joinTopics(waiting.topics, topics) : topics };
    if (!isBusy) void reloadWaiting();
  };
}
