import { weekNumberOf, weekOf, type Period } from "@hr/rules/calendar/dates";
import { useCommonText } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { useSubjectName } from "../../approvals/subjects.ts";
import { changeText } from "../change-text.ts";
import { useClosingText } from "./text.ts";
import type { Line } from "./use-board.ts";

export function useLineText(): Record<"what" | "when" | "owners", (line: Line) => string> {
  const t = useClosingText();
  const common = useCommonText();
  const subjectName = useSubjectName();
  const format = useFormat();

  function periodText({ start, end }: Period): string {
    if (start === end) return format.date(start, "day");
    return `${format.date(start, "dayAndMonth")} – ${format.date(end, "dayAndMonth")}`;
  }

  return {
    what({ kind, date, request, gap, change }) {
      if (change) return changeText(change);
      if (gap) return t("missing", { what: gap.what });
      if (request) return subjectName(request.subject);
      if (kind === "week" && date) return t("week", { number: weekNumberOf(date) });
      return t(kind === "absence" ? "absence" : "missingPunch");
    },
    when({ kind, date, request }) {
      if (!date) return "";
      return periodText(kind === "week" ? weekOf(date) : (request ?? { start: date, end: date }));
    },
    owners: ({ owners }) => owners.join(", ") || common("hr"),
  };
}
