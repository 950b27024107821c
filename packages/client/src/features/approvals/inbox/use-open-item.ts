import { useState } from "react";
import type { InboxItem } from "./use-inbox.ts";

interface OpenItem {
  item: InboxItem | undefined;
  open: (item: InboxItem) => void;
  /** Opens the next in line, if the open item is among those that the member has just decided. */
  moveOn: (decided: InboxItem[]) => void;
}

/**
 * The item beside the list. It stays open when someone else decides or withdraws it: were the next one to
 * take its place, a click that is already on its way would approve the wrong request.
 */
export function useOpenItem(items: InboxItem[]): OpenItem {
  const [item, open] = useState<InboxItem>();
  const [decided, setDecided] = useState<InboxItem[]>([]);

  const isUndecided = ({ stepId }: InboxItem): boolean => decided.every((other) => other.stepId !== stepId);
  const first = items.find(isUndecided);
  if (!item && first) open(first);

  function moveOn(justDecided: InboxItem[]): void {
    setDecided([...decided, ...justDecided]);
    if (justDecided.some(({ subjectId }) => subjectId === item?.subjectId)) open(undefined);
  }

  return { item, open, moveOn };
}
