import { weekOf } from "@hr/rules/calendar/dates";
import { isWeekOpen } from "@hr/rules/timesheets/week-lifecycle";
import BellRing from "lucide-react-native/icons/bell-ring";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Avatar } from "../../../ui/avatar.tsx";
import { Badge } from "../../../ui/badge.tsx";
import { Button } from "../../../ui/button.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { List } from "../../../ui/list.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { ProgressBar } from "../../../ui/progress-bar.tsx";
import { Text } from "../../../ui/text.tsx";
import { WeekBadge } from "../week-badge.tsx";
import { WeekStepper } from "../week-stepper.tsx";
import { useTeamText } from "./text.ts";
import { useRemind } from "./use-remind.ts";
import { useTeamWeeks, type TeamWeek } from "./use-team-weeks.ts";

export default function TeamTimesheetsScreen(params: { weekStart?: string }): ReactNode {
  const t = useTeamText();
  const format = useFormat();
  const navigator = useNavigator();
  const confirm = useConfirm();
  const remind = useRemind();
  const [search, setSearch] = useState("");
  const { weekStart, weeks, count } = useTeamWeeks(params.weekStart, search);
  const isOver = weekOf(weekStart).end < useToday();

  async function askToRemind(message: string, memberId?: string): Promise<void> {
    if (await confirm({ title: t("notSubmitted"), message, action: t("remind") })) await remind(weekStart, memberId);
  }

  async function open({ weekId, memberId, name }: TeamWeek): Promise<void> {
    if (weekId) navigator.open("teamTimesheet", { id: weekId });
    else await askToRemind(t("notBegun", { name }), memberId);
  }

  function describe({ status, minutes, dueMinutes, remindedAt }: TeamWeek): string {
    const hours = t("allocatedOf", { allocated: format.duration(minutes), due: format.duration(dueMinutes) });
    return remindedAt && isWeekOpen(status)
      ? `${hours}\n${t("remindedAt", { moment: format.moment(remindedAt) })}`
      : hours;
  }

  return (
    <Screen
      width="wide"
      scroll={false}
      footer={
        count &&
        count.submitted < count.people && (
          <Actions>
            <Button icon={BellRing} label={t("remindAll")} onPress={() => askToRemind(t("remindAllMessage"))} />
          </Actions>
        )
      }
    >
      <List
        query={weeks}
        header={
          <>
            <WeekStepper weekStart={weekStart} onChange={(date) => navigator.setParams({ weekStart: date })} />
            {count && count.people > 0 && (
              <Section padded>
                <Text variant="title">{t("submittedOf", count)}</Text>
                <ProgressBar label={t("submittedOf", count)} share={count.submitted / count.people} />
              </Section>
            )}
            <SearchField value={search} onChange={setSearch} />
          </>
        }
        empty={{ icon: Users, title: t("nobody") }}
        keyOf={({ memberId }) => memberId}
        row={(week) => ({
          leading: <Avatar name={week.name} />,
          title: week.name,
          subtitle: describe(week),
          trailing: <WeekState week={week} isOver={isOver} />,
          onPress: () => open(week),
        })}
        columns={[
          { heading: t("person"), cell: ({ name }) => name, share: 2 },
          { heading: t("status"), cell: (week) => <WeekState week={week} isOver={isOver} />, share: 1.5 },
          { heading: t("lastReminder"), cell: ({ remindedAt }) => remindedAt && format.moment(remindedAt), share: 1.5 },
          { heading: t("allocated"), cell: ({ minutes }) => format.duration(minutes), figure: true },
          { heading: t("expected"), cell: ({ dueMinutes }) => format.duration(dueMinutes), figure: true },
        ]}
      />
    </Screen>
  );
}

function WeekState({ week: { status, minutes, dueMinutes }, isOver }: { week: TeamWeek; isOver: boolean }): ReactNode {
  const t = useTeamText();
  if (status !== "draft") return <WeekBadge status={status} />;
  return dueMinutes === 0 && minutes === 0 ? (
    <Badge label={t("nothingDue")} />
  ) : (
    <Badge tone={isOver ? "bad" : "muted"} label={t("notSubmitted")} />
  );
}
