import { daysBetween } from "@hr/rules/calendar/dates";
import { dateField } from "@hr/rules/input/fields";
import { isUnlikelyPaymentDate } from "@hr/rules/money/payment-date";
import type { Question } from "../../../device/device.ts";
import type { FormStatus } from "../../../forms/use-form.ts";
import { useQuestionFirst } from "../../../forms/use-question-first.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useMoneyCorrectionText } from "./text.ts";

/** The form, which asks before it sends a payment's date that is far from today. */
export function useDateQuestion(form: FormStatus, date: string): FormStatus {
  const t = useMoneyCorrectionText();
  const today = useToday();

  function question(): Question | null {
    if (!dateField.safeParse(date).success || !isUnlikelyPaymentDate(date, today)) return null;
    const days = Math.abs(daysBetween(date, today));
    return {
      title: t("isDateRight", { date }),
      message: t(date < today ? "daysAgo" : "daysAhead", { days }),
      action: t("dateIsRight"),
    };
  }

  return useQuestionFirst(form, question());
}
