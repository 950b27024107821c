import { dateAtOffset, timeAtOffset } from "@hr/rules/calendar/instants";
import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { WriteBadge } from "../../sync/write-badge.tsx";
import { useFormat } from "../../text/use-format.ts";
import { Badge } from "../../ui/badge.tsx";
import { Row } from "../../ui/row.tsx";
import type { ShownPunch } from "./shown-punch.ts";
import { useAttendanceText } from "./text.ts";

export const PUNCH_ICONS = { in: LogIn, out: LogOut };

const TONES = { recorded: "good", requested: "warning", corrected: "muted", declined: "muted" } as const;

export function PunchState({ punch }: { punch: ShownPunch }): ReactNode {
  const t = useAttendanceText();
  // A punch that was sent may have become a request, so it stays pending until that is known.
  if (punch.queued) return <WriteBadge state="pending" />;
  if (punch.toBeVoided) return <Badge label={t("toBeVoided")} />;
  return <Badge tone={TONES[punch.state]} label={t(punch.state)} />;
}

export function PunchRow({ punch, badge }: { punch: ShownPunch; badge: ReactNode }): ReactNode {
  const t = useAttendanceText();
  const format = useFormat();
  const { kind, at, offsetMinutes, workDate, source, syncedLate, deviceAt } = punch;
  const dateOf = (instant: Date): string => format.date(dateAtOffset(instant, offsetMinutes), "day");
  const momentOf = (instant: Date): string => `${dateOf(instant)} ${timeAtOffset(instant, offsetMinutes)}`;
  const notes = [
    dateAtOffset(at, offsetMinutes) !== workDate && dateOf(at),
    t(source),
    syncedLate && t("syncedLate"),
    deviceAt && t("deviceShowed", { moment: momentOf(new Date(deviceAt)) }),
  ];

  return (
    <Row
      icon={PUNCH_ICONS[kind]}
      title={t(kind)}
      subtitle={notes.filter(Boolean).join(" · ")}
      value={timeAtOffset(at, offsetMinutes)}
      trailing={badge}
    />
  );
}
