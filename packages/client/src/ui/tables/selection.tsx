import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { Pressable, View, type KeyDownEvent } from "react-native";
import { Button } from "../button.tsx";
import { ChoiceRow } from "../fields/choice-row.tsx";
import { Icon } from "../icon.tsx";
import { Toolbar } from "../layout/toolbar.tsx";
import { Row, type RowProps } from "../row.tsx";
import { Text } from "../text.tsx";
import { DIMMED, radius, space, themedStyles } from "../theme.ts";
import { usePress, type PressHandler } from "../use-press.ts";
import { EdgeCell, useTableStyles } from "./cells.tsx";
import type { ListProps, RowSelection } from "./list-props.ts";
import { useTableText } from "./text.ts";

/** The state of a checkbox. */
export interface Tick {
  checked: boolean;
  /** Missing where there is nothing to select. */
  onPress: PressHandler | undefined;
}

/** Shows whether these items are all selected. A press selects those that `load` gives, or takes them out. */
function tickOf<Item>(
  { selection, keyOf }: ListProps<Item>,
  items: Item[],
  load: () => Promise<Item[]>,
): Tick | undefined {
  if (!selection) return undefined;
  const { keys, canSelect, onChange } = selection;
  const selectable = items.filter(canSelect);
  const checked = selectable.length > 0 && selectable.every((item) => keys.has(keyOf(item)));

  async function toggle(): Promise<void> {
    const toggled = new Set((await load()).filter(canSelect).map(keyOf));
    const others = [...keys].filter((key) => !toggled.has(key));
    onChange(new Set(checked ? others : [...others, ...toggled]));
  }
  return { checked, onPress: selectable.length > 0 ? toggle : undefined };
}

export function tickOfItem<Item>(list: ListProps<Item>, item: Item): Tick | undefined {
  return tickOf(list, [item], async () => [item]);
}

/** It also reaches the rows of pages that are not loaded yet. */
export function tickOfAll<Item>(list: ListProps<Item>): Tick | undefined {
  return list.selection && tickOf(list, list.query.data ?? [], list.selection.loadAll);
}

export function Checkbox({ label, checked, onPress }: Tick & { label: string }): ReactNode {
  const styles = useTableStyles();
  const { press, busy } = usePress(onPress);

  // React Native for Web takes the space bar as a press only on a button.
  function pressOnSpace(event: KeyDownEvent): void {
    if (event.nativeEvent.key !== " ") return;
    event.preventDefault();
    press();
  }

  return (
    <EdgeCell>
      {onPress && (
        <Pressable
          role="checkbox"
          aria-label={label}
          aria-checked={checked}
          onPress={press}
          onKeyDown={pressOnSpace}
          style={({ pressed }) => [styles.edgeButton, (pressed || busy) && DIMMED]}
        >
          <Icon icon={checked ? SquareCheck : Square} colour={checked ? "accent" : "muted"} size={18} />
        </Pressable>
      )}
    </EdgeCell>
  );
}

/** A phone's row while rows are being selected. */
export function TickRow({ title, subtitle, checked, onPress }: Tick & Pick<RowProps, "title" | "subtitle">): ReactNode {
  const { press } = usePress(onPress);
  if (!onPress) return <Row title={title} subtitle={subtitle} />;
  return <ChoiceRow role="checkbox" title={title} subtitle={subtitle} checked={checked} onPress={press} />;
}

export function SelectionBar<Item>({
  selection: { keys, onChange, actions },
}: {
  selection: RowSelection<Item>;
}): ReactNode {
  const t = useTableText();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Toolbar end={actions}>
        <Text variant="label">{t("selected", { rows: keys.size })}</Text>
        <Button kind="plain" label={t("clear")} onPress={() => onChange(new Set())} />
      </Toolbar>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { padding: space.s, paddingLeft: space.l, borderRadius: radius.group, backgroundColor: colours.accentSoft },
}));
