import { apiKeyInput, KEY_WARNING_DAYS, MAX_KEY_DAYS, type ApiKeyInput } from "@hr/rules/api-keys/inputs";
import { KEY_PERMISSION_TABLE, offeredPermissions, type KeyPermission } from "@hr/rules/api-keys/key-permissions";
import { parseInput } from "@hr/rules/input/parse-input";
import { useState, type ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useBinding } from "../../forms/bound-fields.tsx";
import { FormSheet } from "../../forms/form-frames.tsx";
import { useForm } from "../../forms/use-form.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useLocale } from "../../text/locale.ts";
import { Banner } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { CopyButton } from "../../ui/copy-button.tsx";
import { ChoiceRow } from "../../ui/fields/choice-row.tsx";
import { Field } from "../../ui/fields/field.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Sheet } from "../../ui/overlays/sheet.tsx";
import { Text } from "../../ui/text.tsx";
import { useApiKeysText } from "./text.ts";

const CREATE_API_KEY = graphql(`
  mutation CreateApiKey($name: String!, $permissions: [ApiKeyPermission!]!, $days: Int!) {
    createApiKey(name: $name, permissions: $permissions, days: $days) {
      token
    }
  }
`);

const NEW_KEY: ApiKeyInput = { name: "", permissions: [], days: 365 };

export function AddKeySheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useApiKeysText();
  const createKey = useApiMutation(CREATE_API_KEY);
  const [token, setToken] = useState<string | null>(null);
  const form = useForm({
    initial: NEW_KEY,
    save: async (values) => setToken((await createKey(parseInput(apiKeyInput, values))).createApiKey.token),
  });
  const periods = [
    { value: 30, label: t("days", { days: 30 }) },
    { value: 90, label: t("days", { days: 90 }) },
    { value: 365, label: t("years", { count: 1 }) },
    { value: MAX_KEY_DAYS, label: t("years", { count: MAX_KEY_DAYS / 365 }) },
  ];

  if (token !== null) {
    return (
      <Sheet title={form.values.name} onClose={onClose} footer={<Button label={t("copied")} onPress={onClose} />}>
        <Banner tone="warning" message={t("shownOnce")} />
        <Section padded title={t("token")} footnote={t("tokenHint")}>
          <Text selectable>{token}</Text>
          <CopyButton text={token} />
        </Section>
      </Sheet>
    );
  }
  return (
    <FormSheet form={form} title={t("add")} action={t("make")} onClose={onClose}>
      <form.Field name="name">{(field) => <field.Text label={t("name")} placeholder={t("nameExample")} />}</form.Field>
      <form.Field name="days">
        {(field) => (
          <field.Segments
            label={t("validFor")}
            hint={t("validForHint", { days: KEY_WARNING_DAYS })}
            options={periods}
          />
        )}
      </form.Field>
      <form.Field name="permissions">{() => <PermissionsField />}</form.Field>
    </FormSheet>
  );
}

function PermissionsField(): ReactNode {
  const t = useApiKeysText();
  const { language } = useLocale();
  const { flags } = useWorkplace();
  const { value, onChange, error } = useBinding<KeyPermission[]>();

  function toggle(permission: KeyPermission): void {
    onChange(value.includes(permission) ? value.filter((other) => other !== permission) : [...value, permission]);
  }

  return (
    <Field label={t("permissions")} error={error && t("chooseOne")}>
      <Section>
        {offeredPermissions(flags).map((permission) => (
          <ChoiceRow
            key={permission}
            role="checkbox"
            title={KEY_PERMISSION_TABLE[permission].name[language]}
            subtitle={KEY_PERMISSION_TABLE[permission].hint[language]}
            checked={value.includes(permission)}
            onPress={() => toggle(permission)}
          />
        ))}
      </Section>
    </Field>
  );
}
