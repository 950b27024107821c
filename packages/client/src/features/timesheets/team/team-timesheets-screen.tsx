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
import type { RowSelection } from "../../../ui/tables/list-props.ts";
import { useColumnKinds } from "../../../ui/tables/use-column-kinds.ts";
import { Text } from "../../../ui/text.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { PeopleFilters } from "../../people/people-filters.tsx";
import { useTimesheetsText } from "../text.ts";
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
  const wide = useIsWide();
  const words = useTimesheetsText();
  const remind = useRemind();
  const [search, setSearch] = useState("");
  const [selected, setSelected] = useState(new Set<string>());
  const kinds = useColumnKinds();
  const { weekStart, weeks, sort, count } = useTeamWeeks(params.weekStart, search);
  const totals = weeks.firstAnswer?.page.totals;
  const isOver = weekOf(weekStart).end < useToday();

  async function askToRemind(message: string, ...memberIds: string[]): Promise<void> {
    if (await confirm({ title: t("notSubmitted"), message, action: t("remind") }))
      await remind(weekStart, ...memberIds);
  }

  async function open({ weekId, memberId, name }: TeamWeek): Promise<void> {
    if (weekId) navigator.open("teamTimesheet", { id: weekId });
    else await askToRemind(t("notBegun", { name }), memberId);
  }

  async function remindSelected(): Promise<void> {
    await remind(weekStart, ...selected);
    setSelected(new Set());
  }

  function describe({ status, minutes, dueMinutes, remindedAt }: TeamWeek): string {
    const hours = t("allocatedOf", { allocated: format.duration(minutes), due: format.duration(dueMinutes) });
    return remindedAt && isWeekOpen(status)
      ? `${hours}\n${t("remindedAt", { moment: format.moment(remindedAt) })}`
      : hours;
  }

  const selection: RowSelection<TeamWeek> = {
    keys: selected,
    onChange: setSelected,
    canSelect: ({ status, dueMinutes }) => isWeekOpen(status) && dueMinutes > 0,
    loadAll: weeks.loadAll,
    actions: <Button icon={BellRing} label={t("remind")} onPress={remindSelected} />,
  };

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
        filters={
          <>
            <WeekStepper weekStart={weekStart} onChange={(date) => navigator.setParams({ weekStart: date })} />
            {count && count.people > 0 && <Progress count={count} />}
            <SearchField value={search} onChange={setSearch} />
            <PeopleFilters />
          </>
        }
        selection={wide ? selection : undefined}
        rowCount={totals?.rows}
        exported={{ name: `${t("title")} ${weekStart}`, loadAll: weeks.loadAll }}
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
          { heading: t("person"), cell: ({ name }) => name, share: 2, sorting: sort.by("name") },
          {
            heading: t("status"),
            cell: (week) => <WeekState week={week} isOver={isOver} />,
            exported: (week) => (week.status === "draft" ? t(draftStateOf(week)) : words(week.status)),
            share: 1.5,
            sorting: sort.by("status"),
          },
          {
            heading: t("lastReminder"),
            cell: ({ remindedAt }) => remindedAt && format.moment(remindedAt),
            share: 1.5,
            sorting: sort.byLargest("remindedAt"),
          },
          kinds.duration("minutes", {
            heading: t("allocated"),
            total: totals?.minutes,
            sorting: sort.byLargest("minutes"),
          }),
          kinds.duration("dueMinutes", {
            heading: t("expected"),
            total: totals?.dueMinutes,
            sorting: sort.byLargest("dueMinutes"),
          }),
        ]}
      />
    </Screen>
  );
}

function Progress({ count }: { count: { people: number; submitted: number } }): ReactNode {
  const t = useTeamText();
  if (useIsWide()) return <Badge tone="accent" label={t("submittedOf", count)} />;
  return (
    <Section padded>
      <Text variant="title">{t("submittedOf", count)}</Text>
      <ProgressBar label={t("submittedOf", count)} share={count.submitted / count.people} />
    </Section>
  );
}

function draftStateOf({ minutes, dueMinutes }: TeamWeek): "nothingDue" | "notSubmitted" {
  return dueMinutes === 0 && minutes === 0 ? "nothingDue" : "notSubmitted";
}

function WeekState({ week, isOver }: { week: TeamWeek; isOver: boolean }): ReactNode {
  const t = useTeamText();
  if (week.status !== "draft") return <WeekBadge status={week.status} />;
  const state = draftStateOf(week);
  return <Badge tone={isOver && state === "notSubmitted" ? "bad" : "muted"} label={t(state)} />;
}
