import { Suspense, useEffect, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import type { LoadingQueue } from "./loading-queue.ts";
import { QueueContext, useQueue } from "./queue-context.ts";

/** Runs the queue once it has loaded. If its code fails to arrive, the screens that need it say so. */
export function QueueProvider({ queue, children }: { queue: LoadingQueue; children: ReactNode }): ReactNode {
  return (
    <QueueContext value={queue}>
      <ErrorBoundary fallback={null}>
        <Suspense>
          <RunningQueue />
        </Suspense>
      </ErrorBoundary>
      {children}
    </QueueContext>
  );
}

function RunningQueue(): ReactNode {
  const queue = useQueue();
  useEffect(() => queue.start(), [queue]);
  return null;
}
