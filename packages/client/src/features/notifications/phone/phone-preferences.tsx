import AlarmClock from "lucide-react-native/icons/alarm-clock";
import type { ReactNode } from "react";
import { useDevice } from "../../../device/device-context.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useArea } from "../../../session/use-access.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { NotificationsDenied, PushInvitation } from "./permission-banners.tsx";
import { usePhoneNoticesText } from "./text.ts";

export function PhonePreferences(): ReactNode {
  const t = usePhoneNoticesText();
  const navigator = useNavigator();
  const clocks = useArea("clocking");
  if (!useDevice().notifications) return null;
  return (
    <>
      <PushInvitation about="decisions" />
      <NotificationsDenied />
      {clocks && (
        <Section title={t("onThisPhone")}>
          <Row icon={AlarmClock} title={t("reminders")} onPress={() => navigator.open("clockReminders")} />
        </Section>
      )}
    </>
  );
}
