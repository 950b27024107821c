import { useState } from "react";
import { useKeys } from "../../../ui/keys.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { identityOf, type InboxItem } from "./use-inbox.ts";

interface OpenItem {
  item: InboxItem | undefined;
  isOpenedByKey: boolean;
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

  const [steppedTo, setSteppedTo] = useState<InboxItem>();
  const isUndecided = ({ stepId }: InboxItem): boolean => decided.every((other) => other.stepId !== stepId);
  const undecided = items.filter(isUndecided);
  const place = undecided.findIndex((other) => item && identityOf(other) === identityOf(item));
  const [first] = undecided;
  if (!item && first) open(first);

  function moveOn(justDecided: InboxItem[]): void {
    setDecided([...decided, ...justDecided]);
    const isLeft = (one: InboxItem): boolean => justDecided.every((other) => identityOf(other) !== identityOf(one));
    if (item && !isLeft(item)) open(undecided.slice(place + 1).find(isLeft));
  }

  function step(by: number): void {
    const other = undecided[Math.max(0, place + by)];
    if (other) open(other);
    setSteppedTo(other);
  }

  useKeys(useIsWide() ? { ArrowUp: () => step(-1), ArrowDown: () => step(1) } : {});

  return { item, isOpenedByKey: item === steppedTo, open, moveOn };
}
