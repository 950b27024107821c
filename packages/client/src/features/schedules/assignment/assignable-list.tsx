import type { ReactNode } from "react";
import type { Loading } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { AddFooter } from "../../../ui/add-footer.tsx";
import { ArchivedBadge, Badge } from "../../../ui/badge.tsx";
import { Button } from "../../../ui/button.tsx";
import type { EmptyStateProps } from "../../../ui/empty-state.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { useVersionsText } from "../versions/text.ts";

interface Props<Item> {
  screen: "schedule" | "contract";
  query: Loading<Item[]>;
  empty: EmptyStateProps;
  addLabel: string;
  summaryOf: (item: Item) => string;
  otherActions?: ReactNode;
}

/** The screen that lists the schedules or the contracts. */
export function AssignableList<Item extends { id: string; name: string; active: boolean; isDefault: boolean }>({
  screen,
  query,
  empty,
  addLabel,
  summaryOf,
  otherActions,
}: Props<Item>): ReactNode {
  const words = useVersionsText();
  const navigator = useNavigator();

  function statusOf({ active, isDefault }: Item): ReactNode {
    if (!active) return <ArchivedBadge />;
    return isDefault && <Badge tone="accent" label={words("defaultBadge")} />;
  }

  const footer = (
    <AddFooter label={addLabel} onPress={() => navigator.open(screen)}>
      {otherActions}
      {query.data?.some(({ active }) => active) && (
        <Button kind="secondary" label={words("assign")} onPress={() => navigator.open("assignTerms")} />
      )}
    </AddFooter>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <List
        query={query}
        empty={empty}
        keyOf={({ id }) => id}
        row={(item) => ({
          title: item.name,
          subtitle: summaryOf(item),
          trailing: statusOf(item),
          onPress: () => navigator.open(screen, { id: item.id }),
        })}
      />
    </Screen>
  );
}
