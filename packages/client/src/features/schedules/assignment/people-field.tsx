import { matchesSearch } from "@hr/rules/search";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useBinding } from "../../../forms/bound-fields.tsx";
import { useCommonText } from "../../../text/common-text.ts";
import { Button } from "../../../ui/button.tsx";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { Field, FieldButton, FieldNote } from "../../../ui/fields/field.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { space } from "../../../ui/theme.ts";
import { useAssignmentText } from "./text.ts";
import type { StaffMember } from "./use-staff.ts";

const MOST_NAMED = 3;

/** The control of a form's field that holds the ids of many people. */
export function PeopleField({ staff }: { staff: StaffMember[] }): ReactNode {
  const t = useAssignmentText();
  const { value: chosen, onChange, error } = useBinding<string[]>();
  const [open, setOpen] = useState(false);
  const namesOf = (ids: string[]): string => ids.map((id) => staff.find((person) => person.id === id)?.name).join(", ");

  return (
    <Field label={t("people")} error={error}>
      <FieldButton
        label={t("people")}
        text={chosen.length > MOST_NAMED ? t("chosen", { count: chosen.length }) : namesOf(chosen)}
        icon={Users}
        invalid={error !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PeopleSheet staff={staff} chosen={new Set(chosen)} onChange={onChange} onClose={() => setOpen(false)} />
      )}
    </Field>
  );
}

interface SheetProps {
  staff: StaffMember[];
  chosen: Set<string>;
  onChange: (ids: string[]) => void;
  onClose: () => void;
}

function detailOf({ siteName, department, scheduleName, contractName }: StaffMember): string {
  return [siteName, department, scheduleName, contractName].filter(Boolean).join(" · ");
}

function PeopleSheet({ staff, chosen, onChange, onClose }: SheetProps): ReactNode {
  const t = useAssignmentText();
  const common = useCommonText();
  const [search, setSearch] = useState("");
  const listed = staff.filter((person) => matchesSearch(search, person.name, person.managerName, detailOf(person)));
  const areChosen = (people: StaffMember[]): boolean => people.every(({ id }) => chosen.has(id));

  function toggle(people: StaffMember[]): void {
    const ids = new Set(people.map(({ id }) => id));
    const others = [...chosen].filter((id) => !ids.has(id));
    onChange(areChosen(people) ? others : [...others, ...ids]);
  }

  return (
    <Sheet
      title={chosen.size > 0 ? t("chosen", { count: chosen.size }) : t("people")}
      scroll={false}
      footer={<Button label={common("done")} onPress={onClose} />}
      onClose={onClose}
    >
      <View style={styles.inset}>
        <SearchField value={search} onChange={setSearch} />
        <FieldNote hint={listed.length > 0 ? t("searchHint") : common("noMatch")} />
      </View>
      {listed.length > 1 && (
        <ChoiceRow
          role="checkbox"
          title={t("all", { total: listed.length })}
          checked={areChosen(listed)}
          onPress={() => toggle(listed)}
        />
      )}
      <FlatList
        data={listed}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <ChoiceRow
            role="checkbox"
            title={item.name}
            subtitle={detailOf(item)}
            checked={chosen.has(item.id)}
            onPress={() => toggle([item])}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.l, paddingBottom: space.s, gap: space.xs } });
