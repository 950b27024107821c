import { timeAtOffset } from "@hr/rules/calendar/instants";
import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { useWorkplace } from "../../session/session-context.ts";
import { WriteBadge } from "../../sync/write-badge.tsx";
import { useFormat } from "../../text/use-format.ts";
import { Badge } from "../../ui/badge.tsx";
import { Button } from "../../ui/button.tsx";
import { Row } from "../../ui/row.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Section } from "../../ui/section.tsx";
import { Stack } from "../../ui/stack.tsx";
import { Text } from "../../ui/text.tsx";
import { useAttendanceText } from "./text.ts";
import { useClock } from "./use-clock.ts";

const ICONS = { in: LogIn, out: LogOut };

export default function ClockScreen(): ReactNode {
  const t = useAttendanceText();
  const format = useFormat();
  const { clocksPerDay } = useWorkplace().organisation;
  const { workDate, punches, expected, workedMinutes, complete, punch } = useClock();
  const other = expected === "in" ? "out" : "in";

  return (
    <Screen
      footer={
        <>
          <Button large icon={ICONS[expected]} label={t(`clock_${expected}`)} onPress={() => punch(expected)} />
          <Button kind="plain" label={t(`clock_${other}`)} onPress={() => punch(other)} />
        </>
      }
    >
      <Section padded>
        <Stack gap="xs" align="center">
          <Text colour="muted">{format.date(workDate, "longDay")}</Text>
          <Text variant="figure">{format.duration(workedMinutes)}</Text>
          {complete ? (
            <Badge tone="good" label={t("complete")} />
          ) : (
            <Badge label={t(expected === "out" ? "working" : "notIn")} />
          )}
        </Stack>
      </Section>
      <Section
        title={t("punches")}
        aside={
          <Text variant="small" colour="muted">
            {t("punchCount", { made: punches.length, expected: clocksPerDay })}
          </Text>
        }
      >
        {punches.length === 0 && <Row title={t("noPunches")} />}
        {punches.map(({ id, kind, at, offsetMinutes, source, state }) => (
          <Row
            key={id}
            icon={ICONS[kind]}
            title={t(kind)}
            subtitle={t(source)}
            value={timeAtOffset(at, offsetMinutes)}
            trailing={state === "sent" ? <Badge tone="good" label={t("recorded")} /> : <WriteBadge state={state} />}
          />
        ))}
      </Section>
    </Screen>
  );
}
