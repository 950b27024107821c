import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { defineText } from "../../../text/define-text.ts";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { Text } from "../../../ui/text.tsx";
import { usePeopleText } from "../text.ts";
import type { Person } from "./person-query.ts";

const REMOVE = graphql(`
  mutation RemoveLatestEmployment($id: Id!, $hireDate: Date!, $leavingDate: Date, $neverLeft: Boolean!) {
    removeLatestEmployment(id: $id, hireDate: $hireDate, leavingDate: $leavingDate, neverLeft: $neverLeft)
  }
`);

const useText = defineText("removeEmployment", {
  open: { en: "Remove the latest employment", it: "Rimuovi l'ultimo rapporto" },
  title: { en: "Remove the latest employment?", it: "Rimuovere l'ultimo rapporto?" },
  message: {
    en: "Do this if the employment from {{day, date}} was added by mistake. Their hours and leave are counted again.",
    it: "Serve se il rapporto dal giorno {{day, date}} è stato aggiunto per errore. Ore e assenze vengono ricalcolate.",
  },
  didNotReturn: { en: "They did not return", it: "Non c'è stato un rientro" },
  didNotReturnHint: {
    en: "Their last day is {{day, date}} again, and they have no access after it.",
    it: "L'ultimo giorno torna a essere {{day, date}}. Dopo, l'accesso termina.",
  },
  remove: { en: "Remove", it: "Rimuovi" },
});

export function RemoveEmploymentRow({ person }: { person: Person }): ReactNode {
  const t = useText();
  // The sheet keeps the person as they were, or a live update could point it at another employment.
  const [opened, setOpened] = useState<Person | null>(null);
  return (
    <>
      <Row title={t("open")} onPress={() => setOpened(person)} />
      {opened && <RemoveSheet person={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

function RemoveSheet({ person, onClose }: { person: Person; onClose: () => void }): ReactNode {
  const t = useText();
  const words = usePeopleText();
  const remove = useApiMutation(REMOVE);
  const { id, status, hireDate, leavingDate, employments } = person;
  const form = useForm({
    initial: { neverLeft: false },
    async save({ neverLeft }) {
      await remove({ id, hireDate, leavingDate, neverLeft });
      onClose();
    },
  });

  const previous = employments.at(-2);
  if (!previous?.leavingDate) return null;
  const neverStarted = status === "deactivated" && leavingDate === null;

  return (
    <FormSheet form={form} title={t("title")} action={t("remove")} destructive onClose={onClose}>
      <Text colour="muted">{t("message", { day: hireDate })}</Text>
      <Section>
        <ChoiceRow
          role="radio"
          title={t("didNotReturn")}
          subtitle={t("didNotReturnHint", { day: previous.leavingDate })}
          checked={!form.values.neverLeft}
          onPress={() => form.set("neverLeft", false)}
        />
        {!neverStarted && (
          <ChoiceRow
            role="radio"
            title={words("sameEmployment")}
            subtitle={words("sameEmploymentHint", { day: previous.hireDate })}
            checked={form.values.neverLeft}
            onPress={() => form.set("neverLeft", true)}
          />
        )}
      </Section>
    </FormSheet>
  );
}
