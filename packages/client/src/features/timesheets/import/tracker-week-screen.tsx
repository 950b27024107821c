import { weekOf } from "@hr/rules/calendar/dates";
import { groupBy } from "@hr/rules/group-by";
import { totalMinutes } from "@hr/rules/timesheets/time-entry";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { EmptyState } from "../../../ui/empty-state.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { Loaded, Spinner } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { Text } from "../../../ui/text.tsx";
import { useLabels } from "../labels.tsx";
import { lineOf } from "../lines.ts";
import { refusalOf } from "./refusal-of.ts";
import { useHoursImportText } from "./text.ts";
import { useTrackerWeek, type Preview } from "./use-tracker-week.ts";

export default function TrackerWeekScreen({ weekStart }: { weekStart?: string }): ReactNode {
  const t = useHoursImportText();
  const format = useFormat();
  const navigator = useNavigator();
  const today = useToday();
  const week = weekOf(weekStart ?? today);
  const { query, readAgain, apply } = useTrackerWeek(week.start);

  return (
    <Screen
      footer={
        <Actions>
          <Button kind="secondary" label={t(query.data ? "readAgain" : "read")} onPress={readAgain} />
          {apply && <Button label={t("importHours")} onPress={apply} />}
        </Actions>
      }
    >
      <Text variant="strong" role="heading" align="center">
        {format.period(week)}
      </Text>
      <Loaded query={query}>{(preview) => <Reading preview={preview} />}</Loaded>
      <Section>
        <Row icon={FileSpreadsheet} title={t("fromFile")} onPress={() => navigator.replace("importHours")} />
      </Section>
    </Screen>
  );
}

function Reading({ preview }: { preview: Preview | null }): ReactNode {
  const t = useHoursImportText();
  const failureText = useFailureText();
  if (!preview) return <EmptyState icon={Timer} title={t("notRead")} />;

  const { state, refusal } = preview.pull;
  if (refusal)
    return <EmptyState icon={CircleAlert} title={failureText(refusalOf(refusal))} message={t("unchanged")} />;
  if (state === "ready") return <Lines {...preview} />;
  return (
    <Stack gap="none" align="center">
      <Text colour="muted">{t("reading")}</Text>
      <Spinner />
    </Stack>
  );
}

function Lines({ pull, lines, replacedMinutes, keptMinutes, changes, problems }: Preview): ReactNode {
  const t = useHoursImportText();
  const format = useFormat();
  const labels = useLabels();
  const failureText = useFailureText();
  const isClear = problems.length === 0;

  return (
    <>
      <Stack gap="none" align="center">
        <Text variant="figure">{format.duration(totalMinutes(lines))}</Text>
        <Text variant="small" colour="muted">
          {t("readAt", { moment: format.moment(pull.requestedAt) })}
        </Text>
      </Stack>
      {problems.map((problem) => (
        <Banner key={problem} tone="bad" message={failureText(refusalOf(problem))} />
      ))}
      {isClear && lines.length === 0 && (
        <EmptyState icon={Timer} title={t("nothingFound")} message={t("nothingFoundHint")} />
      )}
      {isClear && lines.length > 0 && (
        <Banner tone={changes ? "muted" : "good"} message={t(changes ? "rounded" : "upToDate")} />
      )}
      {isClear && changes && replacedMinutes > 0 && (
        <Banner tone="warning" message={t("replaces", { duration: format.duration(replacedMinutes) })} />
      )}
      {isClear && changes && keptMinutes > 0 && (
        <Banner tone="warning" message={t("keeps", { duration: format.duration(keptMinutes) })} />
      )}
      {[...groupBy(lines, ({ date }) => date)].map(([date, day]) => (
        <Section key={date} title={format.date(date, "longDay")}>
          {day.map((line, index) => (
            <Row key={index} {...labels.row({ ...line, ...lineOf(line) })} />
          ))}
        </Section>
      ))}
    </>
  );
}
