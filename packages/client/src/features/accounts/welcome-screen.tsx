import MailOpen from "lucide-react-native/icons/mail-open";
import type { ReactNode } from "react";
import { useSession, useViewer } from "../../session/session-context.ts";
import { useSlots } from "../../slots.ts";
import { Button } from "../../ui/button.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { Actions, Screen } from "../../ui/layout/screen.tsx";
import { DeleteAccountButton } from "./delete-account-button.tsx";
import { OrganisationPicker } from "./organisation-picker.tsx";
import { AddressChanges } from "./second-factor/address-changes.tsx";
import { useAccountsText } from "./text.ts";

/** For an account that is in no organisation, or in several. */
export default function WelcomeScreen({ onCreate }: { onCreate: () => void }): ReactNode {
  const t = useAccountsText();
  const session = useSession();
  const { email, memberships, formerMemberships, addressChanges, mayCreateOrganisation } = useViewer();
  const { FormerDocuments } = useSlots();
  return (
    <Screen
      footer={
        <Actions>
          <Button kind="secondary" label={t("signOut")} onPress={session.signOut} />
          {mayCreateOrganisation && <Button label={t("createOrganisation")} onPress={onCreate} />}
        </Actions>
      }
    >
      <AddressChanges />
      {memberships.length > 0 && <OrganisationPicker />}
      {formerMemberships.length > 0 && <FormerDocuments />}
      {memberships.length === 0 && formerMemberships.length === 0 && addressChanges.length === 0 && (
        <EmptyState
          icon={MailOpen}
          title={t("askForInvite")}
          message={t("noMembership", { email })}
          action={{ label: t("checkAgain"), onPress: session.refresh }}
        />
      )}
      <DeleteAccountButton />
    </Screen>
  );
}
