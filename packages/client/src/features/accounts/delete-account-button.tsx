import { accountDeletionInput } from "@hr/rules/accounts/inputs";
import { parseInput } from "@hr/rules/input/parse-input";
import { useState, type ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { FormSheet } from "../../forms/form-frames.tsx";
import { useForm } from "../../forms/use-form.ts";
import { useSession, useViewer } from "../../session/session-context.ts";
import { Banner } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { showToast } from "../../ui/overlays/toasts.tsx";
import { Text } from "../../ui/text.tsx";
import { useAccountsText } from "./text.ts";

const DELETE_ACCOUNT = graphql(`
  mutation DeleteAccount($email: String!) {
    deleteAccount(email: $email)
  }
`);

export function DeleteAccountButton(): ReactNode {
  const t = useAccountsText();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="plain" label={t("deleteAccount")} onPress={() => setAsking(true)} />
      {asking && <DeleteAccountSheet onClose={() => setAsking(false)} />}
    </>
  );
}

function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useAccountsText();
  const session = useSession();
  const { email, memberships } = useViewer();
  const form = useForm({
    initial: { email: "" },
    async save(values) {
      await session.api.request(DELETE_ACCOUNT, parseInput(accountDeletionInput, values));
      await session.signOut();
      showToast(t("deleted"));
    },
  });

  return (
    <FormSheet form={form} title={t("deleteTitle")} action={t("deleteForGood")} destructive onClose={onClose}>
      <Banner tone="warning" message={t("whatGoes")} />
      {memberships.length > 0 && <Text colour="muted">{t("whatStays")}</Text>}
      <form.Field name="email">
        {(field) => <field.Text kind="email" label={t("confirmEmail")} hint={email} />}
      </form.Field>
    </FormSheet>
  );
}
