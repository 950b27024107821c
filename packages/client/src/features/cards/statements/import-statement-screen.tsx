import { PURCHASE_SIGNS, STATEMENT_LAYOUT, type PurchaseSign } from "@hr/rules/cards/statement-layout";
import { useRef, useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { ImportScreen } from "../../../imports/import-screen.tsx";
import { IMPORT_REPORT, type ImportReport } from "../../../imports/report.ts";
import { useImportMutation } from "../../../imports/use-import-mutation.ts";
import type { SendImport } from "../../../imports/use-import.ts";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { LookupField, type Choice } from "../../../ui/fields/lookup-field.tsx";
import { SwitchField } from "../../../ui/fields/switch-field.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { cardLookup } from "../card-query.ts";
import { useCardsText } from "../text.ts";
import { useCardStatementText } from "./text.ts";

const IMPORT_STATEMENT = graphql(
  `
    mutation ImportCardStatement(
      $input: ImportInput!
      $cardId: Id
      $purchaseSign: PurchaseSign
      $withSavedMapping: Boolean!
    ) {
      report: importCardStatement(
        input: $input
        cardId: $cardId
        purchaseSign: $purchaseSign
        withSavedMapping: $withSavedMapping
      ) {
        ...ImportReport
      }
    }
  `,
  [IMPORT_REPORT],
);

/** No system agrees with another on a media type for OFX. */
const ANY_FILE = ["*/*"];

interface OwnAnswers {
  card: Choice | null;
  purchaseSign: PurchaseSign | null;
  withSavedMapping: boolean;
}

const NO_ANSWERS: OwnAnswers = { card: null, purchaseSign: null, withSavedMapping: true };

export default function ImportStatementScreen(): ReactNode {
  const t = useCardStatementText();
  const importStatement = useImportMutation(IMPORT_STATEMENT);
  const [questions, setQuestions] = useState<ImportReport["questions"]>([]);
  const [answers, setAnswers] = useState(NO_ANSWERS);
  // The file is checked again as soon as an answer is given, before the state has it.
  const latest = useRef({ uploadId: "", answers });

  function keep(next: OwnAnswers, uploadId = latest.current.uploadId): void {
    latest.current = { uploadId, answers: next };
    setAnswers(next);
  }

  const send: SendImport = async ({ input }) => {
    if (input.uploadId !== latest.current.uploadId) keep(NO_ANSWERS, input.uploadId);
    const { card, ...rest } = latest.current.answers;
    const result = await importStatement({ input, cardId: card?.id, ...rest });
    setQuestions(result.report.questions);
    return result;
  };

  return (
    <ImportScreen
      layout={STATEMENT_LAYOUT}
      intro={t("intro")}
      mediaTypes={ANY_FILE}
      send={send}
      questions={(checkAgain) => (
        <Questions
          questions={questions}
          answers={answers}
          onAnswer={(answer) => {
            keep({ ...answers, ...answer });
            checkAgain();
          }}
        />
      )}
    />
  );
}

interface QuestionsProps {
  questions: ImportReport["questions"];
  answers: OwnAnswers;
  onAnswer: (answer: Partial<OwnAnswers>) => void;
}

function Questions({ questions, answers, onAnswer }: QuestionsProps): ReactNode {
  const t = useCardStatementText();
  const words = useCardsText();
  const examples = new Map(questions.map(({ name, example }) => [name, example]));

  return (
    <>
      {examples.has("savedMapping") && (
        <SwitchField
          label={t("savedMapping")}
          hint={t("savedMappingHint")}
          value={answers.withSavedMapping}
          onChange={(withSavedMapping) => onAnswer({ withSavedMapping })}
        />
      )}
      {examples.has("purchaseSign") && (
        <Section title={t("whichSign")} footnote={examples.get("purchaseSign")}>
          {PURCHASE_SIGNS.map((purchaseSign) => (
            <ChoiceRow
              key={purchaseSign}
              role="radio"
              title={t(purchaseSign)}
              checked={answers.purchaseSign === purchaseSign}
              onPress={() => onAnswer({ purchaseSign })}
            />
          ))}
        </Section>
      )}
      {examples.has("card") && (
        <LookupField
          lookup={cardLookup}
          label={words("card")}
          hint={t("whichCard")}
          value={answers.card}
          onChange={(card) => onAnswer({ card })}
        />
      )}
    </>
  );
}
