import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useSession, useViewer } from "../../session/session-context.ts";
import { defineText } from "../../text/define-text.ts";
import { EmptyState } from "../../ui/empty-state.tsx";
import { Screen } from "../../ui/layout/screen.tsx";
import { OrganisationPicker } from "./organisation-picker.tsx";

const useText = defineText("singleSignOnRequired", {
  required: { en: "{{name}} requires single sign-on", it: "{{name}} richiede l'accesso aziendale" },
  hint: {
    en: "Sign in again with your work account. Anything not yet sent is kept.",
    it: "Accedi di nuovo con il tuo account di lavoro. Ciò che non è stato inviato resta al sicuro.",
  },
  signInAgain: { en: "Sign in again", it: "Accedi di nuovo" },
});

/** For a session that started with a code or a password. */
export default function SingleSignOnRequiredScreen(): ReactNode {
  const t = useText();
  const session = useSession();
  const { memberships, unmetRequirement } = useViewer();
  return (
    <Screen>
      <EmptyState
        icon={ShieldCheck}
        title={t("required", { name: unmetRequirement?.organisationName ?? "" })}
        message={t("hint")}
        action={{ label: t("signInAgain"), onPress: session.signOut }}
      />
      {memberships.length > 1 && <OrganisationPicker />}
    </Screen>
  );
}
