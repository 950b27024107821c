import DoorClosed from "lucide-react-native/icons/door-closed";
import type { ReactNode } from "react";
import { useSession, useViewer } from "../../session/session-context.ts";
import { useSlots } from "../../slots.ts";
import { useUnsentWrites } from "../../sync/queue-context.ts";
import { Banner } from "../../ui/banner.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { Screen } from "../../ui/layout/screen.tsx";
import { OrganisationPicker } from "./organisation-picker.tsx";
import { SignOutButton } from "./sign-out-button.tsx";
import { useAccountsText } from "./text.ts";

/** For a device that is still signed in after its owner's last day. */
export default function LeftScreen(): ReactNode {
  const t = useAccountsText();
  const session = useSession();
  const { workplace, memberships, formerMemberships } = useViewer();
  const { FormerDocuments } = useSlots();
  const count = useUnsentWrites().length;
  return (
    <Screen>
      <EmptyState
        icon={DoorClosed}
        title={t("left", { name: workplace?.organisation.name ?? "" })}
        message={t("leftHint")}
        action={{ label: t("checkAgain"), onPress: session.refresh }}
      />
      {count > 0 && <Banner tone="warning" title={t("unsentTitle", { count })} message={t("leftUnsent")} />}
      {formerMemberships.length > 0 && <FormerDocuments />}
      {memberships.length > 0 && <OrganisationPicker />}
      <SignOutButton />
    </Screen>
  );
}
