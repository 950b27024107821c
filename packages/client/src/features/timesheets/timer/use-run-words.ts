import { timeAtOffset } from "@hr/rules/calendar/instants";
import { Refusal } from "@hr/rules/refusals/refusal";
import { overtakenAt } from "@hr/rules/timesheets/timer";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useSiteOffset } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import type { Run } from "./runs.ts";
import { useTimerText } from "./text.ts";

interface RunWords {
  since: string;
  startedOn: string;
  /** Why a run that is not ticking has not been booked. */
  whyWaiting: string;
}

export function useRunWords(run: Run, runs: Run[]): RunWords {
  const t = useTimerText();
  const format = useFormat();
  const failureText = useFailureText();
  const offsetOf = useSiteOffset();
  const time = timeAtOffset(run.startedAt, offsetOf(run.startedAt));

  function whyWaiting(): string {
    if (run.refusedStop?.refusal) return failureText(Refusal.from(run.refusedStop.refusal));
    return overtakenAt(run, runs) ? t("overtaken") : failureText(new Refusal("TIMER_LEFT_RUNNING"));
  }

  return {
    since: t("since", { time }),
    startedOn: t("startedOn", { day: format.date(run.date, "longDay"), time }),
    whyWaiting: whyWaiting(),
  };
}
