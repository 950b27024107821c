import { useContext, useState } from "react";
import { RestingTabContext } from "./resting-tab-context.ts";

interface Answer {
  dataUpdatedAt: number;
  isPaused: boolean;
  isPlaceholderData: boolean;
}

/** Whether an answer that must be current is from before the screen or its tab was opened, while a newer one can be had. */
export function useIsOutdated({ dataUpdatedAt, isPaused, isPlaceholderData }: Answer, mustBeCurrent: boolean): boolean {
  const inRestingTab = useContext(RestingTabContext);
  const [wasResting, setWasResting] = useState(inRestingTab);
  // `isFetchedAfterMount` would take the saved cache, which is read after the mount, for an answer.
  const [openedAt, setOpenedAt] = useState(Date.now);
  if (!mustBeCurrent) return false;

  if (wasResting !== inRestingTab) {
    setWasResting(inRestingTab);
    if (!inRestingTab) setOpenedAt(Date.now);
  }
  return dataUpdatedAt < openedAt && !isPaused && !isPlaceholderData;
}
