import { useId, useState, type ReactNode } from "react";
import { Pressable, TextInput, View, type TextInputKeyPressEvent } from "react-native";
import { useCommonText } from "../../text/common-text.ts";
import { useFieldStyles } from "../../ui/fields/field.tsx";
import { Icon } from "../../ui/icon.tsx";
import { Stack } from "../../ui/layout/stack.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Sheet } from "../../ui/overlays/sheet.tsx";
import { MAX_TEXT_SCALE, Text } from "../../ui/text.tsx";
import { radius, space, TARGET, themedStyles } from "../../ui/theme.ts";
import { useFinderText } from "./text.ts";
import { useFoundPages, useFoundPeople, type Find } from "./use-finds.ts";

const MOST_SHOWN = 8;
const STEPS: Record<string, number | undefined> = { ArrowUp: -1, ArrowDown: 1 };

interface Props {
  onOpenPage: (name: string) => void;
  onClose: () => void;
}

/** The focus stays in the search box: the arrow keys mark a find, and Enter opens it. */
export default function Finder({ onOpenPage, onClose }: Props): ReactNode {
  const t = useFinderText();
  const common = useCommonText();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const id = useId();
  const [search, setSearch] = useState("");
  const [marked, setMarked] = useState(0);
  const people = useFoundPeople(search.trim());
  const finds = [...useFoundPages(search.trim(), onOpenPage), ...(people?.data ?? [])].slice(0, MOST_SHOWN);

  function changeSearch(text: string): void {
    setSearch(text);
    setMarked(0);
  }

  function moveMark(event: TextInputKeyPressEvent): void {
    const step = STEPS[event.nativeEvent.key];
    if (!step || finds.length === 0) return;
    event.preventDefault();
    setMarked((marked + step + finds.length) % finds.length);
  }

  function open(find: Find | undefined): void {
    if (!find) return;
    onClose();
    find.open();
  }

  const noMatch = <Text colour="muted">{common("noMatch")}</Text>;
  return (
    <Sheet title={t("find")} onClose={onClose}>
      <TextInput
        autoFocus
        autoCorrect={false}
        blurOnSubmit={false}
        role="searchbox"
        aria-label={common("search")}
        aria-activedescendant={finds[marked] && `${id}${marked}`}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        value={search}
        onChangeText={changeSearch}
        onKeyPress={moveMark}
        onSubmitEditing={() => open(finds[marked])}
        style={[fieldStyles.box, fieldStyles.typed]}
      />
      <View style={styles.finds}>
        {finds.map((find, index) => (
          <Pressable
            key={find.key}
            id={`${id}${index}`}
            role="button"
            onPress={() => open(find)}
            style={({ pressed }) => [styles.find, (pressed || index === marked) && styles.marked]}
          >
            <Icon icon={find.icon} colour="accent" />
            <Stack grow>
              <Text>{find.title}</Text>
            </Stack>
            <Text variant="small" colour="muted">
              {find.detail}
            </Text>
          </Pressable>
        ))}
        {finds.length === 0 && (people ? <Loaded query={people}>{() => noMatch}</Loaded> : noMatch)}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colours) => ({
  // The dialog is centred, so the search box would move if this changed its height.
  finds: { minHeight: MOST_SHOWN * TARGET },
  find: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
  },
  marked: { backgroundColor: colours.accentSoft },
}));
