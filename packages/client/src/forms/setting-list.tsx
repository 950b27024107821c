import { useState, type ReactNode } from "react";
import { useCommonText } from "../text/common-text.ts";
import { AddFooter } from "../ui/add-footer.tsx";
import { Button } from "../ui/button.tsx";
import { Screen } from "../ui/layout/screen.tsx";
import { List, type ListProps } from "../ui/list.tsx";
import { useConfirm } from "../ui/overlays/confirm.tsx";
import { FormSheet } from "./form-frames.tsx";
import { useChosen } from "./use-chosen.ts";
import type { FormStatus } from "./use-form.ts";

export interface SettingSheetProps<Item> {
  /** Null for a new one. */
  item: Item | null;
  onClose: () => void;
}

interface Props<Item> extends ListProps<Item> {
  addLabel: string;
  sheet: (props: SettingSheetProps<Item>) => ReactNode;
}

/** A list of small settings, each edited in a sheet. */
export function SettingList<Item>({ addLabel, row, sheet, ...list }: Props<Item>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [chosen, choose] = useChosen(list.query.data, list.keyOf);

  function open(item: Item | null): void {
    choose(item);
    setIsOpen(true);
  }

  return (
    <Screen scroll={false} footer={<AddFooter label={addLabel} onPress={() => open(null)} />}>
      <List {...list} row={(item) => ({ ...row(item), onPress: () => open(item) })} />
      {isOpen && sheet({ item: chosen, onClose: () => setIsOpen(false) })}
    </Screen>
  );
}

interface SheetProps<Item> extends SettingSheetProps<Item> {
  form: FormStatus;
  title: string;
  onDelete: (item: Item) => Promise<unknown>;
  children: ReactNode;
}

/** The form of a setting that can be deleted. */
export function SettingSheet<Item>({ item, onDelete, ...sheet }: SheetProps<Item>): ReactNode {
  const common = useCommonText();
  const confirm = useConfirm();

  async function askToDelete(stored: Item): Promise<void> {
    const question = {
      title: common("deleteTitle"),
      message: common("deleteMessage"),
      action: common("deleteForGood"),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await onDelete(stored);
    sheet.onClose();
  }

  const deleteButton = item && <Button kind="danger" label={common("delete")} onPress={() => askToDelete(item)} />;
  return <FormSheet {...sheet} otherActions={deleteButton} />;
}
