import type { PunchKind } from "@hr/rules/attendance/punch";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useDevice } from "../../../device/device-context.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { EmptyState } from "../../../ui/empty-state.tsx";
import { MomentField } from "../../../ui/fields/moment-field.tsx";
import { SwitchField } from "../../../ui/fields/switch-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { useShowFailure } from "../../../ui/overlays/use-show-failure.ts";
import { NotificationsDenied } from "../../notifications/phone/permission-banners.tsx";
import { usePhoneNoticesText } from "../../notifications/phone/text.ts";
import { useReminderTimes } from "./use-reminder-times.ts";

const USUAL_TIMES = { in: "09:00", out: "18:00" };

/** The times are kept on the phone, so each change holds at once, offline too. */
export default function RemindersScreen(): ReactNode {
  const t = usePhoneNoticesText();
  const showFailure = useShowFailure();
  const { notifications } = useDevice();
  const { times, save } = useReminderTimes();
  const kinds: PunchKind[] = useWorkplace().organisation.clocksPerDay === 1 ? ["in"] : ["in", "out"];
  if (!notifications) return <EmptyState icon={Smartphone} title={t("phoneOnly")} />;
  if (!times) return null;

  const change = (kind: PunchKind, time: string | null): void =>
    void save({ ...times, [kind]: time }).catch(showFailure);

  return (
    <Screen>
      <NotificationsDenied />
      <Section padded footnote={t("silentDays")}>
        {kinds.map((kind) => (
          <Stack key={kind}>
            <SwitchField
              label={t(kind)}
              value={times[kind] !== null}
              onChange={(on) => change(kind, on ? USUAL_TIMES[kind] : null)}
            />
            {times[kind] !== null && (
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
