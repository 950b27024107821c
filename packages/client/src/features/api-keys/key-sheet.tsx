import { KEY_WARNING_DAYS } from "@hr/rules/api-keys/inputs";
import { KEY_PERMISSION_TABLE } from "@hr/rules/api-keys/key-permissions";
import { addDays } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useToday } from "../../session/use-site-clock.ts";
import { useLocale } from "../../text/locale.ts";
import { useFormat } from "../../text/use-format.ts";
import { Badge } from "../../ui/badge.tsx";
import { Button } from "../../ui/button.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { useConfirm } from "../../ui/overlays/confirm.tsx";
import { Sheet } from "../../ui/overlays/sheet.tsx";
import { Row } from "../../ui/row.tsx";
import type { ListedKey } from "./keys-query.ts";
import { useApiKeysText } from "./text.ts";

const REVOKE_API_KEY = graphql(`
  mutation RevokeApiKey($id: Id!) {
    revokeApiKey(id: $id)
  }
`);

export function KeyBadge({ apiKey: { status, lastDay } }: { apiKey: ListedKey }): ReactNode {
  const t = useApiKeysText();
  const today = useToday();
  if (status !== "active") return <Badge label={t(status)} />;
  if (lastDay <= addDays(today, KEY_WARNING_DAYS)) return <Badge tone="warning" label={t("endsSoon")} />;
  return <Badge tone="good" label={t("active")} />;
}

export function KeySheet({ apiKey, onClose }: { apiKey: ListedKey; onClose: () => void }): ReactNode {
  const t = useApiKeysText();
  const format = useFormat();
  const confirm = useConfirm();
  const { language } = useLocale();
  const revokeKey = useApiMutation(REVOKE_API_KEY);
  const { id, name, permissions, ending, status, madeByName, madeAt, expiresOn, lastDay, lastUsedAt } = apiKey;

  async function revoke(): Promise<void> {
    const question = { title: t("revokeTitle", { name }), message: t("revokeMessage"), action: t("revoke") };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await revokeKey({ id });
    onClose();
  }

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={status === "active" && <Button kind="danger" label={t("revokeKey")} onPress={revoke} />}
    >
      <Section>
        <Row title={t("status")} trailing={<KeyBadge apiKey={apiKey} />} />
        <Row title={t("ending")} value={ending} />
        <Row title={t("madeBy")} subtitle={format.moment(madeAt)} value={madeByName} />
        <Row title={t("lastUse")} value={lastUsedAt ? format.moment(lastUsedAt) : t("neverUsed")} />
        {status !== "revoked" && (
          <Row
            title={t("lastDay")}
            subtitle={lastDay < expiresOn ? t("makerLeaves", { name: madeByName }) : null}
            value={format.date(lastDay)}
          />
        )}
      </Section>
      <Section title={t("permissions")}>
        {permissions.map((permission) => (
          <Row
            key={permission}
            title={KEY_PERMISSION_TABLE[permission].name[language]}
            subtitle={KEY_PERMISSION_TABLE[permission].hint[language]}
          />
        ))}
      </Section>
    </Sheet>
  );
}
