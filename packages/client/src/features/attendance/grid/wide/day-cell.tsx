import type { ProblemKind } from "@hr/rules/attendance/grid/problems";
import { formatHours } from "@hr/rules/people/hours";
import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { MAX_TEXT_SCALE } from "../../../../ui/text.tsx";
import type { Colours, Tone } from "../../../../ui/theme.ts";
import type { GridDay } from "../documents.ts";

/** Each problem has a sign, so that colour is never the only mark. Those that are only to check have no colour. */
export const MARKS: Record<ProblemKind, { sign: string; tone?: Tone }> = {
  missingPunch: { sign: "!", tone: "bad" },
  absence: { sign: "?", tone: "bad" },
  extraTime: { sign: "+?", tone: "warning" },
  request: { sign: "…", tone: "warning" },
  short: { sign: "−" },
  finding: { sign: "△" },
  byContract: { sign: "+" },
};

export const ACCEPTED_SIGN = "✓";

const LETTERS_THAT_FIT = 4;

/** As in `8` or `7:30`, and nothing for no time. */
export function gridHours(minutes: number): string {
  if (minutes === 0) return "";
  return minutes % 60 === 0 ? String(minutes / 60) : formatHours(minutes);
}

function toneOf({ problems: [worst], leave }: GridDay): Tone | undefined {
  return (worst && MARKS[worst].tone) ?? (leave.length > 0 ? "good" : undefined);
}

export function groundOf(day: GridDay, colours: Colours): string | undefined {
  const tone = toneOf(day);
  if (tone) return colours[`${tone}Soft`];
  return day.isDayOff ? colours.ground : undefined;
}

/** The day's hours or absence code, and under it whatever else there is. It uses no hook, as a screen holds a thousand. */
export function DayCell({ day, colours }: { day: GridDay; colours: Colours }): ReactNode {
  const codes = day.leave.map(({ payCode, categoryName }) => (payCode || categoryName).slice(0, LETTERS_THAT_FIT));
  const signs = day.problems.map((kind) => MARKS[kind].sign).join("") + (day.isAccepted ? ACCEPTED_SIGN : "");
  const [main, ...rest] = [gridHours(day.countedMinutes), ...codes, signs].filter(Boolean);
  if (!main) return null;

  const color = colours[toneOf(day) ?? "ink"];
  const isLong = main.length > (main === codes[0] ? 2 : LETTERS_THAT_FIT);
  return (
    <>
      <Text
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[styles.main, isLong && styles.long, main === signs && styles.sign, { color }]}
      >
        {main}
      </Text>
      {rest.length > 0 && (
        <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[styles.rest, { color }]}>
          {rest.join("")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  main: { fontSize: 11, lineHeight: 13, letterSpacing: -0.4, fontVariant: ["tabular-nums"] },
  long: { fontSize: 9.5 },
  sign: { fontSize: 14, lineHeight: 18, fontWeight: "700" },
  rest: { fontSize: 10, lineHeight: 11, letterSpacing: -0.5, fontWeight: "700" },
});
