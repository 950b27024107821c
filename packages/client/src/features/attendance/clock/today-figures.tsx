import type { DayPhase, VoucherOutlook } from "@hr/rules/attendance/running-day";
import { timeAtOffset } from "@hr/rules/calendar/instants";
import type { LucideIcon } from "lucide-react-native";
import Timer from "lucide-react-native/icons/timer";
import Utensils from "lucide-react-native/icons/utensils";
import type { ReactNode } from "react";
import { useSiteOffset } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Icon } from "../../../ui/icon.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import type { Tone } from "../../../ui/theme.ts";
import { CountedFigure } from "../counted-figure.tsx";
import { useAttendanceText } from "../text.ts";
import { useDayNotes } from "../use-day-notes.ts";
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
  const words = useAttendanceText();
  const notesOf = useDayNotes();
  const { day, phase, clockedMinutes, countedMinutes, dueMinutes, voucher, loaded } = clock;
  return (
    <Stack>
      <Inline justify="space-between" wrap>
        <Text colour="muted">{[format.date(day.date, "longDay"), ...notesOf(day)].join(" · ")}</Text>
        <Badge tone={TONES[phase]} label={t(phase)} />
      </Inline>
      <CountedFigure countedMinutes={countedMinutes} dueMinutes={loaded ? dueMinutes : 0} />
      {clockedMinutes > 0 && clockedMinutes !== countedMinutes && (
        <Note icon={Timer} text={`${words("clocked")} ${format.duration(clockedMinutes)}`} />
      )}
      {voucher && <Voucher outlook={voucher} />}
    </Stack>
  );
}

function Voucher({ outlook }: { outlook: VoucherOutlook }): ReactNode {
  const t = useClockText();
  const format = useFormat();
  const offsetOf = useSiteOffset();

  function sentence(): string {
    if (outlook.state === "dueAt") return t("voucherDueAt", { time: timeAtOffset(outlook.at, offsetOf(outlook.at)) });
    if (outlook.state === "needsMore") return t("voucherNeedsMore", { duration: format.duration(outlook.minutes) });
    return t(outlook.state === "earned" ? "voucherEarned" : "noVoucher");
  }

  return <Note icon={Utensils} text={sentence()} colour={outlook.state === "earned" ? "good" : "muted"} />;
}

function Note({ icon, text, colour = "muted" }: { icon: LucideIcon; text: string; colour?: Tone }): ReactNode {
  return (
    <Inline>
      <Icon icon={icon} colour={colour} size={16} />
      <Text variant="small" colour={colour}>
        {text}
      </Text>
    </Inline>
  );
}
