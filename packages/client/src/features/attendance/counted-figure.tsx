import type { ReactNode } from "react";
import { useFormat } from "../../text/use-format.ts";
import { Stack } from "../../ui/layout/stack.tsx";
import { ProgressBar } from "../../ui/progress-bar.tsx";
import { Text } from "../../ui/text.tsx";
import { useAttendanceText } from "./text.ts";

export function CountedFigure({
  countedMinutes,
  dueMinutes,
}: {
  countedMinutes: number;
  dueMinutes: number;
}): ReactNode {
  const t = useAttendanceText();
  const format = useFormat();
  return (
    <Stack gap="s">
      <Stack gap="none">
        <Text variant="figure">{format.duration(countedMinutes)}</Text>
        <Text variant="small" colour="muted">
          {dueMinutes > 0 ? t("countedOf", { duration: format.duration(dueMinutes) }) : t("countedAlone")}
        </Text>
      </Stack>
      {dueMinutes > 0 && <ProgressBar label={t("counted")} share={countedMinutes / dueMinutes} />}
    </Stack>
  );
}
