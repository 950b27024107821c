import { weekNumberOf, weekOf, type Period } from "@hr/rules/calendar/dates";
import { useRoleName } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { useSubjectName } from "../../approvals/subjects.ts";
import { useChangeText } from "../change-text.ts";
import { useClosingText } from "./text.ts";
import type { Line } from "./use-board.ts";

export function useLineText(): Record<"what" | "when" | "owners" | "summary", (line: Line) => string> {
  const t = useClosingText();
  const roleName = useRoleName();
  const subjectName = useSubjectName();
  const format = useFormat();
  const changeText = useChangeText();

  function periodText({ start, end }: Period): string {
    if (start === end) return format.date(start, "day");
    return `${format.date(start, "dayAndMonth")} – ${format.date(end, "dayAndMonth")}`;
  }

  function what({ kind, date, request, gap, change }: Line): string {
    if (change) return changeText(change);
    if (gap) return t("missing", { what: gap.what });
    if (request) return subjectName(request.subject);
    if (kind === "week" && date) return t("week", { number: weekNumberOf(date) });
    return t(kind === "absence" ? "absence" : "missingPunch");
  }

  function when({ kind, date, request }: Line): string {
    if (!date) return "";
    return periodText(kind === "week" ? weekOf(date) : (request ?? { start: date, end: date }));
  }

  function owners(line: Line): string {
    return line.owners.join(", ") || roleName("hr");
  }

  /** Stands under the person's name, so it names the owner only if that is someone else. */
  function summary(line: Line): string {
    const facts = [when(line), what(line)].filter(Boolean).join(" · ");
    if (line.change || owners(line) === line.name) return facts;
    return `${facts}\n${t("waitsFor", { names: owners(line) })}`;
  }

  return { what, when, owners, summary };
}
