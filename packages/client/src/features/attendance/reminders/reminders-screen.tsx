import type { PunchKind } from "@hr/rules/attendance/punch";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useDevice } from "../../../device/device-context.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { Banner } from "../../../ui/banner.tsx";
import { EmptyState } from "../../../ui/empty-state.tsx";
import { MomentField } from "../../../ui/fields/moment-field.tsx";
import { SwitchField } from "../../../ui/fields/switch-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { useShowFailure } from "../../../ui/overlays/use-show-failure.ts";
import { NotificationsDenied } from "../../notifications/phone/permission-banners.tsx";
import { usePhoneNoticesText } from "../../notifications/phone/text.ts";
import { useClock } from "../clock/use-clock.ts";
import { useReminderTimes } from "./use-reminder-times.ts";

const USUAL_TIMES = { in: "09:00", out: "18:00" };

/** The times are kept on the phone, so each change holds at once, offline too. */
export default function RemindersScreen(): ReactNode {
  const t = usePhoneNoticesText();
  const showFailure = useShowFailure();
  const { notifications } = useDevice();
  const { times, save } = useReminderTimes();
  const { kinds, hasTimedDays, needsTimes } = useComingDays();
  if (!notifications) return <EmptyState icon={Smartphone} title={t("phoneOnly")} />;
  if (!times) return null;

  const change = (kind: PunchKind, time: string | null): void =>
    void save({ ...times, [kind]: time }).catch(showFailure);

  return (
    <Screen>
      <NotificationsDenied />
      {hasTimedDays && <Banner tone="muted" message={t("timedDays")} />}
      <Section padded footnote={t("silentDays")}>
        {kinds.map((kind) => (
          <Stack key={kind}>
            <SwitchField
              label={t(kind)}
              value={times[kind] !== null}
              onChange={(on) => change(kind, on ? USUAL_TIMES[kind] : null)}
            />
            {needsTimes && times[kind] !== null && (
              <MomentField
                mode="time"
                label={t(`${kind}Time`)}
                value={times[kind]}
                onChange={(time) => change(kind, time)}
              />
            )}
          </Stack>
        ))}
      </Section>
    </Screen>
  );
}

/** Which of the settings mean something for the person's coming week. */
function useComingDays(): { kinds: PunchKind[]; hasTimedDays: boolean; needsTimes: boolean } {
  const { organisation } = useWorkplace();
  const days = useClock().loaded?.days.filter(({ kind }) => kind === "work") ?? [];
  const clocksOut = organisation.clocksPerDay > 1 || days.some(({ rules }) => rules.clocksPerDay > 1);
  const hasTimedDays = days.some(({ intervals }) => intervals.length > 0);
  return {
    kinds: clocksOut ? ["in", "out"] : ["in"],
    hasTimedDays,
    needsTimes: !hasTimedDays || days.some(({ intervals }) => intervals.length === 0),
  };
}
