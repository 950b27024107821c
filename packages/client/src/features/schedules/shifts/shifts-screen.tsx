import { inForceOn } from "@hr/rules/calendar/dated";
import Clock4 from "lucide-react-native/icons/clock-4";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useArea } from "../../../session/use-access.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { AddFooter } from "../../../ui/add-footer.tsx";
import { ArchivedBadge } from "../../../ui/badge.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { useCycleText } from "../cycles/text.ts";
import { ShiftLabel } from "../shift-label.tsx";
import { STORED_SHIFTS } from "./documents.ts";
import { useHoursSummary, useShiftSettingsText } from "./text.ts";

export default function ShiftsScreen(): ReactNode {
  const t = useShiftSettingsText();
  const cycleText = useCycleText();
  const hasShifts = useArea("shifts");
  const summaryOf = useHoursSummary();
  const navigator = useNavigator();
  const today = useToday();
  const query = useApiQuery(STORED_SHIFTS, {});

  const addLabel = hasShifts ? t("add") : cycleText("addDailyHours");

  return (
    <Screen scroll={false} footer={<AddFooter label={addLabel} onPress={() => navigator.open("shift")} />}>
      {!hasShifts && <Header title={cycleText("dailyHours")} />}
      <List
        query={{ ...query, data: query.data?.shifts }}
        empty={{ icon: Clock4, title: t("empty"), message: t("emptyHint") }}
        keyOf={({ id }) => id}
        row={(shift) => ({
          leading: <ShiftLabel shift={shift} />,
          title: shift.name,
          subtitle: summaryOf(inForceOn(shift.versions, today).hours),
          trailing: !shift.active && <ArchivedBadge />,
          onPress: () => navigator.open("shift", { id: shift.id }),
        })}
      />
    </Screen>
  );
}
