import { useState } from "react";

/** The item of a list that a sheet edits. It follows the list, so that the sheet's form can see what others change. */
export function useChosen<Item>(
  items: readonly Item[] | undefined,
  keyOf: (item: Item) => string,
): [Item | null, (item: Item | null) => void] {
  const [chosen, choose] = useState<Item | null>(null);
  return [chosen && (items?.find((item) => keyOf(item) === keyOf(chosen)) ?? chosen), choose];
}
