import { useAttendanceText } from "./text.ts";

interface NotedDay {
  holiday: string | null;
  leave: { categoryName: string }[];
  trip: boolean;
}

/** Names what sets a day apart: its holiday, its leave, a trip. */
export function useDayNotes(): (day: NotedDay) => string[] {
  const t = useAttendanceText();
  return ({ holiday, leave, trip }) => [
    ...(holiday ? [holiday] : []),
    ...leave.map(({ categoryName }) => categoryName),
    ...(trip ? [t("trip")] : []),
  ];
}
