import { isReady } from "@hr/rules/payroll/month-state";
import { matchesSearch } from "@hr/rules/search";
import Building from "lucide-react-native/icons/building";
import { useState, type ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useSession } from "../../../session/session-context.ts";
import { Segments } from "../../../ui/fields/segments.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { useFileText } from "../file-options.ts";
import { StateBadge } from "../state-badge.tsx";
import { ClientActions } from "./client-actions.tsx";
import { useClientsText } from "./text.ts";
import { useClients, type Client } from "./use-clients.ts";

const FILTERS = ["all", "ready", "lacksCodes", "open", "downloaded"] as const;
type Filter = (typeof FILTERS)[number];

function passes({ readiness }: Client, filter: Filter): boolean {
  return filter === "all" || (filter === "ready" ? isReady(readiness) : filter === readiness);
}

export default function ClientsScreen(): ReactNode {
  const t = useClientsText();
  const fileText = useFileText();
  const navigator = useNavigator();
  const session = useSession();
  const clients = useClients();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<Filter>("all");

  const found = clients.data?.filter(({ name, usualFile }) => matchesSearch(search, name, fileText(usualFile).title));
  const passing = (wanted: Filter): Client[] => found?.filter((client) => passes(client, wanted)) ?? [];
  const shown = passing(filter);
  const toDownload = filter === "downloaded" ? shown : shown.filter(({ readiness }) => isReady(readiness));
  const options = FILTERS.map((value) => ({
    value,
    label: t(value),
    count: value === "ready" || value === "lacksCodes" ? passing(value).length : 0,
  }));

  function enter({ memberId }: Client): Promise<void> {
    navigator.open("payroll", { month: undefined });
    return session.enterOrganisation(memberId);
  }

  return (
    <Screen width="wide" scroll={false} footer={<ClientActions shown={shown} toDownload={toDownload} />}>
      <List
        query={{ ...clients, data: found && shown }}
        header={
          <>
            <SearchField value={search} onChange={setSearch} />
            <Segments label={t("show")} options={options} value={filter} onChange={setFilter} />
          </>
        }
        empty={{ icon: Building, title: t("nobody"), message: t("nobodyHint") }}
        keyOf={({ memberId }) => memberId}
        row={(client) => ({
          title: client.name,
          subtitle: `${client.status}\n${t("usualFile")}: ${fileText(client.usualFile).title}`,
          trailing: <StateBadge state={client.readiness} />,
          onPress: () => enter(client),
        })}
        columns={[
          { heading: t("client"), cell: ({ name }) => name, share: 1.5 },
          { heading: t("month"), cell: ({ status }) => status, share: 3 },
          { heading: t("usualFile"), cell: ({ usualFile }) => fileText(usualFile).title, share: 1.2 },
          { heading: t("state"), cell: ({ readiness }) => <StateBadge state={readiness} /> },
        ]}
      />
    </Screen>
  );
}
