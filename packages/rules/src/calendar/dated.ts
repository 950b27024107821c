import type { CalendarDate } from "./dates.ts";

/** Holds from its date until the next in its list. */
export type Dated<Value = unknown> = Value & { validFrom: CalendarDate };

/** The date of the first in a list, which is before any hire date. */
export const FROM_THE_START: CalendarDate = "1900-01-01";

/** Takes a list in order of date. For terms, the view `terms_in_force` says the same, and a test holds the two together. */
export function inForceOn<Item extends Dated>(history: Item[], date: CalendarDate): Item {
  return latestBegun(history, ({ validFrom }) => validFrom <= date);
}

/** The first also covers every earlier day. */
export function latestBegun<Item>(history: Item[], hasBegun: (item: Item) => boolean): Item {
  const item = history.findLast((each, index) => index === 0 || hasBegun(each));
  if (!item) throw new Error("A dated list is never empty.");
  return item;
}

/** The list with this item, in place of any that starts on the same date. */
export function withDated<Item extends Dated>(history: Item[], item: Item): Item[] {
  return [
    ...history.filter(({ validFrom }) => validFrom < item.validFrom),
    item,
    ...history.filter(({ validFrom }) => validFrom > item.validFrom),
  ];
}

/**
 * The list with a change carried into its later items, so that a planned one does not undo it. Each changed field goes
 * on until an item has a value of its own for it. The linked fields count as one.
 */
export function carriedForward<Item extends Dated>(history: Item[], change: Item, linked: (keyof Item)[] = []): Item[] {
  const before = inForceOn(history, change.validFrom);
  const isAsBefore = (item: Item, field: keyof Item): boolean =>
    (linked.includes(field) ? linked : [field]).every(
      (name) => JSON.stringify(item[name]) === JSON.stringify(before[name]),
    );

  return history.map((item) => {
    if (item.validFrom <= change.validFrom) return item;

    const since = history.filter(({ validFrom }) => change.validFrom < validFrom && validFrom <= item.validFrom);
    const carried = { ...item };
    for (const field in change) {
      if (since.every((each) => isAsBefore(each, field))) carried[field] = change[field];
    }
    return carried;
  });
}
