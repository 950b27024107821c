import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { useImportText } from "../../imports/text.ts";
import { Header } from "../../navigation/header.tsx";
import { useAddressChoice } from "../../navigation/use-address.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useSort } from "../../navigation/use-sort.ts";
import { useCan } from "../../session/use-access.ts";
import { useRoleName } from "../../text/common-text.ts";
import { Avatar } from "../../ui/avatar.tsx";
import { Button } from "../../ui/button.tsx";
import { Segments } from "../../ui/fields/segments.tsx";
import { SearchField } from "../../ui/fields/text-field.tsx";
import { Actions, Screen } from "../../ui/layout/screen.tsx";
import { List } from "../../ui/list.tsx";
import { useIsWide } from "../../ui/theme.ts";
import { useBulkChange } from "./bulk/use-bulk-change.tsx";
import { MailBanners } from "./mail-banners.tsx";
import { PeopleFilters, usePeopleFilter } from "./people-filters.tsx";
import { shownStatus, StatusBadge } from "./status-badge.tsx";
import { usePeopleText } from "./text.ts";
import { UninvitedBanner } from "./uninvited-banner.tsx";

const PEOPLE = graphql(`
  query People(
    $search: String!
    $statuses: [PersonStatus!]!
    $mailFailed: Boolean!
    $filter: PeopleFilter
    $table: TableInput
    $page: PageInput
  ) {
    page: people(
      search: $search
      statuses: $statuses
      mailFailed: $mailFailed
      filter: $filter
      table: $table
      page: $page
    ) {
      items {
        id
        name
        role
        employed
        status
        mailStatus
        email
        managerName
        siteName
        department
        payrollNumber
      }
      nextOffset
      totals {
        rows
      }
    }
  }
`);

const VIEWS = ["current", "waiting", "former"] as const;

const STATUSES = {
  current: ["notInvited", "invited", "joined"],
  waiting: ["notInvited", "invited"],
  former: ["deactivated"],
  mailNotSent: ["notInvited", "invited", "joined"],
} as const;

export default function PeopleScreen(): ReactNode {
  const t = usePeopleText();
  const roleName = useRoleName();
  const imports = useCan("people.import");
  const importText = useImportText();
  const navigator = useNavigator();
  const [search, setSearch] = useState("");
  const wide = useIsWide();
  const [view = "current", setView] = useAddressChoice("view", [...VIEWS, "mailNotSent"]);
  const sort = useSort<"people">("name");
  const people = usePagedQuery(PEOPLE, {
    search,
    statuses: [...STATUSES[view]],
    mailFailed: view === "mailNotSent",
    filter: usePeopleFilter(),
    table: sort.table,
  });
  const { selection, selectAction, undoAction, sheets } = useBulkChange();
  // Failed mail is rare, so its view is reached from its banner.
  const views = (view === "mailNotSent" ? [view, ...VIEWS] : VIEWS).map((value) => ({ value, label: t(value) }));

  const actions = (
    <Actions>
      {wide && undoAction && <Button kind="plain" {...undoAction} />}
      {imports && (
        <Button kind="secondary" label={importText("import")} onPress={() => navigator.open("importPeople")} />
      )}
      <Button icon={UserPlus} label={t("invite")} onPress={() => navigator.open("invitePerson")} />
    </Actions>
  );

  return (
    <Screen width="wide" scroll={false} footer={(wide || !selection) && actions}>
      {!wide && <Header actions={undoAction ? [undoAction, selectAction] : [selectAction]} />}
      <List
        query={people}
        header={
          <>
            <MailBanners onShowFailed={view === "mailNotSent" ? undefined : () => setView("mailNotSent")} />
            {imports && <UninvitedBanner />}
          </>
        }
        filters={
          <>
            <SearchField value={search} onChange={setSearch} />
            <Segments label={t("status")} options={views} value={view} onChange={setView} />
            <PeopleFilters offeredOnPhone={selection !== undefined} />
          </>
        }
        selection={selection && { ...selection, loadAll: people.loadAll }}
        rowCount={people.firstAnswer?.page.totals?.rows}
        exported={{ name: t("people"), loadAll: people.loadAll }}
        empty={{ icon: Users, title: t("nobody"), message: t("nobodyHint") }}
        keyOf={({ id }) => id}
        row={({ id, name, role, employed, siteName, ...person }) => ({
          leading: <Avatar name={name} />,
          title: name,
          subtitle: employed ? `${roleName(role)} · ${siteName}` : roleName(role),
          trailing: shownStatus(person) !== "joined" && <StatusBadge person={person} />,
          onPress: () => navigator.open("person", { id }),
        })}
        columns={[
          { heading: t("name"), cell: ({ name }) => name, share: 3, sorting: sort.by("name") },
          {
            heading: t("payrollNumber"),
            cell: ({ payrollNumber }) => payrollNumber,
            share: 2,
            sorting: sort.by("payrollNumber"),
          },
          { heading: t("role"), cell: ({ role }) => roleName(role), share: 2.5, sorting: sort.by("role") },
          {
            heading: t("managerName"),
            cell: ({ managerName }) => managerName,
            share: 3,
            sorting: sort.by("managerName"),
          },
          {
            heading: t("department"),
            cell: ({ department }) => department,
            share: 2.5,
            sorting: sort.by("department"),
          },
          {
            heading: t("siteName"),
            cell: ({ employed, siteName }) => employed && siteName,
            share: 2,
            sorting: sort.by("siteName"),
          },
          {
            heading: t("status"),
            cell: (person) => <StatusBadge person={person} />,
            exported: (person) => t(shownStatus(person)),
            share: 2.2,
            sorting: sort.by("status"),
          },
        ]}
      />
      {sheets}
    </Screen>
  );
}
