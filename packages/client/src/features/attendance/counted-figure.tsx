import type { ReactNode } from "react";
import { useFormat } from "../../text/use-format.ts";
import { Stack } from "../../ui/layout/stack.tsx";
import { ProgressBar } from "../../ui/progress-bar.tsx";
import { Text } from "../../ui/text.tsx";
import { useAttendanceText } from "./text.ts";

export function WorkedFigure({ workedMinutes, dueMinutes }: { workedMinutes: number; dueMinutes: number }): ReactNode {
  const t = useAttendanceText();
  const format = useFormat();
  return (
    <Stack gap="s">
      <Stack gap="none">
        <Text variant="figure">{format.duration(workedMinutes)}</Text>
        {dueMinutes > 0 && (
          <Text variant="small" colour="muted">
            {t("ofExpected", { duration: format.duration(dueMinutes) })}
          </Text>
        )}
      </Stack>
      {dueMinutes > 0 && <ProgressBar label={t("worked")} share={workedMinutes / dueMinutes} />}
    </Stack>
  );
}
