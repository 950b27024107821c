import { matchesSearch } from "@hr/rules/search";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useBinding } from "../../../forms/bound-fields.tsx";
import { useCommonText } from "../../../text/common-text.ts";
import { Button } from "../../../ui/button.tsx";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { Field, FieldButton } from "../../../ui/fields/field.tsx";
import { useChoices, type Choice } from "../../../ui/fields/lookup-field.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { Text } from "../../../ui/text.tsx";
import { space } from "../../../ui/theme.ts";
import { colleagueLookup } from "../../people/lookups.ts";
import { useProjectEditorText } from "./text.ts";

/** The control of a form's list of members. */
export function MembersField(): ReactNode {
  const t = useProjectEditorText();
  const { value, onChange, error } = useBinding<Choice[]>();
  const [open, setOpen] = useState(false);
  return (
    <Field label={t("members")} hint={t("membersHint")} error={error}>
      <FieldButton
        label={t("members")}
        text={value.map(({ name }) => name).join(", ")}
        placeholder={t("everyone")}
        icon={ChevronDown}
        invalid={error !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && <MembersSheet members={value} onChange={onChange} onClose={() => setOpen(false)} />}
    </Field>
  );
}

interface SheetProps {
  members: Choice[];
  onChange: (members: Choice[]) => void;
  onClose: () => void;
}

function MembersSheet({ members, onChange, onClose }: SheetProps): ReactNode {
  const t = useProjectEditorText();
  const common = useCommonText();
  const [search, setSearch] = useState("");
  // These come first and stay put when unticked. The directory lacks any of them who have left.
  const [chosenBefore] = useState(members);
  const first = useChoices(colleagueLookup);
  const found = useChoices(colleagueLookup, search);
  const others = (found.data ?? first.data ?? []).filter((person) => !isAmong(chosenBefore, person));
  const people = [...chosenBefore, ...others].filter(({ name }) => matchesSearch(search, name));

  function toggle(person: Choice): void {
    onChange(isAmong(members, person) ? members.filter(({ id }) => id !== person.id) : [...members, person]);
  }

  const buttons = (
    <Actions>
      <Button kind="secondary" label={t("chooseNone")} disabled={members.length === 0} onPress={() => onChange([])} />
      <Button label={common("done")} onPress={onClose} />
    </Actions>
  );

  return (
    <Sheet title={t("chosen", { number: members.length })} onClose={onClose} scroll={false} footer={buttons}>
      <View style={styles.inset}>
        <SearchField inPicker value={search} onChange={setSearch} />
      </View>
      <FlatList
        data={people}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <ChoiceRow role="checkbox" title={item.name} checked={isAmong(members, item)} onPress={() => toggle(item)} />
        )}
      />
      <View style={styles.inset}>
        <Loaded query={first}>{() => people.length === 0 && <Text colour="muted">{common("noMatch")}</Text>}</Loaded>
      </View>
    </Sheet>
  );
}

function isAmong(people: Choice[], person: Choice): boolean {
  return people.some(({ id }) => id === person.id);
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.l, paddingBottom: space.m } });
