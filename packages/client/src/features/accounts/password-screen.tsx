import { MIN_PASSWORD_LENGTH, passwordInput } from "@hr/rules/accounts/inputs";
import { parseInput } from "@hr/rules/input/parse-input";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { FormScreen } from "../../forms/form-frames.tsx";
import { useForm } from "../../forms/use-form.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useSession } from "../../session/session-context.ts";
import { showToast } from "../../ui/overlays/toasts.tsx";
import { useAccountsText } from "./text.ts";

const PASSWORD_STATE = graphql(`
  query PasswordState {
    viewer {
      needsCurrentPassword
    }
  }
`);

const SET_PASSWORD = graphql(`
  mutation SetPassword($password: String!, $currentPassword: String) {
    setPassword(password: $password, currentPassword: $currentPassword)
  }
`);

export default function PasswordScreen(): ReactNode {
  const t = useAccountsText();
  const session = useSession();
  const navigator = useNavigator();
  const state = useApiQuery(PASSWORD_STATE, {});
  const setPassword = useApiMutation(SET_PASSWORD);
  const form = useForm({
    initial: { currentPassword: "", password: "" },
    async save(values) {
      await setPassword(parseInput(passwordInput, values));
      await session.refresh();
      showToast(t("passwordSet"));
      navigator.back();
    },
  });

  return (
    <FormScreen form={form}>
      {state.data?.viewer.needsCurrentPassword && (
        <form.Field name="currentPassword">
          {(field) => <field.Text kind="password" label={t("currentPassword")} hint={t("forgotHint")} />}
        </form.Field>
      )}
      <form.Field name="password">
        {(field) => (
          <field.Text
            kind="newPassword"
            label={t("newPassword")}
            hint={t("passwordHint", { length: MIN_PASSWORD_LENGTH })}
            onSubmit={form.submit}
          />
        )}
      </form.Field>
    </FormScreen>
  );
}
