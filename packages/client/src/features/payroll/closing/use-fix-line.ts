import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useFixGap } from "../use-fix-gap.ts";
import type { AbsentDay } from "./absence-sheet.tsx";
import type { Line } from "./use-board.ts";

/** Opens, over the board, the screen on which a line is fixed. An absence has two, so it asks first. */
export function useFixLine(askAboutAbsence: (day: AbsentDay) => void): (line: Line) => void {
  const { open } = useNavigator();
  const fixGap = useFixGap();
  const ownId = useWorkplace().member.id;

  return ({ kind, personId: memberId, name, date, request, gap }) => {
    if (request) open("request", { subject: request.subject, id: request.id });
    else if (gap) fixGap(gap);
    else if (!memberId) open("payCodes");
    else if (!date) open("person", { id: memberId });
    else if (kind === "week") open(memberId === ownId ? "timesheet" : "teamTimesheets", { weekStart: date });
    else if (kind === "absence") askAboutAbsence({ memberId, name, date });
    else open("attendanceDay", { memberId, date });
  };
}
