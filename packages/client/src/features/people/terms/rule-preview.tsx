import { isCountedInDays } from "@hr/rules/payroll/pay-codes";
import type { ResultOf, TadaDocumentNode } from "gql.tada";
import { useState, type ReactNode } from "react";
import { useApi } from "../../../api/api-context.ts";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../../api/create-api.ts";
import { graphql } from "../../../api/graphql.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { defineText } from "../../../text/define-text.ts";
import { useLocale } from "../../../text/locale.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { Row } from "../../../ui/row.tsx";
import { Text } from "../../../ui/text.tsx";

export const RULE_PREVIEW = graphql(`
  fragment RulePreview on RulePreview {
    month
    people
    moves {
      from {
        item
        code
        name {
          en
          it
        }
      }
      to {
        item
        code
        name {
          en
          it
        }
      }
      amount
      people
    }
  }
`);

type Preview = ResultOf<typeof RULE_PREVIEW>;
type Move = Preview["moves"][number];

const useText = defineText("rulePreview", {
  title: {
    en: "What this would have done to {{month, month}}",
    it: "Cosa sarebbe cambiato nel mese di {{month, month}}",
  },
  intro_one: {
    en: "Had it applied all that month, the totals of 1 person would differ.",
    it: "Se fosse stato in vigore per tutto quel mese, cambierebbero i totali di 1 persona.",
  },
  intro_other: {
    en: "Had it applied all that month, the totals of {{count, number}} people would differ.",
    it: "Se fosse stato in vigore per tutto quel mese, cambierebbero i totali di {{count, number}} persone.",
  },
  moved: { en: "From: {{from}}\nTo: {{to}}", it: "Da: {{from}}\nA: {{to}}" },
  added: { en: "More: {{to}}", it: "In più: {{to}}" },
  dropped: { en: "Less: {{from}}", it: "In meno: {{from}}" },
  people_one: { en: "1 person", it: "1 persona" },
  people_other: { en: "{{count, number}} people", it: "{{count, number}} persone" },
  confirm: { en: "Save the change", it: "Salva la modifica" },
});

interface RulePreview {
  /** Shows what a change would have done to last month, and answers whether to save it. If nothing moves, it does not ask. */
  approve: <Input>(
    document: TadaDocumentNode<{ preview: Preview }, { input: Input }>,
    input: NoInfer<Input>,
  ) => Promise<boolean>;
  sheet: ReactNode;
}

export function useRulePreview(): RulePreview {
  const api = useApi();
  const [open, setOpen] = useState<{ preview: Preview; resolve: (save: boolean) => void } | null>(null);

  function answer(save: boolean): void {
    setOpen(null);
    open?.resolve(save);
  }

  return {
    async approve(document, input) {
      const { preview } = await api.request(document, { input }, COMPANY_WIDE_TIMEOUT_MS);
      if (preview.people > 0) return new Promise((resolve) => setOpen({ preview, resolve }));
      return true;
    },
    sheet: open && <PreviewSheet preview={open.preview} onAnswer={answer} />,
  };
}

function PreviewSheet({ preview, onAnswer }: { preview: Preview; onAnswer: (save: boolean) => void }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const footer = (
    <Actions>
      <Button kind="secondary" label={common("cancel")} onPress={() => onAnswer(false)} />
      <Button label={t("confirm")} onPress={() => onAnswer(true)} />
    </Actions>
  );

  return (
    <Sheet title={t("title", { month: preview.month })} onClose={() => onAnswer(false)} footer={footer}>
      <Text colour="muted">{t("intro", { count: preview.people })}</Text>
      <Section>
        {preview.moves.map((move, index) => (
          <MoveRow key={index} move={move} />
        ))}
      </Section>
    </Sheet>
  );
}

function MoveRow({ move: { from, to, amount, people } }: { move: Move }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const format = useFormat();
  const { language } = useLocale();
  const inDays = [from, to].some((item) => item && isCountedInDays(item.item));

  function nameOf(item: Move["from"]): string {
    if (!item) return "";
    return item.code ? `${item.code} · ${item.name[language]}` : item.name[language];
  }

  const oneSided = from ? "dropped" : "added";
  return (
    <Row
      title={t(from && to ? "moved" : oneSided, { from: nameOf(from), to: nameOf(to) })}
      subtitle={t("people", { count: people })}
      value={inDays ? common("days", { count: amount, amount: format.number(amount) }) : format.duration(amount)}
    />
  );
}
