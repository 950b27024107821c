import { punchTimes } from "@hr/rules/attendance/punch-times";
import { isRecorded } from "@hr/rules/attendance/stored-punch";
import { useFindingText } from "../finding-text.ts";
import { readPunch } from "../shown-punch.ts";
import { useAttendanceText } from "../text.ts";
import { useDayNotes } from "../use-day-notes.ts";
import type { ShownDay } from "./documents.ts";
import { useRecordText } from "./text.ts";

export function hasWaitingRequest({ requests }: ShownDay): boolean {
  return requests.some(({ status }) => status === "submitted");
}

export function isSmartWorkingWaiting({ requests }: ShownDay): boolean {
  return requests.some(({ status, smartWorking }) => status === "submitted" && smartWorking);
}

export function isTakingBackWaiting({ requests }: ShownDay): boolean {
  return requests.some(({ status, endsSmartWorking }) => status === "submitted" && endsSmartWorking);
}

export function isCorrectionWaiting({ requests }: ShownDay): boolean {
  return requests.some(({ status, cause }) => status === "submitted" && cause !== "smartWorking");
}

export function recordedTimes({ punches }: ShownDay): string {
  return punchTimes(punches.filter(isRecorded).map(readPunch));
}

/** All there is to say about a day besides its times, on one line. */
export function useDayRemarks(): (day: ShownDay) => string {
  const t = useRecordText();
  const words = useAttendanceText();
  const notesOf = useDayNotes();
  const findingText = useFindingText();
  return (day) =>
    [
      ...notesOf(day),
      day.smartWorking && words("smartWorking"),
      isSmartWorkingWaiting(day) && words("smartWorkingWaits"),
      // Hours short are among the day's figures.
      ...day.findings.filter(({ kind }) => kind !== "short").map(findingText),
      day.voucher && t("voucher"),
      day.punches.some((punch) => isRecorded(punch) && punch.syncedLate) && words("syncedLate"),
    ]
      .filter(Boolean)
      .join(" · ");
}
