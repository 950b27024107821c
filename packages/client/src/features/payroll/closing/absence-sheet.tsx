import type { CalendarDate } from "@hr/rules/calendar/dates";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Row } from "../../../ui/row.tsx";
import { Section } from "../../../ui/section.tsx";
import { Sheet } from "../../../ui/sheet.tsx";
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

  function mendOn(screen: "attendanceCorrection" | "newLeave"): void {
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
          onPress={() => mendOn("attendanceCorrection")}
        />
        <Row
          icon={CalendarOff}
          title={t("recordLeave")}
          subtitle={t("recordLeaveHint")}
          onPress={() => mendOn("newLeave")}
        />
      </Section>
    </Sheet>
  );
}
