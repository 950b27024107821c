import { useFailureText } from "../../refusals/use-failure-text.ts";
import { showToast } from "./toasts.tsx";

/** For a failure that has no form or field to stand beside. */
export function useShowFailure(): (failure: unknown) => void {
  const failureText = useFailureText();
  return (failure) => showToast(failureText(failure), { tone: "bad" });
}
