import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import type { Paged } from "../../../api/use-paged-query.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import type { FormStatus } from "../../../forms/use-form.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { Button } from "../../../ui/button.tsx";
import type { EmptyStateProps } from "../../../ui/empty-state.tsx";
import { List } from "../../../ui/list.tsx";
import type { RowProps } from "../../../ui/row.tsx";
import { Actions, Screen } from "../../../ui/screen.tsx";

export interface SettingSheetProps<Item> {
  /** Null for a new one. */
  item: Item | null;
  onClose: () => void;
}

interface Props<Item> {
  query: Paged<Item>;
  header?: ReactNode;
  empty: EmptyStateProps;
  addLabel: string;
  row: (item: Item) => RowProps;
  sheet: (props: SettingSheetProps<Item>) => ReactNode;
}

/** A list of small settings, each edited in a sheet. */
export function SettingList<Item extends { id: string }>({ addLabel, row, sheet, ...list }: Props<Item>): ReactNode {
  const [open, setOpen] = useState<{ item: Item | null } | null>(null);
  return (
    <Screen
      scroll={false}
      footer={
        <Actions>
          <Button icon={Plus} label={addLabel} onPress={() => setOpen({ item: null })} />
        </Actions>
      }
    >
      <List {...list} keyOf={({ id }) => id} row={(item) => ({ ...row(item), onPress: () => setOpen({ item }) })} />
      {open && sheet({ item: open.item, onClose: () => setOpen(null) })}
    </Screen>
  );
}

interface SheetProps extends SettingSheetProps<{ id: string }> {
  form: FormStatus;
  title: string;
  onDelete: (variables: { id: string }) => Promise<unknown>;
  children: ReactNode;
}

/** The form of a setting that can be deleted. */
export function SettingSheet({ item, onDelete, ...sheet }: SheetProps): ReactNode {
  const common = useCommonText();
  const deleteButton = item && (
    <Button kind="danger" label={common("delete")} onPress={() => onDelete({ id: item.id }).then(sheet.onClose)} />
  );
  return <FormSheet {...sheet} otherActions={deleteButton} />;
}
