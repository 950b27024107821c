import { minutesDue, unallocatedTime } from "@hr/rules/timesheets/fill-week";
import { isOrdinaryWork, minutesOn, totalMinutes } from "@hr/rules/timesheets/time-entry";
import Clock from "lucide-react-native/icons/clock";
import Copy from "lucide-react-native/icons/copy";
import { useState, type ReactNode } from "react";
import { useArea } from "../../../session/use-access.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { useChoices } from "../../../ui/fields/lookup-field.tsx";
import { OptionSheet } from "../../../ui/fields/option-sheet.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { useShowFailure } from "../../../ui/overlays/use-show-failure.ts";
import { projectLookup } from "../../projects/lookups.ts";
import { useLabels } from "../labels.tsx";
import { distinctLines, lineOf, type Line } from "../lines.ts";
import { useTimesheetsText } from "../text.ts";
import type { WeekHints } from "../use-week-hints.ts";
import { takesHours, type Week } from "../week.ts";
import { useWeekActions } from "./use-week-actions.ts";

interface Props {
  week: Week;
  hints: WeekHints;
}

/** The short cuts that would add something to the week. */
export function FillButtons({ week, hints }: Props): ReactNode {
  const t = useTimesheetsText();
  const format = useFormat();
  const labels = useLabels();
  const showFailure = useShowFailure();
  const fillLabel = t(useArea("clocking") ? "fillFromPunches" : "fillFromPlan");
  const { copyLastWeek, fillFromPunches } = useWeekActions(week.weekStart);
  const [search, setSearch] = useState<string | null>(null);
  const lines = useLinesToFill({ week, hints }, search ?? "");

  const unallocated = totalMinutes(unallocatedTime(hints.days, week.entries));
  const hasEmptyDay = hints.days.some((day) => minutesDue(day) > 0 && minutesOn(day.date, week.entries) === 0);
  const canCopy = hasEmptyDay && hints.usualLines.length > 0;
  if (!canCopy && unallocated === 0) return null;

  function fill(line: Line): void {
    fillFromPunches(line).catch(showFailure);
  }

  return (
    <>
      <Actions>
        {canCopy && <Button kind="secondary" icon={Copy} label={t("copyLastWeek")} onPress={copyLastWeek} />}
        {unallocated > 0 && <Button kind="secondary" icon={Clock} label={fillLabel} onPress={() => setSearch("")} />}
      </Actions>
      {search !== null && (
        <OptionSheet
          title={t("bookOn", { duration: format.duration(unallocated) })}
          options={lines.map((line) => ({ value: line, label: labels.project(line), detail: labels.traits(line) }))}
          isChosen={() => false}
          onChoose={fill}
          onSearch={setSearch}
          onClose={() => setSearch(null)}
        />
      )}
    </>
  );
}

/** The lines that the person is working on, then every other project, billable and not. */
function useLinesToFill({ week, hints }: Props, search: string): Line[] {
  const projects = useChoices(projectLookup, search).data?.filter(({ bookable }) => bookable) ?? [];
  const usual = distinctLines([...week.entries, ...hints.usualLines.map(lineOf)]).filter(
    (line) => isOrdinaryWork(line) && takesHours(line, week),
  );
  const onProjects = projects.flatMap(({ id, name }) =>
    [true, false].map((billable) => lineOf({ projectId: id, projectName: name, billable })),
  );
  const all = [...onProjects, lineOf()];
  return [...usual, ...all.filter(({ projectId }) => !usual.some((line) => line.projectId === projectId))];
}
