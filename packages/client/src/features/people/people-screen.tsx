import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { useImportText } from "../../imports/text.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useCan } from "../../session/use-access.ts";
import { useRoleName } from "../../text/common-text.ts";
import { Avatar } from "../../ui/avatar.tsx";
import { Button } from "../../ui/button.tsx";
import { Segments } from "../../ui/fields/segments.tsx";
import { SearchField } from "../../ui/fields/text-field.tsx";
import { Actions, Screen } from "../../ui/layout/screen.tsx";
import { List } from "../../ui/list.tsx";
import { StatusBadge } from "./status-badge.tsx";
import { usePeopleText } from "./text.ts";
import { UninvitedBanner } from "./uninvited-banner.tsx";

const PEOPLE = graphql(`
  query People($search: String!, $statuses: [PersonStatus!]!, $page: PageInput) {
    page: people(search: $search, statuses: $statuses, page: $page) {
      items {
        id
        name
        role
        employed
        status
        managerName
        siteName
        payrollNumber
      }
      nextOffset
    }
  }
`);

const FILTERS = ["current", "waiting", "former"] as const;

const STATUSES = {
  current: ["notInvited", "invited", "joined"],
  waiting: ["notInvited", "invited"],
  former: ["deactivated"],
} as const;

export default function PeopleScreen(): ReactNode {
  const t = usePeopleText();
  const roleName = useRoleName();
  const imports = useCan("people.import");
  const importText = useImportText();
  const navigator = useNavigator();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<keyof typeof STATUSES>("current");
  const people = usePagedQuery(PEOPLE, { search, statuses: [...STATUSES[filter]] });
  const filters = FILTERS.map((value) => ({ value, label: t(value) }));

  return (
    <Screen
      width="wide"
      scroll={false}
      footer={
        <Actions>
          {imports && (
            <Button kind="secondary" label={importText("import")} onPress={() => navigator.open("importPeople")} />
          )}
          <Button icon={UserPlus} label={t("invite")} onPress={() => navigator.open("invitePerson")} />
        </Actions>
      }
    >
      <List
        query={people}
        header={
          <>
            {imports && <UninvitedBanner />}
            <SearchField value={search} onChange={setSearch} />
            <Segments label={t("status")} options={filters} value={filter} onChange={setFilter} />
          </>
        }
        empty={{ icon: Users, title: t("nobody"), message: t("nobodyHint") }}
        keyOf={({ id }) => id}
        row={({ id, name, role, employed, status, siteName }) => ({
          leading: <Avatar name={name} />,
          title: name,
          subtitle: employed ? `${roleName(role)} · ${siteName}` : roleName(role),
          trailing: status !== "joined" && <StatusBadge status={status} />,
          onPress: () => navigator.open("person", { id }),
        })}
        columns={[
          { heading: t("name"), cell: ({ name }) => name, share: 3 },
          { heading: t("payrollNumber"), cell: ({ payrollNumber }) => payrollNumber, share: 2 },
          { heading: t("role"), cell: ({ role }) => roleName(role), share: 2 },
          { heading: t("managerName"), cell: ({ managerName }) => managerName, share: 3 },
          { heading: t("siteName"), cell: ({ employed, siteName }) => employed && siteName, share: 2 },
          { heading: t("status"), cell: ({ status }) => <StatusBadge status={status} />, share: 2 },
        ]}
      />
    </Screen>
  );
}
