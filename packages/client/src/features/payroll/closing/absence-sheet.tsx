import type { CalendarDate } from "@hr/rules/calendar/dates";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { Row } from "../../../ui/row.tsx";
import { useClosingText } from "./text.ts";

export interface Absence {
  memberId: string;
  name: string;
  days: { date: CalendarDate; minutes?: number }[];
}

/** Asks how unworked time is to be explained. With several days, it first asks which. */
export function AbsenceSheet({ absence, onClose }: { absence: Absence; onClose: () => void }): ReactNode {
  const t = useClosingText();
  const format = useFormat();
  const navigator = useNavigator();
  const { memberId, name, days } = absence;
  const [date, setDate] = useState(days.length === 1 ? days[0]?.date : undefined);

  function correctOn(screen: "attendanceCorrection" | "newLeave"): void {
    onClose();
    navigator.open(screen, { memberId, date });
  }

  if (!date) {
    return (
      <Sheet title={name} onClose={onClose}>
        <Section>
          {days.map((day) => (
            <Row
              key={day.date}
              title={format.date(day.date, "day")}
              value={day.minutes ? format.duration(day.minutes) : undefined}
              onPress={() => setDate(day.date)}
            />
          ))}
        </Section>
      </Sheet>
    );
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
