import { KEY_PERMISSION_TABLE } from "@hr/rules/api-keys/key-permissions";
import KeyRound from "lucide-react-native/icons/key-round";
import { useState, type ReactNode } from "react";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { useLocale } from "../../text/locale.ts";
import { useFormat } from "../../text/use-format.ts";
import { AddFooter } from "../../ui/add-footer.tsx";
import { Screen } from "../../ui/layout/screen.tsx";
import { List } from "../../ui/list.tsx";
import { AddKeySheet } from "./add-key-sheet.tsx";
import { KeyBadge, KeySheet } from "./key-sheet.tsx";
import { API_KEYS, type ListedKey } from "./keys-query.ts";
import { useApiKeysText } from "./text.ts";

export default function KeysScreen(): ReactNode {
  const t = useApiKeysText();
  const format = useFormat();
  const { language } = useLocale();
  const keys = usePagedQuery(API_KEYS, {});
  const [isAdding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = keys.data?.find(({ id }) => id === openId);

  function permissionsOf({ permissions }: ListedKey): string {
    return permissions.map((permission) => KEY_PERMISSION_TABLE[permission].name[language]).join(", ");
  }

  function lastUseOf({ lastUsedAt }: ListedKey): string {
    return lastUsedAt ? t("usedAt", { moment: format.moment(lastUsedAt) }) : t("neverUsed");
  }

  return (
    <Screen width="wide" scroll={false} footer={<AddFooter label={t("add")} onPress={() => setAdding(true)} />}>
      <List
        query={keys}
        empty={{ icon: KeyRound, title: t("none"), message: t("noneHint") }}
        keyOf={({ id }) => id}
        row={(key) => ({
          title: key.name,
          subtitle: `${permissionsOf(key)}\n${lastUseOf(key)}`,
          trailing: <KeyBadge apiKey={key} />,
          onPress: () => setOpenId(key.id),
        })}
        columns={[
          { heading: t("name"), cell: ({ name }) => name },
          { heading: t("permissions"), cell: permissionsOf, share: 2 },
          { heading: t("madeBy"), cell: ({ madeByName }) => madeByName },
          {
            heading: t("lastUse"),
            cell: ({ lastUsedAt }) => (lastUsedAt ? format.moment(lastUsedAt) : t("neverUsed")),
          },
          { heading: t("lastDay"), cell: ({ status, lastDay }) => (status === "revoked" ? "–" : format.date(lastDay)) },
          { heading: t("status"), cell: (key) => <KeyBadge apiKey={key} /> },
        ]}
      />
      {isAdding && <AddKeySheet onClose={() => setAdding(false)} />}
      {open && <KeySheet apiKey={open} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}
