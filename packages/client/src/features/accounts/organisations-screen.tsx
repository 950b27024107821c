import type { ReactNode } from "react";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useViewer } from "../../session/session-context.ts";
import { Button } from "../../ui/button.tsx";
import { Screen } from "../../ui/layout/screen.tsx";
import { OrganisationPicker } from "./organisation-picker.tsx";
import { AddressChanges } from "./second-factor/address-changes.tsx";
import { useAccountsText } from "./text.ts";

export default function OrganisationsScreen(): ReactNode {
  const t = useAccountsText();
  const navigator = useNavigator();
  const { mayCreateOrganisation } = useViewer();
  return (
    <Screen>
      <AddressChanges />
      <OrganisationPicker />
      {mayCreateOrganisation && (
        <Button kind="plain" label={t("createOrganisation")} onPress={() => navigator.open("newOrganisation")} />
      )}
    </Screen>
  );
}
