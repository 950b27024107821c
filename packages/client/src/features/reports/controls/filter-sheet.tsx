import { groupingsInUse } from "@hr/rules/organisation/areas";
import { OUTLINES, type Dimension } from "@hr/rules/reports/report-types";
import { useState, type ReactNode } from "react";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { Row } from "../../../ui/row.tsx";
import { Text } from "../../../ui/text.tsx";
import { space } from "../../../ui/theme.ts";
import type { ReportSetup } from "../address.ts";
import { useReportsText } from "../text.ts";

const CHOICES = graphql(`
  query ReportChoices($type: ReportType!, $dimension: ReportDimension!, $search: String!, $page: PageInput) {
    page: reportChoices(type: $type, dimension: $dimension, search: $search, page: $page) {
      items {
        id
        name
        detail
        active
      }
      nextOffset
    }
  }
`);

interface Props {
  setup: ReportSetup;
  onChange: (change: Partial<ReportSetup>) => void;
}

export function FilterSheet({ setup, onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const t = useReportsText();
  const common = useCommonText();
  const [opened, setOpened] = useState<Dimension | null>(null);
  const { flags } = useWorkplace();
  const { dimensions, restrictions } = OUTLINES[setup.type];
  const done = (
    <Actions>
      <Button label={common("done")} onPress={onClose} />
    </Actions>
  );
  return (
    <Sheet title={t(opened ?? "filter")} scroll={false} footer={done} onClose={onClose}>
      {opened ? (
        <Choices dimension={opened} setup={setup} onChange={onChange} />
      ) : (
        <ScrollView>
          {groupingsInUse(dimensions, flags).map((dimension) => (
            <Row key={dimension} title={t(dimension)} onPress={() => setOpened(dimension)} />
          ))}
          {restrictions.map((restriction) => (
            <ChoiceRow
              key={restriction}
              role="checkbox"
              title={t(restriction)}
              checked={setup[restriction]}
              onPress={() => onChange({ [restriction]: !setup[restriction] })}
            />
          ))}
        </ScrollView>
      )}
    </Sheet>
  );
}

function Choices({ dimension, setup: { type, filters }, onChange }: Props & { dimension: Dimension }): ReactNode {
  const t = useReportsText();
  const common = useCommonText();
  const format = useFormat();
  const [search, setSearch] = useState("");
  const choices = usePagedQuery(CHOICES, { type, dimension, search });
  const isChosen = (id: string): boolean =>
    filters.some((filter) => filter.dimension === dimension && filter.id === id);

  function toggle(id: string): void {
    const others = filters.filter((filter) => filter.dimension !== dimension || filter.id !== id);
    onChange({ filters: isChosen(id) ? others : [...others, { dimension, id }] });
  }

  return (
    <>
      <View style={styles.inset}>
        <SearchField inPicker value={search} onChange={setSearch} />
      </View>
      <FlatList
        data={choices.data}
        extraData={filters}
        keyboardShouldPersistTaps="handled"
        onEndReached={choices.loadMore}
        renderItem={({ item: { id, name, detail, active } }) => (
          <ChoiceRow
            role="checkbox"
            title={active ? name : t("archivedName", { name })}
            subtitle={dimension === "trip" && detail ? format.date(detail) : detail}
            checked={isChosen(id)}
            onPress={() => toggle(id)}
          />
        )}
        ListEmptyComponent={
          <View style={styles.inset}>
            <Loaded query={choices}>
              {() => <Text colour="muted">{common(search ? "noMatch" : "noChoices")}</Text>}
            </Loaded>
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.l, paddingBottom: space.m } });
