import type { DayPhase, VoucherOutlook } from "@hr/rules/attendance/running-day";
import { timeAtOffset } from "@hr/rules/calendar/instants";
import Utensils from "lucide-react-native/icons/utensils";
import type { ReactNode } from "react";
import { useSiteOffset } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Icon } from "../../../ui/icon.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import type { Tone } from "../../../ui/theme.ts";
import { useDayNotes } from "../use-day-notes.ts";
import { WorkedFigure } from "../worked-figure.tsx";
import { useClockText } from "./text.ts";
import type { Clock } from "./use-clock.ts";

const TONES: Record<DayPhase, Tone> = {
  notIn: "muted",
  atWork: "accent",
  onBreak: "muted",
  complete: "good",
  clockedOut: "muted",
  exempt: "muted",
};

export function TodayFigures({ clock }: { clock: Clock }): ReactNode {
  const t = useClockText();
  const format = useFormat();
  const notesOf = useDayNotes();
  const { day, phase, countedMinutes, dueMinutes, voucher, loaded } = clock;
  return (
    <Stack>
      <Inline justify="space-between" wrap>
        <Text colour="muted">{[format.date(day.date, "longDay"), ...notesOf(day)].join(" · ")}</Text>
        <Badge tone={TONES[phase]} label={t(phase)} />
      </Inline>
      <WorkedFigure workedMinutes={countedMinutes} dueMinutes={loaded ? dueMinutes : 0} />
      {voucher && <Voucher outlook={voucher} />}
    </Stack>
  );
}

function Voucher({ outlook }: { outlook: VoucherOutlook }): ReactNode {
  const t = useClockText();
  const format = useFormat();
  const offsetOf = useSiteOffset();
  const colour = outlook.state === "earned" ? "good" : "muted";

  function sentence(): string {
    if (outlook.state === "dueAt") return t("voucherDueAt", { time: timeAtOffset(outlook.at, offsetOf(outlook.at)) });
    if (outlook.state === "needsMore") return t("voucherNeedsMore", { duration: format.duration(outlook.minutes) });
    return t(outlook.state === "earned" ? "voucherEarned" : "noVoucher");
  }

  return (
    <Inline>
      <Icon icon={Utensils} colour={colour} size={16} />
      <Text variant="small" colour={colour}>
        {sentence()}
      </Text>
    </Inline>
  );
}
