import { timeAtOffset } from "../calendar/instants.ts";
import type { PunchKind, Tap } from "./punch.ts";

/** The times of an In and its Out, as `HH:MM`. A missing one is empty. */
export type Span = Record<PunchKind, string>;

export function spansOf(punches: readonly Tap[]): Span[] {
  const spans: Span[] = [];
  for (const { kind, at, offsetMinutes } of punches) {
    const time = timeAtOffset(at, offsetMinutes);
    const last = spans.at(-1);
    if (kind === "out" && last?.out === "") last.out = time;
    else spans.push({ in: "", out: "", [kind]: time });
  }
  return spans;
}

/** A day on one line, as in `09:00–13:00, 14:00–…`. */
export function punchTimes(punches: readonly Tap[]): string {
  return spanTimes(spansOf(punches));
}

export function spanTimes(spans: readonly Span[]): string {
  return spans.map((span) => `${span.in || "…"}–${span.out || "…"}`).join(", ");
}
