import { matchesSearch } from "@hr/rules/search";
import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useCommonText } from "../../text/common-text.ts";
import { Sheet } from "../overlays/sheet.tsx";
import { Text } from "../text.tsx";
import { space } from "../theme.ts";
import { ChoiceRow } from "./choice-row.tsx";
import { SearchField } from "./text-field.tsx";

const SEARCH_FROM = 9;

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string | null;
}

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** Under the options, while they load or when they cannot. */
  status?: ReactNode;
  isChosen: (value: Value) => boolean;
  onChoose: (value: Value) => void;
  onSearch?: (text: string) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  status,
  isChosen,
  onChoose,
  onSearch,
  onClose,
}: Props<Value>): ReactNode {
  const t = useCommonText();
  const [search, setSearch] = useState("");
  const matches = options.filter(({ label, detail }) => matchesSearch(search, label, detail));

  function changeSearch(text: string): void {
    setSearch(text);
    onSearch?.(text);
  }

  function choose(value: Value): void {
    onClose();
    onChoose(value);
  }

  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      {(options.length >= SEARCH_FROM || search !== "") && (
        <View style={styles.inset}>
          <SearchField inPicker value={search} onChange={changeSearch} />
        </View>
      )}
      <FlatList
        data={matches}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <ChoiceRow
            role="radio"
            title={item.label}
            subtitle={item.detail}
            checked={isChosen(item.value)}
            onPress={() => choose(item.value)}
          />
        )}
      />
      <View style={styles.inset}>
        {status ?? (matches.length === 0 && <Text colour="muted">{t(search ? "noMatch" : "noChoices")}</Text>)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.l, paddingBottom: space.m } });
