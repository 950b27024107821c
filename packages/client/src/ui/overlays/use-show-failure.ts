import { Outage } from "../../api/outage.ts";
import { useFailureText } from "../../refusals/use-failure-text.ts";
import { showToast } from "./toasts.tsx";

/** Long enough to write the request's id down. */
const WITH_AN_ID_MS = 20_000;

/** For a failure that has no form or field to stand beside. */
export function useShowFailure(): (failure: unknown) => void {
  const failureText = useFailureText();
  return (failure) => {
    const durationMs = failure instanceof Outage && failure.requestId ? WITH_AN_ID_MS : undefined;
    showToast(failureText(failure), { tone: "bad", durationMs });
  };
}
