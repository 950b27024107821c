import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useBinding } from "../../../forms/bound-fields.tsx";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { Field } from "../../../ui/fields/field.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { useTripsText } from "../text.ts";
import type { PrepaidItem } from "../trip-query.ts";
import { PrepaidItemSheet } from "./prepaid-item-sheet.tsx";
import { useTripRequestText } from "./text.ts";

export function PrepaidItemsField(): ReactNode {
  const t = useTripRequestText();
  const words = useTripsText();
  const money = useAccountingMoney();
  const { value: items, onChange, error } = useBinding<PrepaidItem[]>();
  // The position after the last item stands for a new one.
  const [edited, setEdited] = useState<number | null>(null);

  function replace(position: number, ...replacement: PrepaidItem[]): void {
    onChange([...items.slice(0, position), ...replacement, ...items.slice(position + 1)]);
    setEdited(null);
  }

  return (
    <Field label={words("prepaidItems")} hint={t("prepaidHint")} error={error}>
      <Section>
        {items.map(({ description, categoryName, amount }, position) => (
          <Row
            key={position}
            title={description}
            subtitle={categoryName}
            value={money.format(amount)}
            onPress={() => setEdited(position)}
          />
        ))}
        <Row icon={Plus} title={t("addPrepaid")} onPress={() => setEdited(items.length)} />
      </Section>
      {edited !== null && (
        <PrepaidItemSheet
          item={items[edited]}
          onSave={(item) => replace(edited, item)}
          onRemove={() => replace(edited)}
          onClose={() => setEdited(null)}
        />
      )}
    </Field>
  );
}
