import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import BellRing from "lucide-react-native/icons/bell-ring";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import Languages from "lucide-react-native/icons/languages";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState, type ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useViewer, useWorkplace } from "../../../session/session-context.ts";
import { useSlots } from "../../../slots.ts";
import { Avatar } from "../../../ui/avatar.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { DeleteAccountButton } from "../../accounts/delete-account-button.tsx";
import { useMyProfileText } from "../../accounts/profile/text.ts";
import { OwnDetailsSheet } from "./own-details-sheet.tsx";
import { OwnEmploymentSection } from "./own-employment-section.tsx";

export default function MyProfileScreen(): ReactNode {
  const t = useMyProfileText();
  const navigator = useNavigator();
  const { email, hasPassword, bySingleSignOn, memberships, addressChanges, mayCreateOrganisation } = useViewer();
  const { member, organisation, flags } = useWorkplace();
  const { ReimbursementsSection } = useSlots();
  const [editing, setEditing] = useState(false);

  return (
    <Screen>
      <Section>
        <Row leading={<Avatar name={member.name} />} title={member.name} subtitle={email} />
        <Row icon={Languages} title={t("details")} onPress={() => setEditing(true)} />
        <Row icon={BellRing} title={t("notices")} onPress={() => navigator.open("noticePreferences")} />
      </Section>
      {member.employed && <OwnEmploymentSection />}
      {member.employed && flags.areas.includes("expenses") && <ReimbursementsSection memberId={member.id} />}
      <Section title={t("signIn")}>
        <Row
          icon={KeyRound}
          title={t("password")}
          subtitle={hasPassword || bySingleSignOn ? null : t("noPassword")}
          onPress={() => navigator.open("password")}
        />
        <Row icon={ShieldCheck} title={t("secondFactor")} onPress={() => navigator.open("secondFactor")} />
        <Row icon={MonitorSmartphone} title={t("devices")} onPress={() => navigator.open("devices")} />
        {(memberships.length > 1 || addressChanges.length > 0 || mayCreateOrganisation) && (
          <Row
            icon={ArrowLeftRight}
            title={t("organisations")}
            subtitle={organisation.name}
            onPress={() => navigator.open("organisations")}
          />
        )}
      </Section>
      <Section>
        <Row icon={Info} title={t("credits")} onPress={() => navigator.open("credits")} />
      </Section>
      <DeleteAccountButton />
      {editing && <OwnDetailsSheet title={t("details")} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
