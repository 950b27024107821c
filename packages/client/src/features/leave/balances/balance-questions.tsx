import { addMonths, monthOf, periodOfMonth, periodOfYear, yearOf } from "@hr/rules/calendar/dates";
import { HOUR_FRACTIONS, readingsOfHours } from "@hr/rules/imports/hours-cells";
import { dateField } from "@hr/rules/input/fields";
import type { BalanceAnswers } from "@hr/rules/leave/inputs";
import { BALANCE_MEANINGS, type BalanceMeaning } from "@hr/rules/leave/opening-balance";
import { useState, type ReactNode } from "react";
import type { ImportReport } from "../../../imports/report.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { MomentField } from "../../../ui/fields/moment-field.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { useLeaveFormat } from "../use-leave-format.ts";
import { useBalancesText } from "./text.ts";

interface Props {
  questions: ImportReport["questions"];
  answers: BalanceAnswers;
  onAnswer: (answer: BalanceAnswers) => void;
}

/** The date at which a file's balances stand, and whatever else the file leaves in doubt. */
export function BalanceQuestions({ questions, answers, onAnswer }: Props): ReactNode {
  const t = useBalancesText();

  const format = useLeaveFormat();
  const today = useToday();
  const [shownDate, setShownDate] = useState(periodOfYear(yearOf(today)).start);
  const [date, meaning, hours] = ["date", "meaning", "hourFraction"].map((wanted) =>
    questions.find(({ name }) => name === wanted),
  );
  const readings = hours && readingsOfHours(hours.example);
  const chosenMeaning = meaning?.isOpen ? answers.meaning : (answers.meaning ?? "earlierYears");

  /** A date that is still being typed is not sent. */
  function changeDate(typed: string): void {
    setShownDate(typed);
    if (dateField.safeParse(typed).success) onAnswer({ date: typed });
  }

  /** A payslip's balance at the suggested 1 January would get this year's allowance a second time. */
  function chooseMeaning(choice: BalanceMeaning): void {
    if (choice !== "earnedSoFar" || answers.date) return onAnswer({ meaning: choice });
    const lastPayslip = periodOfMonth(addMonths(monthOf(today), -1)).end;
    setShownDate(lastPayslip);
    return onAnswer({ meaning: choice, date: lastPayslip });
  }

  return (
    <>
      <MomentField
        mode="date"
        label={t("balancesDate")}
        hint={t("balancesDateHint")}
        error={date && t("dateNeeded", { earned: date.example })}
        value={shownDate}
        onChange={changeDate}
      />
      {meaning && (
        <Section title={t("whichMeaning", { heading: meaning.example })}>
          {BALANCE_MEANINGS.map((choice) => (
            <ChoiceRow
              key={choice}
              role="radio"
              title={t(choice)}
              subtitle={t(`${choice}Hint`)}
              checked={choice === chosenMeaning}
              onPress={() => chooseMeaning(choice)}
            />
          ))}
        </Section>
      )}
      {readings && (
        <Section title={t("whichHours", { cell: hours.example })}>
          {HOUR_FRACTIONS.map((choice) => (
            <ChoiceRow
              key={choice}
              role="radio"
              title={format.amount(readings[choice] / 60, "hours")}
              subtitle={t(choice)}
              checked={choice === answers.hourFraction}
              onPress={() => onAnswer({ hourFraction: choice })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
