import { parseDuration } from "@hr/rules/input/typed-duration";
import { useEffect, useMemo, useRef, useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputInstance, type TextInputKeyPressEvent } from "react-native";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { durationReading } from "../../../ui/fields/duration-field.tsx";
import { FieldNote } from "../../../ui/fields/field.tsx";
import { Text } from "../../../ui/text.tsx";
import { radius, space, TARGET, themedStyles } from "../../../ui/theme.ts";
import { useProvided } from "../../../use-provided.ts";
import { useLabels } from "../labels.tsx";
import type { Entry } from "../week.ts";
import { GridCellsContext } from "./grid-cells.ts";

export interface Step {
  rows: number;
  days: number;
}

const DOWN: Step = { rows: 1, days: 0 };
const ARROWS: Record<string, Step | undefined> = {
  ArrowUp: { rows: -1, days: 0 },
  ArrowDown: DOWN,
  ArrowLeft: { rows: 0, days: -1 },
  ArrowRight: { rows: 0, days: 1 },
};

interface Props {
  ref: Ref<TextInputInstance>;
  label: string;
  entry: Entry | undefined;
  onSave: (minutes: number) => Promise<void>;
  onFocus: () => void;
  onMove: (step: Step) => void;
}

/** Keeps what is being typed to itself, so that typing draws no other cell. Leaving it saves. */
export function HoursCell({ ref, label, entry, onSave, onFocus, onMove }: Props): ReactNode {
  const styles = useStyles();
  const labels = useLabels();
  const failureText = useFailureText();
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const [isSelected, setSelected] = useState(false);
  const cells = useProvided(GridCellsContext);
  const saving = useRef<Promise<boolean> | null>(null);
  const minutes = entry?.minutes ?? 0;
  const shown = typed ?? labels.hours(minutes);
  const selection = useMemo(() => (isSelected ? { start: 0, end: shown.length } : undefined), [isSelected, shown]);
  const reading = typed === null || error ? null : durationReading(typed);

  function type(text: string | null): void {
    saving.current = null;
    setTyped(text);
    setSelected(false);
    setError(undefined);
  }

  async function save(text: string): Promise<boolean> {
    const typedMinutes = text.trim() === "" ? 0 : parseDuration(text, "hours");
    if (typedMinutes !== minutes) await onSave(typedMinutes);
    setTyped((latest) => (latest === text ? null : latest));
    setError(undefined);
    return true;
  }

  function refuse(failure: unknown): boolean {
    saving.current = null;
    setError(failureText(failure));
    return false;
  }

  /** Pressing Submit both leaves the cell and asks it to save, and that must make one entry. */
  async function saveOnce(): Promise<boolean> {
    if (typed === null) return true;
    saving.current ??= save(typed).catch(refuse);
    return saving.current;
  }

  useEffect(() => {
    cells.saves.add(saveOnce);
    return () => void cells.saves.delete(saveOnce);
  });

  useEffect(() => {
    if (!error) return undefined;
    cells.countRefused(1);
    return () => cells.countRefused(-1);
  }, [cells, error]);

  /** On the web `selectTextOnFocus` selects a moment late, and a quick typist's first digit would be overwritten. */
  function enter(): void {
    setSelected(true);
    onFocus();
  }

  function leave(): void {
    setSelected(false);
    void saveOnce();
  }

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key } = event.nativeEvent;
    if (key === "Escape") type(null);
    const step = ARROWS[key];
    if (!step) return;
    event.preventDefault();
    // At the grid's edge the cell keeps the focus, and the next digit must not be added to its text.
    setSelected(true);
    void saveOnce();
    onMove(step);
  }

  return (
    <>
      <TextInput
        ref={ref}
        aria-label={label}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        maxLength={10}
        selection={selection}
        value={shown}
        onChangeText={type}
        onFocus={enter}
        onBlur={leave}
        onKeyPress={onKeyPress}
        onSubmitEditing={() => onMove(DOWN)}
        style={[styles.input, (error !== undefined || entry?.write?.state === "refused") && styles.refused]}
      />
      {entry?.note ? <View aria-hidden style={styles.noteMark} /> : null}
      {reading && (
        <View style={styles.reading}>
          <Text variant="caption" colour="onAccent" align="center">
            {reading}
          </Text>
        </View>
      )}
      <FieldNote error={error} />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  input: {
    width: "100%",
    minHeight: TARGET,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
    color: colours.ink,
    fontSize: 16,
    fontVariant: ["tabular-nums"],
    textAlign: "center",
  },
  refused: { borderColor: colours.bad, backgroundColor: colours.badSoft },
  reading: {
    position: "absolute",
    bottom: "100%",
    paddingHorizontal: space.s,
    borderRadius: radius.control,
    backgroundColor: colours.accent,
    pointerEvents: "none",
  },
  noteMark: {
    position: "absolute",
    top: space.m,
    right: space.m,
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colours.accent,
  },
}));
