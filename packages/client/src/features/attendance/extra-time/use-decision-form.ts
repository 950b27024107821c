import { NO_DECISION, type ExtraTime, type ExtraTimeDecision } from "@hr/rules/attendance/extra-time";
import { decidedMinutes, withAllAs, type ExtraTimeOutcome } from "@hr/rules/attendance/extra-time-decision";
import { parseDuration, toTypedDuration } from "@hr/rules/input/typed-duration";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import { useForm, type Form } from "../../../forms/use-form.ts";
import type { ExtraTimeDay } from "./documents.ts";
import { partsOf } from "./parts.ts";
import { useDecide } from "./use-decide.ts";

interface Values extends Record<ExtraTimeOutcome, string> {
  choice: ExtraTimeOutcome | "split";
}

interface DecisionForm {
  form: Form<Values>;
  /** What a split leaves out. Zero while its text cannot be read. */
  restMinutes: number;
  takeBack: () => void;
}

export function useDecisionForm(day: ExtraTimeDay, onDone: () => void): DecisionForm {
  const decide = useDecide();

  async function send(decision: ExtraTimeDecision): Promise<void> {
    await decide([day], () => decision);
    onDone();
  }

  const form = useForm({
    initial: valuesOf(day.extraTime),
    save: (values) => send(decisionOf(values, day.extraTime)),
  });
  const typed = orRefusal(() => decisionOf(form.values, day.extraTime));

  return {
    form,
    restMinutes: typed instanceof Refusal ? 0 : day.extraTime.minutes - decidedMinutes(typed),
    takeBack: () => form.submitWith(() => send(NO_DECISION)),
  };
}

function valuesOf(extraTime: ExtraTime): Values {
  const typed = (minutes: number): string => (minutes > 0 ? toTypedDuration(minutes) : "");
  return {
    choice: choiceOf(extraTime),
    paid: typed(extraTime.paidMinutes),
    banked: typed(extraTime.bankedMinutes),
    refused: typed(extraTime.refusedMinutes),
  };
}

function choiceOf(extraTime: ExtraTime): Values["choice"] {
  const [part, ...others] = partsOf(extraTime);
  if (!part || others.length > 0) return "split";
  return part.name === "undecided" ? "paid" : part.name;
}

function decisionOf(values: Values, extraTime: ExtraTime): ExtraTimeDecision {
  if (values.choice !== "split") return withAllAs(values.choice, extraTime);
  return {
    paidMinutes: minutesIn(values, "paid"),
    bankedMinutes: minutesIn(values, "banked"),
    refusedMinutes: minutesIn(values, "refused"),
  };
}

function minutesIn(values: Values, field: ExtraTimeOutcome): number {
  const minutes = parseDuration(values[field].trim() || "0", field);
  if (minutes < 0) throw new Refusal("NUMBER_TOO_SMALL", { field, values: { limit: 0 } });
  return minutes;
}
