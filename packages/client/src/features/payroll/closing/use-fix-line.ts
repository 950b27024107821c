import { monthOf } from "@hr/rules/calendar/dates";
import { isAboutWorkingTime } from "@hr/rules/payroll/line-kinds";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useFixGap } from "../use-fix-gap.ts";
import type { Absence } from "./absence-sheet.tsx";
import type { Line } from "./use-board.ts";

/** Opens, over the board, the screen on which a line is fixed. An absence has two, so it asks first. */
export function useFixLine(askAboutAbsence: (absence: Absence) => void): (line: Line) => void {
  const { open } = useNavigator();
  const fixGap = useFixGap();
  const ownId = useWorkplace().member.id;

  return ({ kind, personId: memberId, name, date, request, gap, days }) => {
    if (request) open("request", { subject: request.subject, id: request.id });
    else if (gap) fixGap(gap);
    else if (kind === "filePunch" && date) open("waitingPunches", { month: monthOf(date) });
    else if (!memberId) open("payCodes");
    else if (!date) open("person", { id: memberId });
    else if (kind === "week") open(memberId === ownId ? "timesheet" : "teamTimesheets", { weekStart: date });
    else if (kind === "absence") askAboutAbsence({ memberId, name, days: [{ date }] });
    else if (kind === "short" && days) askAboutAbsence({ memberId, name, days });
    else if (isAboutWorkingTime(kind)) open("personExtraTime", { memberId, month: monthOf(date) });
    else open("attendanceDay", { memberId, date });
  };
}
