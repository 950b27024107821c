import { MAX_DECISIONS } from "@hr/rules/attendance/extra-time-decision";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState, type ReactNode } from "react";
import type { Paged } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Button } from "../../../ui/button.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { DecideAllSheet } from "./decide-all-sheet.tsx";
import { DecisionSheet } from "./decision-sheet.tsx";
import type { ExtraTimeDay } from "./documents.ts";
import { useExtraTimeText } from "./text.ts";
import { useDayRow } from "./use-day-row.tsx";

/** Days by person, to be decided one by one or all at once. */
export function DayList({ days, header }: { days: Paged<ExtraTimeDay>; header: ReactNode }): ReactNode {
  const t = useExtraTimeText();
  const rowOf = useDayRow();
  const navigator = useNavigator();
  // Copies, so that minutes that arrive while a sheet is open are not decided unseen.
  const [one, setOne] = useState<ExtraTimeDay | null>(null);
  const [many, setMany] = useState<ExtraTimeDay[] | null>(null);
  const waiting = (days.data ?? [])
    .filter(({ mayDecide, extraTime }) => mayDecide && extraTime.undecidedMinutes > 0)
    .slice(0, MAX_DECISIONS);

  function openDay({ memberId, date }: ExtraTimeDay): void {
    setOne(null);
    navigator.open("attendanceDay", { memberId, date });
  }

  function open(day: ExtraTimeDay): void {
    if (day.mayDecide && (day.extraTime.minutes > 0 || day.decision)) setOne(day);
    else openDay(day);
  }

  const footer = waiting.length > 0 && (
    <Actions>
      <Button label={t("decideDays", { count: waiting.length })} onPress={() => setMany(waiting)} />
    </Actions>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <List
        query={days}
        header={header}
        empty={{ icon: CircleCheck, title: t("nothing"), message: t("nothingHint") }}
        keyOf={({ memberId, date }) => memberId + date}
        groupOf={({ memberId, name }) => ({ key: memberId, title: name })}
        row={(day) => ({ ...rowOf(day), onPress: () => open(day) })}
      />
      {one && (
        <DecisionSheet
          day={one}
          onOpenDay={one.mayViewDay ? () => openDay(one) : undefined}
          onClose={() => setOne(null)}
        />
      )}
      {many && <DecideAllSheet days={many} onClose={() => setMany(null)} />}
    </Screen>
  );
}
