import { CODE_MINUTES, secondFactorCodeInput } from "@hr/rules/accounts/inputs";
import { parseInput } from "@hr/rules/input/parse-input";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useSession, useViewer } from "../../../session/session-context.ts";
import { useAccountsText } from "../text.ts";
import { CodeField } from "./code-field.tsx";
import { useSecondFactorText } from "./text.ts";

const CONFIRM_IDENTITY = graphql(`
  mutation ConfirmIdentity($code: String!) {
    confirmIdentity(code: $code)
  }
`);

interface Props {
  /** Without one, it asks for a code that has been e-mailed. */
  hasAuthenticator: boolean;
  onConfirmed: () => Promise<void>;
  onClose: () => void;
}

export function ConfirmIdentitySheet({ hasAuthenticator, onConfirmed, onClose }: Props): ReactNode {
  const t = useSecondFactorText();
  const words = useAccountsText();
  const { api } = useSession();
  const { email } = useViewer();
  const form = useForm({
    initial: { code: "" },
    async save(values) {
      await api.request(CONFIRM_IDENTITY, parseInput(secondFactorCodeInput, values));
      await onConfirmed();
      onClose();
    },
  });

  const sent = words("codeSent", { email, minutes: CODE_MINUTES });
  return (
    <FormSheet form={form} title={t("confirmTitle")} action={t("confirm")} onClose={onClose}>
      <form.Field name="code">
        {(field) =>
          hasAuthenticator ? (
            <CodeField onSubmit={form.submit} />
          ) : (
            <field.Text kind="oneTimeCode" label={words("code")} hint={sent} autoFocus onSubmit={form.submit} />
          )
        }
      </form.Field>
    </FormSheet>
  );
}
