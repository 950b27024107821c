import type { TripStatus } from "@hr/rules/trips/trip-lifecycle";
import type { ReactNode } from "react";
import { Badge } from "../../ui/badge.tsx";
import type { Tone } from "../../ui/theme.ts";
import { useTripsText } from "./text.ts";

const TONES: Record<TripStatus, Tone> = {
  requested: "warning",
  approved: "good",
  in_progress: "accent",
  rejected: "bad",
  withdrawn: "muted",
  cancelled: "muted",
  closed: "muted",
};

export function TripStatusBadge({ status }: { status: TripStatus }): ReactNode {
  const t = useTripsText();
  return <Badge label={t(status)} tone={TONES[status]} />;
}
