import { DATE_ORDERS, parseDateCell } from "@hr/rules/imports/date-cells";
import { HOUR_FRACTIONS, readingsOfHours } from "@hr/rules/imports/hours-cells";
import { DECIMAL_MARKS, parseNumberCell } from "@hr/rules/imports/number-cells";
import { toTypedNumber } from "@hr/rules/input/typed-number";
import type { ReactNode } from "react";
import { useLocale } from "../text/locale.ts";
import { useFormat } from "../text/use-format.ts";
import { ChoiceRow } from "../ui/fields/choice-row.tsx";
import { Section } from "../ui/layout/section.tsx";
import { useImportText } from "./text.ts";
import type { Answers, CheckedFile } from "./use-import.ts";

interface Props {
  file: CheckedFile;
  onAnswer: (answers: Answers) => void;
}

/** Asks about whatever in the file reads in several ways, showing each reading. */
export function ImportQuestions({ file: { input, report }, onAnswer }: Props): ReactNode {
  const t = useImportText();
  const format = useFormat();
  const { tag } = useLocale();
  const { ambiguousDate, ambiguousNumber, ambiguousHours, encodingChoices } = report;
  const hours = readingsOfHours(ambiguousHours ?? "");

  return (
    <>
      {encodingChoices.length > 0 && (
        <Section title={t("whichLetters")} footnote={t("whichLettersNote")}>
          {encodingChoices.map(({ encoding, example }) => (
            <ChoiceRow
              key={encoding}
              role="radio"
              title={t(encoding)}
              subtitle={example}
              checked={input.encoding === encoding}
              onPress={() => onAnswer({ encoding })}
            />
          ))}
        </Section>
      )}
      {ambiguousDate !== null && (
        <Section title={t("whichDay", { cell: ambiguousDate })}>
          {DATE_ORDERS.map((dateOrder) => {
            const date = parseDateCell(ambiguousDate, dateOrder);
            return (
              <ChoiceRow
                key={dateOrder}
                role="radio"
                title={t(dateOrder)}
                subtitle={date && format.date(date)}
                checked={input.dateOrder === dateOrder}
                onPress={() => onAnswer({ dateOrder })}
              />
            );
          })}
        </Section>
      )}
      {ambiguousNumber !== null && (
        <Section title={t("whichNumber", { cell: ambiguousNumber })}>
          {DECIMAL_MARKS.map((decimalMark) => (
            <ChoiceRow
              key={decimalMark}
              role="radio"
              title={t(decimalMark)}
              subtitle={toTypedNumber(parseNumberCell(ambiguousNumber, decimalMark) ?? "", tag)}
              checked={input.decimalMark === decimalMark}
              onPress={() => onAnswer({ decimalMark })}
            />
          ))}
        </Section>
      )}
      {ambiguousHours !== null && hours && (
        <Section title={t("whichHours", { cell: ambiguousHours })}>
          {HOUR_FRACTIONS.map((hourFraction) => (
            <ChoiceRow
              key={hourFraction}
              role="radio"
              title={t(hourFraction)}
              subtitle={format.duration(hours[hourFraction])}
              checked={(input.hourFraction ?? report.hourFraction) === hourFraction}
              onPress={() => onAnswer({ hourFraction })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
