import type { Finding } from "@hr/rules/attendance/findings";
import type { Period } from "@hr/rules/calendar/dates";
import { groupBy } from "@hr/rules/group-by";
import { isToCheck } from "@hr/rules/payroll/line-kinds";
import { sumOf } from "@hr/rules/sum";
import { useRoleName } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { useSubjectName } from "../../approvals/subjects.ts";
import { useFindingName, useFindingText } from "../../attendance/finding-text.ts";
import { useChangeText } from "../change-text.ts";
import { useClosingText } from "./text.ts";
import type { Line } from "./use-board.ts";

export function useLineText(): Record<"what" | "when" | "owners" | "summary", (line: Line) => string> {
  const t = useClosingText();
  const roleName = useRoleName();
  const subjectName = useSubjectName();
  const format = useFormat();
  const changeText = useChangeText();
  const findingName = useFindingName();
  const findingText = useFindingText();

  function periodText({ start, end }: Period): string {
    if (start === end) return format.date(start, "day");
    return `${format.date(start, "dayAndMonth")} – ${format.date(end, "dayAndMonth")}`;
  }

  function findingsText(findings: Finding[]): string {
    return [...groupBy(findings, ({ kind }) => kind)]
      .map(([kind, alike]) => (alike.length === 1 ? findingText(alike[0]) : `${findingName(kind)} (${alike.length})`))
      .join(" · ");
  }

  function what({ kind, request, gap, change, days, findings }: Line): string {
    if (change) return changeText(change);
    if (gap) return t("missing", { what: gap.what });
    if (request) return subjectName(request.subject);
    if (findings) return findingsText(findings);
    if (kind === "extraTime" || kind === "byContract" || kind === "short") {
      return t(kind, { duration: format.duration(sumOf(days ?? [], ({ minutes }) => minutes)) });
    }
    return t(kind === "absence" ? "absence" : "missingPunch");
  }

  function when({ date, request, days }: Line): string {
    if (!date) return "";
    if (days && days.length > 1) return t("days", { number: days.length });
    return periodText(request ?? { start: date, end: date });
  }

  function owners(line: Line): string {
    if (isToCheck(line.kind)) return "";
    return line.owners.join(", ") || roleName("hr");
  }

  /** Stands under the person's name, so it names the owner only if that is someone else. */
  function summary(line: Line): string {
    const facts = [when(line), what(line)].filter(Boolean).join(" · ");
    if (line.change || isToCheck(line.kind) || owners(line) === line.name) return facts;
    return `${facts}\n${t("waitsFor", { names: owners(line) })}`;
  }

  return { what, when, owners, summary };
}
