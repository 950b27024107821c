import { useNavigationState } from "@react-navigation/native";
import { useState } from "react";
import { tabRoute } from "../navigation/tabs.ts";
import { useIsQueueEmpty } from "../sync/queue-context.ts";

/** Whether a tab may stop loading. One that was left with writes queued first loads their results, to show offline. */
export function useIsResting(tab: string): boolean {
  const isQueueEmpty = useIsQueueEmpty();
  // Not `useIsFocused`: the list beneath a form goes on loading, so that Back finds it up to date.
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.name === tabRoute(tab));
  const [isResting, setIsResting] = useState(false);

  if (isResting && isChosen) setIsResting(false);
  if (!isResting && !isChosen && isQueueEmpty) setIsResting(true);
  return isResting;
}
