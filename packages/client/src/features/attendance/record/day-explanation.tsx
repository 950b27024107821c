import { changesCountedTime } from "@hr/rules/attendance/counting/explanation";
import type { ReactNode } from "react";
import { useArea } from "../../../session/use-access.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { useAttendanceText } from "../text.ts";
import type { ExplainedDay } from "./documents.ts";
import { useExplanationText, useReasonText } from "./explanation-text.ts";
import { useRecordText } from "./text.ts";

type Line = ExplainedDay["explanation"][number];

/** The steps from clocked to counted time, which add up. What else bears on the day follows them. */
export function DayExplanation({ day }: { day: ExplainedDay }): ReactNode {
  const t = useRecordText();
  const words = useAttendanceText();
  const format = useFormat();
  const showsClocked = useArea("clocking") || day.clockedMinutes > 0;
  const steps = showsClocked ? day.explanation.filter(changesCountedTime) : [];
  const notes = day.explanation.filter((line) => !changesCountedTime(line));
  const signed = (minutes: number): string => `${minutes > 0 ? "+" : ""}${format.duration(minutes)}`;
  if (steps.length === 0 && notes.length === 0) return null;

  return (
    <Section title={t("howCounted")}>
      {steps.length > 0 && <Row title={words("clocked")} value={format.duration(day.clockedMinutes)} />}
      {steps.map((line) => (
        <LineRow key={keyOf(line)} line={line} value={signed(line.minutes)} />
      ))}
      {steps.length > 0 && <Row title={words("counted")} value={format.duration(day.countedMinutes)} />}
      {notes.map((line) => (
        <LineRow key={keyOf(line)} line={line} />
      ))}
    </Section>
  );
}

function keyOf({ kind, from, date }: Line): string {
  return [kind, from, date].join();
}

function LineRow({ line: { kind, minutes, from, to, date }, value }: { line: Line; value?: string }): ReactNode {
  const what = useExplanationText();
  const why = useReasonText();
  const format = useFormat();
  const values = {
    from: from ?? "",
    to: to ?? "",
    times: from && to ? `${from}–${to}` : "",
    duration: format.duration(Math.abs(minutes)),
    day: date ? format.date(date, "longDay") : "",
  };
  const goesEitherWay = kind === "clockChange" || kind === "extraMoved" || kind === "shortMoved";
  const title = what(goesEitherWay && minutes < 0 ? `${kind}_less` : kind, values);
  return <Row title={title.trim()} subtitle={why(kind)} value={value} />;
}
