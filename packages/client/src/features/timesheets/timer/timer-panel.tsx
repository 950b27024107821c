import type { ReactNode } from "react";
import { Section } from "../../../ui/layout/section.tsx";
import { BookRunSheet } from "./book-run-sheet.tsx";
import { RunRow } from "./run-row.tsx";
import { unbookedRuns } from "./runs.ts";
import { StartRow } from "./start-row.tsx";
import { useTimer } from "./use-timer.ts";

/** A run appears below the lines that start one, so the second tap of a double tap cannot stop it. */
export function TimerPanel(): ReactNode {
  const timer = useTimer();
  const { runs, ticking, question } = timer;
  const unbooked = unbookedRuns(runs);
  if (!timer.canStart && unbooked.length === 0) return null;

  return (
    <>
      <Section>
        {timer.canStart && <StartRow lines={timer.recentLines} ticking={ticking} onStart={timer.start} />}
        {unbooked.map((run) => (
          <RunRow
            key={run.id}
            run={run}
            runs={runs}
            isTicking={run === ticking}
            onStop={() => timer.stop(run)}
            onDiscard={() => timer.discard(run)}
          />
        ))}
      </Section>
      {question && <BookRunSheet {...question} runs={runs} onClose={timer.closeQuestion} />}
    </>
  );
}
