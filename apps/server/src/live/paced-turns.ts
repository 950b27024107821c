/** Runs callbacks in order, with a pause after each. Adding one returns the function that takes it out again. */
export function pacedTurns(pauseMs: number): (callback: () => void) => () => void {
  const waiting = new Set<() => void>();
  let isPausing = false;

  function runNext(): void {
    const [callback] = waiting;
    isPausing = callback !== undefined;
    if (!callback) return;
    waiting.delete(callback);
    setTimeout(runNext, pauseMs).unref();
    callback();
  }

  return (callback) => {
    waiting.add(callback);
    if (!isPausing) runNext();
    return () => void waiting.delete(callback);
  };
}
