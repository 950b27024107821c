import type { CalendarDate } from "@hr/rules/calendar/dates";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { Row } from "../../../ui/row.tsx";
import { useClosingText } from "./text.ts";

export interface AbsentDay {
  memberId: string;
  name: string;
  date: CalendarDate;
}

export function AbsenceSheet({ day, onClose }: { day: AbsentDay; onClose: () => void }): ReactNode {
  const t = useClosingText();
  const format = useFormat();
  const navigator = useNavigator();
  const { memberId, name, date } = day;

  function correctOn(screen: "attendanceCorrection" | "newLeave"): void {
    onClose();
    navigator.open(screen, { memberId, date });
  }

  return (
    <Sheet title={`${name}, ${format.date(date, "day")}`} onClose={onClose}>
      <Section>
        <Row
          icon={Clock}
          title={t("addPunches")}
          subtitle={t("addPunchesHint")}
          onPress={() => correctOn("attendanceCorrection")}
        />
        <Row
          icon={CalendarOff}
          title={t("recordLeave")}
          subtitle={t("recordLeaveHint")}
          onPress={() => correctOn("newLeave")}
        />
      </Section>
    </Sheet>
  );
}
