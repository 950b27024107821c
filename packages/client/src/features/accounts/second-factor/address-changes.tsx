import { secondFactorCodeInput } from "@hr/rules/accounts/inputs";
import { parseInput } from "@hr/rules/input/parse-input";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useSession, useViewer } from "../../../session/session-context.ts";
import type { Viewer } from "../../../session/viewer.ts";
import { defineText } from "../../../text/define-text.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { Text } from "../../../ui/text.tsx";
import { CodeField } from "./code-field.tsx";

const CONFIRM = graphql(`
  mutation ConfirmAddressChange($memberId: Id!, $code: String!) {
    confirmAddressChange(memberId: $memberId, code: $code)
  }
`);

const useText = defineText("addressChanges", {
  title: { en: "Confirm your new address", it: "Conferma il nuovo indirizzo" },
  hint: {
    en: "{{name}} has changed your address. Confirm it with the second factor of your old address.",
    it: "{{name}} ha cambiato il tuo indirizzo. Confermalo con il secondo fattore del vecchio indirizzo.",
  },
  confirm: { en: "Confirm", it: "Conferma" },
});

type AddressChange = Viewer["addressChanges"][number];

export function AddressChanges(): ReactNode {
  const t = useText();
  const { addressChanges } = useViewer();
  const [chosen, setChosen] = useState<AddressChange | null>(null);
  if (addressChanges.length === 0) return null;
  return (
    <>
      <Section>
        {addressChanges.map((change) => (
          <Row
            key={change.memberId}
            icon={ShieldCheck}
            title={change.organisationName}
            subtitle={t("title")}
            onPress={() => setChosen(change)}
          />
        ))}
      </Section>
      {chosen && <ConfirmSheet {...chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

function ConfirmSheet({ memberId, organisationName, onClose }: AddressChange & { onClose: () => void }): ReactNode {
  const t = useText();
  const session = useSession();
  const form = useForm({
    initial: { code: "" },
    async save(values) {
      await session.api
        .request(CONFIRM, { memberId, ...parseInput(secondFactorCodeInput, values) })
        .finally(session.refresh);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t("title")} action={t("confirm")} onClose={onClose}>
      <Text colour="muted">{t("hint", { name: organisationName })}</Text>
      <form.Field name="code">{() => <CodeField onSubmit={form.submit} />}</form.Field>
    </FormSheet>
  );
}
