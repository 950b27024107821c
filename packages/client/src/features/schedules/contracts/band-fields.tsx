import type { PayBand } from "@hr/rules/schedules/contract";
import type { PayItem } from "@hr/rules/schedules/pay-items";
import { withPresetItems } from "@hr/rules/schedules/presets";
import { describeBand } from "@hr/rules/schedules/rule-words";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Fold } from "../../../forms/fold.tsx";
import type { Form } from "../../../forms/use-form.ts";
import { useLocale } from "../../../text/locale.ts";
import { Button, IconButton } from "../../../ui/button.tsx";
import { FieldNote } from "../../../ui/fields/field.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { TapArea } from "../../../ui/tap-area.tsx";
import { Text } from "../../../ui/text.tsx";
import { TARGET } from "../../../ui/theme.ts";
import { BandSheet } from "./band-sheet.tsx";
import { useBandText } from "./band-text.ts";
import { useContractText } from "./text.ts";
import type { ContractValues } from "./use-contract-form.ts";

export function BandFields({ form, items: stored }: { form: Form<ContractValues>; items: PayItem[] }): ReactNode {
  const t = useBandText();
  const words = useContractText();
  const { language } = useLocale();
  const [open, setOpen] = useState<{ band: PayBand | null } | null>(null);
  const { bands } = form.values.rules;
  const items = withPresetItems(stored, bands);
  const setBands = (changed: PayBand[]): void => form.set("rules.bands", changed);

  function itemOf({ itemKey }: PayBand): string {
    const item = items.find(({ key }) => key === itemKey);
    return [item?.code, item?.name[language]].filter(Boolean).join(" · ");
  }

  function moveUp(moved: PayBand, index: number): void {
    const others = bands.filter((each) => each !== moved);
    setBands([...others.slice(0, index - 1), moved, ...others.slice(index - 1)]);
  }

  /** A new band goes first. At the end, a more general one would take all of its minutes. */
  function replace(before: PayBand | null, after: PayBand[]): void {
    setBands(before ? bands.flatMap((each) => (each === before ? after : each)) : [...after, ...bands]);
    setOpen(null);
  }

  return (
    <Fold title={words("bands")} summary={words("bandsSummary")} fields={["rules.bands"]}>
      <FieldNote hint={t("order")} />
      {bands.map((each, index) => (
        <Inline key={index}>
          <TapArea style={styles.band} onPress={() => setOpen({ band: each })}>
            <Text>{describeBand(each, language)}</Text>
            <Text variant="small" colour="accent">
              {itemOf(each)}
            </Text>
          </TapArea>
          {index > 0 && (
            <IconButton icon={ArrowUp} label={t("moveUp", { number: index + 1 })} onPress={() => moveUp(each, index)} />
          )}
        </Inline>
      ))}
      <Button kind="secondary" icon={Plus} label={t("add")} onPress={() => setOpen({ band: null })} />
      <form.Field name="rules.premiumsOnExtraTime">
        {(field) => <field.Switch label={words("premiumsOnExtraTime")} />}
      </form.Field>
      {open && (
        <BandSheet
          stored={open.band}
          items={items}
          onDone={(edited) => replace(open.band, [edited])}
          onRemove={() => replace(open.band, [])}
          onClose={() => setOpen(null)}
        />
      )}
    </Fold>
  );
}

const styles = StyleSheet.create({ band: { flex: 1, minHeight: TARGET, justifyContent: "center" } });
