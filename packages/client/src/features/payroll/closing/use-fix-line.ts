import { canBeAccepted, PROBLEM_KINDS } from "@hr/rules/attendance/grid/problems";
import { monthOf } from "@hr/rules/calendar/dates";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFixGap } from "../use-fix-gap.ts";
import type { DaysLine } from "./line-sheet.tsx";
import type { Line } from "./use-board.ts";

/** Opens, over the board, the screen on which a line is fixed. One that can be accepted opens its days in a sheet. */
export function useFixLine(showDays: (line: DaysLine) => void): (line: Line) => void {
  const { open } = useNavigator();
  const fixGap = useFixGap();

  return ({ kind, personId: memberId, name, date, request, gap, days }) => {
    const problem = PROBLEM_KINDS.filter(canBeAccepted).find((each) => each === kind);
    if (request) open("request", { subject: request.subject, id: request.id });
    else if (gap) fixGap(gap);
    else if (kind === "filePunch" && date) open("waitingPunches", { month: monthOf(date) });
    else if (!memberId) open("payCodes");
    else if (!date) open("person", { id: memberId });
    else if (problem) showDays({ kind: problem, memberId, name, dates: days?.map((day) => day.date) ?? [date] });
    else if (kind === "extraTime") open("personExtraTime", { memberId, month: monthOf(date) });
    else open("attendanceDay", { memberId, date });
  };
}
