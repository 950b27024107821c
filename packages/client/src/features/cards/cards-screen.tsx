import { cardInput, cardName, checkCard } from "@hr/rules/cards/card";
import { parseInput } from "@hr/rules/input/parse-input";
import CreditCard from "lucide-react-native/icons/credit-card";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { ActiveSwitch } from "../../forms/active-switch.tsx";
import { FormSheet } from "../../forms/form-frames.tsx";
import { SettingList, type SettingSheetProps } from "../../forms/setting-list.tsx";
import { useEditForm } from "../../forms/use-edit-form.ts";
import { ArchivedBadge } from "../../ui/badge.tsx";
import { choiceOf } from "../../ui/fields/lookup-field.tsx";
import { colleagueLookup } from "../people/lookups.ts";
import { CARDS, type Card } from "./card-query.ts";
import { useCardsText } from "./text.ts";

const SAVE_CARD = graphql(`
  mutation SaveCompanyCard($input: CompanyCardInput!) {
    saveCompanyCard(input: $input)
  }
`);

export default function CardsScreen(): ReactNode {
  const t = useCardsText();

  return (
    <SettingList
      query={usePagedQuery(CARDS, {})}
      empty={{ icon: CreditCard, title: t("noCards"), message: t("noCardsHint") }}
      addLabel={t("addCard")}
      keyOf={({ id }) => id}
      row={(card) => ({
        title: card.holderName,
        subtitle: cardName(card),
        trailing: !card.active && <ArchivedBadge />,
      })}
      sheet={(props) => <CardSheet {...props} />}
    />
  );
}

function CardSheet({ item, onClose }: SettingSheetProps<Card>): ReactNode {
  const t = useCardsText();
  const saveCard = useApiMutation(SAVE_CARD);
  const form = useEditForm({
    initial: { lastFour: "", label: "", active: true, ...item, memberId: choiceOf(item?.memberId, item?.holderName) },
    isNew: !item,
    async save(values, revision) {
      const input = parseInput(cardInput, { ...values, memberId: values.memberId?.id });
      // A whole number that was typed by mistake never leaves the device.
      checkCard(input);
      await saveCard({ input }, revision);
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t("card")} onClose={onClose}>
      <form.Field name="memberId">
        {(field) => <field.Lookup lookup={colleagueLookup} label={t("holder")} />}
      </form.Field>
      <form.Field name="lastFour">{(field) => <field.Text kind="whole" label={t("lastFour")} />}</form.Field>
      <form.Field name="label">{(field) => <field.Text label={t("label")} hint={t("labelHint")} />}</form.Field>
      {item && <form.Field name="active">{() => <ActiveSwitch />}</form.Field>}
    </FormSheet>
  );
}
